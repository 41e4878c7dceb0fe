/** The script of the engine's Web Worker. */
import { type CasScript, runWithCas, setCasLoader } from '@/engine/cas/library';
import { evaluate } from '@/engine/evaluate';
import { clearNodeCaches } from '@/engine/expression/memoize';

import { CAS_SCRIPT_VARIABLE, type EvaluateRequest, type MessageFromWorker, type MessageToWorker } from './messages';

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

function loadCas(casSource: string): void {
  const script = runCasScript(casSource);
  setCasLoader(() => script);
  // The first call constructs the library's engine, which must not count against a request's budget.
  runWithCas(() => undefined);
}

let isCasNeeded = false;

setCasLoader(() => {
  isCasNeeded = true;
  throw new Error('The CAS is used before the loadCas message');
});

function answerRequest({ requestId, input, options }: EvaluateRequest): MessageFromWorker {
  isCasNeeded = false;
  clearNodeCaches();
  const result = evaluate(input, options);
  return isCasNeeded ? { type: 'casNeeded' } : { type: 'result', requestId, result };
}

self.addEventListener('message', ({ data: message }: MessageEvent<MessageToWorker>) => {
  if (message.type === 'evaluate') return postReply(answerRequest(message));
  loadCas(message.casSource);
  postReply({ type: 'ready' });
});

postReply({ type: 'ready' });
