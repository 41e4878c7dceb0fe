import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { writePowersAsDivisors } from '@/engine/calculus/display';
import { reduceFactorials } from '@/engine/calculus/factorials';
import { findEventualSign, getValueSign } from '@/engine/calculus/limit/eventual-sign';
import { runLimitSearch } from '@/engine/calculus/limit/search';
import { isSmooth } from '@/engine/calculus/limit/smoothness';
import { createLimit, listLimitSubsteps } from '@/engine/calculus/limit/steps';
import type { Approach } from '@/engine/calculus/limit/types';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import {
  createCall,
  createEquation,
  createQuotient,
  createRelation,
  createSymbol,
  markChanged,
  NEGATIVE_ONE,
  ONE,
  TWO,
  ZERO,
} from '@/engine/expression/create';
import { equalsNumber, getFactors, getInfinitySign } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import type { RuleId } from '@/engine/wording';

import { shiftIndex } from './range';

/** `result` is true when the series converges. */
export type Convergence = Derivation<boolean>;
/** `magnitude` is eventually positive and does not oscillate. Null means that the test is inconclusive. */
type ConvergenceTest = (magnitude: Expression, approach: Approach) => Convergence | null;

export function deriveSequenceLimit(expression: Expression, approach: Approach): Derivation | null {
  const derivation = runLimitSearch(approach, (search) => search.deriveLimit(expression));
  return derivation?.result.kind === 'undefined' ? null : derivation;
}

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

function getTermRatio(magnitude: Expression, index: string): Expression {
  return reduceFactorials(divideExpressions(shiftIndex(magnitude, index, 1), magnitude));
}

function applyRatioTest(magnitude: Expression, approach: Approach): Convergence | null {
  const { variable } = approach;
  const isExponential = containsNode(
    magnitude,
    (node) => node.kind === 'power' && containsVariable(node.exponent, variable),
  );
  if (!isExponential && isSmooth(magnitude, variable)) return null;
  const ratio = getTermRatio(magnitude, variable);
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

/** Returns the limit of -x*f'(x)/f(x) times `weight`, which for the weight 1 is p when f behaves like 1/x^p. */
function findDecayOrder(magnitude: Expression, weight: Expression, approach: Approach): Expression | null {
  const logarithmicDerivatives = getFactors(magnitude).map((factor) =>
    divideExpressions(differentiateExpression(factor, approach.variable), factor),
  );
  const orders = logarithmicDerivatives.map((derivative) =>
    multiplyExpressions(NEGATIVE_ONE, createSymbol(approach.variable), weight, derivative),
  );
  return deriveSequenceLimit(addExpressions(...orders), approach)?.result ?? null;
}

/** Compares with the series of `1/(factor*base^p)`, which converges exactly when p > 1. */
function compareWithScale(
  magnitude: Expression,
  approach: Approach,
  scale: { factor: Expression; base: Expression; order: Expression | null; ruleIds: Comparison['ruleIds'] },
): Convergence | null {
  const order = scale.order !== null && getInfinitySign(scale.order) > 0 ? TWO : scale.order;
  const orderSign = order && getValueSign(subtractExpressions(order, ONE));
  if (order === null || orderSign === null) return null;
  const converges = orderSign > 0;
  // When a slower factor makes the comparison at the exact order fail, an order between it and 1 decides.
  const candidateOrders = [
    ...(getInfinitySign(order) === 0 ? [order] : []),
    converges ? divideExpressions(addExpressions(order, ONE), TWO) : ONE,
  ];
  for (const p of candidateOrders) {
    const reference = divideExpressions(ONE, multiplyExpressions(scale.factor, raiseToPower(scale.base, p)));
    const quotient = divideExpressions(magnitude, reference);
    const limit = deriveSequenceLimit(quotient, approach);
    if (limit === null || (converges ? getInfinitySign(limit.result) !== 0 : equalsNumber(limit.result, 0))) continue;
    const exponent = equalsNumber(p, 1) ? markChanged(p) : createRelation(markChanged(p), converges ? '>' : '<', ONE);
    const referenceStep = createStep(scale.ruleIds[converges ? 1 : 0], [
      { text: 'Σ', latex: '\\sum ' },
      reference,
      'has',
      createEquation(createSymbol('p'), exponent),
    ]);
    const comparisonLine = createEquation(
      createLimit(createQuotient(magnitude, reference), approach),
      markChanged(limit.result),
    );
    return {
      result: converges,
      steps: equalsNumber(quotient, 1)
        ? [referenceStep]
        : [
            createStep('limitComparisonTest', comparisonLine, {
              substeps: listLimitSubsteps(createQuotient(magnitude, reference), approach, limit),
            }),
            referenceStep,
          ],
    };
  }
  return null;
}

function compareWithPSeries(magnitude: Expression, approach: Approach): Convergence | null {
  const base = createSymbol(approach.variable);
  // Without a derivative, Raabe's limit gives the same order.
  const order = isSmooth(magnitude, approach.variable)
    ? findDecayOrder(magnitude, ONE, approach)
    : (deriveSequenceLimit(
        multiplyExpressions(base, subtractExpressions(ONE, getTermRatio(magnitude, approach.variable))),
        approach,
      )?.result ?? null);
  return compareWithScale(magnitude, approach, {
    factor: ONE,
    base,
    order,
    ruleIds: ['pSeriesDiverges', 'pSeriesConverges'],
  });
}

function compareWithLogarithmicSeries(magnitude: Expression, approach: Approach): Convergence | null {
  if (!isSmooth(magnitude, approach.variable)) return null;
  const factor = createSymbol(approach.variable);
  const base = createCall('ln', factor);
  const order = findDecayOrder(multiplyExpressions(magnitude, factor), base, approach);
  return compareWithScale(magnitude, approach, {
    factor,
    base,
    order,
    ruleIds: ['integralTestDiverges', 'integralTestConverges'],
  });
}

function applyFirstTest(
  tests: readonly ConvergenceTest[],
  magnitude: Expression,
  approach: Approach,
): Convergence | null {
  return tests.reduce<Convergence | null>(
    (convergence, applyTest) => convergence ?? applyTest(magnitude, approach),
    null,
  );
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
