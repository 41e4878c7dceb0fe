/** The textbook order of terms and of factors. */
import { PHYSICAL_CONSTANTS } from '@/engine/builtins/constants';
import { BUILTIN_FUNCTIONS, isNameIn } from '@/engine/builtins/functions';

import { getFactors, hasNegativeCoefficient, isConstantNamed, splitCoefficient, splitPower } from './inspect';
import { memoizeByNode } from './memoize';
import { countNodes, getChildren, getStructuralKey } from './traverse';
import type { Expression } from './types';
import { getFreeVariables, hasFreeVariables } from './variables';

/** Letters that are conventionally variables; the others are conventionally coefficients. */
const MAIN_VARIABLES = ['x', 'y', 'z', 't', 'u', 'v', 'w', 'θ', 'λ'];
const FUNCTION_ORDER = Object.keys(BUILTIN_FUNCTIONS);

type SortKey = readonly (number | string)[];

function compareSortKeys(left: SortKey, right: SortKey): number {
  const index = left.findIndex((value, valueIndex) => value !== right[valueIndex]);
  if (index === -1) return 0;
  return left[index] < right[index] ? -1 : 1;
}

/** Returns the total degree in `variables`, where a function call has degree 0. */
function getTotalDegree(expression: Expression, variables: readonly string[]): number {
  switch (expression.kind) {
    case 'symbol':
      return variables.includes(expression.name) ? 1 : 0;
    case 'sum':
      return Math.max(...expression.terms.map((term) => getTotalDegree(term, variables)));
    case 'product':
      return expression.factors.reduce((degree, factor) => degree + getTotalDegree(factor, variables), 0);
    case 'power':
      return expression.exponent.kind === 'number'
        ? getTotalDegree(expression.base, variables) * expression.exponent.value.valueOf() || 0
        : 0;
    default:
      return 0;
  }
}

const getDegreeKey = memoizeByNode((term): SortKey => [
  Number(getFactors(term).some((factor) => isConstantNamed(factor, 'i'))),
  Number(!getFreeVariables(term).some((name) => MAIN_VARIABLES.includes(name))),
  Number(!hasFreeVariables(term)),
  -getTotalDegree(term, MAIN_VARIABLES),
  -getTotalDegree(term, getFreeVariables(term)),
]);

/** Returns the degree in functions and exponentials, which is 2 for both `tan(x)^2` and `e^(2*x)`. */
function getOuterDegree(term: Expression): number {
  const exponents = getFactors(term)
    .filter(hasFreeVariables)
    .map((factor) => splitPower(factor).exponent);
  return exponents.reduce((degree, exponent) => degree + (splitCoefficient(exponent).coefficient.valueOf() || 0), 0);
}

/** Orders trees of one shape by a number in them, as in `(x-2)*(x+16)` and `sin(2)+sin(16)`. */
function getShapeKey(expression: Expression): SortKey {
  const { base } = splitPower(expression);
  const lastChild = getChildren(base).at(-1) ?? base;
  const kind = expression.kind === 'call' ? `call ${expression.name}` : expression.kind;
  return [
    kind,
    getFreeVariables(expression).join(),
    splitCoefficient(lastChild).coefficient.valueOf() || 0,
    getStructuralKey(expression),
  ];
}

const getTieBreakKey = memoizeByNode((term): SortKey => [
  -getOuterDegree(term),
  Number(hasNegativeCoefficient(term)),
  Number(term.kind !== 'number'),
  ...getShapeKey(splitCoefficient(term).rest),
]);

function compareLexicographically(left: Expression, right: Expression): number {
  for (const variable of [...getFreeVariables(left), ...getFreeVariables(right)].sort()) {
    const degreeDifference = getTotalDegree(right, [variable]) - getTotalDegree(left, [variable]);
    if (degreeDifference !== 0) return degreeDifference;
  }
  return 0;
}

/** Orders by descending degree, with real terms before imaginary ones and positive before negative. */
export function compareTerms(left: Expression, right: Expression): number {
  return (
    compareSortKeys(getDegreeKey(left), getDegreeKey(right)) ||
    compareLexicographically(left, right) ||
    compareSortKeys(getTieBreakKey(left), getTieBreakKey(right))
  );
}

const FACTOR_RANK = {
  number: 0,
  constant: 1,
  letter: 2,
  bracket: 3,
  exponential: 4,
  radical: 5,
  call: 6,
  imaginaryUnit: 7,
};

function getFactorRank(factor: Expression): [rank: number, position: number | string] {
  const { base, exponent } = splitPower(factor);
  if (hasFreeVariables(exponent)) return [FACTOR_RANK.exponential, 0];
  if (base.kind === 'number' || base.kind === 'approximation') return [FACTOR_RANK.number, 0];
  if (exponent.kind === 'number' && exponent.value.d !== 1n && hasFreeVariables(base))
    return [FACTOR_RANK.radical, countNodes(base)];
  if (base.kind === 'symbol') return [FACTOR_RANK.letter, base.name];
  if (base.kind === 'call') return [FACTOR_RANK.call, FUNCTION_ORDER.indexOf(base.name)];
  if (base.kind !== 'constant') return [FACTOR_RANK.bracket, getTotalDegree(base, getFreeVariables(base))];
  if (base.name === 'i') return [FACTOR_RANK.imaginaryUnit, 0];
  return isNameIn(PHYSICAL_CONSTANTS, base.name)
    ? [FACTOR_RANK.letter, base.name]
    : [FACTOR_RANK.constant, Number(base.name === 'e')];
}

const getFactorKey = memoizeByNode((factor): SortKey => [
  ...getFactorRank(factor),
  ...getShapeKey(splitPower(factor).base),
  getStructuralKey(factor),
]);

/** Orders as in `sqrt(2)*pi*x*(x+1)*e^x*sin(x)*i`. */
export function compareFactors(left: Expression, right: Expression): number {
  return compareSortKeys(getFactorKey(left), getFactorKey(right));
}
