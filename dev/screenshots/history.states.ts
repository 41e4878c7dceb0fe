import { longPressControl, pressControls } from '../browser/actions';
import { ALL_DEVICES } from '../browser/app-page';
import { createSampleEntries } from '../sample-data';
import type { ScreenshotState } from './types';

const route = '/history';
const entries = createSampleEntries();

export const STATES: ScreenshotState[] = [
  { name: 'empty', route },
  { name: 'list', route, entries, devices: ALL_DEVICES },
  {
    name: 'older',
    route,
    entries,
    async preparePage(page) {
      await page.getByTestId('history-entry').nth(4).hover();
      await page.mouse.wheel(0, 2000);
    },
  },
  { name: 'search', route, entries, preparePage: (page) => page.getByLabel('Search history').fill('sin') },
  { name: 'no-matches', route, entries, preparePage: (page) => page.getByLabel('Search history').fill('tanh') },
  {
    name: 'actions',
    route,
    entries,
    preparePage: (page) => longPressControl(page.getByTestId('history-entry').nth(1)),
  },
  { name: 'clear-all', route, entries, preparePage: (page) => pressControls(page, 'Clear all') },
];
