import { evaluateExact } from '@/engine/algebra/exact-value';
import { linearizeProducts } from '@/engine/algebra/forms/trigonometric-polynomial';
import { estimateDegree } from '@/engine/algebra/patterns/polynomials';
import { partitionFactors, raiseToInteger } from '@/engine/algebra/patterns/terms';
import { expandExpression } from '@/engine/algebra/polynomial';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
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
import { readRate, splitVariablePower } from '../power-terms';
import { applyDefiniteFormula, createDefiniteIntegral } from '../steps';
import type { DefiniteProblem } from '../types';

const MAX_POLE_ORDER = 12;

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
  const waveSum = linearizeProducts(expandExpression(cofactor));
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
