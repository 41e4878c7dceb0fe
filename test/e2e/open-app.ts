import type { Page } from 'playwright-core';
import { afterAll, inject, onTestFinished } from 'vitest';

import { type AppPageOptions, openAppPage } from '@/dev/browser/app-page';
import { launchChromium } from '@/dev/browser/chromium';

export const browser = await launchChromium();
afterAll(() => browser.close());

/** Opens the app in Chromium, on the real engine page, until the current test ends. */
export async function openApp(options?: AppPageOptions): Promise<Page> {
  const page = await openAppPage(browser, inject('appUrl'), { hasExtendedBudgets: true, ...options });
  onTestFinished(() => page.close());
  return page;
}
