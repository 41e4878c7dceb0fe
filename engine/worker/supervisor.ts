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
/** Most requests finish within this time, which is shorter than a restart followed by a CAS load. */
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
  /** Creates a worker and sends it the `start` message. */
  createWorker(listeners: WorkerListeners): WorkerHandle;
  onMessage(message: MessageFromPage): void;
}

/** Runs requests in one worker, and replaces it when it crashes, misses a deadline or is busy with a superseded one. */
export class WorkerSupervisor {
  private worker: WorkerHandle | null = null;
  /** True while the worker starts or loads the CAS. That time does not count against a budget. */
  private isLoading = true;
  private casStatus: 'unneeded' | 'needed' | 'requested' = 'unneeded';
  private runningRequest: EvaluateRequest | null = null;
  private nextRequest: EvaluateRequest | null = null;
  private runStartTime: number | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: SupervisorOptions) {
    this.restartWorker();
  }

  handleMessage(message: MessageToPage): void {
    if (message.type === 'ping') {
      this.options.onMessage({ type: this.worker === null ? 'startFailed' : 'ready' });
    } else if (message.type === 'evaluate') {
      this.nextRequest = message;
      this.scheduleWork();
    } else if (this.casStatus === 'unneeded') {
      this.casStatus = 'needed';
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
    this.casStatus = 'unneeded';
    this.runningRequest = null;
  }

  private handleWorkerMessage(message: MessageFromWorker): void {
    if (message.type === 'loading') return this.waitForLoad();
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
      if (this.casStatus === 'needed') return this.requestCasLoad();
      if (this.nextRequest === null) return;
      this.runningRequest = this.nextRequest;
      this.nextRequest = null;
      this.runStartTime = null;
      this.worker?.postMessage(this.runningRequest);
    }
    this.runStartTime ??= performance.now();
    const timeLimitMs = this.nextRequest === null ? this.runningRequest.options.budgetMs : MIN_RUN_TIME_MS;
    const remainingMs = this.runStartTime + timeLimitMs - performance.now();
    this.timer = setTimeout(() => this.abortRunningRequest(TIMEOUT_RESULT), Math.max(0, remainingMs));
  }

  private requestCasLoad(): void {
    this.casStatus = 'requested';
    this.waitForLoad();
    this.worker?.postMessage({ type: 'loadCas' });
  }

  private waitForLoad(): void {
    this.isLoading = true;
    this.runStartTime = null;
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
