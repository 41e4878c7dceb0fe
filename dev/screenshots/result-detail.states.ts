import type { Page } from 'playwright-core';

import { openResultDetail, pressControls } from '../browser/actions';
import { ALL_DEVICES } from '../browser/app-page';
import { createSampleEntries } from '../sample-data';
import type { ScreenshotState } from './types';

/** Returns a `prepare` function that opens the result of `input` and then presses `controlNames`. */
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
    prepare: showResult('d/dx(sin(x)*x)', 'Expand all'),
  },
  { name: 'solutions', prepare: showResult('x^3-8=0') },
  { name: 'approximate-solutions', prepare: showResult('cos(x)=x') },
  { name: 'matrix', prepare: showResult('inverse([[1,2],[3,4]])') },
  { name: 'used-definitions', entries: createSampleEntries(), prepare: showResult('h(2)*det(A)') },
  { name: 'many-solutions', prepare: showResult('x^5-x-1=0') },
  { name: 'large-matrix', prepare: showResult('identity(10)/3') },
  { name: 'forms', prepare: showResult('22/7+1') },
  { name: 'follow-ups', prepare: showResult('expand((x+2)^8)') },
  { name: 'inequality', prepare: showResult('(x-1)/(x+2)>=0') },
  { name: 'note', prepare: showResult('sin(30)') },
  { name: 'words', prepare: showResult('x+1=x') },
  { name: 'huge-integer', prepare: showResult('1000!') },
  { name: 'no-steps', prepare: showResult('pi') },
  { name: 'failed-follow-up', prepare: showResult('[[1,2],[2,4]]', 'Inverse') },
  { name: 'actions', prepare: showResult('sqrt(8)+1/2', 'More actions') },
  { name: 'store-to-memory', prepare: showResult('sqrt(8)', 'Store', 'Store to memory') },
];
