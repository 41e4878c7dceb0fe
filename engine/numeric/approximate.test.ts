import { createApproximation, ZERO } from '@/engine/expression/create';
import { parseRaw } from '@/test/engine-helpers';

import { approximateExpression } from './approximate';

describe('approximateExpression', () => {
  it('encloses the exact value', () => {
    const real = approximateExpression(parseRaw('sqrt(2)'), 30)?.real;
    const bounds = [real?.midpoint.sub(real.radius), real?.midpoint.add(real.radius)];
    expect(bounds.map((bound) => bound?.pow(2).compare(2))).toEqual([-1, 1]);
  });

  it('narrows the radius to the requested digits under cancellation', () => {
    const real = approximateExpression(parseRaw('1-cos(10^-20)'), 30)?.real;
    expect(real?.radius.mul(10n ** 30n).lt(real.midpoint)).toBe(true);
  });

  it('gives a part that is proven zero no radius', () => {
    expect(approximateExpression(parseRaw('e^(i*pi)'), 10)?.imaginary).toEqual(
      createApproximation(ZERO.value, ZERO.value),
    );
  });

  it('returns null for a value that is too long for a fraction', () => {
    expect(approximateExpression(parseRaw('9^9^9'), 10)).toBeNull();
  });
});
