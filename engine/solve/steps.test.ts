import { evaluateInput } from '@/test/engine-helpers';

function listLines(input, options = {}) {
  return evaluateInput(input, options).steps.map((step) => step.expression);
}

it('clears fractions before it multiplies out brackets', () => {
  expect(listLines('(x+1)/2-(x-4)/3=2')).toEqual(['3*(x+1)-2*(x-4)=12', '3*x+3-2*x+8=12', 'x+11=12', 'x=1']);
});

it('shows the quadratic formula with its numbers', () => {
  expect(listLines('x^2+3x=1')).toContain('x=(-3±sqrt(13))/2');
});

it('shows a negative exponent when it writes a common base', () => {
  expect(listLines('3^(x+1)=1/9')[0]).toBe('3^(x+1)=3^(-2)');
});

it('reads in degrees in DEG', () => {
  expect(listLines('tan(2x)=1', { angleMode: 'DEG' })).toEqual(['atan(1)=45', '2*x=45+180*n', 'x=45/2+90*n']);
});

it('shows the critical points and the signs of an inequality', () => {
  expect(listLines('(x-3)(x+2)<0')).toEqual(['x=-2 or x=3', 'positive for x<-2 or x>3, negative for -2<x<3', '-2<x<3']);
});

it.each([
  ['sqrt(x+7)=x-5', 'Reject the extraneous solution x = 2'],
  ['x/(x-2)=2/(x-2)', 'Reject the extraneous solution x = 2, which is outside the domain'],
  ['ln(x)+ln(x-3)=ln(4)', 'Equate the arguments'],
  ['-3x>6', 'Divide both sides by −3, which reverses the inequality'],
  ['(x-1)/(x+2)>=0', 'Critical points: where a denominator is zero'],
  ['x+2y=5,3x-2y=-1', 'Add the two equations'],
])('%s has the step "%s"', (input, expected) => {
  expect(evaluateInput(input).steps.map((step) => step.rule)).toContain(expected);
});

it('simplifies the root of the discriminant on its own line', () => {
  expect(listLines('x^2+4x-1=0')).toContain('x=(-4±2*sqrt(5))/2');
});

it('takes logarithms before it divides by one', () => {
  expect(listLines('2^x=5')).toEqual(['x*ln(2)=ln(5)', 'x=ln(5)/ln(2)']);
});

it('ends a system with the value of every unknown', () => {
  expect(listLines('x+y=10,x-y=2').at(-1)).toBe('x=6, y=4');
});

it('shows two parallel lines to be inconsistent by elimination', () => {
  expect(listLines('2x-6y=5,-x+3y=1')).toEqual(['-2*x+6*y=2', '0=7', '0≠7']);
});

it('names the coefficients before the discriminant', () => {
  expect(listLines('2x^2+3x-7=0')[0]).toBe('a=2, b=3, c=-7');
});

it('ends a factored quadratic with its roots in the order of the answer', () => {
  expect(listLines('x^2-5x+6=0').at(-1)).toBe('x=2 or x=3');
});
