import { evaluateExact } from '@/engine/algebra/exact-value';
import { findEventualSign } from '@/engine/calculus/limit/eventual-sign';
import { findLimit } from '@/engine/calculus/limit/find-limit';
import { runLimitSearch } from '@/engine/calculus/limit/search';
import { areProvenDifferent } from '@/engine/calculus/values';
import { findIterationWithCas } from '@/engine/cas/series';
import { attemptWithinLimits } from '@/engine/derivation/attempt';
import { createStep, createValueAnswer, createVerdictAnswer } from '@/engine/derivation/create';
import { UnsolvedError } from '@/engine/derivation/errors';
import type { Answer, ComputeContext, Derivation } from '@/engine/derivation/types';
import { createCall, createEquation, E, INFINITY, markChanged, ZERO } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import { raiseToPower } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';

import { deriveFiniteProduct } from './finite-product';
import { createIndexApproach, createLastIndex } from './index-range';
import { deriveInfiniteSum } from './infinite-sum';
import { createIteration } from './steps';
import type { IndexRange } from './types';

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
    const approach = createIndexApproach(range.index);
    const sign = runLimitSearch(approach, (search) => findEventualSign(logarithm, search));
    if (!sign) throw new UnsolvedError('productUnsolved');
    if (sign > 0) return createVerdictAnswer('diverges', steps);
    const step = createStep('productTendsToZero', createEquation(product, markChanged(ZERO)));
    return createValueAnswer({ result: ZERO, steps: [...steps, step] });
  }
  const value = raiseToPower(E, series.result.value);
  const closedForm = series.result.value.kind === 'approximation' ? findIterationWithCas('Product', term, range) : null;
  if (closedForm === null || areProvenDifferent(closedForm, value))
    return createValueAnswer({ ...series, result: value, steps });
  const step = createStep('knownProduct', createEquation(product, markChanged(closedForm)));
  return createValueAnswer({ result: closedForm, steps: [...steps, step] });
}

export function deriveInfiniteProduct(
  term: Expression,
  range: IndexRange,
  context: ComputeContext,
): Derivation<Answer> {
  const lastIndex = createLastIndex(term, range);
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
