import { formatLatex } from '@/engine/format/latex';
import { formatInputLatex } from '@/engine/syntax/input-latex';
import { parseNormal } from '@/test/engine-helpers';

import { summarizeLargeMatrices } from './matrix-summary';

function buildMatrixText(rowCount, columnCount) {
  return JSON.stringify(Array(rowCount).fill(Array(columnCount).fill(1)));
}

describe.each([
  { source: 'an input', formatMatrix: formatInputLatex },
  { source: 'a result', formatMatrix: (text) => formatLatex(parseNormal(text)) },
])('the LaTeX of $source', ({ formatMatrix }) => {
  it('keeps a 4 × 6 matrix', () => {
    const latex = formatMatrix(buildMatrixText(4, 6));
    expect(summarizeLargeMatrices(latex)).toBe(latex);
  });

  it('gives the size of a 5 × 2 matrix', () => {
    expect(summarizeLargeMatrices(formatMatrix(buildMatrixText(5, 2)))).toBe('[\\,5\\times 2\\text{ matrix}\\,]');
  });
});
