import { factorEachSum, findCommonUnit } from '@/engine/algebra/common-factor';
import { estimateDegree, isRationalIn } from '@/engine/algebra/polynomial/degree-bound';
import { countPartialProducts } from '@/engine/algebra/polynomial/distribute';
import { isolateFromConstant } from '@/engine/algebra/replace';
import { findFirstResult } from '@/engine/derivation/attempt';
import type { Derivation } from '@/engine/derivation/types';
import { createSymbol, ONE } from '@/engine/expression/create';
import { containsKind, isCallTo, splitPower } from '@/engine/expression/inspect';
import { multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { splitConstantFactor, splitRationalPower } from '@/engine/expression/split';
import { replaceOutermost } from '@/engine/expression/substitute';
import { areIdentical, getChildren, listDistinct, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { continueWithSubstitution, findSubstitution } from '../change-variable';
import type { Integral, IntegrationProblem } from '../types';
import { isPowerSum } from './power-sum';

const MAX_ATTEMPT_COUNT = 2;
const MAX_SHORT_TERM_COUNT = 6;
/** Larger than any rounding error of `measureComplexity`. */
const MIN_COMPLEXITY_REDUCTION = 1e-9;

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
function measureComplexity(expression: Expression, variable: string): number {
  if (!containsVariable(expression, variable)) return 0;
  const ownCost = 1 + Math.log(1 + splitRationalPower(expression).exponent.abs().valueOf()) / 100;
  return getChildren(expression).reduce((cost, child) => cost + measureComplexity(child, variable), ownCost);
}

/** Continues with the `candidates` that leave the simplest integrands, if those are simpler than the present one. */
function substituteBestCandidate(problem: IntegrationProblem, candidates: readonly Expression[]): Derivation | null {
  const { integrand, variable } = problem;
  // A short sum of powers is multiplied out, unless the substitution leaves a single power.
  const isShortPowerSum = isPowerSum(integrand, variable) && countPartialProducts(integrand) <= MAX_SHORT_TERM_COUNT;
  const currentComplexity = measureComplexity(
    isRationalIn(integrand, variable) ? factorEachSum(integrand) : integrand,
    variable,
  );
  const attempts = candidates
    .flatMap((candidate) => findSubstitution(problem, candidate, isolateFromConstant) ?? [])
    .flatMap((substitution) => {
      const { name } = substitution.symbol;
      const { dependent } = splitConstantFactor(substitution.integrand, name);
      const complexity = measureComplexity(dependent, name);
      const isSimpler = isShortPowerSum
        ? !containsKind(dependent, 'sum')
        : complexity < currentComplexity - MIN_COMPLEXITY_REDUCTION;
      // For e^(2x) a textbook takes u = 2x, although u = e^(2x) leaves only a constant.
      return isSimpler ? { substitution, complexity: complexity || currentComplexity } : [];
    })
    .sort((left, right) => left.complexity - right.complexity)
    .slice(0, MAX_ATTEMPT_COUNT);
  return findFirstResult(attempts, ({ substitution }) => continueWithSubstitution(problem, substitution));
}

/** True for a linear `candidate` that does not hold every occurrence of the variable, as `2*x` in `x*e^(2*x)`. */
function isRescaling(candidate: Expression, { integrand, variable }: Integral): boolean {
  if (estimateDegree(candidate, variable) !== 1) return false;
  return containsVariable(
    replaceOutermost(integrand, (node) => (areIdentical(node, candidate) ? ONE : null)),
    variable,
  );
}

/** Applies `∫f(g(x))*g'(x) dx = ∫f(u) du`. */
export function integrateBySubstitution(problem: IntegrationProblem): Derivation | null {
  return substituteBestCandidate(
    problem,
    listCandidates(problem).filter((candidate) => !isRescaling(candidate, problem)),
  );
}

/** Shifts or scales the variable, which a textbook does only when no direct method applies. */
export function integrateByLinearSubstitution(problem: IntegrationProblem): Derivation | null {
  return substituteBestCandidate(
    problem,
    listCandidates(problem).filter((candidate) => isRescaling(candidate, problem)),
  );
}
