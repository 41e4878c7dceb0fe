import { parseRaw } from '@/test/engine-helpers';

import { verifyEquivalence } from './equivalence';

describe('verifyEquivalence', () => {
  it.each([
    ['(x+1)^2', 'x^2+2x+1'],
    ['sin(x)^2+cos(x)^2-1', '0'],
    ['(x^2-1)/(x-1)', 'x+1'],
    ['ln(x)+ln(y)', 'ln(x*y)'],
    ['sqrt(x-1000)^2', 'x-1000'],
    ['e^(i*x)', 'cos(x)+i*sin(x)'],
    ['(n+1)!/n!', 'n+1'],
    ['(-1)^n', 'cos(pi*n)'],
    ['ln(4)', '2ln(2)'],
    ['[[x+x,1]]', '[[2x,1]]'],
  ])('verifies %s = %s', (left, right) => {
    expect(verifyEquivalence(parseRaw(left), parseRaw(right))).toBe('verified');
  });

  it.each([
    ['sqrt(x^2)', 'x'],
    ['abs(x*y)', 'x*y'],
    ['abs(x*z)+y', 'x*z+y'],
    ['asin(sin(x))', 'x'],
    ['abs(x-500)', '500-x'],
    ['x+10^-60', 'x'],
    ['h_P*x', '0'],
    ['e^(i*x)', 'cos(x)-i*sin(x)'],
    ['(n+1)!', 'n!*n'],
    ['pi', '355/113'],
    ['1/(sqrt(4)-2)', '1'],
    ['inf', '1'],
    ['[1,2]', '[1,2,3]'],
  ])('refutes %s = %s', (left, right) => {
    expect(verifyEquivalence(parseRaw(left), parseRaw(right))).toBe('refuted');
  });

  it('is inconclusive when the real domains do not overlap', () => {
    expect(verifyEquivalence(parseRaw('ln(x)'), parseRaw('ln(-x)'))).toBe('inconclusive');
  });
});
