import type { Expression } from '@/engine/expression/types';

import { verifySlope } from './slope';
import type { Verification } from './types';

/**
 * Checks that `antiderivative` has the derivative `integrand`, and that it is real wherever `integrand` is. Unknowns other
 * than `variable` are taken to be positive, as in a table of integrals.
 */
export function verifyAntiderivative(
  antiderivative: Expression,
  integrand: Expression,
  variable: string,
): Verification {
  const claim = { curve: antiderivative, slope: integrand, variable };
  const verification = verifySlope({ ...claim, requiresFullDomain: true });
  if (verification !== 'inconclusive') return verification;
  // The integrand may be real nowhere. A mismatch of principal values refutes nothing, since it may be real elsewhere.
  return verifySlope({ ...claim, requiresFullDomain: false, usesPrincipalValues: true }) === 'verified'
    ? 'verified'
    : verification;
}
