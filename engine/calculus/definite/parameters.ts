/**
 * Definite integrals with parameters. The formula is derived at one sample of the parameters, which decides every sign
 * and order. Further samples show which of those signs the formula depends on, and these become its stated conditions.
 */
import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { isExponential, takeLogarithm } from '@/engine/algebra/patterns/compositions';
import { isNonNegativeOnDomain } from '@/engine/algebra/patterns/signs';
import { listDistinct } from '@/engine/algebra/patterns/terms';
import { getPolynomialCoefficients } from '@/engine/algebra/polynomial';
import { createAssumptionNotes, createCondition, listVanishingFactors } from '@/engine/calculus/integral/conditions';
import { findFirstResult } from '@/engine/derivation/attempt';
import { MathError } from '@/engine/derivation/errors';
import type { Derivation, Note } from '@/engine/derivation/types';
import { createRational, createSymbol } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import { multiplyExpressions } from '@/engine/expression/normal-form';
import { replaceVariable, substituteVariable } from '@/engine/expression/substitute';
import { listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, getFreeVariables } from '@/engine/expression/variables';
import { computeSign } from '@/engine/numeric/sign';
import { collectDomainConditions } from '@/engine/verify/domain';
import type { Verification } from '@/engine/verify/types';

import { listCriticalExpressions } from './critical-points';
import { mapIntegral } from './interval';
import { verifyDefiniteIntegral } from './numeric-value';
import { searchDefiniteIntegral } from './search';
import { createDefiniteIntegral, isDivergent } from './steps';
import type { DefiniteIntegral, DefiniteProblem } from './types';

type ParameterBinder = DefiniteProblem['bindParameters'];

/** In hundredths. They lie on both sides of 1 and of 2π, and none is an integer. */
const SAMPLE_MAGNITUDES = [237, 143, 61, 727, 29, 419];
const DERIVATION_ATTEMPT_COUNT = 4;

/** Lists samples with all parameters positive first, then with each one negative, then with all negative. */
function listBinders(parameters: readonly string[]): ParameterBinder[] {
  const negatedSets = [[], ...parameters.map((name) => [name]), ...(parameters.length > 1 ? [parameters] : [])];
  return negatedSets.flatMap((negatedNames) =>
    (negatedNames.length === 0 ? [0, 2, 3, 4] : [0, 2]).map(
      (rotation) => (expression: Expression) =>
        parameters.reduce((bound, name, index) => {
          const magnitude = SAMPLE_MAGNITUDES[(index + rotation) % SAMPLE_MAGNITUDES.length];
          return substituteVariable(
            bound,
            name,
            createRational(negatedNames.includes(name) ? -magnitude : magnitude, 100),
          );
        }, expression),
    ),
  );
}

/** Lists the expressions in the parameters at whose zeros the formula `value` may stop being valid. */
function listBoundaries(integral: DefiniteIntegral, value: Expression, parameters: readonly string[]): Expression[] {
  const { integrand, variable, lowerBound, upperBound } = integral;
  const finiteBounds = [lowerBound, upperBound].filter((bound) => getInfinitySign(bound) === 0);
  const valuesAtBounds = listCriticalExpressions(integrand).flatMap((expression) =>
    finiteBounds.map((bound) => evaluateExact(replaceVariable(expression, variable, bound))),
  );
  const growthRates = listSubexpressions(integrand)
    .filter((node) => isExponential(node, variable))
    .flatMap(({ base, exponent }) =>
      (getPolynomialCoefficients(exponent, variable) ?? [])
        .slice(-1)
        .map((rate) => multiplyExpressions(rate, takeLogarithm(base))),
    );
  const boundaries = [
    ...parameters.map(createSymbol),
    ...growthRates,
    ...valuesAtBounds,
    ...listCriticalExpressions(value),
  ];
  return listDistinct(boundaries.map(factorOutCommonFactor).flatMap(listVanishingFactors));
}

/** Returns the notes that say where `value` holds, or null when sign conditions do not exclude a refuting sample. */
function findValidityNotes(
  integral: DefiniteIntegral,
  value: Expression,
  [binder, ...otherBinders]: readonly ParameterBinder[],
): Note[] | null {
  function verifySample(bindParameters: ParameterBinder): Verification {
    return verifyDefiniteIntegral(mapIntegral(integral, bindParameters), bindParameters(value));
  }
  if (verifySample(binder) === 'refuted') return null;
  const boundaries = listBoundaries(integral, value, getFreeVariables(createDefiniteIntegral(integral)));
  const failures = otherBinders
    .map((other) => ({
      verification: verifySample(other),
      crossedBoundaries: boundaries.filter(
        (boundary) => computeSign(other(boundary)) !== computeSign(binder(boundary)),
      ),
    }))
    .filter(({ verification }) => verification !== 'verified')
    .sort((left, right) => left.crossedBoundaries.length - right.crossedBoundaries.length);

  const neededBoundaries: Expression[] = [];
  for (const { verification, crossedBoundaries } of failures) {
    if (crossedBoundaries.length === 0 && verification === 'refuted') return null;
    if (!crossedBoundaries.some((boundary) => neededBoundaries.includes(boundary)))
      neededBoundaries.push(...crossedBoundaries);
  }
  const conditions = neededBoundaries.map((boundary) =>
    createCondition(boundary, computeSign(binder(boundary)) === -1 ? '<' : '>'),
  );
  const maySkipPole = collectDomainConditions(integral.integrand).some(
    ({ left, operator }) =>
      operator === '≠' && containsVariable(left, integral.variable) && !isNonNegativeOnDomain(left),
  );
  return [
    ...createAssumptionNotes(conditions),
    ...(maySkipPole ? [{ code: 'integralAssumesContinuity' } as const] : []),
  ];
}

/** A sample at which the integrand is not real says nothing about the other values of the parameters. */
function searchAtSample(integral: DefiniteIntegral, binder: ParameterBinder): Derivation | null {
  try {
    return searchDefiniteIntegral(integral, binder);
  } catch (error) {
    if (error instanceof MathError && error.code === 'integrandNotReal') return null;
    throw error;
  }
}

/** The variable of integration must not occur in the bounds. */
export function integrateWithParameters(integral: DefiniteIntegral): Derivation | null {
  const binders = listBinders(getFreeVariables(createDefiniteIntegral(integral)));
  return findFirstResult(binders.slice(0, DERIVATION_ATTEMPT_COUNT + 1), (binder) => {
    const derivation = searchAtSample(integral, binder);
    if (derivation === null || isDivergent(derivation)) return null;
    const notes = findValidityNotes(integral, derivation.result, [
      binder,
      ...binders.filter((other) => other !== binder),
    ]);
    return notes && { ...derivation, notes };
  });
}
