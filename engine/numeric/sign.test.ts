import { parseRaw } from '@/test/engine-helpers';

import { compareValues, computeFloor, computeSign, isRealValue, isZeroValue } from './sign';

describe('computeSign', () => {
  it.each([
    ['22/7-pi', 1],
    ['exp(pi*sqrt(163))-262537412640768744', -1],
    ['sqrt(10^200+1)-10^100', 1],
    ['sqrt(2)+sqrt(3)-sqrt(5+2*sqrt(6))-10^-300', -1],
    ['-inf', -1],
  ])('finds the sign of %s', (input, expected) => {
    expect(computeSign(parseRaw(input))).toBe(expected);
  });

  it.each([
    'sqrt(2)+sqrt(3)-sqrt(5+2*sqrt(6))',
    'cbrt(2+sqrt(5))+cbrt(2-sqrt(5))-1',
    'cbrt(cbrt(2)-1)-cbrt(1/9)+cbrt(2/9)-cbrt(4/9)',
    'phi^2-phi-1',
    'cos(pi/7)-cos(2pi/7)+cos(3pi/7)-1/2',
    'tan(pi/9)*tan(2pi/9)*tan(4pi/9)-sqrt(3)',
    'abs(1+i)-sqrt(2)',
    'cbrt(2+11i)+cbrt(2-11i)-4',
    'ln(2)+pi-pi-ln(2)',
  ])('proves that %s is zero', (input) => {
    expect(computeSign(parseRaw(input))).toBe(0);
  });

  it.each(['1+i', 'sqrt(-2)', '1/0', 'x', 'ln(4)-2ln(2)', '1-tanh(10^6)'])('claims no sign for %s', (input) => {
    expect(computeSign(parseRaw(input))).toBeNull();
  });
});

it.each([
  ['e^pi', 'pi^e', 1],
  ['sqrt(8)', '2*sqrt(2)', 0],
  ['9^9^9', 'inf', -1],
])('compares %s with %s', (left, right, expected) => {
  expect(compareValues(parseRaw(left), parseRaw(right))).toBe(expected);
});

it.each([
  ['(-8)^(1/3)', true],
  ['(1+sqrt(3)*i)^3', true],
  ['asin(2)', false],
  ['1+10^-100*i', false],
])('decides whether %s is real', (input, expected) => {
  expect(isRealValue(parseRaw(input))).toBe(expected);
});

it.each([
  ['e^(2pi*i/3)+e^(4pi*i/3)+1', true],
  ['e^(2pi*i/3)+1/2', false],
])('decides whether the complex value %s is zero', (input, expected) => {
  expect(isZeroValue(parseRaw(input))).toBe(expected);
});

it.each([
  ['-pi', -4n],
  ['cbrt(27)', 3n],
  ['sqrt(10^60-1)', 10n ** 30n - 1n],
  ['exp(pi*sqrt(163))', 262537412640768743n],
  ['ln(8)/ln(2)', null],
])('finds the floor of %s only when it is proven', (input, expected) => {
  expect(computeFloor(parseRaw(input))).toBe(expected);
});
