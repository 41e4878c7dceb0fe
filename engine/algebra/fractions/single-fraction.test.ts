import { formatText } from '@/engine/format/text';
import { parseNormal } from '@/test/engine-helpers';

import { combineFractions } from './single-fraction';

it('combines fractions over the lowest common denominator', () => {
  const { numerator, denominator } = combineFractions(parseNormal('1/(x^2-x)+1/(2x)'));
  expect([numerator, denominator].map(formatText)).toEqual(['x+1', '2*x*(x-1)']);
});
