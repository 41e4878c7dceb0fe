/** Rewrites the notations of LaTeX, spreadsheets, Python, MATLAB, other calculators and English as Surd's input. */
import { MAX_INPUT_LENGTH } from '@/engine/builtins/limits';

import { findClosingIndex, splitOutsideBrackets } from '../bracket-text';
import { parseInput } from '../parse';
import { applyTextRules } from '../text-rules';
import type { DefinitionSignature } from '../types';
import { convertForeignCalls } from './calls';
import { convertLatex } from './latex';
import { convertMatlabMatrices, convertSpreadsheetCells } from './matrices';
import { CALCULUS_RULES, PUNCTUATION_RULES, SYMBOL_RULES, WORD_RULES } from './rules';

const RANGE_OPERATOR = /^([ΣΠ∑∏])_[{(](\w) ?=([^(){}]+)[})] ?\^(?:[{(]([^(){}]+)[})]|(\d+|\S))(.+)/;
const LATEX_COMMAND = /\\[a-z]{2}/i;

/** Converts `Σ_{k=1}^{n} f`. A body of several terms is left, because nothing says where it ends. */
function convertRangeOperator(text: string): string {
  const match = RANGE_OPERATOR.exec(text);
  if (match === null) return text;
  const [, operator, index, lowerBound, bracketedBound, plainBound, body] = match;
  return splitOutsideBrackets(body, '+-−=').length > 1
    ? text
    : `${operator}(${body},${index},${lowerBound},${bracketedBound ?? plainBound})`;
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

function rewriteText(source: string, definitions: readonly DefinitionSignature[]): string {
  const definedNames = definitions.map(({ name }) => name);
  let text = convertSpreadsheetCells(source.trim());
  text = convertLatex(text).trim();
  text = applyTextRules(text, PUNCTUATION_RULES);
  text = convertForeignCalls(text, definedNames);
  text = collapseSpaces(applyTextRules(text, SYMBOL_RULES));
  text = applyTextRules(text, WORD_RULES);
  text = applyTextRules(text, CALCULUS_RULES);
  text = convertRangeOperator(text);
  return collapseSpaces(convertMatlabMatrices(text));
}

/** Returns `text` in Surd's input language, or null when the rules change nothing or leave it incomplete or as invalid. */
export function translateInput(text: string, definitions: readonly DefinitionSignature[] = []): string | null {
  if (text.length > MAX_INPUT_LENGTH) return null;
  const translation = rewriteText(text, definitions);
  // An unknown LaTeX command would be read as a set difference.
  if (translation === collapseSpaces(text) || LATEX_COMMAND.test(translation)) return null;
  const { error } = parseInput(translation, { definitions });
  if (error === null) return removeOuterBrackets(translation);
  return error.category === 'syntax' && error.message !== parseInput(text, { definitions }).error?.message
    ? translation
    : null;
}
