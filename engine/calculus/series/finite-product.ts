import { evaluateExact } from '@/engine/algebra/exact-value';
import { getPolynomialCoefficients } from '@/engine/algebra/polynomial/coefficients';
import { reduceFactorials } from '@/engine/calculus/factorials';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import {
  createCall,
  createEquation,
  createNumber,
  createProduct,
  E,
  markChanged,
  ONE,
  TWO,
} from '@/engine/expression/create';
import { equalsNumber, getFactors, getInteger, getTerms, splitPower } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { substituteVariable } from '@/engine/expression/substitute';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { leadWithPositiveTerm } from '@/engine/format/layout';

import { sumPowersAndGeometricTerms } from './methods/power-sums';
import { findTelescopingForm } from './methods/telescoping';
import { factorQuotient } from './rational-terms';
import { createIteration } from './steps';
import type { IndexRange } from './types';

/** Returns the product of the positive integers, or of the odd ones when `stride` is 2, up to `last`. */
function multiplyUpTo(last: Expression, stride: Expression): Expression {
  if (equalsNumber(stride, 1)) return createCall('factorial', last);
  const factorCount = addExpressions(divideExpressions(addExpressions(last, ONE), TWO));
  return divideExpressions(
    createCall('factorial', addExpressions(last, ONE)),
    multiplyExpressions(raiseToPower(TWO, factorCount), createCall('factorial', factorCount)),
  );
}

/** Returns the product of the positive factors k+a or 2k+a as a quotient of factorials. */
function multiplyLinearFactors(factor: Expression, { index, lowerBound, upperBound }: IndexRange): Expression | null {
  const [, stride, ...higherCoefficients] = getPolynomialCoefficients(factor, index) ?? [];
  if (stride === undefined || higherCoefficients.length > 0 || !(equalsNumber(stride, 1) || equalsNumber(stride, 2)))
    return null;
  const [first, last] = [lowerBound, upperBound].map((bound) => substituteVariable(factor, index, bound));
  if ((getInteger(first) ?? 0n) <= 0n) return null;
  return divideExpressions(multiplyUpTo(last, stride), multiplyUpTo(subtractExpressions(first, stride), stride));
}

/** A product telescopes when the sum of the logarithms of its factors does. */
function cancelShiftedFactors(term: Expression, { index, lowerBound, upperBound }: IndexRange): Expression | null {
  const logarithms = getFactors(term)
    .map(splitPower)
    .map(({ base, exponent }) => multiplyExpressions(exponent, createCall('ln', base)));
  const antidifference = findTelescopingForm(addExpressions(...logarithms), index);
  if (antidifference === null) return null;
  const uncancelled = multiplyExpressions(
    ...getTerms(antidifference).map((part) => evaluateExact(raiseToPower(E, part))),
  );
  return divideExpressions(
    substituteVariable(uncancelled, index, addExpressions(upperBound, ONE)),
    substituteVariable(uncancelled, index, lowerBound),
  );
}

function multiplyOneFactor(factor: Expression, range: IndexRange): Expression | null {
  if (factor.kind === 'product') return cancelShiftedFactors(factor, range);
  const { base, exponent } = splitPower(factor);
  if (!containsVariable(base, range.index)) {
    const exponentSum = sumPowersAndGeometricTerms(exponent, range);
    return exponentSum && raiseToPower(base, exponentSum.result);
  }
  const product = containsVariable(exponent, range.index) ? null : multiplyLinearFactors(base, range);
  return product && raiseToPower(product, exponent);
}

export function deriveFiniteProduct(term: Expression, range: IndexRange): Derivation | null {
  const factored = multiplyExpressions(
    ...factorQuotient(term).map(({ factor, multiplicity }) => raiseToPower(factor, createNumber(multiplicity))),
  );
  const separateFactors = getFactors(factored).filter((factor) => multiplyOneFactor(factor, range) !== null);
  const otherFactors = getFactors(factored).filter((factor) => !separateFactors.includes(factor));
  const factors = otherFactors.length === 0 ? separateFactors : [...separateFactors, createProduct(...otherFactors)];
  const products = factors.map((factor) => multiplyOneFactor(factor, range));
  if (!products.every((product) => product !== null)) return null;
  const result = reduceFactorials(multiplyExpressions(...products));
  const substeps = factors.map((factor, index) =>
    createStep(
      factor.kind === 'product' ? 'telescopingProduct' : 'productOfFactor',
      createEquation(createIteration('product', factor, range), markChanged(reduceFactorials(products[index]))),
    ),
  );
  const factoringSteps = areIdentical(factored, term)
    ? []
    : [createStep('productFactorTerm', createEquation(leadWithPositiveTerm(term), markChanged(factored)))];
  const combiningStep = createStep(
    'productCombineFactors',
    createEquation(createProduct(...products.map(reduceFactorials)), markChanged(result)),
    { substeps },
  );
  return { result, steps: [...factoringSteps, ...(factors.length === 1 ? substeps : [combiningStep])] };
}
