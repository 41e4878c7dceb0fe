const INNERMOST_SQUARE_BRACKETS = /\[([^[\]]*)\]/g;
const MATLAB_SEPARATOR = /;|\d +[\d.]/;
const SPACE_SEPARATED_NUMBERS = /^(?: *-?[\d.]+(?![\d.-]))+ *$/;
const NUMBER_CELL = /^-?[\d.]+(e[+-]?\d+)?%?$/i;

/** Converts `[1 2 3]`, `[1 2; 3 4]` and `[a,b; c,d]`. Spaces separate numbers only, and `[1 -2]` may be a difference. */
export function convertMatlabMatrices(text: string): string {
  return text.replace(INNERMOST_SQUARE_BRACKETS, (source, content: string) => {
    if (!MATLAB_SEPARATOR.test(content)) return source;
    const rows = content
      .split(';')
      .map((row) => (SPACE_SEPARATED_NUMBERS.test(row) ? row.trim().replace(/ +/g, ',') : row));
    return rows.length === 1 ? `[${rows[0]}]` : `[[${rows.join('],[')}]]`;
  });
}

/** Converts numbers copied from a spreadsheet: a row or a column to a list, and a range to a matrix. */
export function convertSpreadsheetCells(text: string): string {
  const rows = text.split(/\r?\n/).map((row) => row.split('\t'));
  const cells = rows.flat();
  if (cells.length < 2 || !cells.every((cell) => NUMBER_CELL.test(cell))) return text;
  return rows.length === 1 || rows.length === cells.length ? `[${cells.join()}]` : `[[${rows.join('],[')}]]`;
}
