import type { Derivation } from '@/engine/derivation/types';
import { equalsNumber } from '@/engine/expression/inspect';
import { splitQuotient } from '@/engine/expression/split';
import { replaceVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';

import { findLinearZero, getPolynomialDegree } from '../polynomial/coefficients';
import { dividePolynomials } from '../polynomial/divide';
import { applyRule } from '../steps/derivation';
import { evaluateKnownValues } from '../values/known-values';
import { writeInRectangularForm } from '../values/rectangular-form';

import { applyIdentity } from './identity';

/** Cancels a linear denominator whose zero is irrational or non-real, as in (x^2-2)/(x-sqrt(2)). */
function cancelIrrationalFactor(fraction: Expression): Expression {
  const { numerator, denominator } = splitQuotient(fraction);
  const [variable, ...otherVariables] = getFreeVariables(denominator);
  if (denominator.kind !== 'sum' || variable === undefined || otherVariables.length > 0) return fraction;
  const zero = findLinearZero(denominator, variable);
  if (zero === null || zero.kind === 'number' || getPolynomialDegree(numerator, variable) === null) return fraction;
  const isCommonZero = equalsNumber(evaluateKnownValues(replaceVariable(numerator, variable, zero)), 0);
  return isCommonZero ? evaluateKnownValues(dividePolynomials(numerator, denominator, variable).quotient) : fraction;
}

/** The forms that need the relations of `i` and of radicals, which the rational forms treat as variables. */
export function listAlgebraicNumberForms(derivation: Derivation): Derivation[] {
  return [
    applyIdentity(derivation, 'writeInRectangularForm', writeInRectangularForm),
    applyRule(derivation, 'cancelSharedFactors', cancelIrrationalFactor),
  ];
}
