import { evaluateExact } from '@/engine/algebra/exact-value';
import { recoverFromMathError } from '@/engine/derivation/errors';
import type { ComputeContext } from '@/engine/derivation/types';
import { createEquation, ZERO } from '@/engine/expression/create';
import type { Expression } from '@/engine/expression/types';

import { createSimpleRoot } from './apply-strategies';
import { listCandidatePoints } from './candidate-points';
import { checkCandidates, convertRootToCandidate, createOriginalProblem } from './check';
import { createRealContext } from './context';
import { findCandidates } from './find-candidates';
import { mapSides } from './relations';

/** No step or decimal is shown for these zeros. */
const HIDDEN_CONTEXT: ComputeContext = { angleMode: 'RAD', precision: 30 };

/**
 * Lists all zeros of `expression` in the closed interval between the bounds, which may be infinite, ascending. A zero
 * may be an approximation. Returns null when the list is infinite or not proven complete.
 */
export function findRealZeros(
  expression: Expression,
  variable: string,
  lowerBound: Expression,
  upperBound: Expression,
): Expression[] | null {
  const equation = createEquation(expression, ZERO);
  const context = {
    ...createRealContext(equation, variable, HIDDEN_CONTEXT),
    searchBounds: { lowerBound, upperBound },
  };
  return recoverFromMathError(() => {
    const candidates = findCandidates(mapSides(equation, evaluateExact), context);
    const points =
      candidates?.hasIdentity || candidates?.notes.length ? null : listCandidatePoints(candidates, context);
    if (points === null) return null;
    const roots = points.map((point) => convertRootToCandidate(createSimpleRoot(point), variable));
    return checkCandidates(createOriginalProblem([equation], context), roots).result.map(({ value }) => value);
  });
}
