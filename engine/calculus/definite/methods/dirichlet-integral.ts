import { evaluateExact } from '@/engine/algebra/exact-value';
import { expandExpression } from '@/engine/algebra/polynomial';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { estimateDegree } from '@/engine/calculus/integral/forms/polynomials';
import { partitionFactors, raiseToInteger } from '@/engine/calculus/integral/forms/terms';
import { CIRCULAR_RATIOS } from '@/engine/calculus/integral/forms/trigonometry';
import { expandNumerator } from '@/engine/calculus/integral/methods/expanding';
import { convertProductToSum } from '@/engine/calculus/integral/methods/product-to-sum';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import {
  createCall,
  createNumber,
  createQuotient,
  createRational,
  createSymbol,
  INFINITY,
  markChanged,
  NEGATIVE_ONE,
  ONE_HALF,
  PI,
  TWO,
  ZERO,
} from '@/engine/expression/create';
import { equalsNumber, getTerms, isCallTo, isConstantNamed, splitPower } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
} from '@/engine/expression/normal-form';
import { splitConstantFactor } from '@/engine/expression/split';
import { replaceVariable } from '@/engine/expression/substitute';
import { areIdentical, containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { hasBounds, isPositiveAtSample } from '../interval';
import { applyDefiniteFormula, createDefiniteIntegral } from '../steps';
import type { DefiniteProblem } from '../types';
import { readPowerTerm, splitVariablePower } from './gamma-integral';

const MAX_POLE_ORDER = 12;

/** Returns `k` for `k*x`, and null for any other expression. */
export function readRate(expression: Expression, variable: string): Expression | null {
  const term = readPowerTerm(expression, variable);
  return term?.exponent.equals(1) ? term.coefficient : null;
}

/**
 * Returns the share of `term = c*e^(-a*x)*wave(b*x)` in the integral of a sum of such terms over `x`. The cosine terms
 * diverge one by one at 0, so their shares are valid only when the sum vanishes there.
 */
function integrateTermOverVariable(term: Expression, problem: DefiniteProblem): Expression | null {
  const { variable } = problem;
  const { constant, dependent } = splitConstantFactor(term, variable);
  const [exponential, wave] = partitionFactors(dependent, (factor) => isConstantNamed(splitPower(factor).base, 'e'));
  const isDamped = exponential.kind === 'power';
  const damping = isDamped ? readRate(negateExpression(exponential.exponent), variable) : ZERO;
  if (damping === null || (isDamped && !isPositiveAtSample(damping, problem))) return null;
  if (isDamped && equalsNumber(wave, 1)) return multiplyExpressions(NEGATIVE_ONE, constant, createCall('ln', damping));
  const frequency = isCallTo(wave, 'sin', 'cos') ? readRate(wave.args[0], variable) : null;
  if (frequency === null) return null;
  if (isCallTo(wave, 'cos')) {
    const squaredModulus = addExpressions(raiseToPower(damping, TWO), raiseToPower(frequency, TWO));
    return multiplyExpressions(createRational(-1, 2), constant, createCall('ln', squaredModulus));
  }
  return isDamped
    ? multiplyExpressions(constant, createCall('atan', divideExpressions(frequency, damping)))
    : multiplyExpressions(constant, ONE_HALF, PI, createCall('sign', frequency));
}

/** Integrates `T(x)/x^n` on `[0, inf)` for waves and exponentials `T`, by parts down to Dirichlet's and Frullani's. */
export function applyDirichletIntegral(problem: DefiniteProblem): Derivation | null {
  const { integrand, variable } = problem;
  const { exponent, cofactor } = splitVariablePower(integrand, variable);
  const poleOrder = -exponent.valueOf();
  if (!hasBounds(problem, ZERO, INFINITY) || exponent.d !== 1n || poleOrder < 1 || poleOrder > MAX_POLE_ORDER)
    return null;
  const waveSum = addExpressions(
    ...getTerms(expandNumerator(cofactor, variable)).map((term) =>
      convertProductToSum(term, variable, CIRCULAR_RATIOS),
    ),
  );
  let numerator = waveSum;
  for (let order = 1; order <= poleOrder; order += 1) {
    if (!equalsNumber(evaluateExact(replaceVariable(numerator, variable, ZERO)), 0)) return null;
    if (order < poleOrder)
      numerator = expandExpression(
        divideExpressions(differentiateExpression(numerator, variable), createNumber(order)),
      );
  }
  const shares = getTerms(numerator).map((term) => integrateTermOverVariable(term, problem));
  const hasGrowingTerm = getTerms(waveSum).some(
    (term) =>
      containsVariable(term, variable) &&
      integrateTermOverVariable(term, problem) === null &&
      estimateDegree(term, variable) > poleOrder - 2,
  );
  if (hasGrowingTerm || !shares.every((share) => share !== null)) return null;

  const symbol = createSymbol(variable);
  const reduced = { ...problem, integrand: divideExpressions(numerator, symbol) };
  const hasSine = containsNode(numerator, (node) => isCallTo(node, 'sin'));
  const { result, steps } = applyDefiniteFormula(
    reduced,
    hasSine ? 'dirichletIntegral' : 'frullaniIntegral',
    addExpressions(...shares),
  );
  const rewritten = { ...problem, integrand: createQuotient(markChanged(waveSum), raiseToInteger(symbol, poleOrder)) };
  return {
    result,
    steps: [
      ...(areIdentical(waveSum, cofactor)
        ? []
        : [createStep('definiteNumeratorAsSum', createDefiniteIntegral(rewritten))]),
      ...(poleOrder === 1 ? [] : [createStep('definitePartsLowerPole', markChanged(createDefiniteIntegral(reduced)))]),
      ...steps,
    ],
  };
}
