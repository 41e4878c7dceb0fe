import { pressControls } from '../browser/actions';
import { ALL_DEVICES } from '../browser/app-page';
import { createLargeHistoryEntries } from '../sample-data';
import type { ScreenshotState } from './types';

const route = '/settings';

export const STATES: ScreenshotState[] = [
  { name: 'defaults', route, devices: ALL_DEVICES },
  {
    name: 'lower-limit',
    route,
    entries: createLargeHistoryEntries(2640),
    preparePage: (page) => pressControls(page, 'Decrease history limit'),
  },
  { name: 'clear-data', route, preparePage: (page) => pressControls(page, 'Engineering', 'Clear all data') },
];
