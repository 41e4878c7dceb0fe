import { evaluateInput } from '@/test/engine-helpers';

import { convertAngleMode } from './angle-mode';

// The expected decimals are from Python's math module.
it.each([
  { text: 'sin(1)', storedMode: 'RAD', inputMode: 'DEG', expected: '0.8414709848' },
  { text: '2*cos(pi/7)', storedMode: 'RAD', inputMode: 'DEG', expected: '1.801937736' },
  { text: '1/atan(2)^2', storedMode: 'RAD', inputMode: 'DEG', expected: '0.8158082205' },
  { text: 'sin(asin(1/3)/3)', storedMode: 'RAD', inputMode: 'DEG', expected: '0.1130368569' },
  { text: 'sin(1)', storedMode: 'DEG', inputMode: 'RAD', expected: '0.01745240644' },
  { text: 'atan(2)+1', storedMode: 'DEG', inputMode: 'RAD', expected: '64.43494882' },
  { text: 're(2∠10)', storedMode: 'DEG', inputMode: 'RAD', expected: '1.969615506' },
])('keeps the $storedMode value of $text in $inputMode', ({ text, storedMode, inputMode, expected }) => {
  const input = convertAngleMode({ text, angleMode: storedMode }, inputMode);
  expect(evaluateInput(input, { angleMode: inputMode }).approx).toBe(expected);
});

it.each(['2*sqrt(2)', 'sinh(1)+ln(2)', '[[1,2],[3,4]]'])('leaves %s, which has no angle, unchanged', (text) => {
  expect(convertAngleMode({ text, angleMode: 'RAD' }, 'DEG')).toBe(text);
});

it('leaves a text unchanged in the mode in which it was stored', () => {
  expect(convertAngleMode({ text: 'sin(1)', angleMode: 'DEG' }, 'DEG')).toBe('sin(1)');
});
