/** Rewrites the notations of LaTeX, spreadsheets, Python, MATLAB, other calculators and English as Surd's input. */
import { MAX_INPUT_LENGTH } from '@/engine/builtins/limits';

import { parseInput } from '../parse';
import { findClosingIndex } from '../scanner';
import type { DefinitionSignature } from '../types';
import { convertForeignCalls } from './calls';
import { convertLatex } from './latex';
import { applyRules, type RewriteRule, splitOutsideBrackets } from './rewrite';

const PUNCTUATION_RULES: readonly RewriteRule[] = [
  [/[$€£¥₹]/g, ''],
  [/^["“`](.*)["”`]$/, '$1'],
  [/^=|(?:= *)?\?$|\.(?<=[a-z)}²³]\.)$/g, ''],
  [/[_'’](?<=(?<![\w.])[\d_'’]*\d.)(?=\d{3}(?!\d))/g, ''],
  [/\s(?<=\.\d{3}(?:\s\d{3})*\s)(?=\d{1,3}(?![\d./]))/g, ''],
  [/;(?<=^[^,]*\([^,[]*;)(?=[^,]*\)[^,]*$)/g, ','],
];

const SYMBOL_RULES: readonly RewriteRule[] = [
  [/\b(?:math|np|numpy|sympy|sp)\.(?:linalg\.)?/gi, ''],
  [/\bPI\(\)/g, 'π'],
  [/_(?<![∫ΣΠ∑∏]\s*_)\{(\w+)\}/g, '_$1 '],
  [/\s+_/g, '_'],
  [/\^\{(\d+)\}(?![\d.e])/g, '^$1'],
  [/⌊/g, ' floor('],
  [/⌈/g, ' ceil('],
  [/[⌋⌉]/g, ')'],
  [/([\d.]+)°\s*(\d+)['’′]\s*([\d.]+)(?:["”″]|'')/g, '($1+$2/60+$3/3600)°'],
  [/([\d.]+)°\s*([\d.]+)['’′](?!['’′\d])/g, '($1+$2/60)°'],
];

const WORD_RULES: readonly RewriteRule[] = [
  [/^(?:what is|calculate|compute|evaluate|find):? (?:the )?/i, ''],
  [/^(simplify|expand|factor|factori[sz]e|solve):/i, '$1 '],
  [/\barc (?=sin|cos|tan|sec|csc|cot)/g, 'arc'],
  [/ plus /g, '+'],
  [/ minus /g, '-'],
  [/ times /g, '*'],
  [/ divided by /g, '/'],
  [/ squared\b/g, '²'],
  [/ cubed\b/g, '³'],
  [/ choose /g, ' nCr '],
  [/ in (?=\{)/g, '∈'],
  [/\b(?:square root|sqrt) of /gi, '√'],
  [/^solve for (\w+)[:,] (.+)/i, 'solve($2,$1)'],
  [/^(?:solve )?(.+=.+) for (\w+)$/i, 'solve($1,$2)'],
  [/^(?:derivative of|differentiate) (.+)/i, 'diff($1)'],
  [/^integral of /i, 'integrate '],
  [/^(?:∫|integrate )(.+?) ?d(\w) from (\S+) to (\S+)$/i, '∫($1,$2,$3,$4)'],
  [/^(?:∫|integrate )(.*x(?!p).*) from (\S+) to (\S+)$/i, '∫($1,x,$2,$3)'],
];

const CALCULUS_RULES: readonly RewriteRule[] = [
  [/->| approaches /g, '→'],
  [/\^[{(]([+-])[})]/g, '^$1'],
  [/^lim(?:it)? (?:of )?(.+) as (\S+?) ?→ ?(\S+)$/i, 'lim($1,$2,$3)'],
  [/^lim(?:it)? ?_?[{(] ?([^,\s]+?) ?→([^(){}]+)[})](.+)/i, 'lim($3,$1,$2)'],
  [/^lim(?:it)? (\S+?) ?→ ?(\S+) (.+)/i, 'lim($3,$1,$2)'],
  [/\((d(?:\^\d)?)\)\/\((d[a-z](?:\^\d)?)\)(?= ?[\w(])/g, '$1/$2 '],
  [/\bint(?=\(.*,)/g, '∫'],
  // The variable and its range, as in `(x,0,1)`, `x=0..1` and `x→0`.
  [/, ?[({]([a-z],[^(){}]+)[)}]\)/gi, ',$1)'],
  [/,(?<=(?:lim|limit|sum|product|integrate|subs|[∫ΣΠ∑∏])\([^=]*,) ?([a-z]) ?[=→]/gi, ',$1,'],
  [/\.\.(?<=,[a-z],[^,]+\.\.)(?!\.)/gi, ','],
];

/** Converts `Σ_{k=1}^{n} f`. A body of several terms is left, because nothing says where it ends. */
function convertRangeOperator(text: string): string {
  const match = /^([ΣΠ∑∏])_[{(](\w) ?=([^(){}]+)[})] ?\^(?:[{(]([^(){}]+)[})]|(\d+|\S))(.+)/.exec(text);
  if (match === null) return text;
  const [, operator, index, lowerBound, bracketedBound, plainBound, body] = match;
  return splitOutsideBrackets(body, '+-−=').length > 1
    ? text
    : `${operator}(${body},${index},${lowerBound},${bracketedBound ?? plainBound})`;
}

/** Converts `[1 2 3]`, `[1 2; 3 4]` and `[a,b; c,d]`. Spaces separate numbers only, and `[1 -2]` may be a difference. */
function convertMatrix(source: string, content: string): string {
  if (!/;|\d +[\d.]/.test(content)) return source;
  const rows = content
    .split(';')
    .map((row) => (/^(?: *-?[\d.]+(?![\d.-]))+ *$/.test(row) ? row.trim().replace(/ +/g, ',') : row));
  return rows.length === 1 ? `[${rows[0]}]` : `[[${rows.join('],[')}]]`;
}

/** Converts numbers copied from a spreadsheet: a row or a column to a list, and a range to a matrix. */
function convertCells(text: string): string {
  const rows = text.split(/\r?\n/).map((row) => row.split('\t'));
  const cells = rows.flat();
  if (cells.length < 2 || !cells.every((cell) => /^-?[\d.]+(e[+-]?\d+)?%?$/i.test(cell))) return text;
  return rows.length === 1 || rows.length === cells.length ? `[${cells.join()}]` : `[[${rows.join('],[')}]]`;
}

function removeOuterBrackets(text: string): string {
  return text.startsWith('(') && findClosingIndex(text, 0) === text.length - 1 && !text.includes(',')
    ? text.slice(1, -1)
    : text;
}

function collapseSpaces(text: string): string {
  return text
    .replace(/ +/g, ' ')
    .replace(/(?<=[([{,]) | (?=[)\]},])/g, '')
    .trim();
}

/** Returns `text` in Surd's input language, or null when the rules change nothing or leave it incomplete or as invalid. */
export function translateInput(text: string, definitions: readonly DefinitionSignature[] = []): string | null {
  if (text.length > MAX_INPUT_LENGTH) return null;
  const plainText = applyRules(convertLatex(convertCells(text.trim())).trim(), PUNCTUATION_RULES);
  const definedNames = definitions.map(({ name }) => name);
  const symbolicText = collapseSpaces(applyRules(convertForeignCalls(plainText, definedNames), SYMBOL_RULES));
  const translation = collapseSpaces(
    convertRangeOperator(applyRules(symbolicText, [...WORD_RULES, ...CALCULUS_RULES])).replace(
      /\[([^[\]]*)\]/g,
      convertMatrix,
    ),
  );
  // An unknown LaTeX command would be read as a set difference.
  if (translation === collapseSpaces(text) || /\\[a-z]{2}/i.test(translation)) return null;
  const { error } = parseInput(translation, { definitions });
  if (error === null) return removeOuterBrackets(translation);
  return error.category === 'syntax' && error.message !== parseInput(text, { definitions }).error?.message
    ? translation
    : null;
}
