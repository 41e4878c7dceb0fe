import { evaluateInput } from '@/test/engine-helpers';

import { EXAMPLES, TOPICS } from './catalogue';

// Computed with SymPy.
const EXPECTED_RESULTS = {
  'x^2-5x+6=0': '{2,3}',
  '[x+y=3,2x-y=0]': '[x=1,y=2]',
  '2^(x+1)=32': '4',
  'sqrt(x+2)=x': '2',
  '3(x-2)=x+4': '5',
  'x^2-2x-1=0': '{1-sqrt(2),1+sqrt(2)}',
  'x^3-7x+6=0': '{-3,1,2}',
  '3/(x-1)=2/(x+1)': '-5',
  '|2x-3|=7': '{-2,5}',
  'log(3x+1)=2': '33',
  'tan(x)=1': 'pi/4+pi*n',
  '[x^2+y^2=25,y=x+1]': '{[x=-4,y=-3],[x=3,y=4]}',
  'x^2-2x<8': '-2<x<4',
  '(x-3)/(x+1)>=0': 'x<-1 or x>=3',
  'factor(x^3-8)': '(x-2)*(x^2+2*x+4)',
  'subs(x^2+y,x,3)': 'y+9',
  '[[1,2],[3,4]]^-1': '[[-2,1],[3/2,-1/2]]',
  '[[1,1],[1,0]]^10': '[[89,55],[55,34]]',
  'det([[3,8],[4,6]])': '-14',
  '[[1,2],[0,1]]*[[3,0],[1,4]]': '[[5,8],[1,4]]',
  '[[1,2,3],[4,5,6]]ᵀ': '[[1,4],[2,5],[3,6]]',
  'trace([[5,2],[7,9]])': '14',
  'rref([[1,2,5],[3,4,11]])': '[[1,0,1],[0,1,2]]',
  'rank([[2,6],[1,3]])': '1',
  'eigenvalues([[4,1],[2,3]])': '[2,5]',
  'norm([2,3,6])': '7',
  'dot([1,2],[3,4])': '11',
  'cross([1,2,0],[0,1,3])': '[6,-3,1]',
  'd/dx(x sin(x))': 'x*cos(x)+sin(x)',
  'lim(sin(x)/x,x,0)': '1',
  '∫(x^2,x,0,3)': '9',
  'Σ(k^2,k,1,10)': '385',
  'd/dx(ln(x^2+1))': '2*x/(x^2+1)',
  'd/dx(x/(x+1))': '1/(x+1)^2',
  '∫(x cos(x),x)': 'x*sin(x)+cos(x)+C',
  '∫(2x e^(x^2),x)': 'e^(x^2)+C',
  '∫(1/(1+x^2),x,0,∞)': 'pi/2',
  'lim((1+1/x)^x,x,∞)': 'e',
  'lim(|x|/x,x,0-)': '-1',
  'Σ(1/3^k,k,0,∞)': '3/2',
  'taylor(e^x,x,0,2)': '1+x+x^2/2',
  'apart(2/(x^2-1))': '1/(x-1)-1/(x+1)',
  'subs(diff(x^3),x,2)': '12',
  'f(x):=x^3-3x': 'x^3-3*x',
  'sqrt(-36)': '6i',
  '(2+3i)(4-i)': '11+10i',
  '(7+i)/(1-i)': '3+4i',
  'e^(iπ)+1': '0',
  '|5+12i|': '13',
  '(1+i)^8': '16',
  'polar(1+i)': 'sqrt(2)∠(pi/4)',
  '2∠30°': 'sqrt(3)+i',
  'x^2-4x+13=0': '{2+3i,2-3i}',
  'conj(3-2i)': '3+2i',
  '{1,2}∪{2,5}': '{1,2,5}',
  '{1,2,3}∩{2,3,4}': '{2,3}',
  '{1,2,3}\\{2}': '{1,3}',
  'sqrt(9)∈{1,3,5}': 'True',
  '{1/2,0.5,2/4,3}': '{1/2,3}',
  '{4,5}∩divisors(12)': '{4}',
  'nCr(52,5)': '2598960',
  'nPr(8,3)': '336',
  '10!': '3628800',
  '6!/(3!*2!)': '60',
  '1/nCr(49,6)': '1/13983816',
  'nCr(10,5)/2^10': '63/256',
  'Σ(nCr(6,k),k,0,6)': '64',
  'mean([2,3,3,6])': '7/2',
  'median([6,1,4])': '4',
  'stdev([1,3,5])': '2',
  'factor(360)': '2^3*3^2*5',
  'gcd(252,198)': '18',
  'lcm(12,18,30)': '180',
  'isPrime(2^61-1)': 'True',
  'factor(2^32+1)': '641*6700417',
  '7^2026 mod 100': '49',
  'divisors(28)': '{1,2,4,7,14,28}',
  '2^100': '1267650600228229401496703205376',
};

it.each(EXAMPLES)('evaluates the example $title: $input', ({ input }) => {
  expect(evaluateInput(input)).toMatchObject({ status: 'ok', exact: EXPECTED_RESULTS[input] });
});

it('gives each example a unique id', () => {
  expect(new Set(EXAMPLES.map((example) => example.id)).size).toBe(EXAMPLES.length);
});

it('covers the seven topics', () => {
  expect(TOPICS).toEqual(['equations', 'matrices', 'calculus', 'complex', 'sets', 'combinatorics', 'number theory']);
});
