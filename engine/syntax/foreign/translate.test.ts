import fc from 'fast-check';

import { PASTED_TEXT_ARBITRARY } from '@/test/editor-helpers';
import { formatSyntax } from '@/test/format-syntax';

import { parseInput } from '../parse';
import { translateInput } from './translate';

function expectTranslation(input, cleanInput) {
  const { tree, error } = parseInput(translateInput(input));
  expect({ reading: formatSyntax(tree), error }).toEqual({
    reading: formatSyntax(parseInput(cleanInput).tree),
    error: null,
  });
}

it.each([
  [String.raw`\frac12+\dfrac{x+1}{3}`, '(1/2)+(x+1)/3'],
  [String.raw`1/\frac{2}{3}`, '1/(2/3)'],
  [String.raw`x\frac{1}{2}`, 'x*(1/2)'],
  [String.raw`{\displaystyle {\frac {1+{\sqrt {5}}}{2}}}`, '(1+sqrt(5))/2'],
  [String.raw`$\sqrt[3]{27}\cdot\binom{5}{2}$`, 'root(27,3)*nCr(5,2)'],
  [String.raw`\sin\frac{\pi}{6}+\cos(30^\circ)`, 'sin(pi/6)+cos(30°)'],
  [String.raw`\log_28`, 'log(8,2)'],
  [String.raw`\frac{d^2}{dx^2}\left(x^4\right)`, 'd²/dx²(x^4)'],
  [String.raw`\int_0^12x\,\mathrm{d}x`, '∫(2x,x,0,1)'],
  [String.raw`\int\frac{dx}{1+x^2}`, '∫(1/(1+x^2),x)'],
  [String.raw`\lim_{x\to0^{+}}\frac1x`, 'lim(1/x,x,0+)'],
  [String.raw`\sum_{n=1}^\infty\frac{1}{n^2}`, 'Σ(1/n^2,n,1,inf)'],
  [String.raw`\begin{vmatrix}1&2\\3&4\end{vmatrix}`, 'det([[1,2],[3,4]])'],
  [String.raw`\{1,2\}\cup\{3\}`, '{1,2}∪{3}'],
])('reads the LaTeX %s as %s', expectTranslation);

it.each([
  ['=SUM(1;2)*PI()', '(1+2)*pi'],
  ['=POWER(1+2,POWER(2,3))', '(1+2)^(2^3)'],
  ['math.log(8)+math.log(8,2)', 'ln(8)+log(8,2)'],
  ['np.sin(np.radians(30))', 'sin(30°)'],
  ['1\t-2\r\n3\t4\r\n', '[[1,-2],[3,4]]'],
  ['10\n200\n', '[10,200]'],
  ['1_000_000', '1000000'],
  ['integrate(x, (x, 0, 1))', '∫(x,x,0,1)'],
  ['sum(k,k=1..10)', 'Σ(k,k,1,10)'],
  ['[1 -2; 3 4]', '[[1,-2],[3,4]]'],
])('reads the program text %s as %s', expectTranslation);

it.each([
  ['What is 15% of $80?', '15%*80'],
  ['solve x^2=y for x', 'solve(x^2=y,x)'],
  ['integral of x^2 from 0 to 1', '∫(x^2,x,0,1)'],
  ['limit sin(x)/x as x->0', 'lim(sin(x)/x,x,0)'],
  ['30°15′20″', '(30+15/60+20/3600)°'],
  ['3.141 592 65', '3.14159265'],
  ['⌊x⌋+a_{1}', 'floor(x)+a_1'],
])('reads the printed text %s as %s', expectTranslation);

it.each([
  String.raw`2\frac{1}{2}`,
  String.raw`\sin\frac{1}{2}x`,
  String.raw`1\pm2`,
  'Σ_{k=1}^{3} k+1',
  '[1 -2]',
  'sum(k,k,1)',
])('does not guess the meaning of %s', (input) => expect(translateInput(input)).toBeNull());

it("keeps a call of the user's own function", () => {
  expect(translateInput('pow(2,3)', [{ type: 'function', name: 'pow', params: ['a', 'b'] }])).toBeNull();
});

it('does not throw for any text', () => {
  const property = fc.property(PASTED_TEXT_ARBITRARY, fc.constantFrom('', '\\frac', '\\sqrt['), (text, prefix) => {
    expect(() => translateInput(prefix + text)).not.toThrow();
  });
  fc.assert(property, { seed: 6, numRuns: 2000 });
});
