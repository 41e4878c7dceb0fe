import { createRange } from '@/lib/range';

import { type Example, EXAMPLES } from './catalogue';

const COLLAPSED_ROW_COUNT = 2;

export type GridRow =
  | { type: 'header'; topic: string; exampleCount: number; hasHiddenExamples: boolean }
  /** The cells past the topic's last example are undefined. */
  | { type: 'cards'; cells: (Example | undefined)[] };

export function buildGridRows(
  topic: string,
  { columnCount, isExpanded }: { columnCount: number; isExpanded: boolean },
): GridRow[] {
  const examples = EXAMPLES.filter((example) => example.topic === topic);
  const totalRowCount = Math.ceil(examples.length / columnCount);
  const rowCount = isExpanded ? totalRowCount : Math.min(totalRowCount, COLLAPSED_ROW_COUNT);
  const cardRows = createRange(0, rowCount - 1).map<GridRow>((rowIndex) => ({
    type: 'cards',
    cells: createRange(0, columnCount - 1).map((columnIndex) => examples.at(rowIndex * columnCount + columnIndex)),
  }));
  return [
    { type: 'header', topic, exampleCount: examples.length, hasHiddenExamples: rowCount < totalRowCount },
    ...cardRows,
  ];
}
