import { integrateWithCas } from '@/engine/cas/integral';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { verifyAntiderivative } from '@/engine/verify/antiderivative';
import type { RuleId } from '@/engine/wording';

import { findFirstResult } from './attempt';
import { listNonNegativeOperands, simplifySigns } from './forms/signs';
import { integrateByInspection } from './inspection';
import { removeJumps } from './remove-jumps';
import { searchAntiderivative } from './search';
import { restoreAbsoluteValue } from './sign-symbol';
import { tidyAntiderivative } from './tidy';
import type { Integral } from './types';

function integrateWithLibrary({ integrand, variable }: Integral): Derivation | null {
  const result = integrateWithCas(integrand, variable);
  return result && { result, steps: [] };
}

/** Continues with `result`, as a step when it differs from the last one. A result without steps gets none. */
function appendResult(derivation: Derivation, ruleId: RuleId, result: Expression): Derivation {
  const needsStep = derivation.steps.length > 0 && !areIdentical(result, derivation.result);
  return { result, steps: needsStep ? [...derivation.steps, createStep(ruleId, result)] : derivation.steps };
}

function finishAntiderivative(derivation: Derivation, { integrand, variable }: Integral): Derivation {
  const assumptions = listNonNegativeOperands(integrand);
  const continuous = appendResult(derivation, 'integralRemoveJumps', removeJumps(derivation.result, variable));
  const tidied = tidyAntiderivative(simplifySigns(continuous.result, assumptions), variable);
  return appendResult(
    continuous,
    'simplify',
    rewriteBottomUp(simplifySigns(tidied, assumptions), restoreAbsoluteValue),
  );
}

/** Returns a verified antiderivative in its final form, or null. The integrand must be in normal form. */
export function findAntiderivative(integral: Integral): Derivation | null {
  return findFirstResult([searchAntiderivative, integrateByInspection, integrateWithLibrary], (findCandidate) => {
    const candidate = findCandidate(integral);
    if (candidate === null || candidate.result.kind === 'undefined') return null;
    const derivation = finishAntiderivative(candidate, integral);
    return verifyAntiderivative(derivation.result, integral.integrand, integral.variable) === 'verified'
      ? derivation
      : null;
  });
}
