import { highlightMatches } from './highlight';

it.each([
  { latex: 'x+\\operatorname{sin}(x)', searchTerm: 'si', expected: 'x+\\changed{\\operatorname{sin}}(x)' },
  { latex: '\\operatorname{sin}(x)+1', searchTerm: 'sin(x)', expected: '\\changed{\\operatorname{sin}(x)}+1' },
  { latex: '1\\,048\\,576', searchTerm: '485', expected: '1\\,0\\changed{48\\,5}76' },
  { latex: 'x^{2}-5 x', searchTerm: 'x^2', expected: '\\changed{x^{2}}-5 x' },
  { latex: 'x^{2}+2', searchTerm: '2', expected: 'x^{\\changed{2}}+\\changed{2}' },
  { latex: '\\frac{\\pi}{3}', searchTerm: 'pi', expected: '\\frac{\\changed{\\pi}}{3}' },
])('marks $searchTerm in $latex', ({ latex, searchTerm, expected }) => {
  expect(highlightMatches(latex, searchTerm)).toBe(expected);
});

it.each([
  { latex: '\\frac{x+1}{2}', searchTerm: 'frac' },
  { latex: '\\frac{x+1}{2}', searchTerm: '12' },
  { latex: '\\begin{bmatrix}{1}\\\\[3pt]{2}\\end{bmatrix}', searchTerm: '3' },
  { latex: '\\left(x\\right)', searchTerm: '(' },
])('leaves the structure of $latex alone for $searchTerm', ({ latex, searchTerm }) => {
  expect(highlightMatches(latex, searchTerm)).toBe(latex);
});
