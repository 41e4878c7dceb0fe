import type { Page } from 'playwright-core';

import { openResultDetail, pressControls } from '../browser/actions';
import { ALL_DEVICES } from '../browser/app-page';
import { createSampleEntries } from '../sample-data';
import type { ScreenshotState } from './types';

/** Returns a `preparePage` function that opens the result of `input` and then presses `controlNames`. */
function showResult(input: string, ...controlNames: string[]) {
  return async (page: Page) => {
    await openResultDetail(page, input);
    await pressControls(page, ...controlNames);
  };
}

export const STATES: ScreenshotState[] = [
  {
    name: 'steps',
    devices: ALL_DEVICES,
    preparePage: showResult('d/dx(sin(x)*x)', 'Expand all'),
  },
  { name: 'solutions', preparePage: showResult('x^3-8=0') },
  { name: 'approximate-solutions', preparePage: showResult('cos(x)=x') },
  { name: 'matrix', preparePage: showResult('inverse([[1,2],[3,4]])') },
  { name: 'used-definitions', entries: createSampleEntries(), preparePage: showResult('h(2)*det(A)') },
  { name: 'many-solutions', preparePage: showResult('x^5-x-1=0') },
  { name: 'large-matrix', preparePage: showResult('identity(10)/3') },
  { name: 'forms', preparePage: showResult('22/7+1') },
  { name: 'follow-ups', preparePage: showResult('expand((x+2)^8)') },
  { name: 'inequality', preparePage: showResult('(x-1)/(x+2)>=0') },
  { name: 'note', preparePage: showResult('sin(30)') },
  { name: 'words', preparePage: showResult('x+1=x') },
  { name: 'huge-integer', preparePage: showResult('1000!') },
  { name: 'no-steps', preparePage: showResult('pi') },
  { name: 'failed-follow-up', preparePage: showResult('[[1,2],[2,4]]', 'Inverse') },
  { name: 'actions', preparePage: showResult('sqrt(8)+1/2', 'More actions') },
  { name: 'store-to-memory', preparePage: showResult('sqrt(8)', 'Store', 'Store to memory') },
];
