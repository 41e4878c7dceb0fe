import { existsSync } from 'node:fs';
import path from 'node:path';

import { type Browser, chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the executable that `CHROMIUM_PATH` names, or else the first Chromium on `PATH`. */
export function launchChromium(): Promise<Browser> {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = directories.flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined)
    throw new Error(`CHROMIUM_PATH is not set and PATH has none of ${EXECUTABLE_NAMES.join(', ')}`);
  return chromium.launch({ executablePath });
}
