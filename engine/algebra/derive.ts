import { MathError } from '@/engine/derivation/errors';
import type { Answer, ComputeContext, Derivation } from '@/engine/derivation/types';
import { createCall, createSum } from '@/engine/expression/create';
import type { Expression } from '@/engine/expression/types';

import { evaluateExact } from './exact-value';
import { deriveDecomposition } from './partial-fractions/decompose';
import { expandExpression, factorToProduct } from './polynomial';
import { startDerivation } from './rewrite';
import { simplifyExpression } from './simplify';
import { writeAsSingleFraction } from './single-fraction';

export function deriveValue(raw: Expression, _context?: ComputeContext): Derivation {
  return startDerivation(simplifyExpression(raw));
}

export function deriveSimplified(raw: Expression, _context?: ComputeContext): Derivation {
  return startDerivation(simplifyExpression(raw));
}

export function deriveExpanded(raw: Expression, _context?: ComputeContext): Derivation {
  return startDerivation(expandExpression(evaluateExact(raw)));
}

export function deriveFactored(raw: Expression, _context?: ComputeContext): Derivation {
  return startDerivation(factorToProduct(writeAsSingleFraction(evaluateExact(raw))));
}

export function derivePartialFractions(raw: Expression, variable: string): Derivation {
  const decomposition = deriveDecomposition(evaluateExact(raw), variable);
  if (decomposition === null) throw new MathError('notRationalFunction', { variable });
  return { result: createSum(...decomposition.terms), steps: decomposition.steps };
}

export function derivePolar(value: Expression, _context?: ComputeContext): Derivation<Answer> {
  const [modulus, angle] = [createCall('abs', value), createCall('arg', value)].map(simplifyExpression);
  return { result: { kind: 'polar', modulus, angle }, steps: [] };
}
