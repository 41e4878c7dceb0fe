import type { Page } from 'playwright-core';

import type { AppPageOptions, DeviceName } from '../browser/app-page';

/** Each `<screen>.states.ts` in this directory exports a list of these as `STATES`. */
export interface ScreenshotState extends Pick<AppPageOptions, 'route' | 'entries'> {
  name: string;
  /** Defaults to `phone` and `small`. */
  devices?: DeviceName[];
  /** Brings the opened app into the state, and waits until the state is visible. */
  preparePage?(page: Page): Promise<unknown>;
}
