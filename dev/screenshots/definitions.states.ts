import type { Page } from 'playwright-core';

import { pressControls } from '../browser/actions';
import { createSampleEntries } from '../sample-data';
import type { ScreenshotState } from './types';

const route = '/definitions';
const entries = createSampleEntries();

async function fillForm(page: Page, controlNames: string[], textByLabel: Record<string, string>): Promise<void> {
  await pressControls(page, ...controlNames);
  for (const [name, text] of Object.entries(textByLabel)) await page.getByRole('textbox', { name }).fill(text);
}

export const STATES: ScreenshotState[] = [
  { name: 'empty', route },
  { name: 'built-in', route, preparePage: (page) => pressControls(page, 'Constants') },
  { name: 'variables', route, entries, preparePage: (page) => pressControls(page, 'Variables') },
  { name: 'constants', route, entries, preparePage: (page) => pressControls(page, 'Constants') },
  { name: 'menu', route, entries, preparePage: (page) => pressControls(page, 'Actions for hyp') },
  { name: 'delete', route, entries, preparePage: (page) => pressControls(page, 'Actions for f', 'Delete') },
  { name: 'new-form', route, preparePage: (page) => pressControls(page, 'Add variable') },
  {
    name: 'rename',
    route,
    entries,
    preparePage: (page) => fillForm(page, ['Actions for f', 'Edit'], { Name: 'parabola' }),
  },
  {
    name: 'circular',
    route,
    entries,
    async preparePage(page) {
      await fillForm(page, ['Constants', 'Add definition'], { Name: 'b', Value: 'a*2' });
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'built-in-name',
    route,
    async preparePage(page) {
      await fillForm(page, ['Add variable'], { Value: '5', Name: 'i' });
      await page.getByRole('alert').waitFor();
    },
  },
];
