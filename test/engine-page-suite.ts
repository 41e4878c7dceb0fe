import { pathToFileURL } from 'node:url';

import { CAS_INPUT, NON_TERMINATING_INPUT } from '@/dev/engine-inputs';

/** Runs in the page. Dispatches each request as the Android WebView does, and resolves to the last one's result. */
function sendRequests(requests) {
  return new Promise((resolve) => {
    window.ReactNativeWebView = {
      postMessage(data) {
        const { requestId, result } = JSON.parse(data);
        if (requestId === requests.length - 1) resolve(result);
      },
    };
    requests.forEach(({ input, budgetMs = 30_000 }, requestId) => {
      const options = { angleMode: 'RAD', precision: 10, budgetMs };
      const data = JSON.stringify({ type: 'evaluate', requestId, input, options });
      document.dispatchEvent(new MessageEvent('message', { data }));
    });
  });
}

/** Declares the tests of the built engine page, which `openPage` loads from a `file:` URL as a phone does. */
export function testEnginePage(openPage) {
  let page;
  beforeAll(async () => {
    page = await openPage(pathToFileURL('generated/engine.html').href);
  });
  afterAll(() => page.close());

  it.each([
    { input: '1/3+1/6', expected: { exact: '1/2', approx: '0.5' } },
    { input: 'sqrt(8)', expected: { exact: '2*sqrt(2)', approx: '2.828427125' } },
    { input: 'x^2-5x+6=0', expected: { solutions: ['2', '3'] } },
    { input: CAS_INPUT, expected: { exact: expect.stringContaining('(x+3*y)') } },
    { input: '∫(x^2,x,0,3)', expected: { exact: '9' } },
    { input: 'lim(sin(x)/x,x,0)', expected: { exact: '1' } },
    { input: 'inverse([[1,2],[3,4]])', expected: { exact: '[[-2,1],[3/2,-1/2]]' } },
  ])('evaluates $input', async ({ input, expected }) => {
    expect(await page.evaluate(sendRequests, [{ input }])).toMatchObject(expected);
  });

  it('times out past the budget', async () => {
    const result = await page.evaluate(sendRequests, [{ input: NON_TERMINATING_INPUT, budgetMs: 50 }]);
    expect(result.status).toBe('timeout');
  });

  it('answers a request that supersedes a running one', async () => {
    await page.evaluate(sendRequests, [{ input: 'x+x' }]);
    const requests = [{ input: NON_TERMINATING_INPUT, budgetMs: 3_600_000 }, { input: '1+1' }];
    expect((await page.evaluate(sendRequests, requests)).exact).toBe('2');
  });
}
