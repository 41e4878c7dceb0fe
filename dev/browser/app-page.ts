import type { Browser, Page } from 'playwright-core';

/** Window sizes with the safe-area insets of a typical device of that size. */
export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24 } },
  narrow: { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { viewport: { width: 1133, height: 744 }, insets: { top: 24, bottom: 20 } },
};
export type DeviceName = keyof typeof DEVICES;
export const ALL_DEVICES: DeviceName[] = ['phone', 'small', 'narrow', 'landscape', 'tablet'];

export interface AppPageOptions {
  route?: string;
  device?: DeviceName;
  /** The storage at first launch: JSON text by key. */
  entries?: Record<string, string>;
  deviceScaleFactor?: number;
  /** Lengthens the engine's time budgets, so that a loaded machine does not turn a result into a timeout. */
  hasExtendedBudgets?: boolean;
}

const BUDGET_SCALE = 5;
/** The engine page is the only frame, and it enforces the budgets with timers. */
const EXTEND_BUDGETS_SCRIPT = `if (window !== top) {
  const setUnscaledTimeout = setTimeout;
  window.setTimeout = (callback, delayMs) => setUnscaledTimeout(callback, ${BUDGET_SCALE} * delayMs);
}`;

/** Opens the app at `appUrl` with storage of its own, which survives `page.reload()`. */
export async function openAppPage(browser: Browser, appUrl: string, options: AppPageOptions = {}): Promise<Page> {
  const { route = '/', device = 'phone', entries = {}, deviceScaleFactor } = options;
  const { viewport, insets } = DEVICES[device];
  const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor,
    baseURL: appUrl,
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
  });
  page.on('pageerror', (error) => console.error(error));
  if (options.hasExtendedBudgets) await page.addInitScript(EXTEND_BUDGETS_SCRIPT);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(route);
  await page.getByRole('button').first().waitFor();
  return page;
}
