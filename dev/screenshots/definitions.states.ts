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
  { name: 'built-in', route, prepare: (page) => pressControls(page, 'Constants') },
  { name: 'variables', route, entries, prepare: (page) => pressControls(page, 'Variables') },
  { name: 'constants', route, entries, prepare: (page) => pressControls(page, 'Constants') },
  { name: 'menu', route, entries, prepare: (page) => pressControls(page, 'Actions for hyp') },
  { name: 'delete', route, entries, prepare: (page) => pressControls(page, 'Actions for f', 'Delete') },
  { name: 'new-form', route, prepare: (page) => pressControls(page, 'Add variable') },
  {
    name: 'rename',
    route,
    entries,
    prepare: (page) => fillForm(page, ['Actions for f', 'Edit'], { Name: 'parabola' }),
  },
  {
    name: 'circular',
    route,
    entries,
    async prepare(page) {
      await fillForm(page, ['Constants', 'Add definition'], { Name: 'b', Value: 'a*2' });
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'built-in-name',
    route,
    async prepare(page) {
      await fillForm(page, ['Add variable'], { Value: '5', Name: 'i' });
      await page.getByRole('alert').waitFor();
    },
  },
];
