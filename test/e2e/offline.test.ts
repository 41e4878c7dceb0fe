import { openResultDetail, pressControls } from '@/dev/browser/actions';

import { openApp } from './open-app';

it('requests nothing but its own bundled files', async () => {
  const page = await openApp();
  const origins = new Set();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.reload();

  await openResultDetail(page, '∫(x*sin(x),x)');
  await pressControls(page, 'Back');
  for (const screenName of ['History', 'Definitions', 'Examples', 'Settings'])
    await pressControls(page, screenName, 'Back');

  expect([...origins]).toEqual([new URL(page.url()).origin]);
});

it("blocks the engine worker's requests, even to the app's own origin", async () => {
  const page = await openApp();
  await expect.poll(() => page.workers()).toHaveLength(1);
  const request = page.workers()[0].evaluate((url) => fetch(url), page.url());
  await expect(request).rejects.toThrow('Failed to fetch');
});
