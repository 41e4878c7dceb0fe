import { evaluateInput } from '@/test/engine-helpers';

function listLines(input, options) {
  return evaluateInput(input, options).steps.map(({ expression }) => expression);
}

it('works out brackets, then powers, then products, then sums', () => {
  expect(listLines('7+2*(1+3)^2')).toEqual(['7+2*4^2', '7+2*16', '7+32', '39']);
});

it('adds fractions over the lowest common denominator', () => {
  expect(listLines('1/3+1/6')).toEqual(['2/6+1/6', '3/6', '1/2']);
});

it('divides by a fraction with its reciprocal', () => {
  expect(listLines('(2/3)/(4/9)')).toEqual(['(2/3)*(9/4)', '2*9/(3*4)', '18/12', '3/2']);
});

it('stays in decimals until the last lines', () => {
  expect(listLines('0.5*1.2+0.15')).toEqual(['0.6+0.15', '0.75', '75/100', '3/4']);
});

it('simplifies radicals before collecting them', () => {
  expect(listLines('sqrt(50)+sqrt(18)')).toEqual(['sqrt(5^2*2)+sqrt(3^2*2)', '5*sqrt(2)+3*sqrt(2)', '8*sqrt(2)']);
});

it('rationalizes a denominator', () => {
  expect(listLines('6/sqrt(3)')).toEqual(['6*sqrt(3)/(sqrt(3)*sqrt(3))', '6*sqrt(3)/3', '2*sqrt(3)']);
});

it('shows the square of i before replacing it', () => {
  expect(listLines('(1+2i)(3+4i)')).toEqual(['1*3+1*4i+2i*3+2i*4i', '3+4i+6i+8*i^2', '3+4i+6i-8', '-5+10i']);
});

it('writes the argument of a logarithm as a power of the base', () => {
  expect(listLines('log(8,2)')).toEqual(['log(2^3,2)', '3']);
});

it('uses the reference angle in degrees', () => {
  expect(listLines('cos(240)', { angleMode: 'DEG' })).toEqual(['-cos(60)', '-1/2']);
});

it('gives an inverse function in degrees without a conversion line', () => {
  expect(listLines('asin(1/2)+15', { angleMode: 'DEG' })).toEqual(['30+15', '45']);
});

it('distributes a negative multiplier with its sign', () => {
  expect(listLines('x-4(x-1)')).toEqual(['x-4*x-4*(-1)', 'x-4*x+4', '-3*x+4']);
});

it.each(['2+3', '6*7', 'sqrt(49)'])('has no step that only restates the value of %s', (input) => {
  expect(listLines(input)).toEqual([]);
});

it.each([
  ['2/8+3/8', '(2+3)/8'],
  ['2^10*2^5/2^12', '2^(10+5-12)'],
  ['sqrt(2)*sqrt(8)', 'sqrt(2*8)'],
  ['2log(5)+log(4)', 'log(5^2*4)'],
  ['abs((2+i)^3/(1-i))', 'abs(2+i)^3/abs(1-i)'],
  ['sin(75)cos(15)-cos(75)sin(15)', 'sin(75-15)'],
])('applies a law to %s before it works out the operands', (input, expected) => {
  expect(listLines(input, { angleMode: 'DEG' })[0]).toBe(expected);
});

it.each([
  ['cos(15)', 'cos(45)*cos(30)+sin(45)*sin(30)'],
  ['sin(75)', 'sin(45)*cos(30)+cos(45)*sin(30)'],
  ['tan(15)', '(tan(45)-tan(30))/(1+tan(45)*tan(30))'],
  ['sin(22.5)', 'sqrt((1-cos(45))/2)'],
])('derives %s from the tabulated angles', (input, expected) => {
  expect(listLines(input, { angleMode: 'DEG' })).toContain(expected);
});

it('shows the square under a nested root', () => {
  expect(listLines('sqrt(11-6sqrt(2))')).toEqual(['sqrt((3-sqrt(2))^2)', '3-sqrt(2)']);
});

it.each([
  ['200+10%', ['200+20', '220']],
  ['80-25%', ['80-20', '60']],
])('computes the percentage before it changes the amount in %s', (input, expected) => {
  expect(listLines(input)).toEqual(expected);
});
