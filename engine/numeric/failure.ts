/**
 * - `undefined`: the expression provably has no value, or none in the requested real domain.
 * - `imprecise`: an error bound reaches a pole, a jump or a branch cut. A higher precision may succeed.
 * - `unsupported`: no precision succeeds, as for an unbound unknown or an exponent overflow.
 */
export type FailureReason = 'undefined' | 'imprecise' | 'unsupported';

/** Ends one evaluation pass. */
export class EvaluationFailure extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason) {
    super(`Numeric evaluation failed with reason ${reason}`);
    this.reason = reason;
  }
}

/** Returns the result of `compute`, or the reason of the `EvaluationFailure` that it throws. */
export function catchFailure<Result>(compute: () => Result): Result | FailureReason {
  try {
    return compute();
  } catch (error) {
    if (error instanceof EvaluationFailure) return error.reason;
    throw error;
  }
}
