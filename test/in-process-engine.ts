import { readFileSync } from 'node:fs';
import { compileFunction } from 'node:vm';

import type { MessageFromWorker, MessageToWorker } from '@/engine/worker/messages';
import type { Engine } from '@/lib/engine/types';

/** Runs the worker script from `npm run generate` on the test's own thread, where no budget can interrupt it. */
export function createInProcessEngine(): Engine {
  const { workerSource, casSource } = JSON.parse(readFileSync('generated/engine-sources.json', 'utf8'));
  let handleWorkerEvent: (event: { data: MessageToWorker }) => void;
  let handleReply = (_: MessageFromWorker) => {};
  compileFunction(workerSource, ['self'])({
    addEventListener: (_: string, listener: typeof handleWorkerEvent) => (handleWorkerEvent = listener),
    postMessage: (message: MessageFromWorker) => handleReply(JSON.parse(JSON.stringify(message))),
  });

  function postMessage(data: MessageToWorker): void {
    handleWorkerEvent({ data });
  }

  postMessage({ type: 'start', casSource });
  return {
    evaluate: (input, options) =>
      new Promise((resolve) => {
        handleReply = (message) => message.type === 'result' && resolve(message.result);
        postMessage({ type: 'evaluate', requestId: 0, input, options });
      }),
  };
}
