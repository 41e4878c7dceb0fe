import type { Page } from 'playwright-core';

import { pressControls, typeInput } from '../browser/actions';
import type { ScreenshotState } from './types';

/** With reduced motion the caret does not blink, so it is in every screenshot. */
function createCaretState(name: string, input: string, leftMoveCount: number, awaitedText?: string): ScreenshotState {
  async function preparePage(page: Page): Promise<void> {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.reload();
    await typeInput(page, input);
    await pressControls(page, 'Keypad', ...Array.from({ length: leftMoveCount }, () => 'Move left'));
    await (awaitedText === undefined ? page.getByTestId('result') : page.getByText(awaitedText)).waitFor();
  }
  return { name, preparePage };
}

export const STATES: ScreenshotState[] = [
  createCaretState('nested-fraction', '(1+(x)/(25))/(x-3)', 9),
  createCaretState('exponent', '3e^(-2x)+x^2', 5),
  createCaretState('root', '√(b^2-4a)+root(x,5)', 7),
  createCaretState('integral-bound', '∫(x^2,x,0,12)', 2),
  createCaretState('matrix-cell', 'det([[1,25],[3,4]])', 10),
  createCaretState('empty-boxes', '∫(x^2,x,,)', 2, 'Enter the lower bound'),
  createCaretState('open-brackets', '2(1/2+sin(x', 0),
  createCaretState('marked-error', 'sin(30)+*3', 0, 'Something is missing'),
  createCaretState('scrolled', Array.from({ length: 30 }, (_, index) => `x^${index + 2}`).join('+'), 0),
];
