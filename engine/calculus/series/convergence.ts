import { evaluateExact } from '@/engine/algebra/exact-value';
import { getValueSign } from '@/engine/calculus/limit/eventual-sign';
import { listOscillators } from '@/engine/calculus/limit/methods/oscillation';
import { createBounds, findRange, isPositiveRange } from '@/engine/calculus/limit/range';
import { runLimitSearch } from '@/engine/calculus/limit/search';
import { createLimit, createLimitEquation, listLimitSubsteps } from '@/engine/calculus/limit/steps';
import type { Approach } from '@/engine/calculus/limit/types';
import { createStep } from '@/engine/derivation/create';
import {
  createCall,
  createProduct,
  createRelation,
  createSum,
  createSymbol,
  INFINITY,
  markChanged,
  ONE,
  ZERO,
} from '@/engine/expression/create';
import { containsConstant, equalsNumber, getFactors, isCallTo } from '@/engine/expression/inspect';
import {
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
} from '@/engine/expression/normal-form';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';

import { compareModulusToOne, splitGeometricFactor } from './geometric-factor';
import { splitIntoParts } from './linearity';
import { type Convergence, deriveSequenceLimit, testMonotonicSeries } from './monotonic-tests';
import { createIteration } from './range';
import { readSinusoidalTerm } from './sinusoid';
import type { IndexRange } from './types';

/** Only such functions are certain to be eventually monotonic. */
export function isFreeOfOscillation(expression: Expression, approach: Approach): boolean {
  const hasStepFunction = containsNode(expression, (node) =>
    isCallTo(node, 'floor', 'ceil', 'round', 'mod', 'gcd', 'lcm'),
  );
  return (
    !hasStepFunction &&
    !containsConstant(expression, 'i') &&
    runLimitSearch(approach, (search) => listOscillators(expression, search)[0] ?? null, 3) === null
  );
}

/** A wave does not tend to 0 but has bounded partial sums, so the limit of a monotonic amplitude decides. */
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
  const approach: Approach = { variable: index, point: INFINITY, direction: -1 };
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
  const outcomes = parts.length > 1 ? parts.map((part) => testWholeTerm(part, range.index)) : [null];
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
