import { IDLE_RESULT, TIMEOUT_RESULT } from '@/engine/protocol';

import { CRASH_RESULT } from './messages';
import { LOAD_TIMEOUT_MS, MIN_RUN_TIME_MS, WorkerSupervisor } from './supervisor';

const BUDGET_MS = 2000;
const CAS_SOURCE = 'var casScript';

function createRequest(requestId) {
  return { type: 'evaluate', requestId, input: '1', options: { angleMode: 'RAD', precision: 10, budgetMs: BUDGET_MS } };
}

function startSupervisor({ isReady = true } = {}) {
  const workers = [];
  const replies = [];
  const supervisor = new WorkerSupervisor({
    createWorker(listeners) {
      workers.push({ ...listeners, postMessage: vi.fn(), terminate: vi.fn() });
      return workers.at(-1);
    },
    readCasSource: async () => CAS_SOURCE,
    onMessage: (message) => replies.push(message),
  });
  if (isReady) workers[0].onMessage({ type: 'ready' });
  return { supervisor, workers, replies };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('keeps the worker after a result within the budget', () => {
  const { supervisor, workers } = startSupervisor();
  supervisor.handleMessage(createRequest(1));
  workers[0].onMessage({ type: 'result', requestId: 1, result: IDLE_RESULT });
  vi.runAllTimers();
  expect(workers[0].terminate).not.toHaveBeenCalled();
});

it('reports a timeout and terminates the worker at the deadline', () => {
  const { supervisor, workers, replies } = startSupervisor();
  supervisor.handleMessage(createRequest(1));
  vi.advanceTimersByTime(BUDGET_MS);
  expect(replies).toEqual([{ type: 'result', requestId: 1, result: TIMEOUT_RESULT }]);
  expect(workers[0].terminate).toHaveBeenCalled();
});

it("does not count the worker's start against the budget", () => {
  const { supervisor, workers, replies } = startSupervisor({ isReady: false });
  supervisor.handleMessage(createRequest(1));
  vi.advanceTimersByTime(BUDGET_MS);
  workers[0].onMessage({ type: 'ready' });
  vi.advanceTimersByTime(BUDGET_MS - 1);
  expect(replies).toEqual([]);
});

it('does not count a CAS load during a request against the budget', () => {
  const { supervisor, workers, replies } = startSupervisor();
  supervisor.handleMessage(createRequest(1));
  workers[0].onMessage({ type: 'casNeeded' });
  vi.advanceTimersByTime(BUDGET_MS);
  workers[0].onMessage({ type: 'ready' });
  vi.advanceTimersByTime(BUDGET_MS - 1);
  expect(replies).toEqual([]);
});

it('loads the CAS for a request that needs it, and sends the request again', async () => {
  const { supervisor, workers } = startSupervisor();
  supervisor.handleMessage(createRequest(1));
  workers[0].onMessage({ type: 'casNeeded' });
  await vi.advanceTimersByTimeAsync(0);
  workers[0].onMessage({ type: 'ready' });
  const expectedMessages = [createRequest(1), { type: 'loadCas', casSource: CAS_SOURCE }, createRequest(1)];
  expect(workers[0].postMessage.mock.calls.flat()).toEqual(expectedMessages);
});

it('does not load the CAS for a superseded request', async () => {
  const { supervisor, workers } = startSupervisor();
  supervisor.handleMessage(createRequest(1));
  supervisor.handleMessage(createRequest(2));
  workers[0].onMessage({ type: 'casNeeded' });
  await vi.advanceTimersByTimeAsync(0);
  expect(workers[0].postMessage.mock.calls.flat()).toEqual([createRequest(1), createRequest(2)]);
});

it('finishes a CAS load before the request that supersedes the one that needed it', async () => {
  const { supervisor, workers } = startSupervisor();
  supervisor.handleMessage(createRequest(1));
  workers[0].onMessage({ type: 'casNeeded' });
  supervisor.handleMessage(createRequest(2));
  await vi.advanceTimersByTimeAsync(BUDGET_MS);
  workers[0].onMessage({ type: 'ready' });
  expect(workers[0].postMessage).toHaveBeenLastCalledWith(createRequest(2));
});

it('runs the next request in a new worker when the old one stays busy', () => {
  const { supervisor, workers } = startSupervisor();
  supervisor.handleMessage(createRequest(1));
  supervisor.handleMessage(createRequest(2));
  vi.advanceTimersByTime(MIN_RUN_TIME_MS);
  workers[1].onMessage({ type: 'ready' });
  expect(workers[1].postMessage).toHaveBeenLastCalledWith(createRequest(2));
});

it('runs the next request in the same worker when the superseded one finishes quickly', () => {
  const { supervisor, workers } = startSupervisor();
  supervisor.handleMessage(createRequest(1));
  supervisor.handleMessage(createRequest(2));
  workers[0].onMessage({ type: 'result', requestId: 1, result: IDLE_RESULT });
  expect(workers[0].postMessage).toHaveBeenLastCalledWith(createRequest(2));
});

it('reports an error and starts a new worker after a crash', () => {
  const { supervisor, workers, replies } = startSupervisor();
  supervisor.handleMessage(createRequest(1));
  workers[0].onError();
  expect(replies).toEqual([{ type: 'result', requestId: 1, result: CRASH_RESULT }]);
  expect(workers).toHaveLength(2);
});

it('ignores a message from a terminated worker', () => {
  const { supervisor, workers, replies } = startSupervisor();
  supervisor.handleMessage(createRequest(1));
  vi.advanceTimersByTime(BUDGET_MS);
  workers[0].onMessage({ type: 'result', requestId: 1, result: IDLE_RESULT });
  expect(replies).toHaveLength(1);
});

it.each([
  { cause: 'throws at startup', causeFailure: (worker) => worker.onError() },
  { cause: 'never starts', causeFailure: () => vi.advanceTimersByTime(LOAD_TIMEOUT_MS) },
])('reports a worker that $cause, without restarting it', ({ causeFailure }) => {
  const { workers, replies } = startSupervisor({ isReady: false });
  causeFailure(workers[0]);
  expect(replies).toEqual([{ type: 'startFailed' }]);
  expect(workers).toHaveLength(1);
});
