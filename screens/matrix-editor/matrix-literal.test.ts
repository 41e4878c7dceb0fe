import { createCells } from './matrix-draft';
import { findCellError, formatMatrixLiteral } from './matrix-literal';

function createRowDraft(...texts) {
  return { rowCount: 1, columnCount: 2, cells: createCells(({ columnIndex }) => texts[columnIndex] ?? '') };
}

it('writes an empty cell as 0', () => {
  expect(formatMatrixLiteral(createRowDraft('', ' '), [])).toBe('[[0,0]]');
});

it('ignores the cells outside the current size', () => {
  const draft = createRowDraft('1', '2', '3+');
  expect(formatMatrixLiteral(draft, [])).toBe('[[1,2]]');
  expect(findCellError(draft, [])).toBeNull();
});

it.each([
  { text: 'max(1', expected: '[[max(1),5]]' },
  { text: '2(1+sqrt(2', expected: '[[2(1+sqrt(2)),5]]' },
  { text: 'norm([3,4', expected: '[[norm([3,4]),5]]' },
])('closes the open brackets of $text before the next cell', ({ text, expected }) => {
  expect(formatMatrixLiteral(createRowDraft(text, '5'), [])).toBe(expected);
});

it.each(['1+', '2+*3', '1,2', '1,234,567', '1],[2', 'x=1', '[1,2]', '{1}', 'r:=2'])('rejects the cell %s', (text) => {
  expect(findCellError(createRowDraft('1', text), [])?.position).toEqual({ rowIndex: 0, columnIndex: 1 });
});

it.each(['-1/2', 'gcd(4,6)', '1+i', 'x^2', '√(2'])('accepts the cell %s', (text) => {
  expect(findCellError(createRowDraft('1', text), [])).toBeNull();
});
