import { SUPERSCRIPT_DIGITS } from './superscripts';

/** Control characters that enclose a run of superscripts. Any that the input itself contains are dropped. */
export const SUPERSCRIPT_START = '\u0002';
export const SUPERSCRIPT_END = '\u0003';

const SUPERSCRIPTS = new Set(`${SUPERSCRIPT_DIGITS}⁺⁻⁽⁾ⁿⁱˣʸᶻᵃᵇᵏᵐᵗ`);
const SUBSCRIPTS = new Set('₀₁₂₃₄₅₆₇₈₉ₐₑₖₘₙₚₓ');
const INVISIBLE_CHARACTERS = `${SUPERSCRIPT_START}${SUPERSCRIPT_END}\u00ad\u200b\u200c\u200d\u200e\u200f\u202a\u202c\u202d\u2060\u2066\u2069\ufe0f\ufeff`;

/** Full-width forms, and the styled letters and digits that equation editors put on the clipboard. */
const COMPATIBILITY_FORM = /[\uff01-\uff5e\u{1d400}-\u{1d7ff}ℎℯⅆⅇⅈµϑϵ\u2126]/u;

const VARIANTS_BY_CLEAN_FORM = {
  '': INVISIBLE_CHARACTERS,
  ' ': '\u2061\u2062',
  '\n': '\r\u2028\u2029',
  '-': '−–—‐‑‒➖',
  '+': '➕',
  '*': '×·⋅∙∗•✕✖',
  '/': '÷∕⁄➗',
  '^': 'ˆ',
  "'": '’‘′',
  "''": '"”“″',
  '°': 'º˚',
  '|': '∣',
  '\\': '∖',
  '<=': '≤⩽',
  '>=': '≥⩾',
  ':=': '≔',
  '{}': '∅',
  Σ: '∑',
  Π: '∏',
  Δ: '∆',
};

const CLEAN_FORMS = new Map([
  ...Object.entries(VARIANTS_BY_CLEAN_FORM).flatMap(([cleanForm, variants]) =>
    Array.from(variants, (variant) => [variant, cleanForm] as const),
  ),
  ...Array.from('٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹', (digit, index) => [digit, String(index % 10)] as const),
]);

interface NormalizedText {
  text: string;
  /** The source index for each index of `text`, including its length. */
  sourceIndexes: number[];
}

function normalizeCharacter(characters: readonly string[], index: number): string {
  const character = characters[index];
  if (SUPERSCRIPTS.has(character)) {
    const prefix = SUPERSCRIPTS.has(characters[index - 1]) ? '' : SUPERSCRIPT_START;
    const suffix = SUPERSCRIPTS.has(characters[index + 1]) ? '' : SUPERSCRIPT_END;
    return prefix + (character === '⁻' ? '-' : character.normalize('NFKC')) + suffix;
  }
  if (SUBSCRIPTS.has(character))
    return (SUBSCRIPTS.has(characters[index - 1]) ? '' : '_') + character.normalize('NFKC');
  const compatibleForm = COMPATIBILITY_FORM.test(character) ? character.normalize('NFKC') : character;
  // The space ends the subscript in `log₂8`.
  return (SUBSCRIPTS.has(characters[index - 1]) ? ' ' : '') + (CLEAN_FORMS.get(character) ?? compatibleForm);
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(new RegExp(`[${INVISIBLE_CHARACTERS}]`, 'g'), '');
}

/** Replaces each typographic variant in `source` with the one spelling that the tokenizer reads. */
export function normalizeCharacters(source: string): NormalizedText {
  const characters = Array.from(source);
  const sourceIndexes: number[] = [];
  let text = '';
  let sourceIndex = 0;
  characters.forEach((character, index) => {
    const cleanForm = normalizeCharacter(characters, index);
    text += cleanForm;
    while (sourceIndexes.length < text.length) sourceIndexes.push(sourceIndex);
    sourceIndex += character.length;
    if (cleanForm.endsWith(SUPERSCRIPT_END)) sourceIndexes[text.length - 1] = sourceIndex;
  });
  sourceIndexes.push(source.length);
  return { text, sourceIndexes };
}
