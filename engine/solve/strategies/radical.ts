import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { startDerivation } from '@/engine/algebra/steps/derivation';
import { createEquation, createNumber, createSum, NEGATIVE_ONE, ONE, ZERO } from '@/engine/expression/create';
import { equalsNumber, getFactors, getTerms, hasNegativeCoefficient } from '@/engine/expression/inspect';
import { raiseToPower, subtractExpressions } from '@/engine/expression/normal-form';
import { getExponentOf, splitRationalPower } from '@/engine/expression/split';
import { areIdentical, countNodes } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import type { RuleId } from '@/engine/wording';

import { convertToReduction, prependSteps, reduceToCases } from '../reductions';
import { mapSides, multiplySides, subtractSides, swapSides } from '../relations';
import { appendRewrite } from '../steps';
import type { EquationProblem, Reduction } from '../types';

export const MAX_RADICAL_INDEX = 12n;
const MAX_NODE_COUNT = 250;

export function isRadicalIn(node: Expression, variable: string): boolean {
  return splitRationalPower(node).exponent.d > 1n && containsVariable(node, variable);
}

export function chooseRaisingRule(exponent: Expression): RuleId {
  if (equalsNumber(exponent, 2)) return 'solveSquareSides';
  return equalsNumber(exponent, 3) ? 'solveCubeSides' : 'solveRaiseSides';
}

/** Isolates the terms with one radicand and raises both sides to its index. */
export function eliminateRadical({ equation, difference, variable }: EquationProblem): Reduction | null {
  const terms = getTerms(difference);
  const radicals = terms
    .flatMap(getFactors)
    .filter((factor) => isRadicalIn(factor, variable))
    .map(splitRationalPower);
  if (radicals.length === 0 || countNodes(difference) > MAX_NODE_COUNT) return null;
  const [{ base, exponent }] = radicals.sort((left, right) => countNodes(right.base) - countNodes(left.base));
  if (exponent.d > MAX_RADICAL_INDEX) return null;
  const radicalTerms = terms.filter((term) => getExponentOf(term, base).d > 1n);
  // A power eliminates the radical only when all its exponents differ by integers.
  if (radicalTerms.some((term) => getExponentOf(term, base).sub(exponent).d > 1n)) return null;
  const radicalSide = createSum(...radicalTerms);
  const sign = hasNegativeCoefficient(radicalTerms[0]) ? NEGATIVE_ONE : ONE;
  const isolated = multiplySides(createEquation(radicalSide, subtractExpressions(radicalSide, difference)), sign);
  const isolation = areIdentical(swapSides(isolated), equation)
    ? startDerivation(equation)
    : appendRewrite(startDerivation(equation), 'solveIsolateRadical', isolated);

  const index = createNumber(exponent.d);
  const raised = mapSides(isolation.result, (side) => raiseToPower(side, index));
  const reduction = convertToReduction(appendRewrite(isolation, chooseRaisingRule(index), raised, { exponent: index }));
  if (!equalsNumber(expandExpression(subtractSides(raised)), 0)) return reduction;
  // Where the sides are opposite throughout, they are still equal at their zeros.
  return {
    ...prependSteps(reduction.steps, reduceToCases('solveEqualUpToSign', [createEquation(isolated.right, ZERO)])),
    isIdentity: true,
  };
}
