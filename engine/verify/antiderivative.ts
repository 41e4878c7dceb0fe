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
  return verifySlope({ curve: antiderivative, slope: integrand, variable, requiresFullDomain: true });
}
