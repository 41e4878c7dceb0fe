/** The script of the engine page: it relays JSON messages between the app and the worker's supervisor. */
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

const supervisor = new WorkerSupervisor({
  casSource: readEmbeddedSource('cas'),
  createWorker({ onMessage, onError }) {
    const worker = new Worker(workerUrl);
    worker.addEventListener('message', (event) => onMessage(event.data));
    worker.addEventListener('error', onError);
    return worker;
  },
  onMessage: (message) => window.ReactNativeWebView?.postMessage(JSON.stringify(message)),
});

// The WebView dispatches on `window` on iOS and on `document` on Android; a capturing listener receives both.
window.addEventListener('message', (event) => supervisor.handleMessage(JSON.parse(event.data)), { capture: true });
