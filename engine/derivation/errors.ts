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
