import { pressControls } from '../browser/actions';
import type { ScreenshotState } from './types';

const route = '/examples';

export const STATES: ScreenshotState[] = [
  { name: 'all', route, devices: ['phone', 'small', 'landscape', 'tablet'] },
  { name: 'matrices', route, prepare: (page) => pressControls(page, 'Matrices') },
  { name: 'calculus', route, prepare: (page) => pressControls(page, 'Calculus') },
];
