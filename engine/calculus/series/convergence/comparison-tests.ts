import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { createLimit, listLimitSubsteps } from '@/engine/calculus/limit/steps';
import type { Approach } from '@/engine/calculus/limit/types';
import { isSmooth } from '@/engine/calculus/smoothness';
import { getValueSign } from '@/engine/calculus/values';
import { createStep } from '@/engine/derivation/create';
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
} from '@/engine/expression/create';
import { equalsNumber, getFactors, getInfinitySign } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording/index';

import { computeTermRatio, deriveSequenceLimit } from './sequence';
import type { Convergence } from './types';

/** The series of `1/(factor*base^p)`. `order` estimates the `p` that matches the tested series. */
interface ComparisonScale {
  factor: Expression;
  base: Expression;
  order: Expression | null;
  ruleIds: readonly [divergent: RuleId, convergent: RuleId];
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
function compareWithScale(magnitude: Expression, approach: Approach, scale: ComparisonScale): Convergence | null {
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

/** Raabe's limit gives the decay order of a `magnitude` that has no derivative. */
function findRaabeOrder(magnitude: Expression, approach: Approach): Expression | null {
  const { variable } = approach;
  const relativeDecrease = subtractExpressions(ONE, computeTermRatio(magnitude, variable));
  return deriveSequenceLimit(multiplyExpressions(createSymbol(variable), relativeDecrease), approach)?.result ?? null;
}

export function compareWithPSeries(magnitude: Expression, approach: Approach): Convergence | null {
  const base = createSymbol(approach.variable);
  const order = isSmooth(magnitude, approach.variable)
    ? findDecayOrder(magnitude, ONE, approach)
    : findRaabeOrder(magnitude, approach);
  return compareWithScale(magnitude, approach, {
    factor: ONE,
    base,
    order,
    ruleIds: ['pSeriesDiverges', 'pSeriesConverges'],
  });
}

export function compareWithLogarithmicSeries(magnitude: Expression, approach: Approach): Convergence | null {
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
