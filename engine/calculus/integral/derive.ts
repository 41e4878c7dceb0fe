import { evaluateExact } from '@/engine/algebra/exact-value';
import { MathError, UnsolvedError } from '@/engine/derivation/errors';
import type { Derivation } from '@/engine/derivation/types';
import { containsConstant } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';

import { createAssumptionNotes, listParameterConditions } from './conditions';
import { findAntiderivative, findLibraryAntiderivative } from './find-antiderivative';

/** Returns the integrand in normal form. Throws `MathError` when it is undefined everywhere. */
export function normalizeIntegrand(raw: Expression): Expression {
  const integrand = evaluateExact(raw);
  if (integrand.kind === 'undefined' || containsConstant(integrand, 'inf')) throw new MathError('integrandUndefined');
  return integrand;
}

/** Returns a verified antiderivative without the constant of integration. */
export function deriveAntiderivative(raw: Expression, variable: string): Derivation {
  const integral = { integrand: normalizeIntegrand(raw), variable };
  const derivation = findAntiderivative(integral) ?? findLibraryAntiderivative(integral);
  if (derivation === null) throw new UnsolvedError('antiderivativeNotFound');
  return { ...derivation, notes: createAssumptionNotes(listParameterConditions(derivation.result, integral)) };
}
