import { extractCommonFactor } from '@/engine/algebra/common-factor';
import { type CircularTerm, readCircularTerms } from '@/engine/algebra/trigonometry/circular-terms';
import { convertPairToProduct } from '@/engine/algebra/trigonometry/sum-to-product';
import { findFirstResult } from '@/engine/derivation/attempt';
import { listPairs } from '@/engine/expression/arrays';
import { createCall, createEquation, ZERO } from '@/engine/expression/create';
import { addExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { reduceToEquation } from '../reductions';
import type { EquationProblem, Reduction } from '../types';

const MAX_TERM_COUNT = 4;

function convertRemainingTerms(terms: readonly CircularTerm[]): Expression | null {
  if (terms.length === 2) return convertPairToProduct(terms[0], terms[1]);
  return addExpressions(
    ...terms.map(({ coefficient, name, angle }) => multiplyExpressions(coefficient, createCall(name, angle))),
  );
}

/** Converts pairs of sines or cosines to products, where that exposes a common factor. */
export function factorBySumToProduct(problem: EquationProblem): Reduction | null {
  const terms = readCircularTerms(problem.difference, problem.variable);
  if (terms === null || terms.length > MAX_TERM_COUNT) return null;
  return findFirstResult(listPairs(terms), (pair) => {
    const product = convertPairToProduct(pair[0], pair[1]);
    const remainder = product && convertRemainingTerms(terms.filter((term) => !pair.includes(term)));
    if (product === null || remainder === null) return null;
    const sum = addExpressions(product, remainder);
    const hasCommonFactor =
      sum.kind !== 'sum' || containsVariable(extractCommonFactor(sum.terms).commonFactor, problem.variable);
    return hasCommonFactor ? reduceToEquation(problem, 'solveSumToProduct', createEquation(sum, ZERO)) : null;
  });
}
