import { evaluateExact } from '@/engine/algebra/exact-value';
import { estimateDegree } from '@/engine/algebra/polynomial/degree-bound';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { linearizeProducts } from '@/engine/algebra/trigonometry/polynomials';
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
import { raiseToInteger } from '@/engine/expression/operations';
import { partitionFactors, splitConstantFactor } from '@/engine/expression/split';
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
 * Returns the contribution of `term = c*e^(-a*x)*sinusoid(b*x)` in the integral of a sum of such terms over `x`. The cosine terms
 * diverge one by one at 0, so their contributions are valid only when the sum vanishes there.
 */
function integrateTermOverVariable(term: Expression, problem: DefiniteProblem): Expression | null {
  const { variable } = problem;
  const { constant, dependent } = splitConstantFactor(term, variable);
  const [exponential, sinusoid] = partitionFactors(dependent, (factor) =>
    isConstantNamed(splitPower(factor).base, 'e'),
  );
  const isDamped = exponential.kind === 'power';
  const damping = isDamped ? readRate(negateExpression(exponential.exponent), variable) : ZERO;
  if (damping === null || (isDamped && !isPositiveAtSample(damping, problem))) return null;
  if (isDamped && equalsNumber(sinusoid, 1))
    return multiplyExpressions(NEGATIVE_ONE, constant, createCall('ln', damping));
  const frequency = isCallTo(sinusoid, 'sin', 'cos') ? readRate(sinusoid.args[0], variable) : null;
  if (frequency === null) return null;
  if (isCallTo(sinusoid, 'cos')) {
    const squaredModulus = addExpressions(raiseToPower(damping, TWO), raiseToPower(frequency, TWO));
    return multiplyExpressions(createRational(-1, 2), constant, createCall('ln', squaredModulus));
  }
  return isDamped
    ? multiplyExpressions(constant, createCall('atan', divideExpressions(frequency, damping)))
    : multiplyExpressions(constant, ONE_HALF, PI, createCall('sign', frequency));
}

/** Integrates `T(x)/x^n` on `[0, inf)` for sinusoids and exponentials `T`, by parts down to Dirichlet's and Frullani's. */
export function applyDirichletIntegral(problem: DefiniteProblem): Derivation | null {
  const { integrand, variable } = problem;
  const { exponent, cofactor } = splitVariablePower(integrand, variable);
  const poleOrder = -exponent.valueOf();
  if (!hasBounds(problem, ZERO, INFINITY) || exponent.d !== 1n || poleOrder < 1 || poleOrder > MAX_POLE_ORDER)
    return null;
  const sinusoidSum = linearizeProducts(expandExpression(cofactor));
  let numerator = sinusoidSum;
  for (let order = 1; order <= poleOrder; order += 1) {
    if (!equalsNumber(evaluateExact(replaceVariable(numerator, variable, ZERO)), 0)) return null;
    if (order < poleOrder)
      numerator = expandExpression(
        divideExpressions(differentiateExpression(numerator, variable), createNumber(order)),
      );
  }
  const contributions = getTerms(numerator).map((term) => integrateTermOverVariable(term, problem));
  // A polynomial term of degree `poleOrder-1` or more leaves a boundary term at infinity.
  const hasGrowingTerm = getTerms(sinusoidSum).some(
    (term) =>
      containsVariable(term, variable) &&
      integrateTermOverVariable(term, problem) === null &&
      estimateDegree(term, variable) > poleOrder - 2,
  );
  if (hasGrowingTerm || !contributions.every((contribution) => contribution !== null)) return null;

  const symbol = createSymbol(variable);
  const reduced = { ...problem, integrand: divideExpressions(numerator, symbol) };
  const hasSine = containsNode(numerator, (node) => isCallTo(node, 'sin'));
  const { result, steps } = applyDefiniteFormula(
    reduced,
    hasSine ? 'dirichletIntegral' : 'frullaniIntegral',
    addExpressions(...contributions),
  );
  const rewritten = {
    ...problem,
    integrand: createQuotient(markChanged(sinusoidSum), raiseToInteger(symbol, poleOrder)),
  };
  return {
    result,
    steps: [
      ...(areIdentical(sinusoidSum, cofactor)
        ? []
        : [createStep('definiteNumeratorAsSum', createDefiniteIntegral(rewritten))]),
      ...(poleOrder === 1 ? [] : [createStep('definitePartsLowerPole', markChanged(createDefiniteIntegral(reduced)))]),
      ...steps,
    ],
  };
}
