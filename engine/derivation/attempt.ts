import { UnsolvedError } from './errors';

/** Returns the first non-null result of `attempt`, without calling it on the later `candidates`. */
export function findFirstResult<Candidate, Result>(
  candidates: Iterable<Candidate>,
  attempt: (candidate: Candidate) => Result | null,
): Result | null {
  for (const candidate of candidates) {
    const result = attempt(candidate);
    if (result !== null) return result;
  }
  return null;
}

/** Returns null when `attempt` exceeds a limit of the algebra that it uses, so that the next method is still tried. */
export function attemptWithinLimits<Result>(attempt: () => Result | null): Result | null {
  try {
    return attempt();
  } catch (error) {
    if (error instanceof UnsolvedError) return null;
    throw error;
  }
}
