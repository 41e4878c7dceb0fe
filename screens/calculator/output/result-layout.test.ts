import { computeResultLayout } from './result-layout';

const REGULAR_AREA = { width: 334, height: 124 };
const COMPACT_AREA = { width: 312, height: 70 };
const FRACTION = { primary: { width: 1, height: 2 }, secondaryWidth: 50, notesHeight: 0 };

it('puts the decimal under a fraction in the regular area', () => {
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

it('keeps a fraction at 18 above a note in the compact area', () => {
  expect(computeResultLayout({ ...FRACTION, notesHeight: 30, area: COMPACT_AREA }).fontSize).toBe(18);
});

it('shrinks a decimal that would not fit beside the result', () => {
  const measurements = { primary: { width: 3.5, height: 1 }, secondaryWidth: 160, notesHeight: 30 };
  const layout = computeResultLayout({ ...measurements, area: COMPACT_AREA });
  expect(layout.isSecondaryBeside).toBe(true);
  expect(layout.secondaryFontSize).toBeLessThan(18);
});
