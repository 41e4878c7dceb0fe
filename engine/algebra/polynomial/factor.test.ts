import { formatText } from '@/engine/format/text';
import { parseNormal } from '@/test/engine-helpers';

import { factorPolynomial } from './factor';

it('separates the constant factor', () => {
  expect(formatText(factorPolynomial(parseNormal('-2x^3+4x^2-2x')).constant)).toBe('-2');
});

it('lists each factor with its multiplicity', () => {
  const { factors } = factorPolynomial(parseNormal('-2x^3+4x^2-2x'));
  expect(factors.map(({ factor, multiplicity }) => [formatText(factor), multiplicity])).toEqual([
    ['x', 1],
    ['x-1', 2],
  ]);
});
