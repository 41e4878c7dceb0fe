import { findEventualSign } from '@/engine/calculus/limit/eventual-sign';
import { runLimitSearch } from '@/engine/calculus/limit/search';
import { createLimit, listLimitSubsteps } from '@/engine/calculus/limit/steps';
import type { Approach } from '@/engine/calculus/limit/types';
import { writePowersAsDivisors } from '@/engine/calculus/powers-as-divisors';
import { isSmooth } from '@/engine/calculus/smoothness';
import { getValueSign } from '@/engine/calculus/values';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createStep } from '@/engine/derivation/create';
import type { DerivationStep } from '@/engine/derivation/types';
import {
  createEquation,
  createQuotient,
  createRelation,
  createSymbol,
  markChanged,
  ONE,
  ZERO,
} from '@/engine/expression/create';
import {
  divideExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import type { RuleId } from '@/engine/wording/index';

import { shiftIndex } from '../index-range';
import { compareWithLogarithmicSeries, compareWithPSeries } from './comparison-tests';
import { computeTermRatio, deriveSequenceLimit } from './sequence';
import type { Convergence, ConvergenceTest } from './types';

interface Comparison {
  threshold: Expression;
  /** The rules that name the conclusion for a limit below and above `threshold`. */
  ruleIds: readonly [RuleId, RuleId];
}

/** Returns the sign of the limit of `expression` less `threshold`, with the step that shows it. */
function compareLimit(
  expression: Expression,
  approach: Approach,
  { threshold, ruleIds }: Comparison,
): { sign: number; step: DerivationStep } | null {
  const limit = deriveSequenceLimit(expression, approach);
  const sign = limit && getValueSign(subtractExpressions(limit.result, threshold));
  if (limit === null || sign === null) return null;
  const value =
    sign === 0 ? markChanged(limit.result) : createRelation(markChanged(limit.result), sign < 0 ? '<' : '>', threshold);
  return {
    sign,
    step: createStep(ruleIds[sign > 0 ? 1 : 0], createEquation(createLimit(expression, approach), value), {
      substeps: listLimitSubsteps(expression, approach, limit),
    }),
  };
}

function applyRatioTest(magnitude: Expression, approach: Approach): Convergence | null {
  const { variable } = approach;
  const isExponential = containsNode(
    magnitude,
    (node) => node.kind === 'power' && containsVariable(node.exponent, variable),
  );
  if (!isExponential && isSmooth(magnitude, variable)) return null;
  const ratio = computeTermRatio(magnitude, variable);
  const comparison = compareLimit(ratio, approach, {
    threshold: ONE,
    ruleIds: ['ratioTestConverges', 'ratioTestDiverges'],
  });
  const quotient = createQuotient(shiftIndex(magnitude, variable, 1), magnitude);
  const ratioStep = createStep('ratioOfTerms', writePowersAsDivisors(createEquation(quotient, markChanged(ratio))));
  return comparison?.sign ? { result: comparison.sign < 0, steps: [ratioStep, comparison.step] } : null;
}

function applyRootTest(magnitude: Expression, approach: Approach): Convergence | null {
  if (magnitude.kind !== 'power' || !containsVariable(magnitude.exponent, approach.variable)) return null;
  const root = raiseToPower(magnitude.base, divideExpressions(magnitude.exponent, createSymbol(approach.variable)));
  const comparison = compareLimit(root, approach, {
    threshold: ONE,
    ruleIds: ['rootTestConverges', 'rootTestDiverges'],
  });
  return comparison?.sign ? { result: comparison.sign < 0, steps: [comparison.step] } : null;
}

function applyFirstTest(
  tests: readonly ConvergenceTest[],
  magnitude: Expression,
  approach: Approach,
): Convergence | null {
  return findFirstResult(tests, (applyTest) => applyTest(magnitude, approach));
}

/** Decides a series whose terms are eventually of one sign, or that times (-1)^k. */
export function testMonotonicSeries(
  unsignedTerm: Expression,
  isAlternating: boolean,
  approach: Approach,
): Convergence | null {
  const sign = runLimitSearch(approach, (search) => findEventualSign(unsignedTerm, search));
  if (!sign) return null;
  const magnitude = sign < 0 ? negateExpression(unsignedTerm) : unsignedTerm;
  const geometricConvergence = applyFirstTest([applyRootTest, applyRatioTest], magnitude, approach);
  if (geometricConvergence !== null) return geometricConvergence;

  const termLimit = compareLimit(magnitude, approach, {
    threshold: ZERO,
    ruleIds: ['alternatingSeriesTest', 'divergenceTest'],
  });
  if (termLimit === null || termLimit.sign < 0) return null;
  if (termLimit.sign > 0 || isAlternating) return { result: termLimit.sign === 0, steps: [termLimit.step] };
  return applyFirstTest([compareWithPSeries, compareWithLogarithmicSeries], magnitude, approach);
}
