import { type EvalResult, type EvaluateOptions, IDLE_RESULT } from '@/engine/protocol';
import { CRASH_RESULT, type MessageFromPage, type MessageToPage } from '@/engine/worker/messages';

import type { Engine } from './types';

export const START_TIMEOUT_MS = 20_000;
/** The page enforces budgets and its thread is never busy, so a page that does not respond to a ping has crashed. */
export const PING_TIMEOUT_MS = 3000;

/** The view that runs the engine page. */
interface PageConnection {
  postMessage(message: MessageToPage): void;
  /** Replaces the page with a new one. */
  remountPage(): void;
}

interface QueuedRequest {
  input: string;
  options: EvaluateOptions;
  /** Null until the request is sent to the page. */
  requestId: number | null;
  resolve(result: EvalResult): void;
}

function createUnavailableResult(input: string): EvalResult {
  return {
    ...CRASH_RESULT,
    errorMessage: "The calculator couldn't start.",
    followUps: [{ type: 'replaceInput', label: 'Try again', input }],
  };
}

/** Sends requests to the engine page one at a time, and replaces a page that has crashed or stopped responding. */
export class EngineClient implements Engine {
  private status: 'starting' | 'ready' | 'resuming' | 'failed' = 'starting';
  private isSuspended = false;
  private queue: QueuedRequest[] = [];
  private lastRequestId = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly page: PageConnection) {}

  evaluate(input: string, options: EvaluateOptions, signal?: AbortSignal): Promise<EvalResult> {
    if (signal?.aborted) return Promise.resolve(IDLE_RESULT);
    return new Promise((resolve) => {
      const request = { input, options, requestId: null, resolve };
      signal?.addEventListener('abort', () => this.completeRequest(request, IDLE_RESULT));
      this.queue.push(request);
      if (this.status === 'failed') this.restartPage();
      else if (this.status === 'starting' && this.timer === undefined) this.waitForStart();
      this.sendNextRequest();
    });
  }

  handlePageLoad(): void {
    this.page.postMessage({ type: 'ping' });
  }

  handlePageMessage(message: MessageFromPage): void {
    if (this.isSuspended) return;
    const request = this.getSentRequest();
    if (message.type === 'startFailed') {
      this.failAllRequests();
    } else if (message.type === 'result') {
      if (message.requestId === request?.requestId) this.completeRequest(request, message.result);
    } else if (request !== undefined) {
      this.setTimer(PING_TIMEOUT_MS, () => this.pingPage());
    } else {
      this.status = 'ready';
      this.sendNextRequest();
    }
  }

  /** The running request is not retried, because it may have caused the crash. */
  handlePageCrash(): void {
    if (this.isSuspended) {
      this.status = 'failed';
    } else if (this.status === 'starting' || this.status === 'failed') {
      this.failAllRequests();
    } else {
      const request = this.getSentRequest();
      this.restartPage();
      if (request !== undefined) this.completeRequest(request, CRASH_RESULT);
    }
  }

  /** The system suspends a background app, so this cancels the timeout and requeues the running request. */
  suspendRequests(): void {
    this.isSuspended = true;
    clearTimeout(this.timer);
    for (const request of this.queue) request.requestId = null;
  }

  /** The system may have ended the page's process without an event. */
  resumeRequests(): void {
    if (!this.isSuspended) return;
    this.isSuspended = false;
    if (this.status === 'failed') return this.restartPage();
    this.status = 'resuming';
    this.pingPage();
  }

  private getSentRequest(): QueuedRequest | undefined {
    return this.queue.find((request) => request.requestId !== null);
  }

  private sendNextRequest(): void {
    if (this.isSuspended || this.status !== 'ready' || this.getSentRequest() !== undefined) return;
    clearTimeout(this.timer);
    if (this.queue.length === 0) return;
    const [request] = this.queue;
    const { input, options } = request;
    this.lastRequestId += 1;
    request.requestId = this.lastRequestId;
    this.setTimer(options.budgetMs + PING_TIMEOUT_MS, () => this.pingPage());
    this.page.postMessage({ type: 'evaluate', requestId: request.requestId, input, options });
  }

  private completeRequest(request: QueuedRequest, result: EvalResult): void {
    this.queue = this.queue.filter((queuedRequest) => queuedRequest !== request);
    request.resolve(result);
    this.sendNextRequest();
  }

  private pingPage(): void {
    this.setTimer(PING_TIMEOUT_MS, () => this.handlePageCrash());
    this.page.postMessage({ type: 'ping' });
  }

  private restartPage(): void {
    this.waitForStart();
    this.page.remountPage();
  }

  private waitForStart(): void {
    this.status = 'starting';
    this.setTimer(START_TIMEOUT_MS, () => this.failAllRequests());
  }

  private failAllRequests(): void {
    this.status = 'failed';
    clearTimeout(this.timer);
    for (const request of this.queue) this.completeRequest(request, createUnavailableResult(request.input));
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
