/** The script of the engine page: it relays JSON messages between the app and the worker's supervisor. */
import type { MessageFromPage } from './messages';
import { WorkerSupervisor } from './supervisor';

declare global {
  interface Window {
    /** A WebView installs this bridge before any script runs, and other hosts before their first message. */
    ReactNativeWebView?: { postMessage(data: string): void };
  }
}

function readEmbeddedSource(name: string): string {
  return Array.from(document.querySelectorAll(`script[data-source="${name}"]`), (chunk) => chunk.textContent).join('');
}

function decompressSource(gzipBase64: string): Promise<string> {
  const binary = atob(gzipBase64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return new Response(new Blob([bytes]).stream().pipeThrough(new DecompressionStream('gzip'))).text();
}

function postToApp(message: MessageFromPage): void {
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}

const workerUrl = URL.createObjectURL(new Blob([readEmbeddedSource('worker')], { type: 'text/javascript' }));
const documentParsed = new Promise((resolve) => document.addEventListener('DOMContentLoaded', resolve));

const supervisor = new WorkerSupervisor({
  createWorker({ onMessage, onError }) {
    const worker = new Worker(workerUrl);
    worker.addEventListener('message', (event) => onMessage(event.data));
    worker.addEventListener('error', onError);
    return worker;
  },
  readCasSource: () => documentParsed.then(() => decompressSource(readEmbeddedSource('cas'))),
  onMessage: postToApp,
});

// The WebView dispatches on `window` on iOS and on `document` on Android; a capturing listener receives both.
window.addEventListener('message', (event) => supervisor.handleMessage(JSON.parse(event.data)), { capture: true });

// The CAS follows this script and is most of the page, so a request that does not use it need not wait for `load`.
postToApp({ type: 'ready' });
