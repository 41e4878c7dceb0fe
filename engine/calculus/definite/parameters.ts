/**
 * Definite integrals with parameters. The formula is derived at one sample of the parameters, which decides every sign
 * and order. Further samples show which of those signs the formula depends on, and these become its stated conditions.
 */
import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { isExponential } from '@/engine/algebra/compositions';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { takeLogarithm } from '@/engine/algebra/logarithms';
import { isNonNegative } from '@/engine/algebra/non-negative';
import { getPolynomialCoefficients } from '@/engine/algebra/polynomial/coefficients';
import { estimateDegree } from '@/engine/algebra/polynomial/degree-bound';
import { simplifySigns } from '@/engine/algebra/signs';
import { createAssumptionNotes, createCondition } from '@/engine/calculus/assumptions/notes';
import { listParameterConditions } from '@/engine/calculus/assumptions/parameter-conditions';
import { appendResult } from '@/engine/calculus/steps';
import { listVanishingFactors } from '@/engine/calculus/vanishing-factors';
import { findFirstResult } from '@/engine/derivation/attempt';
import { MathError } from '@/engine/derivation/errors';
import type { Derivation } from '@/engine/derivation/types';
import { createList, createSymbol, ONE, UNDEFINED } from '@/engine/expression/create';
import { isCallTo } from '@/engine/expression/inspect';
import { multiplyExpressions } from '@/engine/expression/normal-form';
import { listDistinct, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import { computeSign, isRealValue } from '@/engine/numeric/sign';
import { verifyEquivalence } from '@/engine/verify/equivalence';

import { listCriticalExpressions } from './critical-points';
import { mapIntegral } from './interval';
import { verifyDefiniteIntegral } from './numeric-value';
import { listBinders, type ParameterBinder } from './parameter-samples';
import { searchDefiniteIntegral } from './search';
import { createDefiniteIntegral, isDivergent, simplifyValue } from './steps';
import type { DefiniteIntegral, ParameterSample } from './types';

const DERIVATION_ATTEMPT_COUNT = 5;

function listBoundaryFactors(expressions: readonly Expression[]): Expression[] {
  return listDistinct(expressions.map(factorOutCommonFactor).flatMap(listVanishingFactors)).filter(
    (factor) => !isNonNegative(factor),
  );
}

/** Lists the expressions in the parameters whose signs can decide whether the integral converges to `value`. */
function listConvergenceBoundaries({ integrand, variable }: DefiniteIntegral, value: Expression): Expression[] {
  const growthRates = listSubexpressions(integrand)
    .filter((node) => isExponential(node, variable))
    .map(({ base, exponent }) =>
      multiplyExpressions(getPolynomialCoefficients(exponent, variable)?.at(-1) ?? ONE, takeLogarithm(base)),
    );
  return listBoundaryFactors([...growthRates, ...listCriticalExpressions(value)]);
}

/** Counts an integrand that is not real as divergent: either way the sample is outside the range of any formula. */
function searchAtSample(integral: DefiniteIntegral, sample?: ParameterSample): Derivation | null {
  try {
    return searchDefiniteIntegral(integral, sample);
  } catch (error) {
    if (error instanceof MathError && error.code === 'integrandNotReal') return { result: UNDEFINED, steps: [] };
    throw error;
  }
}

function isValidAtSample(integral: DefiniteIntegral, value: Expression, binder: ParameterBinder): boolean {
  const sampled = mapIntegral(integral, (part) => evaluateExact(binder(part)));
  // The input itself excludes such a sample, so it needs no condition.
  if ([sampled.lowerBound, sampled.upperBound].some((bound) => isRealValue(bound) === false)) return true;
  const derivation = searchAtSample(sampled);
  return (
    derivation !== null &&
    !isDivergent(derivation) &&
    verifyEquivalence(derivation.result, binder(value)) === 'verified'
  );
}

interface Formula {
  value: Expression;
  /** The sample at which `value` was derived. */
  binder: ParameterBinder;
  assumedBoundaries: readonly Expression[];
}

/** Adds boundaries until they exclude each sample at which the formula fails. Returns null when none does. */
function completeBoundaries(
  integral: DefiniteIntegral,
  { value, binder, assumedBoundaries }: Formula,
): Expression[] | null {
  const parameters = getFreeVariables(createDefiniteIntegral(integral));
  const candidateGroups = [listConvergenceBoundaries(integral, value), parameters.map(createSymbol)];
  const boundaries = [...assumedBoundaries];
  for (const other of listBinders(parameters)) {
    const isCrossed = (boundary: Expression) => computeSign(other(boundary)) !== computeSign(binder(boundary));
    if (boundaries.some(isCrossed) || isValidAtSample(integral, value, other)) continue;
    const crossedGroup = candidateGroups.find((group) => group.some(isCrossed));
    if (crossedGroup === undefined) return null;
    boundaries.push(...crossedGroup.filter(isCrossed));
  }
  return boundaries;
}

/** True when a singularity can enter the interval without passing a bound, which no sign condition describes. */
function hasMovingSingularity({ integrand, variable }: DefiniteIntegral): boolean {
  return listCriticalExpressions(integrand).some(
    (expression) =>
      getFreeVariables(expression).length > 1 && estimateDegree(expression, variable) > 1 && !isNonNegative(expression),
  );
}

function deriveAtSample(integral: DefiniteIntegral, binder: ParameterBinder): Derivation | null {
  const assumed: Expression[] = [];
  const derivation = searchAtSample(integral, {
    bindParameters: binder,
    assumeSign: (expression) => assumed.push(expression),
  });
  if (derivation === null || isDivergent(derivation)) return null;
  const isPositive = (boundary: Expression) => computeSign(binder(boundary)) === 1;
  const absoluteValues = listSubexpressions(createList([derivation.result, ...assumed])).filter((node) =>
    isCallTo(node, 'abs'),
  );
  const generalFormula = { value: derivation.result, binder, assumedBoundaries: [] };
  const needsNoCondition =
    absoluteValues.length > 0 &&
    assumed.every(isNonNegative) &&
    !hasMovingSingularity(integral) &&
    completeBoundaries(integral, generalFormula)?.length === 0;
  if (needsNoCondition) return derivation;
  // Where a condition is needed anyway, a textbook states `r>0` rather than write `abs(r)` in the formula.
  const positiveOperands = listBoundaryFactors(absoluteValues).filter(isPositive);
  const assumedBoundaries = listBoundaryFactors([
    ...positiveOperands,
    ...assumed.map((boundary) => simplifySigns(boundary, positiveOperands)),
  ]);
  const value = simplifyValue(simplifySigns(derivation.result, positiveOperands));
  if (verifyDefiniteIntegral(mapIntegral(integral, binder), binder(value)) === 'refuted') return null;
  const boundaries = completeBoundaries(integral, { value, binder, assumedBoundaries });
  if (boundaries === null) return null;
  const signConditions = boundaries.map((boundary) => createCondition(boundary, isPositive(boundary) ? '>' : '<'));
  // A formula that holds for every sign can still divide by a parameter, as sin(n)/n does.
  const excludedValues = listParameterConditions(value, integral).filter(({ operator }) => operator === '≠');
  const notes = createAssumptionNotes(signConditions.length > 0 ? signConditions : excludedValues);
  return {
    ...appendResult(derivation, 'simplify', value),
    notes: hasMovingSingularity(integral) ? [...notes, { code: 'integralAssumesContinuity' }] : notes,
  };
}

/** The variable of integration must not occur in the bounds. */
export function integrateWithParameters(integral: DefiniteIntegral): Derivation | null {
  const binders = listBinders(getFreeVariables(createDefiniteIntegral(integral)));
  return findFirstResult(binders.slice(0, DERIVATION_ATTEMPT_COUNT), (binder) => deriveAtSample(integral, binder));
}
