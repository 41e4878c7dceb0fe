import { computeResultLayout } from './result-layout';

const REGULAR_AREA = { width: 334, height: 124 };
const COMPACT_AREA = { width: 312, height: 70 };
const FRACTION = { primary: { width: 1, height: 2 }, secondaryWidth: 50, notesHeight: 0 };

it('puts the decimal under a fraction when there is room', () => {
  expect(computeResultLayout({ ...FRACTION, area: REGULAR_AREA })).toMatchObject({
    isSecondaryBeside: false,
    fontSize: 32,
  });
});

it('puts the decimal beside a fraction in the compact area', () => {
  expect(computeResultLayout({ ...FRACTION, area: COMPACT_AREA }).isSecondaryBeside).toBe(true);
});

it('gives a wide result the width above the pill', () => {
  const layout = computeResultLayout({ ...FRACTION, primary: { width: 10, height: 1 }, area: REGULAR_AREA });
  expect(layout).toMatchObject({ isFullWidth: true, fontSize: 33 });
});

it('shrinks no further than 18', () => {
  expect(computeResultLayout({ ...FRACTION, primary: { width: 90, height: 1 }, area: REGULAR_AREA }).fontSize).toBe(18);
});
