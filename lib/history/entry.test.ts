import { buildCalculation, buildDefinition } from '@/test/app/store-helpers';

import { createHistoryEntry, getEntryValue } from './entry';

const IDENTITY = { id: '1', createdAt: '2026-03-04T09:38:00.000Z' };

it.each([
  { text: '1/2', angleMode: 'RAD' },
  { text: '1/2', angleMode: 'DEG' },
  { text: '0.5000000000001', angleMode: 'RAD', isApproximate: true },
  null,
])('returns the stored value %j unchanged', (storedValue) => {
  expect(getEntryValue(createHistoryEntry(buildCalculation('1/2', { storedValue }), IDENTITY))).toEqual(storedValue);
});

describe('a very long result', () => {
  const entry = createHistoryEntry(buildCalculation('10^9999+7', { exact: `${10n ** 9999n + 7n}` }), IDENTITY);

  it('is stored abbreviated', () => {
    expect(entry).toMatchObject({ exactResult: '1000000000…0000000007', isAbbreviated: true });
  });

  it('has no value to reuse', () => expect(entry.storedValue).toBeNull());
});

it('omits a very long value whose displayed result is short', () => {
  const storedValue = { text: '9'.repeat(150_000), angleMode: 'RAD' };
  const calculation = buildCalculation('10^75000*10^75000-1', { exact: '', approx: '1e150000', storedValue });
  expect(createHistoryEntry(calculation, IDENTITY)).toMatchObject({ approxResult: '1e150000', storedValue: null });
});

it('omits a very long decimal beside a short exact result', () => {
  const [exact, approx] = ['1/3', '0.3333333333'].map((item) => `[${Array(400).fill(item)}]`);
  const entry = createHistoryEntry(buildCalculation(exact, { approx }), IDENTITY);
  expect(entry).toMatchObject({ exactResult: exact, approxResult: null });
});

it('keeps the definitions that the input uses, directly or not, and no others', () => {
  const definitions = ['f(x)=a*x', 'a=2', 'b=3'].map((source) => buildDefinition(source));
  expect(createHistoryEntry({ ...buildCalculation('f(5)'), definitions }, IDENTITY).definitions).toEqual([
    { type: 'function', name: 'f', params: ['x'], body: 'a*x' },
    { type: 'variable', name: 'a', params: [], body: '2' },
  ]);
});

it('marks definitions that are too long to keep', () => {
  const definitions = [buildDefinition(`Ans=${'9'.repeat(10_000)}`)];
  expect(createHistoryEntry({ ...buildCalculation('Ans mod 2'), definitions }, IDENTITY).definitions).toBeNull();
});
