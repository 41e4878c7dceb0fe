import { type EvalResult, TIMEOUT_RESULT } from '@/engine/protocol';

import {
  CRASH_RESULT,
  type EvaluateRequest,
  type MessageFromPage,
  type MessageFromWorker,
  type MessageToPage,
  type MessageToWorker,
} from './messages';

export const LOAD_TIMEOUT_MS = 30_000;
/** Most requests finish within this time, and a restart discards the compiled code and the loaded CAS. */
export const MIN_RUN_TIME_MS = 250;

export interface WorkerHandle {
  postMessage(message: MessageToWorker): void;
  terminate(): unknown;
}

export interface WorkerListeners {
  onMessage(message: MessageFromWorker): void;
  onError(): void;
}

interface SupervisorOptions {
  createWorker(listeners: WorkerListeners): WorkerHandle;
  readCasSource(): Promise<string>;
  onMessage(message: MessageFromPage): void;
}

/** Runs requests in one worker, and replaces it when it crashes, misses a deadline or is busy with a superseded one. */
export class WorkerSupervisor {
  private worker: WorkerHandle | null = null;
  /** True while the worker starts or loads the CAS. That time does not count against a budget. */
  private isLoading = true;
  private runningRequest: EvaluateRequest | null = null;
  private nextRequest: EvaluateRequest | null = null;
  private runStartTime = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: SupervisorOptions) {
    this.restartWorker();
  }

  handleMessage(message: MessageToPage): void {
    if (message.type === 'ping') {
      this.options.onMessage({ type: this.worker === null ? 'startFailed' : 'ready' });
    } else {
      this.nextRequest = message;
      this.scheduleWork();
    }
  }

  private restartWorker(): void {
    this.stopWorker();
    this.waitForLoad();
    // A terminated worker's messages may already be queued.
    const worker = this.options.createWorker({
      onMessage: (message) => {
        if (worker === this.worker) this.handleWorkerMessage(message);
      },
      onError: () => {
        if (worker === this.worker) this.handleWorkerError();
      },
    });
    this.worker = worker;
  }

  private stopWorker(): void {
    clearTimeout(this.timer);
    this.worker?.terminate();
    this.worker = null;
    this.runningRequest = null;
  }

  private handleWorkerMessage(message: MessageFromWorker): void {
    if (message.type === 'casNeeded') return this.retryWithCas();
    this.isLoading = false;
    if (message.type === 'result') this.runningRequest = null;
    this.scheduleWork();
    if (message.type === 'result') this.options.onMessage(message);
  }

  private handleWorkerError(): void {
    if (this.isLoading) this.reportStartFailure();
    else this.abortRunningRequest(CRASH_RESULT);
  }

  /** Starts the next request if the worker is idle, and sets the deadline of the running one. */
  private scheduleWork(): void {
    if (this.isLoading) return;
    clearTimeout(this.timer);
    if (this.runningRequest === null) {
      if (this.nextRequest === null) return;
      this.runningRequest = this.nextRequest;
      this.nextRequest = null;
      this.runStartTime = performance.now();
      this.worker?.postMessage(this.runningRequest);
    }
    const timeLimitMs = this.nextRequest === null ? this.runningRequest.options.budgetMs : MIN_RUN_TIME_MS;
    const remainingMs = this.runStartTime + timeLimitMs - performance.now();
    this.timer = setTimeout(() => this.abortRunningRequest(TIMEOUT_RESULT), Math.max(0, remainingMs));
  }

  /** Loads the CAS and runs the running request again, unless it is superseded. */
  private retryWithCas(): void {
    const { worker, runningRequest } = this;
    this.runningRequest = null;
    if (this.nextRequest !== null) return this.scheduleWork();
    this.nextRequest = runningRequest;
    this.waitForLoad();
    void this.options.readCasSource().then((casSource) => worker?.postMessage({ type: 'loadCas', casSource }));
  }

  private waitForLoad(): void {
    this.isLoading = true;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.reportStartFailure(), LOAD_TIMEOUT_MS);
  }

  private abortRunningRequest(result: EvalResult): void {
    const request = this.runningRequest;
    this.restartWorker();
    if (request !== null) this.options.onMessage({ type: 'result', requestId: request.requestId, result });
  }

  private reportStartFailure(): void {
    this.stopWorker();
    this.options.onMessage({ type: 'startFailed' });
  }
}
