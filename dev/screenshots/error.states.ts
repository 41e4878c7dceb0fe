import { pressControls } from '../browser/actions';
import type { ScreenshotState } from './types';

export const STATES: ScreenshotState[] = [
  {
    name: 'render-error',
    route: '/settings',
    async preparePage(page) {
      // The steppers in Settings call this method while they render.
      await page.evaluate('delete Array.prototype.findLast');
      await pressControls(page, 'Increase decimal precision');
      await page.getByText('Something went wrong').waitFor();
    },
  },
];
