import type { Page } from 'playwright-core';

import { longPressControl, pressControls, typeInput } from '../browser/actions';
import { ALL_DEVICES } from '../browser/app-page';
import { createSampleEntries } from '../sample-data';
import type { ScreenshotState } from './types';

const SETS_TAB = 'Sets, combinatorics and number theory';
const SLOW_INPUT = 'Σ(gcd(k,360),k,1,10^9)';
const entries = createSampleEntries();

async function enterInput(page: Page, input: string): Promise<void> {
  await typeInput(page, input);
  await pressControls(page, 'Keypad');
}

function waitForOutput(page: Page): Promise<void> {
  return page.getByTestId('result').or(page.getByRole('alert')).first().waitFor();
}

/** Returns the state after `input` has its result or its error and the controls `labels` have been pressed. */
function createInputState(name: string, input: string, ...labels: string[]): ScreenshotState {
  return {
    name,
    entries,
    async preparePage(page) {
      await enterInput(page, input);
      await waitForOutput(page);
      await pressControls(page, ...labels);
      await waitForOutput(page);
    },
  };
}

export const STATES: ScreenshotState[] = [
  { name: 'first-launch', devices: ALL_DEVICES },
  createInputState('live-result', '1/3+1/6'),
  createInputState('committed', 'x^2-5x+6=0', 'Calculate'),
  { ...createInputState('integral', '∫(x*e^(2x),x,0,1)', 'Calculus'), devices: ALL_DEVICES },
  { ...createInputState('degrees', 'd/dx(sin(x))', 'Calculus', 'Degrees'), devices: ALL_DEVICES },
  createInputState('radians-note', 'sin(30)', 'Functions', 'Second functions'),
  createInputState('decimal-first', '19.99*3'),
  createInputState('irrational-roots', 'x^2-x-1=0'),
  createInputState('long-result', '50!', SETS_TAB),
  createInputState('words', 'x+1=x'),
  createInputState('matrix', 'inverse([[1,2],[3,4]])', 'Matrix'),
  createInputState('large-matrix', 'inverse([[2,1,0,0],[1,2,1,0],[0,1,2,1],[0,0,1,2]])'),
  createInputState('periodic', 'sin(x)=1/2'),
  createInputState('inequality', '(x-1)/(x+2)>=0'),
  createInputState('syntax-error', 'sin(30)+*3', 'Functions'),
  createInputState('several-unknowns', '2x+3y=6'),
  createInputState('memory', '14*√(8)', 'Memory'),
  createInputState('memory-sheet', '14*√(8)', 'Memory', 'More'),
  createInputState('definition', 'u(x):=x^3-3x'),
  createInputState('replace-definition', 'f(x):=x^3-3x', 'Calculate'),
  {
    name: 'template',
    entries,
    preparePage: (page) => pressControls(page, 'Calculus', 'Definite integral', 'x', 'Power', '2', 'Move right'),
  },
  { name: 'catalogue', devices: ALL_DEVICES, preparePage: (page) => pressControls(page, 'Calculus', 'More') },
  { name: 'basic-catalogue', preparePage: (page) => pressControls(page, 'More') },
  {
    name: 'last-answer',
    async preparePage(page) {
      await pressControls(page, '3', 'Divide', '8', 'Calculate');
      await waitForOutput(page);
      await pressControls(page, 'Clear');
    },
  },
  {
    name: 'keyboard',
    entries,
    async preparePage(page) {
      await typeInput(page, 'cos(x)=x');
      await waitForOutput(page);
    },
  },
  {
    name: 'edit-menu',
    async preparePage(page) {
      await enterInput(page, '1/3+1/6');
      await longPressControl(page.getByTestId('math-input'));
    },
  },
  {
    name: 'working',
    async preparePage(page) {
      await enterInput(page, SLOW_INPUT);
      await pressControls(page, 'Calculate');
    },
  },
  createInputState('timeout', SLOW_INPUT, SETS_TAB),
  {
    name: 'storage-failure',
    async preparePage(page) {
      await enterInput(page, 'det([[1,2],[3,4]])');
      await waitForOutput(page);
      await page.evaluate("Storage.prototype.setItem = () => { throw new Error('quota exceeded'); }; undefined");
      await pressControls(page, 'Calculate');
    },
  },
];
