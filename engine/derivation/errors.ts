import { selectMainUnknown } from '@/engine/builtins/unknowns';
import type { MessageCode } from '@/engine/wording';

import type { WordingParameters } from './types';

/** The input has no result, for the reason that `code` names, such as a singular matrix. */
export class MathError extends Error {
  readonly code: MessageCode;
  readonly parameters: WordingParameters;

  constructor(code: MessageCode, parameters: WordingParameters = {}) {
    super(`Evaluation stopped with message code ${code}`);
    this.code = code;
    this.parameters = parameters;
  }
}

/** The input may have a result, but the engine could not establish one. */
export class UnsolvedError extends MathError {}

/** An operand is undefined, which makes the whole result `Undefined`. */
export class UndefinedValueError extends Error {}

/** The user must choose which of `unknowns` to solve for. */
export class SeveralUnknownsError extends MathError {
  readonly unknowns: readonly string[];

  constructor(unknowns: readonly string[]) {
    super('severalUnknowns', { variable: selectMainUnknown(unknowns) });
    this.unknowns = unknowns;
  }
}

/** Returns null when `compute` throws a `MathError`. */
export function recoverFromMathError<Result>(compute: () => Result): Result | null {
  try {
    return compute();
  } catch (error) {
    if (error instanceof MathError) return null;
    throw error;
  }
}
