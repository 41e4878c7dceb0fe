import { BUILTIN_CONSTANTS } from '@/engine/builtins/constants';
import { BUILTIN_FUNCTIONS, isNameIn } from '@/engine/builtins/functions';
import { GREEK_LETTERS } from '@/engine/builtins/greek-letters';

import type { SymbolType, TokenContent } from './tokens';
import type { ParseOptions } from './types';

export const MAX_NAME_LENGTH = 16;

export type NameContent = Extract<TokenContent, { type: 'name' | 'function' }>;

/** The user's names: definitions and parameters. */
export type Vocabulary = ReadonlyMap<string, NameContent>;

/** Operators that are spelled as a whole word, in lower case. */
export const KEYWORDS: ReadonlyMap<string, SymbolType> = new Map<string, SymbolType>([
  ['and', 'and'],
  ['or', 'or'],
  ['rad', 'rad'],
  ['radians', 'rad'],
  ['deg', '°'],
  ['degrees', '°'],
]);

const GREEK_CHARACTERS = Object.values(GREEK_LETTERS).join('');

/** Regular expression sources. */
export const LETTER_PATTERN = `[A-Za-z${GREEK_CHARACTERS}]`;
export const VARIABLE_PATTERN = `(?:${Object.keys(GREEK_LETTERS).join('|')}|phi|φ|${LETTER_PATTERN})`;

const ALL_LETTER_RUNS = new RegExp(`${LETTER_PATTERN}+`, 'g');

function listSpellings<Name extends string>(
  table: Readonly<Record<Name, { aliases?: readonly string[] }>>,
): [spelling: string, name: Name][] {
  return Object.keys(table)
    .filter((name) => isNameIn(table, name))
    .flatMap((name) => [name, ...(table[name].aliases ?? [])].map((spelling): [string, Name] => [spelling, name]));
}

const CASE_SENSITIVE_NAMES = new Map<string, NameContent>();
const CASE_INSENSITIVE_NAMES = new Map<string, NameContent>();
for (const [spelling, name] of listSpellings(BUILTIN_FUNCTIONS)) {
  CASE_INSENSITIVE_NAMES.set(spelling.toLowerCase(), { type: 'function', callee: { role: 'builtin', name } });
}
for (const [spelling, name] of listSpellings(BUILTIN_CONSTANTS)) {
  const names = name === 'pi' || name === 'inf' ? CASE_INSENSITIVE_NAMES : CASE_SENSITIVE_NAMES;
  names.set(spelling, { type: 'name', reference: { role: 'constant', name } });
}
for (const [spelling, name] of Object.entries(GREEK_LETTERS)) {
  CASE_SENSITIVE_NAMES.set(spelling, { type: 'name', reference: { role: 'unknown', name } });
}
CASE_INSENSITIVE_NAMES.set('ans', { type: 'name', reference: { role: 'undefined', name: 'Ans' } });

export function createVocabulary({ definitions = [], params = [] }: ParseOptions): Vocabulary {
  const vocabulary = new Map<string, NameContent>();
  for (const { type, name } of definitions) {
    const reference = { role: 'definition', name } as const;
    vocabulary.set(name, type === 'function' ? { type: 'function', callee: reference } : { type: 'name', reference });
  }
  for (const name of params) vocabulary.set(name, { type: 'name', reference: { role: 'parameter', name } });
  for (const [spelling, letter] of Object.entries(GREEK_LETTERS)) {
    const content = vocabulary.get(spelling) ?? vocabulary.get(letter);
    if (content !== undefined) vocabulary.set(spelling, content).set(letter, content);
  }
  return vocabulary;
}

export function findBuiltinName(spelling: string): NameContent | undefined {
  return CASE_SENSITIVE_NAMES.get(spelling) ?? CASE_INSENSITIVE_NAMES.get(spelling.toLowerCase());
}

/** Whether `text` has the unknown `name` outside the names of built-ins: `2x` has x, and `exp(1)` does not. */
export function containsUnknown(text: string, name: string): boolean {
  const words = text.match(ALL_LETTER_RUNS) ?? [];
  return words.some((word) => word.includes(name) && (word === name || findBuiltinName(word) === undefined));
}

export function findName(spelling: string, vocabulary: Vocabulary): NameContent | undefined {
  return vocabulary.get(spelling.toLowerCase() === 'ans' ? 'Ans' : spelling) ?? findBuiltinName(spelling);
}
