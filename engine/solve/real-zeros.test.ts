import { formatText } from '@/engine/format/text';
import { parseNormal } from '@/test/engine-helpers';

import { findRealZeros } from './real-zeros';

function listZeros(expression, lowerBound, upperBound) {
  return (
    findRealZeros(parseNormal(expression), 'x', parseNormal(lowerBound), parseNormal(upperBound))?.map(formatText) ??
    null
  );
}

it.each([
  ['x^3-x', '0', 'inf', ['0', '1']],
  ['cos(x)', '0', '2pi', ['pi/2', '3*pi/2']],
  ['x^2+1', '-inf', 'inf', []],
  ['x-cos(x)', '0', '1', ['0.7390851332']],
])('lists the zeros of %s from %s to %s', (expression, lowerBound, upperBound, expected) => {
  expect(listZeros(expression, lowerBound, upperBound)).toEqual(expected);
});

it.each([
  ['sin(x)', '0', 'inf'],
  ['sin(1/x)', '0', '1'],
  ['abs(x)-x', '-1', '1'],
])('returns null for the infinitely many zeros of %s from %s to %s', (expression, lowerBound, upperBound) => {
  expect(listZeros(expression, lowerBound, upperBound)).toBeNull();
});
