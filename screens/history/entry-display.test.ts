import { DEFAULT_SETTINGS } from '@/lib/storage/settings-format';
import { buildEntry } from '@/test/app/store-helpers';

import { formatEntryResult } from './entry-display';

const ONE_THIRD = buildEntry('1/3', { latex: '\\frac{1}{3}', approxResult: '0.3333333333' });

it('shows the exact result, then its rounded decimal', () => {
  expect(formatEntryResult(ONE_THIRD, DEFAULT_SETTINGS)).toEqual({
    primaryLatex: '=\\frac{1}{3}',
    caption: '≈ 0.3333333333',
  });
});

it('follows the display mode and the notation', () => {
  const settings = { ...DEFAULT_SETTINGS, displayMode: 'decimalFirst', notation: 'engineering' };
  expect(formatEntryResult(ONE_THIRD, settings)).toEqual({
    primaryLatex: '\\approx 333.3333333\\times 10^{-3}',
    secondaryLatex: '=\\frac{1}{3}',
  });
});

it('leads with the decimal when the input had decimals', () => {
  const entry = buildEntry('19.99*3', {
    exactResult: '5997/100',
    approxResult: '59.97',
    isApproxExact: true,
    prefersDecimal: true,
  });
  expect(formatEntryResult(entry, DEFAULT_SETTINGS).primaryLatex).toBe('=59.97');
});

it('puts no equals sign before solutions', () => {
  const entry = buildEntry('2x=4', { exactResult: '2', latex: 'x=2' });
  expect(formatEntryResult(entry, DEFAULT_SETTINGS).primaryLatex).toBe('x=2');
});

it('marks a numeric-only result as approximate', () => {
  const entry = buildEntry('∫(x^x,x,0,1)', { exactResult: '', approxResult: '0.7834305107', latex: '0.7834305107' });
  expect(formatEntryResult(entry, DEFAULT_SETTINGS).primaryLatex).toBe('\\approx 0.7834305107');
});

it('marks an abbreviated result, and leads with its decimal', () => {
  const entry = buildEntry('10000!', { exactResult: '2846…0000', approxResult: '2.8e35659', isAbbreviated: true });
  expect(formatEntryResult(entry, DEFAULT_SETTINGS)).toEqual({
    primaryLatex: '\\approx 2.8\\times 10^{35659}',
    caption: 'Shortened: 2846…0000',
  });
});
