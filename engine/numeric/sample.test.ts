import { parseRaw } from '@/test/engine-helpers';

import { compileRealFunction } from './sample';

describe('compileRealFunction', () => {
  it.each([
    ['x^(1/3)', -8, -2],
    ['root(x,3)^2', -8, 4],
    ['log(x,2)', 32, 5],
    ['mod(x,3)', -7, 2],
    ['round(x)', -2.5, -3],
    ['nCr(x,2)', 5, 10],
    ['sech(x)+2g', 0, 20.6133],
  ])('evaluates %s at %d', (input, x, expected) => {
    expect(compileRealFunction(parseRaw(input), ['x'])(x)).toBeCloseTo(expected, 12);
  });

  it.each([
    ['sqrt(x)', -1],
    ['1/(1/x)', 0],
    ['e^ln(x)', 0],
    ['x^0', 0],
    ['asin(x)^0', 2],
    ['x+i', 1],
  ])('is NaN for %s at %d, outside the real domain', (input, x) => {
    expect(compileRealFunction(parseRaw(input), ['x'])(x)).toBeNaN();
  });

  it('takes the values in the order of the variables', () => {
    expect(compileRealFunction(parseRaw('x-y'), ['y', 'x'])(1, 5)).toBe(4);
  });
});
