import type { Expression } from '@/engine/expression/types';

import { verifySlope } from './slope';
import type { Verification } from './types';

/** Compares `derivative` with difference quotients of `expression`, on the real domain of `expression`. */
export function verifyDerivative(derivative: Expression, expression: Expression, variable: string): Verification {
  return verifySlope({ curve: expression, slope: derivative, variable, requiresFullDomain: false });
}
