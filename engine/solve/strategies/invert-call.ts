import { getLogarithmBase, isLogarithm, type LogarithmCall } from '@/engine/algebra/logarithms';
import { startDerivation } from '@/engine/algebra/steps/derivation';
import { isCircularCall } from '@/engine/algebra/trigonometry/ratios';
import type { BuiltinName } from '@/engine/builtins/functions';
import { HALF_PI } from '@/engine/expression/angle-units';
import {
  createCall,
  createEquation,
  createPower,
  createRelation,
  NEGATIVE_ONE,
  ONE,
  PI,
  ZERO,
} from '@/engine/expression/create';
import { negateExpression, raiseToPower } from '@/engine/expression/normal-form';
import { areIdentical, listDistinct } from '@/engine/expression/traverse';
import type { CallNode, Expression, RelationOperator } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';

import { listAssumptions } from '../assumptions';
import { decideSign } from '../decisions';
import { createFamilyEquation } from '../families/family';
import { convertToReduction, reduceToCases, reduceToContradiction, reduceToValues } from '../reductions';
import { decideRelation } from '../relations';
import { simplifyValue } from '../simplify-value';
import { appendRewrite } from '../steps';
import { invertCircularFunction } from '../trigonometry/general-solution';
import type { Reduction, SolveContext } from '../types';

import { invertFactorial } from './counting';

type RangeCondition = readonly [operator: RelationOperator, bound: Expression];

const NEGATIVE_HALF_PI = negateExpression(HALF_PI);
const ARCSINE_RANGE: readonly RangeCondition[] = [
  ['>=', NEGATIVE_HALF_PI],
  ['<=', HALF_PI],
];
const ARCCOSINE_RANGE: readonly RangeCondition[] = [
  ['>=', ZERO],
  ['<=', PI],
];

/** The inverse of each function, and the conditions that its values satisfy. */
const INVERSES: Partial<Record<BuiltinName, { name: BuiltinName; range: readonly RangeCondition[]; isEven?: true }>> = {
  asin: { name: 'sin', range: ARCSINE_RANGE },
  acos: { name: 'cos', range: ARCCOSINE_RANGE },
  atan: {
    name: 'tan',
    range: [
      ['>', NEGATIVE_HALF_PI],
      ['<', HALF_PI],
    ],
  },
  acsc: { name: 'csc', range: [...ARCSINE_RANGE, ['≠', ZERO]] },
  asec: { name: 'sec', range: [...ARCCOSINE_RANGE, ['≠', HALF_PI]] },
  acot: {
    name: 'cot',
    range: [
      ['>', NEGATIVE_HALF_PI],
      ['<=', HALF_PI],
      ['≠', ZERO],
    ],
  },
  sinh: { name: 'asinh', range: [] },
  cosh: { name: 'acosh', range: [['>=', ONE]], isEven: true },
  tanh: {
    name: 'atanh',
    range: [
      ['>', NEGATIVE_ONE],
      ['<', ONE],
    ],
  },
  asinh: { name: 'sinh', range: [] },
  acosh: { name: 'cosh', range: [['>=', ZERO]] },
  atanh: { name: 'tanh', range: [] },
};

function applyInverseFunction(call: CallNode, value: Expression): Reduction | null {
  const inverse = INVERSES[call.name];
  if (inverse === undefined) return null;
  const conditions = inverse.range.map(([operator, bound]) => createRelation(value, operator, bound));
  if (!hasFreeVariables(value) && conditions.some((condition) => decideRelation(condition) === false))
    return reduceToContradiction('solveOutsideRange', createEquation(call, value), { name: call.name });
  const root = simplifyValue(createCall(inverse.name, value));
  const roots = inverse.isEven ? listDistinct([negateExpression(root), root]) : [root];
  return {
    ...reduceToValues('solveApplyFunction', call.args[0], roots, { name: inverse.name }),
    assumptions: conditions.filter(hasFreeVariables),
  };
}

function invertAbsoluteValue(call: CallNode, value: Expression): Reduction {
  if (decideSign(value) === -1)
    return reduceToContradiction('solveAbsoluteValueNonNegative', createEquation(call, value));
  return {
    ...reduceToValues('solveAbsoluteValue', call.args[0], listDistinct([value, negateExpression(value)])),
    assumptions: listAssumptions(value, '>='),
  };
}

function invertLogarithm(call: LogarithmCall, value: Expression, variable: string): Reduction {
  const base = getLogarithmBase(call);
  if (isLogarithm(value) && areIdentical(getLogarithmBase(value), base))
    return reduceToValues('solveEquateArguments', call.args[0], [value.args[0]]);
  const power = raiseToPower(base, value);
  const simplified = createEquation(call.args[0], containsVariable(base, variable) ? power : simplifyValue(power));
  const derivation = appendRewrite(
    startDerivation(createEquation(call, value)),
    'solveExponentialForm',
    createEquation(call.args[0], createPower(base, value)),
  );
  return convertToReduction(appendRewrite(derivation, 'evaluatePower', simplified));
}

function invertRemainder(call: CallNode, value: Expression, { integerName }: SolveContext): Reduction | null {
  const [dividend, modulus] = call.args;
  if (modulus.kind !== 'number' || value.kind !== 'number') return null;
  if (!value.value.div(modulus.value).floor().equals(0))
    return reduceToContradiction('solveOutsideRange', createEquation(call, value), { name: call.name });
  return reduceToCases('solveRemainder', [
    createFamilyEquation(dividend, { offset: value, period: modulus }, integerName),
  ]);
}

/** Solves `call = value` for the argument of `call`. */
export function invertCall(call: CallNode, value: Expression, context: SolveContext): Reduction | null {
  if (isLogarithm(call)) return invertLogarithm(call, value, context.variable);
  if (isCircularCall(call)) return invertCircularFunction(call, value, context);
  switch (call.name) {
    case 'abs':
      return invertAbsoluteValue(call, value);
    case 'factorial':
      return invertFactorial(call.args[0], value);
    case 'mod':
      return invertRemainder(call, value, context);
    default:
      return applyInverseFunction(call, value);
  }
}
