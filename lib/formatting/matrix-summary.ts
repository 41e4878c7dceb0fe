const MAX_ROW_COUNT = 4;
const MAX_COLUMN_COUNT = 6;
/** Results use the first form, and typeset input the second. */
const MATRIX_PATTERN = /\\begin\{bmatrix\}.*?\\end\{bmatrix\}|\\left\[\\begin\{matrix\}.*?\\end\{matrix\}\\right\]/g;

/** Replaces each matrix in `latex` that is too large for a list row with its size. */
export function summarizeLargeMatrices(latex: string): string {
  return latex.replace(MATRIX_PATTERN, (matrix) => {
    const rows = matrix.split('\\\\');
    const columnCount = rows[0].split('&').length;
    if (rows.length <= MAX_ROW_COUNT && columnCount <= MAX_COLUMN_COUNT) return matrix;
    return `[\\,${rows.length}\\times ${columnCount}\\text{ matrix}\\,]`;
  });
}
