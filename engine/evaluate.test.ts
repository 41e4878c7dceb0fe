import { evaluateInput } from '@/test/engine-helpers';

it('is idle for blank input', () => {
  expect(evaluateInput('  ').status).toBe('idle');
});

it('gives the span of the offending token in a syntax error', () => {
  expect(evaluateInput('2+*3')).toMatchObject({ errorCategory: 'syntax', errorSpan: { start: 2, end: 3 } });
});

it('reports a trailing operator as incomplete input', () => {
  expect(evaluateInput('2+').errorCategory).toBe('incomplete');
});

it.each([
  { name: 'a power tower', input: '9^9^9^9', expected: 'too large' },
  { name: 'a huge identity matrix', input: 'identity(100000)', expected: '10' },
  { name: 'a huge expansion', input: 'expand((x+y+z)^999)', expected: 'too large' },
  { name: 'a 1 MB paste', input: '1+'.repeat(500_000), expected: '2,000' },
  { name: '10,000 nested brackets', input: '('.repeat(10_000), expected: '2,000' },
  { name: '500 nested brackets', input: `${'('.repeat(500)}1`, expected: '100' },
])('refuses $name and names the limit', ({ input, expected }) => {
  expect(evaluateInput(input).errorMessage).toContain(expected);
});

it('approximates a factorial that has too many digits', () => {
  expect(evaluateInput('(10^9)!')).toMatchObject({ exact: '', approx: '9.904626579e8565705522' });
});
