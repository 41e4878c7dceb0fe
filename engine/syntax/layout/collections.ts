import { isMatrixSyntax } from '../inspect';
import type { CollectionSyntax, SyntaxNode } from '../types';
import { createStop, createTemplateFence, layOutBrackets, layOutItems, THIN_SPACE } from './create';
import type { LayoutContext, Row } from './types';

function layOutMatrixRow(row: SyntaxNode, context: LayoutContext): Row[] {
  if (row.kind !== 'list') return [context.layOutNode(row)];
  const cells = row.items.map(context.layOutNode);
  if (!context.isEditable || !row.brackets?.close) return cells;
  // The stop after the row's bracket, where the next row is added, must not coincide with the end of the last cell.
  return [...cells.slice(0, -1), [THIN_SPACE, ...cells[cells.length - 1], THIN_SPACE, createStop(row.span.end)]];
}

export function layOutCollection(node: CollectionSyntax, context: LayoutContext): Row {
  const { items, brackets } = node;
  const isSystem = node.kind === 'list' && items.length > 1 && items.every((item) => item.kind === 'relation');
  const isSolution = items.every((item) => item.kind === 'relation' && item.first.kind === 'name');
  if (isSystem && !isSolution && !context.isEditable) {
    const rows = items.map((item) => [context.layOutNode(item)]);
    return [createTemplateFence(['\\{', '.'], [{ kind: 'table', rows }])];
  }
  if (brackets === null) return layOutItems(items, context);
  if (isMatrixSyntax(node))
    return layOutBrackets(
      brackets,
      [{ kind: 'table', rows: items.map((row) => layOutMatrixRow(row, context)) }],
      context,
    );
  const emptySetContent = [THIN_SPACE, createStop(brackets.open.end), THIN_SPACE];
  return layOutBrackets(brackets, items.length === 0 ? emptySetContent : layOutItems(items, context), context);
}
