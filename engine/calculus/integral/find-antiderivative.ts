import { isRadical } from '@/engine/algebra/expression-kinds';
import { listNonNegativeOperands, simplifySigns } from '@/engine/algebra/signs';
import { appendResult } from '@/engine/calculus/steps';
import { integrateWithCas } from '@/engine/cas/integral';
import { attemptWithinLimits, findFirstResult } from '@/engine/derivation/attempt';
import type { Derivation } from '@/engine/derivation/types';
import { createCall, ONE_HALF, TWO } from '@/engine/expression/create';
import { isCallTo } from '@/engine/expression/inspect';
import { multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import { containsNode, listDistinct } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { verifyAntiderivative } from '@/engine/verify/antiderivative';

import { INSPECTION_METHODS, TEXTBOOK_METHODS } from './method-order';
import { removeJumps } from './remove-jumps';
import { searchAntiderivative } from './search';
import { restoreAbsoluteValue } from './sign-symbol';
import { simplifyAntiderivative } from './simplify-antiderivative';
import type { Integral } from './types';

function finishAntiderivative(derivation: Derivation, { integrand, variable }: Integral): Derivation {
  const assumptions = listNonNegativeOperands(integrand);
  const continuous = appendResult(derivation, 'integralRemoveJumps', removeJumps(derivation.result, variable));
  const simplified =
    attemptWithinLimits(() => simplifyAntiderivative(simplifySigns(continuous.result, assumptions), variable)) ??
    continuous.result;
  return appendResult(
    continuous,
    'simplify',
    simplifySigns(rewriteBottomUp(simplified, restoreAbsoluteValue), assumptions),
  );
}

/** `ln(abs(u))` has the derivative `u'/u` only for a real `u`. A root of a parameter can make `u` complex. */
function makeLogarithmAnalytic(node: Expression): Expression | null {
  if (!isCallTo(node, 'ln') || !isCallTo(node.args[0], 'abs')) return null;
  const [operand] = node.args[0].args;

  return containsNode(operand, isRadical)
    ? multiplyExpressions(ONE_HALF, createCall('ln', raiseToPower(operand, TWO)))
    : null;
}

/** Brings `candidate` to its final form. Returns null unless that form is verified. */
function acceptCandidate(candidate: Derivation | null, integral: Integral): Derivation | null {
  if (candidate === null || candidate.result.kind === 'undefined') return null;
  const derivation = finishAntiderivative(candidate, integral);
  const verifiedResult = listDistinct([
    derivation.result,
    rewriteBottomUp(derivation.result, makeLogarithmAnalytic),
  ]).find((result) => verifyAntiderivative(result, integral.integrand, integral.variable) === 'verified');
  return verifiedResult ? appendResult(derivation, 'simplify', verifiedResult) : null;
}

/** Returns a verified antiderivative with its steps, or null. The integrand must be in normal form. */
export function findAntiderivative(integral: Integral, firstMethods = TEXTBOOK_METHODS): Derivation | null {
  return findFirstResult([firstMethods, INSPECTION_METHODS], (methods) =>
    acceptCandidate(searchAntiderivative(integral, methods), integral),
  );
}

/** Returns the library's antiderivative, verified and without steps, or null. */
export function findLibraryAntiderivative(integral: Integral): Derivation | null {
  const result = integrateWithCas(integral.integrand, integral.variable);
  return acceptCandidate(result && { result, steps: [] }, integral);
}
