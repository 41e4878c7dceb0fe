/** The script of the engine page: it relays JSON messages between the app and the worker's supervisor. */
import type { MessageToWorker } from './messages';
import { WorkerSupervisor } from './supervisor';

declare global {
  interface Window {
    /** The host installs this bridge by the time it sends its first message. */
    ReactNativeWebView?: { postMessage(data: string): void };
  }
}

function readEmbeddedSource(name: string): string {
  return Array.from(document.querySelectorAll(`script[data-source="${name}"]`), (chunk) => chunk.textContent).join('');
}

const workerUrl = URL.createObjectURL(new Blob([readEmbeddedSource('worker')], { type: 'text/javascript' }));
// The CAS follows this script in the page, so that the first worker starts while it is parsed.
const casSourcePromise = new Promise<string>((resolve) => {
  document.addEventListener('DOMContentLoaded', () => resolve(readEmbeddedSource('cas')));
});

const supervisor = new WorkerSupervisor({
  createWorker({ onMessage, onError }) {
    const worker = new Worker(workerUrl);
    worker.addEventListener('message', (event) => onMessage(event.data));
    worker.addEventListener('error', onError);
    void casSourcePromise.then((casSource) =>
      worker.postMessage({ type: 'start', casSource } satisfies MessageToWorker),
    );
    return worker;
  },
  onMessage: (message) => window.ReactNativeWebView?.postMessage(JSON.stringify(message)),
});

// The WebView dispatches on `window` on iOS and on `document` on Android; a capturing listener receives both.
window.addEventListener('message', (event) => supervisor.handleMessage(JSON.parse(event.data)), { capture: true });
