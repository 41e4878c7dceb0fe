import { extractCommonFactor } from '@/engine/algebra/common-factor';
import { factorToProduct } from '@/engine/algebra/polynomial/factor';
import type { Derivation } from '@/engine/derivation/types';
import { createEquation, createNumber, createRational, createSum, ONE } from '@/engine/expression/create';
import { equalsNumber, getTerms, splitCoefficient } from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { getNumerator } from '@/engine/expression/rational';
import { splitQuotient } from '@/engine/expression/split';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { rewriteAndNormalize } from '../prepare';
import { convertToReduction } from '../reductions';
import type { EquationProblem, Reduction } from '../types';

/** Splits `term` into its numerator and the reciprocal of its factored denominator. */
function splitFactoredQuotient(term: Expression): { numerator: Expression; reciprocal: Expression } {
  const { coefficient, rest } = splitCoefficient(term);
  const { numerator, denominator } = splitQuotient(rest);
  return {
    numerator: multiplyExpressions(createNumber(getNumerator(coefficient)), numerator),
    reciprocal: divideExpressions(createRational(1, coefficient.d), factorToProduct(denominator)),
  };
}

/** Multiplies both sides by the lowest common denominator. */
export function multiplyByCommonDenominator(equation: RelationNode): Derivation<RelationNode> {
  const [leftTerms, rightTerms] = getChildren(equation).map((side) => getTerms(side).map(splitFactoredQuotient));
  const reciprocals = [...leftTerms, ...rightTerms].map(({ reciprocal }) => reciprocal);
  const { coefficient, rest } = splitCoefficient(extractCommonFactor([ONE, ...reciprocals]).commonFactor);
  const value = divideExpressions(createNumber(coefficient.d), rest);
  const [left, right] = [leftTerms, rightTerms].map((terms) =>
    createSum(...terms.map(({ numerator, reciprocal }) => multiplyExpressions(numerator, reciprocal, value))),
  );
  const cleared = createEquation(left, right);
  const isSingleFraction = leftTerms.length === 1 && equalsNumber(right, 0);
  return rewriteAndNormalize(equation, isSingleFraction ? 'solveZeroNumerator' : 'solveClearFractions', cleared, {
    value,
  });
}

export function hasVariableInDenominator(equation: RelationNode, variable: string): boolean {
  return getChildren(equation)
    .flatMap(getTerms)
    .some((term) => containsVariable(splitQuotient(term).denominator, variable));
}

export function clearDenominators({ equation, variable }: EquationProblem): Reduction | null {
  return hasVariableInDenominator(equation, variable)
    ? convertToReduction(multiplyByCommonDenominator(equation))
    : null;
}
