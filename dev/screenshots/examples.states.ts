import { pressControls } from '../browser/actions';
import { ALL_DEVICES } from '../browser/app-page';
import type { ScreenshotState } from './types';

const route = '/examples';

export const STATES: ScreenshotState[] = [
  { name: 'all', route, devices: ALL_DEVICES },
  { name: 'matrices', route, preparePage: (page) => pressControls(page, 'Matrices') },
  { name: 'calculus', route, preparePage: (page) => pressControls(page, 'Calculus') },
];
