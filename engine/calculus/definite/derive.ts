import { evaluateExact } from '@/engine/algebra/exact-value';
import { gatherOverDenominator } from '@/engine/algebra/forms/display-layout';
import { normalizeIntegrand } from '@/engine/calculus/integral/derive';
import { appendResult } from '@/engine/calculus/steps';
import { createValueAnswer, createVerdictAnswer } from '@/engine/derivation/create';
import { MathError, UnsolvedError } from '@/engine/derivation/errors';
import type { Answer, ComputeContext, Derivation } from '@/engine/derivation/types';
import { createList, createSymbol } from '@/engine/expression/create';
import { containsConstant, getInfinitySign } from '@/engine/expression/inspect';
import { substituteVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, findUnusedName, hasFreeVariables } from '@/engine/expression/variables';
import { isRealValue } from '@/engine/numeric/sign';

import { approximateIntegral, verifyDefiniteIntegral } from './numeric-value';
import { integrateWithParameters } from './parameters';
import { searchDefiniteIntegral } from './search';
import { createDefiniteIntegral, isDivergent } from './steps';
import type { DefiniteIntegral } from './types';

function normalizeBound(raw: Expression): Expression {
  const bound = evaluateExact(raw);
  if (getInfinitySign(bound) !== 0) return bound;
  if (bound.kind === 'undefined' || containsConstant(bound, 'inf') || isRealValue(bound) === false)
    throw new MathError('integralBoundNotReal');
  return bound;
}

/** Also renames the variable of integration when a bound uses its name, as in the integral of `x` from 0 to `x`. */
function normalizeIntegral(raw: DefiniteIntegral): DefiniteIntegral {
  const [lowerBound, upperBound] = [raw.lowerBound, raw.upperBound].map(normalizeBound);
  const integrand = normalizeIntegrand(raw.integrand);
  const variable = [lowerBound, upperBound].some((bound) => containsVariable(bound, raw.variable))
    ? findUnusedName(createList([integrand, lowerBound, upperBound]), ['t', 'u', 'w'])
    : raw.variable;
  return {
    integrand: substituteVariable(integrand, raw.variable, createSymbol(variable)),
    variable,
    lowerBound,
    upperBound,
  };
}

function deriveNumericValue(integral: DefiniteIntegral, { precision }: ComputeContext): Derivation {
  const result = approximateIntegral(integral, precision);
  if (result === null) throw new UnsolvedError('definiteIntegralNotConverged');
  return { result, steps: [], notes: [{ code: 'integralIsNumeric' }] };
}

/** Returns the exact value, checked by quadrature, or "Diverges", or else the digits that a quadrature establishes. */
export function deriveDefiniteIntegral(raw: DefiniteIntegral, context: ComputeContext): Derivation<Answer> {
  const integral = normalizeIntegral(raw);
  if (hasFreeVariables(createDefiniteIntegral(integral))) {
    const derivation = integrateWithParameters(integral);
    if (derivation === null) throw new UnsolvedError('definiteIntegralNeedsNumbers');
    return createValueAnswer(derivation);
  }
  const derivation = searchDefiniteIntegral(integral);
  if (derivation !== null && isDivergent(derivation)) return createVerdictAnswer('diverges', derivation.steps);
  const isExact = derivation !== null && verifyDefiniteIntegral(integral, derivation.result) !== 'refuted';
  return createValueAnswer(
    isExact
      ? { ...derivation, ...appendResult(derivation, 'integralOneFraction', gatherOverDenominator(derivation.result)) }
      : deriveNumericValue(integral, context),
  );
}
