export function removeItem<Item>(items: readonly Item[], removedIndex: number): Item[] {
  return items.filter((_, index) => index !== removedIndex);
}

export function replaceItem<Item>(items: readonly Item[], replacedIndex: number, replacement: Item): Item[] {
  return items.map((item, index) => (index === replacedIndex ? replacement : item));
}

/** Pairs each item with each later item. */
export function listPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.flatMap((first, index) => items.slice(index + 1).map((second): [Item, Item] => [first, second]));
}
