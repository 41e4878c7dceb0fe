import { pressControls } from '../browser/actions';
import { ALL_DEVICES, type DeviceName } from '../browser/app-page';
import { createSampleEntries } from '../sample-data';
import type { ScreenshotState } from './types';

const FIRST_CELL = 'Row 1, column 1';
const GROW_ONCE = ['Increase rows', 'Increase columns'];
const CREATE_LARGEST = [
  'New matrix',
  ...Array.from({ length: 8 }, () => GROW_ONCE).flat(),
  'Matrix options',
  'Fill with identity',
];
const TYPE_TWO_ROWS = [
  ...['New matrix', ...GROW_ONCE, FIRST_CELL],
  ...['2', 'Next', 'Minus', '1', 'Next', '0', 'Next'],
  ...['1', 'Divide', '2', 'Next', '3', 'Next', 'Square root', '2'],
];
const TYPE_LAST_ROW = ['Next', '0', 'Next', 'Pi', 'Next', '1', 'Plus', 'Imaginary unit', 'Done'];

function createState(name: string, labels: string[], devices?: DeviceName[]): ScreenshotState {
  return {
    name,
    devices,
    route: '/matrix',
    entries: createSampleEntries(),
    preparePage: (page) => pressControls(page, ...labels),
  };
}

export const STATES: ScreenshotState[] = [
  { name: 'new', route: '/matrix' },
  createState('unsaved', [...TYPE_TWO_ROWS, ...TYPE_LAST_ROW], ALL_DEVICES),
  createState('typing', TYPE_TWO_ROWS, ALL_DEVICES),
  {
    ...createState('singular', []),
    async preparePage(page) {
      await pressControls(page, 'Open matrix B', 'Inverse');
      await page.getByText('Matrix is singular').waitFor();
    },
  },
  createState('largest', CREATE_LARGEST),
  createState('largest-typing', [...CREATE_LARGEST, 'Row 6, column 7']),
  createState('invalid-cell', [FIRST_CELL, 'Plus', 'Done', 'Determinant']),
  createState('menu', ['Matrix options']),
  createState('names', ['Name: A']),
  createState('discard', [FIRST_CELL, '7', 'Done', 'New matrix']),
];
