import { evaluateExact } from '@/engine/algebra/exact-value';
import { createAssumptionNotes } from '@/engine/calculus/assumptions/notes';
import { listParameterConditions } from '@/engine/calculus/assumptions/parameter-conditions';
import { createStep } from '@/engine/derivation/create';
import { MathError, UnsolvedError } from '@/engine/derivation/errors';
import type { Derivation } from '@/engine/derivation/types';
import { createSum, createSymbol, markChanged } from '@/engine/expression/create';
import { containsConstant, getTerms } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';
import { findUnusedName } from '@/engine/expression/variables';

import { findAntiderivative, findLibraryAntiderivative } from './find-antiderivative';

/** Returns the integrand in normal form. Throws `MathError` when it is undefined everywhere. */
export function normalizeIntegrand(raw: Expression): Expression {
  const integrand = evaluateExact(raw);
  if (integrand.kind === 'undefined' || containsConstant(integrand, 'inf')) throw new MathError('integrandUndefined');
  return integrand;
}

export function createIntegrationConstant(antiderivative: Expression): Expression {
  return createSymbol(findUnusedName(antiderivative, ['C']));
}

/** Returns a verified antiderivative. Only its last step has the constant of integration. */
export function deriveAntiderivative(raw: Expression, variable: string): Derivation {
  const integral = { integrand: normalizeIntegrand(raw), variable };
  const derivation = findAntiderivative(integral) ?? findLibraryAntiderivative(integral);
  if (derivation === null) throw new UnsolvedError('antiderivativeNotFound');
  const { result, steps } = derivation;
  const family = createSum(...getTerms(result), markChanged(createIntegrationConstant(result)));
  return {
    result,
    steps: steps.length === 0 ? [] : [...steps, createStep('addIntegrationConstant', family)],
    notes: createAssumptionNotes(listParameterConditions(derivation.result, integral)),
  };
}
