import { startTransition, useEffect, useState } from 'react';

/** About the length of LaTeX that a phone typesets in a few frames. */
const MAX_BATCH_LATEX_LENGTH = 400;

/**
 * Returns a prefix of `items` that grows batch by batch. React yields between the components of a transition, so
 * typesetting the later batches never blocks the screen for longer than one formula takes.
 */
export function useIncrementalItems<Item extends { latex: string }>(items: Item[]): Item[] {
  const [requestedCount, setRequestedCount] = useState(0);
  const itemCount = findBatchEndIndex(items, requestedCount);
  const hasMoreItems = itemCount < items.length;

  useEffect(() => {
    if (hasMoreItems) startTransition(() => setRequestedCount(itemCount + 1));
  }, [itemCount, hasMoreItems]);

  return items.slice(0, itemCount);
}

/** Returns the index of the first item from `startIndex` that does not fit in the batch. */
function findBatchEndIndex(items: { latex: string }[], startIndex: number): number {
  let latexLength = 0;
  for (let index = startIndex; index < items.length; index += 1) {
    latexLength += items[index].latex.length;
    if (latexLength > MAX_BATCH_LATEX_LENGTH) return index;
  }
  return items.length;
}
