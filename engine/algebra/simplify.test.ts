import { formatText } from '@/engine/format/text';
import { parseRaw } from '@/test/engine-helpers';

import { simplifyExpression } from './simplify';
import { decideZero } from './zero-test';

function simplifyText(input) {
  return formatText(simplifyExpression(parseRaw(input)));
}

it.each([
  ['(y^2-9)/(y^2-6y+9)', '(y+3)/(y-3)'],
  ['(x^3-y^3)/(x^2-y^2)', '(x^2+x*y+y^2)/(x+y)'],
  ['(x-1)/(sqrt(x)-1)', 'sqrt(x)+1'],
  ['(e^(2x)-1)/(e^x-1)', 'e^x+1'],
  ['(x^2-2)/(x-sqrt(2))', 'x+sqrt(2)'],
])('cancels common factors: %s is %s', (input, expected) => {
  expect(simplifyText(input)).toBe(expected);
});

it.each([
  ['sqrt(x^2+2x+1)', 'abs(x+1)'],
  ['sqrt(1-sin(x)^2)', 'abs(cos(x))'],
  ['sqrt((1-cos(2x))/2)', 'abs(sin(x))'],
])('keeps the absolute value of an even root: %s is %s', (input, expected) => {
  expect(simplifyText(input)).toBe(expected);
});

it.each([
  ['(x^2-1)/sqrt(1-x^2)', '-sqrt(1-x^2)'],
  ['(1+x/sqrt(x^2+1))/(x+sqrt(x^2+1))', '1/sqrt(x^2+1)'],
])('merges a polynomial into its radical: %s is %s', (input, expected) => {
  expect(simplifyText(input)).toBe(expected);
});

it.each([
  ['2^(x+1)-2^x', '2^x'],
  ['6^x/3^x', '2^x'],
  ['cosh(x)+sinh(x)', 'e^x'],
])('applies the laws of exponents: %s is %s', (input, expected) => {
  expect(simplifyText(input)).toBe(expected);
});

it.each([
  ['ln(x^2-1)-ln(x-1)', 'ln(x+1)'],
  ['log(50)+log(2)', '2'],
  ['log(3,2)*log(8,3)', '3'],
  ['ln(x^3)/ln(x)', '3'],
])('applies the laws of logarithms: %s is %s', (input, expected) => {
  expect(simplifyText(input)).toBe(expected);
});

it.each([
  ['sec(x)-sin(x)tan(x)', 'cos(x)'],
  ['cos(x)^4-sin(x)^4', 'cos(2*x)'],
  ['(1-cos(2x))/sin(2x)', 'tan(x)'],
  ['3sin(x)-4sin(x)^3', 'sin(3*x)'],
  ['(sin(3x)+sin(x))/(cos(3x)+cos(x))', 'tan(2*x)'],
  ['(sin(13x)+sin(11x))/(cos(13x)+cos(11x))', 'tan(12*x)'],
  ['(cos(3x)-cos(x))/(sin(3x)-sin(x))', '-tan(2*x)'],
  ['cos(x-5pi/6)', '-cos(x+pi/6)'],
  ['(1-cos(x))(1+cos(x))', 'sin(x)^2'],
  ['1/(1-sin(x))+1/(1+sin(x))', '2*sec(x)^2'],
  ['1-tanh(x)^2', 'sech(x)^2'],
])('applies trigonometric identities: %s is %s', (input, expected) => {
  expect(simplifyText(input)).toBe(expected);
});

it.each([
  ['cos(pi/7)cos(2pi/7)cos(3pi/7)', '1/8'],
  ['4atan(1/5)-atan(1/239)', 'pi/4'],
  ['phi^2-phi', '1'],
])('proves the value of a constant: %s is %s', (input, expected) => {
  expect(simplifyText(input)).toBe(expected);
});

it('takes out shared powers without expanding them', () => {
  expect(simplifyText('5(x+1)^4x^30+30(x+1)^5x^29')).toBe('5*x^29*(x+1)^4*(7*x+6)');
});

it.each(['(x+1)^1000+1', '(x^100-1)/(x-1)', 'x/2-sin(2*x)/4', 'x*cos(x)+sin(x)'])(
  'keeps the short form %s',
  (input) => {
    expect(simplifyText(input)).toBe(input);
  },
);

it.each([
  ['tan(x)^2+1-sec(x)^2', true],
  ['ln(12)-2ln(2)-ln(3)', true],
  ['1/(x-1)-1/(x+1)-2/(x^2-1)', true],
  ['sqrt(x^2)-x', false],
  ['e^(pi*sqrt(163))-640320^3-744', false],
])('decides whether %s is zero', (input, expected) => {
  expect(decideZero(parseRaw(input))).toBe(expected);
});
