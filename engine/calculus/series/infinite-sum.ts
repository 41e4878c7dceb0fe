import { evaluateExact } from '@/engine/algebra/exact-value';
import { getPolynomialCoefficients } from '@/engine/algebra/polynomial';
import { findIterationWithCas } from '@/engine/cas/series';
import { createStep, createValueAnswer, createVerdictAnswer } from '@/engine/derivation/create';
import { UnsolvedError } from '@/engine/derivation/errors';
import type { Answer, ComputeContext, Derivation } from '@/engine/derivation/types';
import { createCall, createSymbol, NEGATIVE_ONE, PI } from '@/engine/expression/create';
import { getInfinitySign, getInteger, isCallTo } from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { approximateSeries } from '@/engine/numeric/series-sum';
import { compareValues } from '@/engine/numeric/sign';

import { testConvergence } from './convergence';
import { sumPowerSeries } from './power-series';
import { sumPowersAndGeometricTerms } from './power-sums';
import { createSumEquation } from './range';
import { sumRationalSeries } from './rational-series';
import { sumTelescopingTerms } from './telescoping';
import type { IndexRange, SummationMethod } from './types';

const SERIES_METHODS: readonly SummationMethod[] = [sumPowersAndGeometricTerms, sumPowerSeries, sumTelescopingTerms];
const CHECK_DIGIT_COUNT = 8;
const GUARD_DIGIT_COUNT = 6;

/** For an integer k, sin(m*pi*k + b) is (-1)^(m*k)*sin(b), and likewise for the cosine. */
function rewriteHalfTurns(term: Expression, index: string): Expression {
  const rewritten = rewriteBottomUp(term, (node) => {
    if (!isCallTo(node, 'sin', 'cos')) return null;
    const coefficients = getPolynomialCoefficients(node.args[0], index);
    const halfTurnCount = coefficients?.length === 2 ? divideExpressions(coefficients[1], PI) : null;
    if (coefficients === null || halfTurnCount === null || getInteger(halfTurnCount) === null) return null;
    return multiplyExpressions(
      raiseToPower(NEGATIVE_ONE, multiplyExpressions(halfTurnCount, createSymbol(index))),
      createCall(node.name, coefficients[0]),
    );
  });
  return evaluateExact(rewritten);
}

function estimateSum(term: Expression, { index, lowerBound }: IndexRange, digitCount: number): Expression | null {
  const firstIndex = getInteger(lowerBound);
  return firstIndex === null ? null : approximateSeries(term, index, firstIndex, digitCount);
}

/** The CAS's closed form counts only when the numeric sum confirms it. Otherwise the numeric sum is the result. */
function sumNumerically(term: Expression, range: IndexRange, { precision }: ComputeContext): Derivation | null {
  const estimate = estimateSum(term, range, precision + GUARD_DIGIT_COUNT);
  if (estimate === null) return null;
  const closedForm = findIterationWithCas('Sum', term, range);
  if (closedForm === null || compareValues(closedForm, estimate)) return { result: estimate, steps: [] };
  return { result: closedForm, steps: [createStep('knownSeries', createSumEquation(term, range, closedForm))] };
}

function checkClosedForm(term: Expression, range: IndexRange, derivation: Derivation): Derivation {
  const estimate = estimateSum(term, range, CHECK_DIGIT_COUNT);
  if (estimate !== null && compareValues(derivation.result, estimate)) throw new UnsolvedError('sumUnsolved');
  return derivation;
}

export function deriveInfiniteSum(
  writtenTerm: Expression,
  range: IndexRange,
  context: ComputeContext,
): Derivation<Answer> {
  const term = rewriteHalfTurns(writtenTerm, range.index);
  for (const applyMethod of SERIES_METHODS) {
    const derivation = applyMethod(term, range);
    if (derivation === null) continue;
    return getInfinitySign(derivation.result) === 0
      ? createValueAnswer(checkClosedForm(term, range, derivation))
      : createVerdictAnswer('diverges', derivation.steps);
  }

  const convergence = testConvergence(term, range.index);
  if (convergence === null) throw new UnsolvedError('convergenceUnknown');
  if (!convergence.result) return createVerdictAnswer('diverges', convergence.steps);
  const rationalSum = sumRationalSeries(term, range);
  const derivation =
    rationalSum === null ? sumNumerically(term, range, context) : checkClosedForm(term, range, rationalSum);
  if (derivation === null) throw new UnsolvedError('convergentSumUnsolved');
  return createValueAnswer({ result: derivation.result, steps: [...convergence.steps, ...derivation.steps] });
}
