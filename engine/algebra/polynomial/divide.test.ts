import { formatText } from '@/engine/format/text';
import { parseNormal } from '@/test/engine-helpers';

import { dividePolynomials } from './divide';

it.each([
  ['x^3+2', 'x+1', ['x^2-x+1', '1']],
  ['x^2', 'x-a', ['x+a', 'a^2']],
  ['x^2-2', 'x-sqrt(2)', ['x+sqrt(2)', '0']],
  ['4x^3+x+1', '2x^2', ['2*x', 'x+1']],
])('divides %s by %s', (dividend, divisor, expected) => {
  const { quotient, remainder } = dividePolynomials(parseNormal(dividend), parseNormal(divisor), 'x');
  expect([quotient, remainder].map(formatText)).toEqual(expected);
});
