/**
 * Usage: npm run screenshots -- [--filter PATTERN] [--output DIRECTORY] [--skip-build]
 * Writes `<screen>-<state>-<device>-<light|dark>.png` for each `<screen>-<state>-<device>` that matches PATTERN.
 */
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { type DeviceName, openAppPage } from '../browser/app-page';
import { launchChromium } from '../browser/chromium';
import { exportWebBuild, serveWebBuild } from '../browser/web-build';
import type { ScreenshotState } from './types';

const STATES_FILE_SUFFIX = '.states.ts';
const DEFAULT_DEVICES: DeviceName[] = ['phone', 'small'];
const ANIMATION_WAIT_MS = 500;

const { values: options } = parseArgs({
  options: {
    filter: { type: 'string', default: '' },
    output: { type: 'string', default: 'screenshots' },
    'skip-build': { type: 'boolean', default: false },
  },
});

const buildDirectory = path.join(options.output, 'web-build');
if (!options['skip-build']) await exportWebBuild(buildDirectory);
const server = await serveWebBuild(buildDirectory);
const browser = await launchChromium();

async function captureState(name: string, state: ScreenshotState, device: DeviceName): Promise<void> {
  const page = await openAppPage(browser, server.url, {
    ...state,
    device,
    deviceScaleFactor: 2,
    hasExtendedBudgets: true,
  });
  try {
    await state.preparePage?.(page);
  } finally {
    // A state that was not reached is captured too, to show why.
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      await page.screenshot({ path: path.join(options.output, `${name}-${colorScheme}.png`) });
    }
    await page.close();
  }
}

async function captureScreen(fileName: string): Promise<void> {
  const { STATES }: { STATES: ScreenshotState[] } = await import(`./${fileName}`);
  for (const state of STATES) {
    for (const device of state.devices ?? DEFAULT_DEVICES) {
      const name = `${path.basename(fileName, STATES_FILE_SUFFIX)}-${state.name}-${device}`;
      if (!new RegExp(options.filter).test(name)) continue;
      console.log(name);
      await captureState(name, state, device).catch(reportFailure);
    }
  }
}

function reportFailure(error: unknown): void {
  console.error(error);
  process.exitCode = 1;
}

for (const fileName of await readdir(import.meta.dirname))
  if (fileName.endsWith(STATES_FILE_SUFFIX)) await captureScreen(fileName).catch(reportFailure);

await browser.close();
server.close();
