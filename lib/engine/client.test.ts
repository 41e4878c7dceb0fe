import { IDLE_RESULT } from '@/engine/protocol';
import { CRASH_RESULT } from '@/engine/worker/messages';

import { EngineClient, PING_TIMEOUT_MS, START_TIMEOUT_MS } from './client';

const OPTIONS = { angleMode: 'RAD', precision: 10, budgetMs: 2000 };

function createClient({ isReady = true } = {}) {
  const messages = [];
  const remountPage = vi.fn();
  const client = new EngineClient({ postMessage: (message) => messages.push(message), remountPage });
  if (isReady) client.handlePageMessage({ type: 'ready' });
  return {
    client,
    messages,
    remountPage,
    getSentInputs: () => messages.filter(({ type }) => type === 'evaluate').map(({ input }) => input),
    sendResult: (requestId, exact) =>
      client.handlePageMessage({ type: 'result', requestId, result: { ...IDLE_RESULT, status: 'ok', exact } }),
  };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('requests', () => {
  it('queues a request until the page is ready', () => {
    const { client, getSentInputs } = createClient({ isReady: false });
    client.evaluate('1', OPTIONS);
    expect(getSentInputs()).toEqual([]);
    client.handlePageMessage({ type: 'ready' });
    expect(getSentInputs()).toEqual(['1']);
  });

  it('sends one request at a time, in order', () => {
    const { client, getSentInputs, sendResult } = createClient();
    for (const input of ['1', '2', '3']) client.evaluate(input, OPTIONS);
    sendResult(1, '1');
    expect(getSentInputs()).toEqual(['1', '2']);
  });

  it('resolves an aborted request as idle', async () => {
    const { client } = createClient();
    const controller = new AbortController();
    const result = client.evaluate('1', OPTIONS, controller.signal);
    controller.abort();
    expect((await result).status).toBe('idle');
  });

  it("never gives an aborted request's result to the next request", async () => {
    const { client, sendResult } = createClient();
    const controller = new AbortController();
    client.evaluate('1', OPTIONS, controller.signal);
    controller.abort();
    const result = client.evaluate('2', OPTIONS);
    sendResult(1, '1');
    sendResult(2, '2');
    expect((await result).exact).toBe('2');
  });
});

describe('page failures', () => {
  it('fails the running request when the page crashes', async () => {
    const { client } = createClient();
    const result = client.evaluate('1', OPTIONS);
    client.handlePageCrash();
    expect(await result).toBe(CRASH_RESULT);
  });

  it('sends waiting requests to the page that replaces a crashed one', () => {
    const { client, getSentInputs } = createClient();
    for (const input of ['1', '2']) client.evaluate(input, OPTIONS);
    client.handlePageCrash();
    client.handlePageMessage({ type: 'ready' });
    expect(getSentInputs()).toEqual(['1', '2']);
  });

  it('replaces a page that is past the budget and answers no ping', () => {
    const { client, remountPage } = createClient();
    client.evaluate('1', OPTIONS);
    vi.advanceTimersByTime(OPTIONS.budgetMs + 2 * PING_TIMEOUT_MS);
    expect(remountPage).toHaveBeenCalledOnce();
  });

  it('keeps a page that is past the budget and answers pings, as during a slow CAS load', () => {
    const { client, remountPage } = createClient();
    client.evaluate('1', OPTIONS);
    vi.advanceTimersByTime(OPTIONS.budgetMs + PING_TIMEOUT_MS);
    client.handlePageMessage({ type: 'ready' });
    vi.advanceTimersByTime(PING_TIMEOUT_MS);
    expect(remountPage).not.toHaveBeenCalled();
  });

  it('offers a retry when the page never starts', async () => {
    const { client } = createClient({ isReady: false });
    const result = client.evaluate('1+1', OPTIONS);
    vi.advanceTimersByTime(START_TIMEOUT_MS);
    expect(await result).toMatchObject({
      errorMessage: "The calculator couldn't start.",
      followUps: [{ label: 'Try again', input: '1+1' }],
    });
  });

  it('remounts a page that failed to start only for a new request', () => {
    const { client, remountPage } = createClient({ isReady: false });
    client.handlePageCrash();
    expect(remountPage).not.toHaveBeenCalled();
    client.evaluate('1', OPTIONS);
    expect(remountPage).toHaveBeenCalledOnce();
  });
});

describe('backgrounding', () => {
  it('runs the interrupted request again on resume', async () => {
    const { client, sendResult } = createClient();
    const result = client.evaluate('1', OPTIONS);
    client.suspendRequests();
    vi.advanceTimersByTime(60_000);
    client.resumeRequests();
    sendResult(1, 'stale');
    client.handlePageMessage({ type: 'ready' });
    sendResult(2, '1');
    expect((await result).exact).toBe('1');
  });

  it('replaces a page that does not answer on resume', () => {
    const { client, remountPage } = createClient();
    client.suspendRequests();
    client.resumeRequests();
    vi.advanceTimersByTime(PING_TIMEOUT_MS);
    expect(remountPage).toHaveBeenCalledOnce();
  });

  it('replaces a page that crashed in the background as soon as the app resumes', () => {
    const { client, remountPage } = createClient();
    client.suspendRequests();
    client.handlePageCrash();
    client.resumeRequests();
    expect(remountPage).toHaveBeenCalledOnce();
  });
});
