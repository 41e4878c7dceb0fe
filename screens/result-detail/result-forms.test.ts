import { IDLE_RESULT } from '@/engine/protocol';
import { evaluateInput } from '@/test/engine-helpers';

import { getSummaryLabel, listResultForms } from './result-forms';

const SETTINGS = { precision: 10, notation: 'normal', displayMode: 'exactFirst' };
const THIRD = {
  ...IDLE_RESULT,
  exact: '1/3',
  exactLatex: String.raw`\frac{1}{3}`,
  approx: '0.3333333333',
  approxLatex: '0.3333333333',
  isApproxRounded: true,
};

function listLabels(result, { settings = SETTINGS, hasDetails = true } = {}) {
  return listResultForms(result, settings, hasDetails).map(({ label }) => label);
}

it('gives equal exact and simplified forms one label', () => {
  expect(listLabels(THIRD)).toEqual(['Exact · Simplified', 'Decimal · 10 digits']);
});

it('does not call a result simplified before its details are known', () => {
  expect(listLabels(THIRD, { hasDetails: false })[0]).toBe('Exact');
});

it('lists a simplified form that differs', () => {
  const result = { ...THIRD, forms: [{ type: 'simplified', text: '1', latex: '1' }] };
  expect(listLabels(result)).toEqual(['Exact', 'Decimal · 10 digits', 'Simplified']);
});

it.each([
  { reason: 'the setting', result: THIRD, settings: { ...SETTINGS, displayMode: 'decimalFirst' } },
  { reason: 'the result', result: { ...THIRD, prefersDecimal: true }, settings: SETTINGS },
])('leads with the decimal when $reason prefers it', ({ result, settings }) => {
  expect(listLabels(result, { settings })[0]).toBe('Decimal · 10 digits');
});

it('labels a numeric-only result as approximate', () => {
  expect(listLabels({ ...THIRD, exact: '', exactLatex: '' })).toEqual(['Approx']);
});

it('groups digits on screen and copies them without separators', () => {
  const [form] = listResultForms({ ...IDLE_RESULT, exact: '1048576', exactLatex: '1048576' }, SETTINGS, true);
  expect(form).toMatchObject({ latex: String.raw`1\,048\,576`, copyText: '1048576' });
});

it.each([
  { input: '2x=6', expected: 'Exact · 1 solution' },
  { input: 'x^2=4', expected: 'Exact · 2 solutions' },
  { input: 'tan(x)=1', expected: 'Exact' },
  { input: '[x+y=1,2x+2y=2]', expected: 'Exact' },
])('counts the solutions only when there are finitely many: $input', ({ input, expected }) => {
  expect(getSummaryLabel({ label: 'Exact' }, evaluateInput(input))).toBe(expected);
});
