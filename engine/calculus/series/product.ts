import { evaluateExact } from '@/engine/algebra/exact-value';
import { getPolynomialCoefficients } from '@/engine/algebra/polynomial/coefficients';
import { reduceFactorials } from '@/engine/calculus/factorials';
import { findEventualSign } from '@/engine/calculus/limit/eventual-sign';
import { findLimit } from '@/engine/calculus/limit/find-limit';
import { runLimitSearch } from '@/engine/calculus/limit/search';
import type { Approach } from '@/engine/calculus/limit/types';
import { findIterationWithCas } from '@/engine/cas/series';
import { attemptWithinLimits } from '@/engine/derivation/attempt';
import { createStep, createValueAnswer, createVerdictAnswer } from '@/engine/derivation/create';
import { UnsolvedError } from '@/engine/derivation/errors';
import type { Answer, ComputeContext, Derivation } from '@/engine/derivation/types';
import {
  createCall,
  createEquation,
  createNumber,
  createProduct,
  createSymbol,
  E,
  INFINITY,
  markChanged,
  ONE,
  TWO,
  ZERO,
} from '@/engine/expression/create';
import {
  equalsNumber,
  getFactors,
  getInfinitySign,
  getInteger,
  getTerms,
  splitPower,
} from '@/engine/expression/inspect';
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
import { containsVariable, findUnusedName } from '@/engine/expression/variables';
import { leadWithPositiveTerm } from '@/engine/format/layout';
import { compareValues } from '@/engine/numeric/sign';

import { deriveInfiniteSum } from './infinite-sum';
import { sumPowersAndGeometricTerms } from './power-sums';
import { createIteration } from './range';
import { factorQuotient } from './rational-terms';
import { findTelescopingForm } from './telescoping';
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

/** A product is the exponential of the series of its logarithms. */
function multiplyThroughLogarithms(term: Expression, range: IndexRange, context: ComputeContext): Derivation<Answer> {
  const logarithm = evaluateExact(createCall('ln', term));
  const series = attemptWithinLimits(() => deriveInfiniteSum(logarithm, range, context));
  if (series === null) throw new UnsolvedError('productUnsolved');
  const product = createIteration('product', term, range);
  const steps = [
    createStep('productThroughLogarithms', createIteration('sum', markChanged(logarithm), range)),
    ...series.steps,
  ];
  if (series.result.kind !== 'value') {
    const approach: Approach = { variable: range.index, point: INFINITY, direction: -1 };
    const sign = runLimitSearch(approach, (search) => findEventualSign(logarithm, search));
    if (!sign) throw new UnsolvedError('productUnsolved');
    if (sign > 0) return createVerdictAnswer('diverges', steps);
    const step = createStep('productTendsToZero', createEquation(product, markChanged(ZERO)));
    return createValueAnswer({ result: ZERO, steps: [...steps, step] });
  }
  const value = raiseToPower(E, series.result.value);
  const closedForm = series.result.value.kind === 'approximation' ? findIterationWithCas('Product', term, range) : null;
  if (closedForm === null || compareValues(closedForm, value))
    return createValueAnswer({ ...series, result: value, steps });
  const step = createStep('knownProduct', createEquation(product, markChanged(closedForm)));
  return createValueAnswer({ result: closedForm, steps: [...steps, step] });
}

export function deriveInfiniteProduct(
  term: Expression,
  range: IndexRange,
  context: ComputeContext,
): Derivation<Answer> {
  const lastIndex = createSymbol(
    findUnusedName(addExpressions(term, range.lowerBound, createSymbol(range.index)), ['n', 'N', 'm']),
  );
  const partialProduct = deriveFiniteProduct(term, { ...range, upperBound: lastIndex });
  const result = partialProduct && findLimit(partialProduct.result, lastIndex.name, INFINITY, -1);
  if (partialProduct === null || result === null) return multiplyThroughLogarithms(term, range, context);
  const limitStep = createStep(
    'limitOfPartialProducts',
    createEquation(createCall('limit', partialProduct.result, lastIndex, INFINITY, ZERO), markChanged(result)),
  );
  const steps = [...partialProduct.steps, limitStep];
  return result.kind === 'undefined' || getInfinitySign(result) !== 0
    ? createVerdictAnswer('diverges', steps)
    : createValueAnswer({ result, steps });
}
