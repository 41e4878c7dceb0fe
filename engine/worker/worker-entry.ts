/** The script of the engine's Web Worker. */
import { type CasScript, runWithCas, setCasLoader } from '@/engine/cas/library';
import { evaluate } from '@/engine/evaluate';

import { CAS_SCRIPT_VARIABLE, type MessageFromWorker, type MessageToWorker } from './messages';

function postReply(message: MessageFromWorker): void {
  self.postMessage(message);
}

/**
 * The only text that Surd runs as script is `casSource`, its own bundle. `importScripts` is not an option: under
 * `file:`, Chromium refuses a blob URL made by the page and WebKit refuses one made by the worker.
 */
function runCasScript(casSource: string): CasScript {
  return new Function(`${casSource};return ${CAS_SCRIPT_VARIABLE}`)();
}

let isLoading = false;

/** Runs `load` between `loading` and `ready` messages, so that the supervisor does not time it or interrupt it. */
function announceLoad<Result>(load: () => Result): Result {
  if (isLoading) return load();
  isLoading = true;
  postReply({ type: 'loading' });
  const result = load();
  isLoading = false;
  postReply({ type: 'ready' });
  return result;
}

self.addEventListener('message', ({ data: message }: MessageEvent<MessageToWorker>) => {
  switch (message.type) {
    case 'start':
      setCasLoader(() => announceLoad(() => runCasScript(message.casSource)));
      return postReply({ type: 'ready' });
    case 'loadCas':
      return announceLoad(() => runWithCas(() => undefined));
    case 'evaluate': {
      const { requestId, input, options } = message;
      return postReply({ type: 'result', requestId, result: evaluate(input, options) });
    }
  }
});
