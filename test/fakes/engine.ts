import { type EvalResult, type EvaluateOptions, IDLE_RESULT, TIMEOUT_RESULT } from '@/engine/protocol';
import { CRASH_RESULT } from '@/engine/worker/messages';
import type { Engine } from '@/lib/engine/types';

const DEFAULT_RESULTS: Record<string, Partial<EvalResult>> = {
  '1/3+1/6': {
    kind: 'arithmetic',
    exact: '1/2',
    exactLatex: '\\frac{1}{2}',
    approx: '0.5',
    approxLatex: '0.5',
    storedValue: { text: '1/2', angleMode: 'RAD' },
  },
};

interface FakeEngineOptions {
  /** By input. An entry has the status `ok` unless it sets another. */
  results?: Record<string, Partial<EvalResult>>;
  /** A delay past the request's budget gives a timeout. */
  delayMs?: number;
  /** Answers as the real engine does when an evaluation throws. So does an input with no entry in `results`. */
  shouldThrow?: boolean;
}

interface FakeEngine extends Engine {
  requests: { input: string; options: EvaluateOptions }[];
}

export function createFakeEngine({ results, delayMs = 0, shouldThrow = false }: FakeEngineOptions = {}): FakeEngine {
  const resultsByInput = new Map(Object.entries({ ...DEFAULT_RESULTS, ...results }));
  const requests: FakeEngine['requests'] = [];

  function getResult(input: string, budgetMs: number): EvalResult {
    if (delayMs > budgetMs) return TIMEOUT_RESULT;
    if (shouldThrow || !resultsByInput.has(input)) return CRASH_RESULT;
    return { ...IDLE_RESULT, status: 'ok', ...resultsByInput.get(input) };
  }

  return {
    requests,
    evaluate(input, options, signal) {
      requests.push({ input, options });
      const result = getResult(input, options.budgetMs);
      if (delayMs === 0) return Promise.resolve(result);
      return new Promise((resolve) => {
        setTimeout(() => resolve(result), Math.min(delayMs, options.budgetMs));
        signal?.addEventListener('abort', () => resolve(IDLE_RESULT));
      });
    },
  };
}
