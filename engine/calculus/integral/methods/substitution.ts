import { isolateFromConstant } from '@/engine/algebra/patterns/replace';
import { factorEachSum, findCommonUnit, listDistinct, splitRationalPower } from '@/engine/algebra/patterns/terms';
import { findFirstResult } from '@/engine/derivation/attempt';
import type { Derivation } from '@/engine/derivation/types';
import { createSymbol } from '@/engine/expression/create';
import { isCallTo, splitPower } from '@/engine/expression/inspect';
import { multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { splitConstantFactor } from '@/engine/expression/split';
import { areIdentical, getChildren, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { continueWithSubstitution, findSubstitution } from '../change-variable';
import type { Integral, IntegrationProblem } from '../types';

const MAX_ATTEMPT_COUNT = 2;
/** Larger than any rounding error of `measureDifficulty`. */
const MIN_DIFFICULTY_GAIN = 1e-9;

/** Returns `x^k` for the greatest `k` that can make `x*integrand` a function of `x^k`. */
function findPowerCandidate({ integrand, variable }: Integral): Expression[] {
  const symbol = createSymbol(variable);
  function listExponents(node: Expression): Expression[] {
    const { base, exponent } = splitPower(node);
    return areIdentical(base, symbol) ? [exponent] : getChildren(node).flatMap(listExponents);
  }
  const exponent = findCommonUnit(listExponents(multiplyExpressions(symbol, factorEachSum(integrand))));
  return exponent === null || containsVariable(exponent, variable) ? [] : [raiseToPower(symbol, exponent)];
}

/** Lists what a student would try as `u`: inner functions, calls, exponentials, brackets and a power of `x`. */
function listCandidates(integral: Integral): Expression[] {
  const { integrand, variable } = integral;
  const innerFunctions = listSubexpressions(integrand).flatMap((node) => {
    if (node.kind === 'call') return [...node.args, node];
    if (node.kind !== 'power') return node.kind === 'sum' && node !== integrand ? [node] : [];
    return containsVariable(node.exponent, variable) ? [node.exponent, node] : [node.base];
  });
  return listDistinct([...innerFunctions, ...findPowerCandidate(integral)]).filter(
    (candidate) => containsVariable(candidate, variable) && candidate.kind !== 'symbol' && !isCallTo(candidate, 'abs'),
  );
}

/** Counts the nodes that depend on `variable`, and a little for each degree, so that a lower power is simpler. */
function measureDifficulty(expression: Expression, variable: string): number {
  if (!containsVariable(expression, variable)) return 0;
  const ownCost = 1 + Math.log(1 + splitRationalPower(expression).exponent.abs().valueOf()) / 100;
  return getChildren(expression).reduce((cost, child) => cost + measureDifficulty(child, variable), ownCost);
}

/** Applies `∫f(g(x))*g'(x) dx = ∫f(u) du` with the `g` that leaves the simplest integrand. */
export function integrateBySubstitution(problem: IntegrationProblem): Derivation | null {
  const currentDifficulty = measureDifficulty(problem.integrand, problem.variable);
  const attempts = listCandidates(problem)
    .flatMap((candidate) => findSubstitution(problem, candidate, isolateFromConstant) ?? [])
    .map((substitution) => {
      const { name } = substitution.symbol;
      return {
        substitution,
        difficulty: measureDifficulty(splitConstantFactor(substitution.integrand, name).dependent, name),
      };
    })
    .filter(({ difficulty }) => difficulty < currentDifficulty - MIN_DIFFICULTY_GAIN)
    .sort((left, right) => left.difficulty - right.difficulty)
    .slice(0, MAX_ATTEMPT_COUNT);
  return findFirstResult(attempts, ({ substitution }) => continueWithSubstitution(problem, substitution));
}
