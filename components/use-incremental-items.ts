import { useEffect, useState } from 'react';

/** About the length of LaTeX that a phone typesets in a few frames. */
const MAX_BATCH_LATEX_LENGTH = 400;

/** Returns a prefix of `items` that grows on each frame, so that typesetting them all never blocks the screen. */
export function useIncrementalItems<Item extends { latex: string }>(items: Item[]): Item[] {
  const [batchStartIndex, setBatchStartIndex] = useState(0);
  const batchEndIndex = findBatchEndIndex(items, batchStartIndex);
  const hasMoreItems = batchEndIndex < items.length;

  useEffect(() => {
    if (!hasMoreItems) return;
    const frameId = requestAnimationFrame(() => setBatchStartIndex(batchEndIndex));
    return () => cancelAnimationFrame(frameId);
  }, [batchEndIndex, hasMoreItems]);

  return items.slice(0, batchEndIndex);
}

function findBatchEndIndex(items: { latex: string }[], startIndex: number): number {
  let endIndex = startIndex;
  for (let latexLength = 0; endIndex < items.length && latexLength < MAX_BATCH_LATEX_LENGTH; endIndex += 1)
    latexLength += items[endIndex].latex.length;
  return endIndex;
}
