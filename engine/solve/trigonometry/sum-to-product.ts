import { extractCommonFactor } from '@/engine/algebra/common-factor';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { multiplyEachTerm } from '@/engine/algebra/terms';
import { findFirstResult } from '@/engine/derivation/attempt';
import {
  createCall,
  createEquation,
  createNegation,
  createProduct,
  ONE_HALF,
  TWO,
  ZERO,
} from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { reduceToEquation } from '../reductions';
import type { EquationProblem, Reduction } from '../types';

import { type CircularTerm, readCircularTerms } from './angles';

const MAX_TERM_COUNT = 4;

/** Returns `first + second` as a product, or null unless they are sines or cosines with equal or opposite coefficients. */
export function convertPairToProduct(first: CircularTerm, second: CircularTerm): Expression | null {
  if (first.name !== second.name || (first.name !== 'sin' && first.name !== 'cos')) return null;
  const ratio = divideExpressions(second.coefficient, first.coefficient);
  const isSum = equalsNumber(ratio, 1);
  if (!isSum && !equalsNumber(ratio, -1)) return null;
  const mean = multiplyEachTerm(addExpressions(first.angle, second.angle), ONE_HALF);
  const halfDifference = subtractExpressions(first.angle, mean);
  const differenceFactor = first.name === 'sin' ? createCall('cos', mean) : createNegation(createCall('sin', mean));
  const factors = isSum
    ? [createCall(first.name, mean), createCall('cos', halfDifference)]
    : [differenceFactor, createCall('sin', halfDifference)];
  return evaluateExact(createProduct(TWO, first.coefficient, ...factors));
}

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
  const pairs = terms.flatMap((first, index) => terms.slice(index + 1).map((second) => [first, second]));
  return findFirstResult(pairs, (pair) => {
    const product = convertPairToProduct(pair[0], pair[1]);
    const remainder = product && convertRemainingTerms(terms.filter((term) => !pair.includes(term)));
    if (product === null || remainder === null) return null;
    const sum = addExpressions(product, remainder);
    const hasCommonFactor =
      sum.kind !== 'sum' || containsVariable(extractCommonFactor(sum.terms).commonFactor, problem.variable);
    return hasCommonFactor ? reduceToEquation(problem, 'solveSumToProduct', createEquation(sum, ZERO)) : null;
  });
}
