import { formatText } from '@/engine/format/text';
import { parseNormal } from '@/test/engine-helpers';

import { getPolynomialCoefficients } from './coefficients';

it('lists coefficients by ascending degree', () => {
  expect(getPolynomialCoefficients(parseNormal('(a*x^2+1)^2'), 'x').map(formatText)).toEqual([
    '1',
    '0',
    '2*a',
    '0',
    'a^2',
  ]);
});

it.each(['x+1/x', 'sqrt(x)', 'x*sin(x)', '2^x'])('has no coefficients for %s', (input) => {
  expect(getPolynomialCoefficients(parseNormal(input), 'x')).toBeNull();
});
