/** The JSON messages between the app, the engine page and its worker. */
import { type EvalResult, type EvaluateOptions, IDLE_RESULT } from '@/engine/protocol';

/** Supersedes any request that has no result yet; a superseded request may get no reply. */
export interface EvaluateRequest {
  type: 'evaluate';
  requestId: number;
  input: string;
  options: EvaluateOptions;
}

interface ResultMessage {
  type: 'result';
  requestId: number;
  result: EvalResult;
}

/** The page sends `ready` when its script runs, and in answer to `ping`. */
export type MessageToPage = EvaluateRequest | { type: 'ping' };
export type MessageFromPage = ResultMessage | { type: 'ready' } | { type: 'startFailed' };

/**
 * The worker sends `ready` when it starts and after `loadCas`. Before `loadCas`, it answers a request that uses the CAS
 * with `casNeeded`.
 */
export type MessageToWorker = EvaluateRequest | { type: 'loadCas'; casSource: string };
export type MessageFromWorker = ResultMessage | { type: 'ready' } | { type: 'casNeeded' };

/** The variable to which the CAS script assigns its exports. */
export const CAS_SCRIPT_VARIABLE = 'casScript';

export const CRASH_RESULT: EvalResult = {
  ...IDLE_RESULT,
  status: 'error',
  errorCategory: 'unsolved',
  errorMessage: "Couldn't finish this calculation — try simplifying.",
};
