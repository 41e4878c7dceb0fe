import { readFileSync } from 'node:fs';
import { compileFunction } from 'node:vm';

import type { EvalResult } from '@/engine/protocol';
import type { EvaluateRequest, MessageFromWorker, MessageToWorker } from '@/engine/worker/messages';
import type { Engine } from '@/lib/engine/types';

/** Runs the worker script from `npm run generate` on the test's own thread, where no budget can interrupt it. */
export function createInProcessEngine(): Engine {
  const { workerSource, casSource } = JSON.parse(readFileSync('generated/engine-sources.json', 'utf8'));
  let handleWorkerEvent: (event: { data: MessageToWorker }) => void;
  let lastReply: MessageFromWorker;
  compileFunction(workerSource, ['self'])({
    addEventListener: (_: string, listener: typeof handleWorkerEvent) => (handleWorkerEvent = listener),
    postMessage: (message: MessageFromWorker) => (lastReply = JSON.parse(JSON.stringify(message))),
  });

  function sendRequest(request: EvaluateRequest): EvalResult {
    handleWorkerEvent({ data: request });
    if (lastReply.type === 'result') return lastReply.result;
    handleWorkerEvent({ data: { type: 'loadCas', casSource } });
    return sendRequest(request);
  }

  return { evaluate: async (input, options) => sendRequest({ type: 'evaluate', requestId: 0, input, options }) };
}
