import { type EvaluateOptions, IDLE_RESULT } from '@/engine/protocol';
import { COMMIT_BUDGET_MS, LIVE_BUDGET_MS } from '@/lib/engine/budgets';
import type { Engine } from '@/lib/engine/types';
import type { Calculation } from '@/lib/history/entry';

export const DEBOUNCE_MS = 300;

export interface Evaluation extends Calculation {
  /** False when the user asked for the result, which grants the commit budget and makes unfinished input an error. */
  isLive: boolean;
}

type EvaluationRequest = Omit<Calculation, 'result'> & Pick<EvaluateOptions, 'precision'>;

interface LiveEvaluatorOptions {
  engine: Engine;
  getRequest(): EvaluationRequest;
  /** Receives each state of the latest evaluation, and never the result of a superseded one. */
  onChange(evaluation: Evaluation): void;
}

/** Runs at most one evaluation at a time. Starting an evaluation cancels the previous one. */
export function createLiveEvaluator({ engine, getRequest, onChange }: LiveEvaluatorOptions) {
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let abortController = new AbortController();
  let pendingEvaluation: Promise<Evaluation | null> | null = null;

  function cancelEvaluation(): void {
    clearTimeout(debounceTimer);
    abortController.abort();
    abortController = new AbortController();
    pendingEvaluation = null;
  }

  function resetEvaluation(request: EvaluationRequest, isLive: boolean): Evaluation {
    cancelEvaluation();
    const status = request.input.trim() === '' ? 'idle' : 'evaluating';
    const evaluation: Evaluation = { ...request, isLive, result: { ...IDLE_RESULT, status } };
    onChange(evaluation);
    return evaluation;
  }

  async function runEvaluation(request: EvaluationRequest, isLive: boolean): Promise<Evaluation | null> {
    const { input, ...options } = request;
    const { signal } = abortController;
    const budgetMs = isLive ? LIVE_BUDGET_MS : COMMIT_BUDGET_MS;
    const result = await engine.evaluate(input, { ...options, budgetMs }, signal);
    if (signal.aborted) return null;
    pendingEvaluation = null;
    const evaluation = { ...request, isLive, result };
    onChange(evaluation);
    return evaluation;
  }

  return {
    cancelEvaluation,

    /** Discards the current result at once, and evaluates after the debounce interval. */
    scheduleEvaluation(): void {
      const request = getRequest();
      if (resetEvaluation(request, true).result.status === 'idle') return;
      debounceTimer = setTimeout(() => void runEvaluation(request, true), DEBOUNCE_MS);
    },

    /** Evaluates with the commit budget. Concurrent calls share one run. Resolves to null when it is superseded. */
    evaluateImmediately(): Promise<Evaluation | null> {
      if (pendingEvaluation !== null) return pendingEvaluation;
      const request = getRequest();
      const evaluation = resetEvaluation(request, false);
      if (evaluation.result.status === 'idle') return Promise.resolve(evaluation);
      pendingEvaluation = runEvaluation(request, false);
      return pendingEvaluation;
    },
  };
}
