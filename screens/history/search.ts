import type { HistoryEntry } from '@/lib/storage/history-format';

/** The keypad enters these symbols, and the system keyboard their replacements. */
const SYMBOL_REPLACEMENTS: Record<string, string> = {
  π: 'pi',
  '√': 'sqrt',
  '∫': 'integrate',
  Σ: 'sum',
  Π: 'product',
  '∞': 'inf',
  '×': '*',
  '·': '*',
  '÷': '/',
  '−': '-',
  '²': '^2',
  '≤': '<=',
  '≥': '>=',
};
const SYMBOL_PATTERN = new RegExp(`[${Object.keys(SYMBOL_REPLACEMENTS).join('')}]`, 'g');

const searchTextCache = new WeakMap<HistoryEntry, string>();

/** Gives equivalent spellings one form, so that `2pi`, `2 × π` and `2*Pi` match each other. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(SYMBOL_PATTERN, (symbol) => SYMBOL_REPLACEMENTS[symbol])
    .replace(/[ \u00a0]|\*(?! *\d)/g, '')
    .toLowerCase();
}

/** Returns the entries whose input or result contains `searchTerm`, which must be normalized. */
export function filterEntries(entries: readonly HistoryEntry[], searchTerm: string): HistoryEntry[] {
  return entries.filter((entry) => getSearchText(entry).includes(searchTerm));
}

function getSearchText(entry: HistoryEntry): string {
  const cachedText = searchTextCache.get(entry);
  if (cachedText !== undefined) return cachedText;
  const searchText = normalizeSearchText([entry.input, entry.exactResult, entry.approxResult].join('\n'));
  searchTextCache.set(entry, searchText);
  return searchText;
}
