import { evaluateExact } from '@/engine/algebra/exact-value';
import { createLimit, createLimitEquation, listLimitSubsteps } from '@/engine/calculus/limit/steps';
import type { Approach } from '@/engine/calculus/limit/types';
import { createBounds, findRange, isPositiveRange } from '@/engine/calculus/value-range';
import { getValueSign } from '@/engine/calculus/values';
import { createStep } from '@/engine/derivation/create';
import {
  createCall,
  createProduct,
  createRelation,
  createSum,
  createSymbol,
  markChanged,
  ONE,
  ZERO,
} from '@/engine/expression/create';
import { equalsNumber, getFactors } from '@/engine/expression/inspect';
import {
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
} from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';

import { compareModulusToOne, splitGeometricFactor } from '../geometric-factor';
import { createIndexApproach } from '../index-range';
import { splitIntoParts } from '../methods/linearity';
import { readSinusoidalTerm } from '../sinusoidal-term';
import { createIteration } from '../steps';
import type { IndexRange } from '../types';
import { testMonotonicSeries } from './monotonic-tests';
import { deriveSequenceLimit, isFreeOfOscillation } from './sequence';
import type { Convergence } from './types';

/** A sinusoid does not tend to 0 but has bounded partial sums, so the limit of a monotonic amplitude decides. */
function testSinusoidalSeries(term: Expression, approach: Approach): Convergence | null {
  const sinusoid = readSinusoidalTerm(term, approach.variable);
  if (sinusoid === null || getFreeVariables(term).length > 1 || !isFreeOfOscillation(sinusoid.amplitude, approach))
    return null;
  const limit = deriveSequenceLimit(sinusoid.amplitude, approach);
  if (limit === null) return null;
  if (!equalsNumber(limit.result, 0))
    return { result: false, steps: [createStep('divergenceTest', [createLimit(term, approach), 'does not exist'])] };
  const line = createLimitEquation(sinusoid.amplitude, approach, ZERO);
  return {
    result: true,
    steps: [
      createStep('dirichletTest', line, {
        parameters: { wave: sinusoid.wave },
        substeps: listLimitSubsteps(sinusoid.amplitude, approach, limit),
      }),
    ],
  };
}

function testWholeTerm(term: Expression, index: string): Convergence | null {
  const approach = createIndexApproach(index);
  const { scale, ratio, remainder } = splitGeometricFactor(term, index);
  const ratioSign = getValueSign(ratio);
  if (!ratioSign) return null;
  const isAlternating = ratioSign < 0;
  const unsignedTerm = isAlternating
    ? evaluateExact(multiplyExpressions(scale, raiseToPower(negateExpression(ratio), createSymbol(index)), remainder))
    : term;
  if (equalsNumber(remainder, 1) && !equalsNumber(ratio, 1) && (compareModulusToOne(ratio) ?? -1) >= 0) {
    return {
      result: false,
      steps: [createStep('geometricSeriesDiverges', createRelation(createCall('abs', markChanged(ratio)), '>=', ONE))],
    };
  }

  const oscillatingFactor = createProduct(
    ...getFactors(unsignedTerm).filter((factor) => !isFreeOfOscillation(factor, approach)),
  );
  if (equalsNumber(oscillatingFactor, 1)) return testMonotonicSeries(unsignedTerm, isAlternating, approach);
  const range = findRange(oscillatingFactor);
  const envelope = range && testMonotonicSeries(divideExpressions(unsignedTerm, oscillatingFactor), false, approach);
  if (range === null || envelope === null || (!envelope.result && (isAlternating || !isPositiveRange(range))))
    return testSinusoidalSeries(term, approach);
  return {
    ...envelope,
    steps: [createStep('directComparisonTest', createBounds(oscillatingFactor, range)), ...envelope.steps],
  };
}

/** A sum of convergent series converges, and diverges when exactly one divergent series is added. */
function testEachPart(term: Expression, range: IndexRange): Convergence | null {
  const parts = splitIntoParts(term, range.index).map(({ constant, dependent }) =>
    multiplyExpressions(constant, dependent),
  );
  if (parts.length < 2) return null;
  const outcomes = parts.map((part) => testWholeTerm(part, range.index));
  if (!outcomes.every((outcome) => outcome !== null)) return null;
  const divergentCount = outcomes.filter(({ result }) => !result).length;
  if (divergentCount > 1) return null;
  const series = parts.map((part) => createIteration('sum', part, range));
  const partSteps = outcomes.map(({ result, steps }, partIndex) =>
    createStep('testSeriesPart', [series[partIndex], result ? 'converges' : 'diverges'], { substeps: steps }),
  );
  return { result: divergentCount === 0, steps: [createStep('splitSeries', createSum(...series)), ...partSteps] };
}

/** Applies the convergence tests in a textbook's order. Returns null when none is conclusive. */
export function testConvergence(term: Expression, range: IndexRange): Convergence | null {
  return testWholeTerm(term, range.index) ?? testEachPart(term, range);
}
