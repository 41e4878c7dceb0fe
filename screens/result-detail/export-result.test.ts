import { IDLE_RESULT } from '@/engine/protocol';

import { convertToStandardLatex, formatSolutionLatex, formatSolutionText, getResultMath } from './export-result';

const PROBLEM_LINES = [{ text: '2x=1+3', latex: '2x=1+3' }];
const RESULT = {
  ...IDLE_RESULT,
  exact: '2',
  exactLatex: 'x=2',
  notes: [{ message: 'Solved over the reals.', action: null }],
  steps: [
    {
      rule: 'Divide by 2',
      expression: 'x=2',
      latex: String.raw`x=\changed{2}`,
      substeps: [{ rule: 'Add', expression: '2*x=4', latex: '2x=4', substeps: [] }],
    },
  ],
};

it('copies the decimal of a numeric-only result', () => {
  expect(getResultMath({ ...IDLE_RESULT, approx: '0.739', approxLatex: '0.739' }).text).toBe('0.739');
});

it.each([
  { latex: String.raw`\changed{x+1}^{2}`, expected: '{x+1}^{2}' },
  { latex: String.raw`1,\allowbreak 2`, expected: '1,2' },
  { latex: String.raw`\text{a}\unicode{95}`, expected: String.raw`\text{a}\texttt{\char95}` },
])('removes macros that standard LaTeX lacks: $latex', ({ latex, expected }) => {
  expect(convertToStandardLatex(latex)).toBe(expected);
});

it('writes the worked solution as indented text', () => {
  expect(formatSolutionText(PROBLEM_LINES, RESULT).split('\n')).toEqual([
    '2x=1+3',
    '1. Divide by 2',
    '   1.1. Add',
    '      2*x=4',
    '   x=2',
    'Result',
    '   2',
    'Solved over the reals.',
  ]);
});

it('writes the worked solution as one LaTeX environment', () => {
  expect(formatSolutionLatex(PROBLEM_LINES, RESULT)).toBe(String.raw`\begin{align*}
& 2x=1+3 \\
& \text{1. Divide by 2} \\
& \quad \text{1.1. Add} \\
& \quad \quad 2x=4 \\
& \quad x={2} \\
& \text{Result} \\
& \quad x=2 \\
& \text{Solved over the reals.}
\end{align*}`);
});
