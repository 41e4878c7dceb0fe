import { evaluateExact } from '@/engine/algebra/exact-value';
import { combineFractions } from '@/engine/algebra/fractions/single-fraction';
import { getPolynomialCoefficients } from '@/engine/algebra/polynomial/coefficients';
import { createDifference, createList, createNumber, createQuotient, INFINITY, ONE } from '@/engine/expression/create';
import { getFactors, getInteger, splitPower } from '@/engine/expression/inspect';
import { replaceVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables, hasFreeVariables } from '@/engine/expression/variables';
import { compileRealFunction } from '@/engine/numeric/sample';
import { findRealZeros } from '@/engine/solve/real-zeros';
import { collectDomainConditions } from '@/engine/verify/domain';

import type { IteratedOperation, TermEvaluator } from './types';

const SCANNED_TERM_COUNT = 1000;
const ZERO_TOLERANCE = 1e-9;
const MAX_CANDIDATE_COUNT = 4;
/** One even and one odd value, for a pole at an index such as `n/2`. */
const BOUND_SAMPLES = [46, 47];

/** Solves a polynomial exactly, and scans the first indexes of any other function. */
function listCandidateZeros(factor: Expression, { index, lowerBound, upperBound }: IteratedOperation): Expression[] {
  if (getFreeVariables(factor).join() !== index) return [];
  if (getPolynomialCoefficients(factor, index) !== null)
    return (findRealZeros(factor, index, lowerBound, upperBound) ?? []).filter((zero) => getInteger(zero) !== null);
  const computeFactor = compileRealFunction(factor, [index]);
  return Array.from({ length: SCANNED_TERM_COUNT }, (_, offset) => (getInteger(lowerBound) ?? 0n) + BigInt(offset))
    .filter(
      (value) => value <= (getInteger(upperBound) ?? value) && Math.abs(computeFactor(Number(value))) < ZERO_TOLERANCE,
    )
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(createNumber);
}

/** A closed form hides a term such as 1/0, so this evaluates the terms at the edges of the domain. */
export function hasUndefinedTerm(problem: IteratedOperation, { computeValue }: TermEvaluator): boolean {
  const { term, index, lowerBound, upperBound } = problem;
  const conditions = hasFreeVariables(lowerBound) || hasFreeVariables(upperBound) ? [] : collectDomainConditions(term);
  const candidates = conditions
    .flatMap(({ left, right }) => getFactors(evaluateExact(createDifference(left, right))))
    .flatMap((factor) => listCandidateZeros(splitPower(factor).base, problem));
  const endIndexes =
    getInteger(upperBound) === null || conditions.length === 0 ? [lowerBound] : [lowerBound, upperBound];
  return [...endIndexes, ...candidates].some(
    (value) => computeValue(replaceVariable(term, index, value)).kind === 'undefined',
  );
}

/** Gives the unknowns in the bounds the values `sample`, `2*sample` and so on. */
function bindBoundUnknowns(problem: IteratedOperation, sample: number): IteratedOperation {
  const unknowns = getFreeVariables(createList([problem.lowerBound, problem.upperBound]));
  const [term, lowerBound, upperBound] = [problem.term, problem.lowerBound, problem.upperBound].map((part) =>
    unknowns.reduce((result, name, index) => replaceVariable(result, name, createNumber(sample * (index + 1))), part),
  );
  return { ...problem, term, lowerBound: evaluateExact(lowerBound), upperBound: evaluateExact(upperBound) };
}

/** True when a large upper bound, or a sample of the unknowns in the bounds, puts an undefined term in the range. */
export function canReachUndefinedTerm(problem: IteratedOperation, evaluator: TermEvaluator): boolean {
  const { lowerBound, upperBound } = problem;
  if (hasFreeVariables(upperBound) && hasUndefinedTerm({ ...problem, upperBound: INFINITY }, evaluator)) return true;
  return (
    [lowerBound, upperBound].some(hasFreeVariables) &&
    BOUND_SAMPLES.some((sample) => hasUndefinedTerm(bindBoundUnknowns(problem, sample), evaluator))
  );
}

export function hasZeroFactor(problem: IteratedOperation, evaluator: TermEvaluator): boolean {
  const { numerator } = combineFractions(evaluator.computeValue(problem.term));
  return hasUndefinedTerm({ ...problem, term: createQuotient(ONE, numerator) }, evaluator);
}
