import type { BuiltinName } from '@/engine/builtins/functions';
import { createCall, createSymbol } from '@/engine/expression/create';
import { getInteger, getTerms, splitPower } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  normalizeNode,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { invertExpression, multiplyEachTerm } from '@/engine/expression/operations';
import { splitConstantFactor, splitConstantTerm, splitQuotient } from '@/engine/expression/split';
import { areIdentical, mapChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { takeLogarithm } from './logarithms';
import { readLinear } from './polynomial/coefficients';
import { FORWARD_FUNCTIONS } from './trigonometry/ratios';

/** The equation `target = value`, where only `target` contains the old variable. */
export interface Replacement {
  target: Expression;
  value: Expression;
}

const INVERSE_FUNCTIONS: Partial<Record<BuiltinName, BuiltinName>> = { ...FORWARD_FUNCTIONS, ln: 'exp' };

/** Solves `expression = slope*target + offset` for constants, or returns null. */
function matchAffine(expression: Expression, target: Expression, variable: string) {
  const [leadingTerm, leadingTargetTerm] = [expression, target].map(
    (operand) => getTerms(splitConstantTerm(operand, variable).dependent)[0],
  );
  const slope = divideExpressions(leadingTerm, leadingTargetTerm);
  if (containsVariable(slope, variable)) return null;
  const offset = subtractExpressions(expression, multiplyEachTerm(target, slope));
  return containsVariable(offset, variable) ? null : { slope, offset };
}

function matchNode(node: Expression, { target, value }: Replacement, variable: string): Expression | null {
  if (areIdentical(node, target)) return value;
  if (node.kind === 'sum' && target.kind === 'sum') {
    const match = matchAffine(node, target, variable);
    return match && addExpressions(multiplyExpressions(match.slope, value), match.offset);
  }
  const { base, exponent } = splitPower(node);
  if (target.kind !== 'power' || !areIdentical(base, target.base)) return null;
  if (containsVariable(base, variable)) {
    const ratio = divideExpressions(exponent, target.exponent);
    return getInteger(ratio) === null ? null : raiseToPower(value, ratio);
  }
  const match = matchAffine(exponent, target.exponent, variable);
  return match && multiplyExpressions(raiseToPower(value, match.slope), raiseToPower(base, match.offset));
}

/** Replaces `target`, its integer powers and its affine images, as in `x^4 = u^2` for `x^2 = u`. */
export function replaceSubexpression(expression: Expression, replacement: Replacement, variable: string): Expression {
  if (!containsVariable(expression, variable)) return expression;
  const match = matchNode(expression, replacement, variable);
  if (match !== null) return match;
  const mapped = mapChildren(expression, (child) => replaceSubexpression(child, replacement, variable));
  return mapped === expression ? expression : normalizeNode(mapped);
}

/** Moves the constant term or the constant factor of `target` to `value`. Returns null when it has neither. */
export function isolateFromConstant({ target, value }: Replacement, variable: string): Replacement | null {
  const isSum = target.kind === 'sum';
  const { constant, dependent } = (isSum ? splitConstantTerm : splitConstantFactor)(target, variable);
  if (areIdentical(dependent, target)) return null;
  return { target: dependent, value: (isSum ? subtractExpressions : divideExpressions)(value, constant) };
}

/** Solves `(a*x+b)/(c*x+d) = value` for `x`. */
export function isolateFromLinearQuotient({ target, value }: Replacement, variable: string): Replacement | null {
  const quotient = splitQuotient(target);
  const numerator = readLinear(quotient.numerator, variable);
  const denominator = readLinear(quotient.denominator, variable);
  if (numerator === null || denominator === null) return null;
  return {
    target: createSymbol(variable),
    value: divideExpressions(
      subtractExpressions(numerator.offset, multiplyExpressions(denominator.offset, value)),
      subtractExpressions(multiplyExpressions(denominator.slope, value), numerator.slope),
    ),
  };
}

/** Undoes the outermost operation of `target`. Returns null when that operation is not one-to-one. */
export function isolateByInverse(replacement: Replacement, variable: string): Replacement | null {
  const { target, value } = replacement;
  if (target.kind === 'call') {
    const inverseName = INVERSE_FUNCTIONS[target.name];
    return inverseName ? { target: target.args[0], value: normalizeNode(createCall(inverseName, value)) } : null;
  }
  if (target.kind !== 'power')
    return isolateFromConstant(replacement, variable) ?? isolateFromLinearQuotient(replacement, variable);
  const { base, exponent } = target;
  if (!containsVariable(base, variable))
    return { target: exponent, value: divideExpressions(createCall('ln', value), takeLogarithm(base)) };
  const isOneToOne = exponent.kind === 'number' && exponent.value.n % 2n === 1n;
  return isOneToOne ? { target: base, value: raiseToPower(value, invertExpression(exponent)) } : null;
}
