import { pressControls } from '../browser/actions';
import { createLargeHistoryEntries } from '../sample-data';
import type { ScreenshotState } from './types';

const route = '/settings';

export const STATES: ScreenshotState[] = [
  { name: 'defaults', route, devices: ['phone', 'small', 'tablet'] },
  {
    name: 'lower-limit',
    route,
    entries: createLargeHistoryEntries(2640),
    prepare: (page) => pressControls(page, 'Decrease history limit'),
  },
  { name: 'clear-data', route, prepare: (page) => pressControls(page, 'Engineering', 'Clear all data') },
];
