import { BUILTIN_CONSTANTS } from '@/engine/builtins/constants';
import { isNameIn } from '@/engine/builtins/functions';
import { GREEK_LETTERS } from '@/engine/builtins/greek-letters';
import { formatLatexName, formatLatexText } from '@/engine/format/latex-names';

import { normalizeCharacters } from '../normalize-characters';
import type { InvalidSyntax, NameSyntax, NumberSyntax } from '../types';
import { createStop, createSuperscript, createTemplateSymbol, layOutToken } from './create';
import type { LayoutContext, Row } from './types';

/** Text past the length or nesting limit is one invalid node, of which only the two ends are shown. */
const INVALID_END_LENGTH = 12;
/** Excludes the marks that normalization puts around a superscript or subscript. */
const NUMBER_CHARACTER = /[\d\s.,+-]/;

export function formatUserName(name: string): string {
  return formatLatexName(isNameIn(GREEK_LETTERS, name) ? GREEK_LETTERS[name] : name);
}

export function layOutName(node: NameSyntax): Row {
  const latex = node.role === 'constant' ? `${BUILTIN_CONSTANTS[node.name].latex} ` : formatUserName(node.name);
  return layOutToken(latex, node.span);
}

function formatNumberCharacter(character: string): string {
  if (character === ',') return '{,}';
  return /\s/.test(character) ? '\\,' : character;
}

/** Lays out each digit as a symbol of its own, and `2e3` as 2 × 10³. */
export function layOutNumber({ span }: NumberSyntax, context: LayoutContext): Row {
  const { text, sourceIndexes } = normalizeCharacters(context.text.slice(span.start, span.end));
  const getSpan = (index: number) => ({
    start: span.start + sourceIndexes[index],
    end: span.start + sourceIndexes[index + 1],
  });
  const characterRows = Array.from(text, (character, index) =>
    NUMBER_CHARACTER.test(character) ? layOutToken(formatNumberCharacter(character), getSpan(index)) : [],
  );
  const exponentIndex = text.search(/e/i);
  if (exponentIndex === -1) return characterRows.flat();
  return [
    ...characterRows.slice(0, exponentIndex).flat(),
    createTemplateSymbol('\\times ', 'binary'),
    { kind: 'symbol', latex: '10', atomClass: 'ordinary', span: getSpan(exponentIndex) },
    createSuperscript(characterRows.slice(exponentIndex + 1).flat()),
  ];
}

export function layOutInvalid({ span }: InvalidSyntax, { text }: LayoutContext): Row {
  const source = text.slice(span.start, span.end).replace(/\s/g, ' ');
  if (source === '') return [createStop(span.start)];
  if (source.length <= 2 * INVALID_END_LENGTH) return layOutToken(`{${formatLatexText(source)}}`, span);
  const ends = [source.slice(0, INVALID_END_LENGTH), source.slice(-INVALID_END_LENGTH)];
  return layOutToken(ends.map(formatLatexText).join('\\ldots '), span);
}
