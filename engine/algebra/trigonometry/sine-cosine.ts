import type { BuiltinName } from '@/engine/builtins/functions';
import { createCall, NEGATIVE_ONE, ONE } from '@/engine/expression/create';
import { getInteger } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { multiplyEachTerm, raiseToInteger } from '@/engine/expression/operations';
import { splitConstantTerm } from '@/engine/expression/split';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import { areIdentical, listDistinct, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { evaluateExact } from '../exact-value';

import { CIRCULAR_FAMILY, HYPERBOLIC_FAMILY, type RatioFamily } from './ratios';

type RatioKey = keyof RatioFamily;

/** The circular or the hyperbolic functions, which satisfy `cos^2 + sign*sin^2 = 1`. */
export interface FunctionFamily extends Record<RatioKey, BuiltinName> {
  sign: Expression;
}

export interface SineCosine {
  sine: Expression;
  cosine: Expression;
}

export const CIRCULAR_RATIOS: FunctionFamily = { ...CIRCULAR_FAMILY, sign: ONE };
export const HYPERBOLIC_RATIOS: FunctionFamily = { ...HYPERBOLIC_FAMILY, sign: NEGATIVE_ONE };
export const FUNCTION_FAMILIES = [CIRCULAR_RATIOS, HYPERBOLIC_RATIOS];

const RATIOS = [
  { name: 'sine', sineExponent: 1, cosineExponent: 0 },
  { name: 'cosine', sineExponent: 0, cosineExponent: 1 },
  { name: 'tangent', sineExponent: 1, cosineExponent: -1 },
  { name: 'cotangent', sineExponent: -1, cosineExponent: 1 },
  { name: 'secant', sineExponent: 0, cosineExponent: -1 },
  { name: 'cosecant', sineExponent: -1, cosineExponent: 0 },
] as const;

const MAX_ANGLE_MULTIPLE = 24;

/** Reads a call to a function of `family` as `sin(angle)^sineExponent * cos(angle)^cosineExponent`. */
export function readRatio(node: Expression, family: FunctionFamily) {
  if (node.kind !== 'call') return null;
  const ratio = RATIOS.find(({ name }) => family[name] === node.name);
  return ratio ? { ...ratio, angle: node.args[0] } : null;
}

/** Lists the distinct arguments of the functions of `family` that contain `variable`. */
export function listAngles(expression: Expression, variable: string, family: FunctionFamily): Expression[] {
  const angles = listSubexpressions(expression).flatMap((node) => readRatio(node, family)?.angle ?? []);
  return listDistinct(angles.filter((angle) => containsVariable(angle, variable)));
}

export function createSineCosine(angle: Expression, family: FunctionFamily): SineCosine {
  return { sine: createCall(family.sine, angle), cosine: createCall(family.cosine, angle) };
}

/** Replaces each function of `family` whose angle `evaluateAngle` has a sine and cosine for. */
export function replaceRatios(
  expression: Expression,
  family: FunctionFamily,
  evaluateAngle: (angle: Expression) => SineCosine | null,
): Expression {
  return rewriteBottomUp(expression, (node) => {
    const ratio = readRatio(node, family);
    const values = ratio && evaluateAngle(ratio.angle);
    if (ratio === null || values === null) return null;
    return multiplyExpressions(
      raiseToInteger(values.sine, ratio.sineExponent),
      raiseToInteger(values.cosine, ratio.cosineExponent),
    );
  });
}

export function convertToSineCosine(expression: Expression, variable: string): Expression {
  return FUNCTION_FAMILIES.reduce(
    (converted, family) =>
      replaceRatios(converted, family, (angle) =>
        containsVariable(angle, variable) ? createSineCosine(angle, family) : null,
      ),
    expression,
  );
}

/** The addition formulas. */
function addAngles(left: SineCosine, right: SineCosine, family: FunctionFamily): SineCosine {
  return {
    sine: addExpressions(multiplyEachTerm(left.sine, right.cosine), multiplyEachTerm(left.cosine, right.sine)),
    cosine: subtractExpressions(
      multiplyEachTerm(left.cosine, right.cosine),
      multiplyEachTerm(left.sine, multiplyExpressions(family.sign, right.sine)),
    ),
  };
}

interface BaseAngle extends SineCosine {
  angle: Expression;
  family: FunctionFamily;
}

/** Writes each function of `k*angle + constant`, for an integer `k`, in the given sine and cosine of `angle`. */
export function expandMultipleAngles(expression: Expression, base: BaseAngle, variable: string): Expression {
  const { family } = base;
  return replaceRatios(expression, family, (angle) => {
    if (areIdentical(angle, base.angle)) return base;
    const { constant, dependent } = splitConstantTerm(angle, variable);
    const multiple = Number(getInteger(divideExpressions(dependent, base.angle)));
    if (multiple === 0 || Math.abs(multiple) > MAX_ANGLE_MULTIPLE) return null;
    const increment = multiple > 0 ? base : { sine: negateExpression(base.sine), cosine: base.cosine };
    const offset = createSineCosine(constant, family);
    let values = { sine: evaluateExact(offset.sine), cosine: evaluateExact(offset.cosine) };
    for (let count = 0; count < Math.abs(multiple); count += 1) values = addAngles(values, increment, family);
    return values;
  });
}
