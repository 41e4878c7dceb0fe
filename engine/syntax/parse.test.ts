import { formatSyntax } from '@/test/format-syntax';

import { parseInput } from './parse';

const DEFINITIONS = [
  { type: 'function', name: 'F', params: ['x'] },
  { type: 'variable', name: 'A', params: [] },
  { type: 'variable', name: 'price', params: [] },
  { type: 'variable', name: 'Ans', params: [] },
];

function expectReading(input, expected) {
  const { tree, error } = parseInput(input, { definitions: DEFINITIONS });
  expect({ reading: formatSyntax(tree), error }).toEqual({ reading: expected, error: null });
}

function expectSameReading(input, cleanInput) {
  expectReading(input, formatSyntax(parseInput(cleanInput, { definitions: DEFINITIONS }).tree));
}

it.each([
  ['.5', '0.5'],
  ['5.', '5'],
  ['2E+3', '2e3'],
  ['4e−2', '4e-2'],
  ['1,234,567', '1234567'],
  ['1,000,000', '1000000'],
  ['1,234.5', '1234.5'],
  ['4\u00a0500\u00a0250', '4500250'],
  ['１２', '12'],
  ['٤٢', '42'],
  ['2½', '(5 / 2)'],
])('reads the number %s as %s', expectReading);

it.each([
  ['-2^2', '(-(2 ^ 2))'],
  ['2^3^2', '(2 ^ (3 ^ 2))'],
  ['2^-1', '(2 ^ (-1))'],
  ['e^2x', '((e ^ 2) * x)'],
  ['2e', '(2 * e)'],
  ['6/2(1+2)', '(6 / 2 * (1 + 2))'],
  ['x²^3', '((x ^ 2) ^ 3)'],
  ['-7 mod 3', '((-7) mod 3)'],
  ['7 mod 2pi', '(7 mod (2 * pi))'],
  ['pi/2 rad', '((pi / 2) rad)'],
  ['1∈A∪A∩A', '(1 member (A union (A intersection A)))'],
  ['1<2x+3≤7', '(1 < ((2 * x) + 3) <= 7)'],
  ['x<-2 or x>=1', '((x < (-2)) or (x >= 1))'],
])('applies precedence: %s is %s', expectReading);

it.each([
  ['mgh', '(m * g * h)'],
  ['2pix', '(2 * pi * x)'],
  ['xsinh(x)', '(x * sinh(x))'],
  ['sinxcosy', '(sin(x) * cos(y))'],
  ['xy(x+y)', '(x * y * (x + y))'],
  ['k_BT', '(k_B * T)'],
  ['xprice(2)', '(x * price * 2)'],
  ['xF(2)', '(x * F(2))'],
  ['x1x_2theta_1', '(x1 * x_2 * θ_1)'],
])('splits the letter run in %s as %s', expectReading);

it.each(['rate', 'time', 'area', 'distance', 'force', 'radius', 'price2', 'tax_rate'])(
  'reads %s as one undefined word',
  (word) => {
    expectReading(word, `?${word}`);
  },
);

it.each([
  ['foo(3)', '?foo(3)'],
  ['f(x+1)', '?f((x + 1))'],
  ['tg(x)', '?tg(x)'],
  ['log3(9)', '?log3(9)'],
  ['sine(30)', '?sine(30)'],
  ['y(1e-3)', '?y(1e-3)'],
  ["f'(x)", "?f'(x)"],
])('reads %s as a call of an undefined function', expectReading);

it.each([
  ['sin 2x', 'sin(2x)'],
  ['sin x cos x', 'sin(x)*cos(x)'],
  ['sin x/2', 'sin(x)/2'],
  ['sin x(1+cos x)', 'sin(x)*(1+cos(x))'],
  ['cos 2π/3', 'cos((2pi)/3)'],
  ['2sin 1 rad', '2*sin(1 rad)'],
  ['n2^n+x3^(2x)', 'n*2^n+x*3^(2x)'],
  ['x1^2-x', '(x1)^2-x'],
  ['n^2 2^n', 'n^2*2^n'],
  ['e^x(2x)', 'e^x*(2x)'],
  ['sin^2(x)', 'sin(x)^2'],
  ['sin²x', 'sin(x)^2'],
  ['sin^-1(x)', 'asin(x)'],
  ['tan⁻¹x', 'atan(x)'],
  ['ln|x|', 'ln(abs(x))'],
  ['log100', 'log(100)'],
  ['log2+log5', 'log(2)+log(5)'],
  ['log_2(8)', 'log(8,2)'],
  ['log₂128', 'log(128,2)'],
  ['log_b(x)', 'log(x,b)'],
  ['√2x', 'sqrt(2)*x'],
  ['||x|-1|', 'abs(abs(x)-1)'],
  ['|a||b|', 'abs(a)*abs(b)'],
  ['5C2/10P3', 'nCr(5,2)/nPr(10,3)'],
  ['20% of 50', '20%*50'],
  ['1/2 of 10', '1/2*10'],
  ['diff x^2+x', 'diff(x^2+x)'],
  ['diff (x+1)^2', 'diff((x+1)^2)'],
  ['diff (xy,y)', 'diff(xy,y)'],
  ['solve 2x+3=7', 'solve(2x+3=7)'],
  ['integrate x^2+1 dx', 'integrate(x^2+1,x)'],
  ['2{3+[4-1]}', '2(3+(4-1))'],
  ['∫x^2 dx+1', 'integrate(x^2,x)+1'],
  ['∫(2t)dt', 'integrate(2t,t)'],
  ['∫dx/x+1', 'integrate(1/x,x)+1'],
  ['∫x dx/(1+x^2)', 'integrate(x*1/(1+x^2),x)'],
  ['∫₁² (dt)/(t)', 'integrate(1/t,t,1,2)'],
  ['∫(c+dx)/x dx', 'integrate((c+d*x)/x,x)'],
  ['∫x+1 dx/exp(1)', 'integrate(x+1,x)/exp(1)'],
  ['∫x^2 dx/∫x dx', 'integrate(x^2,x)/integrate(x,x)'],
  ['∫sinxdx', 'integrate(sin(x),x)'],
  ['∫₀¹x²dx', 'integrate(x^2,x,0,1)'],
  ['∫∫xy dxdy', 'integrate(integrate(xy,x),y)'],
])('reads the paper notation %s as %s', expectSameReading);

it.each([
  ['6×7·2÷4−1–1', '6*7*2/4-1-1'],
  ['2**3', '2^3'],
  ['x != 3', 'x≠3'],
  ['2x1+3x2=5', '2*x1+3*x2=5'],
  ['SIN(Pi)+ans', 'sin(pi)+Ans'],
  ['cosec(θ)', 'csc(theta)'],
  ['𝑥²+𝑠𝑖𝑛(𝜋)', 'x^2+sin(pi)'],
  ['F’(x)+F″(x)', "F'(x)+F''(x)"],
  ['x₁', 'x_1'],
  ['1\u200b2', '12'],
  ['1+\n2\n', '1+2'],
  ['det([[2,1],[1,3', 'det([[2,1],[1,3]])'],
])('reads %j as its clean form %s', expectSameReading);

it.each(['x+y=3, -x+y=1', 'x+y=3; -x+y=1', 'x+y=3\r\n-x+y=1', 'x+y=3\r-x+y=1'])('reads %j as a system', (input) => {
  expectSameReading(input, '[x+y=3,-x+y=1]');
});

it.each([
  ['d/dt(t^2)', 'diff((t ^ 2), t, 1)'],
  ['d/dx x*y+1', '(diff((x * y), x, 1) + 1)'],
  ['d²/dx²(x^4)', 'diff((x ^ 4), x, 2)'],
  ['d/dx(x+1)^2', 'diff(((x + 1) ^ 2), x, 1)'],
  ['d/dx(x)*y', '(diff(x, x, 1) * y)'],
  ['d/dx[x^2]', 'diff((x ^ 2), x, 1)'],
])('finds the operand of %s', expectReading);

it.each([
  ['sqrt(2)/2∠45', '((sqrt(2) / 2) ∠ 45)'],
  ['2∠30*2', '((2 ∠ 30) * 2)'],
  ['10∠30/2∠-15', '((10 ∠ 30) / (2 ∠ (-15)))'],
  ['2∠pi/2*3∠pi/4', '((2 ∠ (pi / 2)) * (3 ∠ (pi / 4)))'],
])('finds the modulus and the angle in %s', expectReading);

it.each([
  ['lim(x,x,0+)', 'limit(x, x, 0+)'],
  ['lim(x,x,0^-)', 'limit(x, x, 0-)'],
  ['lim(x,x,0⁻', 'limit(x, x, 0-)'],
  ['lim(x,x,1+2)', 'limit(x, x, (1 + 2))'],
])('finds the side of %s', expectReading);

it.each([
  ['f(x,y):=x(2)+y', 'f[x, y] := ((x * 2) + y)'],
  ['r:=3/4', 'r[] := (3 / 4)'],
])('reads the assignment %s', expectReading);

it('keeps a trailing equals sign apart from the expression', () => expectReading('2+3=', '((2 + 3) =)'));

it('reads commas inside brackets as separators', () => expectReading('max(1,234,567)', 'max(1, 234, 567)'));

it('keeps a one-row matrix a matrix in arithmetic', () => expectReading('2[[1,2]]ᵀ', '(2 * ([[1, 2]] transpose))'));

it('lets a parameter hide a constant', () => {
  expect(parseInput('c', { params: ['c'] }).tree).toMatchObject({ role: 'parameter', name: 'c' });
});
