import { ONE, ZERO } from '@/engine/expression/create';
import { evaluateInput, parseNormal } from '@/test/engine-helpers';

import { verifyDefiniteIntegral } from './numeric-value';

it.each([
  { input: '∫(x^x,x,1,2)', expected: '2.050446235' },
  { input: '∫(sin(x)/x,x,-1,1)', expected: '1.892166141' },
  { input: '∫(cos(x^2),x,0,10)', expected: '0.6011251848' },
  { input: '∫(x^2/(e^x-1),x,0,inf)', expected: '2.404113806' },
  { input: '∫(sin(x)/x,x,2,inf)', expected: '-0.03461665001' },
])('gives only a decimal for $input', ({ input, expected }) => {
  expect(evaluateInput(input)).toMatchObject({ exact: '', approx: expected });
});

it.each([
  { input: '∫(e^(-x^4),x,0,5000)', expected: '0.9064024771' },
  { input: '∫(e^(-(x-3000)^4),x,0,5000)', expected: '1.812804954' },
  { input: '∫(1+e^(-10^12*(x-3/10)^2),x,0,1)', expected: '1.000001772' },
  { input: '∫(x^200*e^(-x),x,0,10000)', expected: '7.886578674e374' },
])('finds the narrow peak of $input', ({ input, expected }) => {
  expect(evaluateInput(input).approx).toBe(expected);
});

it.each([
  { input: '∫(1/sqrt(1-x^4),x,0,1)', expected: '1.31102877714605990523241979495' },
  { input: '∫(e^(-x)*ln(x),x,0,inf)', expected: '-0.577215664901532860606512090082' },
])('establishes 30 digits of $input, which is singular at a bound', ({ input, expected }) => {
  expect(evaluateInput(input, { precision: 30 }).approx).toBe(expected);
});

it.each([
  { value: '1/3', expected: 'verified' },
  { value: '1/3+1/10000', expected: 'refuted' },
])('reports $value for the integral of x^2 from 0 to 1 as $expected', ({ value, expected }) => {
  const integral = { integrand: parseNormal('x^2'), variable: 'x', lowerBound: ZERO, upperBound: ONE };
  expect(verifyDefiniteIntegral(integral, parseNormal(value))).toBe(expected);
});
