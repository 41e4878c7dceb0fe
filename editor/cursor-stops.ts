import type { CursorStop, LayoutNode, Row } from '@/engine/syntax/layout/types';

function getChildRows(node: LayoutNode): readonly Row[] {
  switch (node.kind) {
    case 'fraction':
      return [node.numerator, node.denominator];
    case 'scripts':
    case 'largeOperator':
      return [node.lower, node.upper];
    case 'radical':
      return [node.degree, node.radicand];
    case 'fence':
      return [node.content];
    case 'table':
      return node.rows.flat();
    default:
      return [];
  }
}

/** Lists `root` and the rows nested in it, the outer ones first. */
export function listRows(root: Row): Row[] {
  const rows = [root];
  for (const row of rows) {
    for (const node of row) rows.push(...getChildRows(node));
  }
  return rows;
}

function isCursorStop(node: LayoutNode): node is CursorStop {
  return node.kind === 'stop' || node.kind === 'box';
}

/**
 * Lists the positions of the caret in text order, one for each index and one for each visible position. Where an index
 * has several, the innermost is kept, since that is where a typed digit goes: the end of `1/6` is in the denominator.
 */
export function listCursorStops(root: Row): CursorStop[] {
  const rows = listRows(root);
  const stopsByIndex = new Map<number, CursorStop>();
  for (const stop of rows.flat().filter(isCursorStop)) {
    if (stopsByIndex.get(stop.index)?.kind !== 'box') stopsByIndex.set(stop.index, stop);
  }
  const visibleStops = rows.flatMap((row) => {
    const nodes = row.filter((node) => !isCursorStop(node) || stopsByIndex.get(node.index) === node);
    // Adjacent stops have only spaces between them in the text.
    return nodes.filter((node, index) => node.kind === 'box' || index === 0 || !isCursorStop(nodes[index - 1]));
  });
  return visibleStops.filter(isCursorStop).sort((left, right) => left.index - right.index);
}

/** Returns the stop at which the caret is drawn for `cursor`. */
export function findActiveStop(stops: readonly CursorStop[], cursor: number): CursorStop {
  return stops.findLast((stop) => stop.index <= cursor) ?? stops[0];
}
