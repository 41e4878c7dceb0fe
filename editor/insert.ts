import { isNameIn } from '@/engine/builtins/functions';
import { MAX_DEFINITION_BODY_LENGTH } from '@/engine/builtins/limits';
import type { SourceSpan } from '@/engine/protocol';
import { CLOSING_BRACKETS } from '@/engine/syntax/brackets';
import { groupFactors } from '@/engine/syntax/layout/products';
import { parseInput } from '@/engine/syntax/parse';
import type { SyntaxNode } from '@/engine/syntax/types';

import { findRelationIndex, insertClosingBracket, insertComma, insertOpeningBracket } from './brackets';
import { findActiveStop } from './cursor-stops';
import { type EditorDocument, endsAtCursor } from './document';
import { BOX_MARK, isPostfixKey } from './keys';
import { insertText, spliceText } from './splice';
import type { EditorValue } from './types';

const FRACTION_KEY = `(${BOX_MARK})/(${BOX_MARK})`;
const COMBINATION_KEYS = ['nCr', 'nPr'].map((name) => `${name}(${BOX_MARK},${BOX_MARK})`);
const POWER_OF_TEN_KEY = `*10^(${BOX_MARK})`;
const RELATION_KEY = /^[=≠<>≤≥]$/;
/** An operator or a function name that takes only the next factor, with any signs after it. */
const SINGLE_FACTOR_PREFIX = /([\^/÷∠√∛a-z]|\*\*)[\s+-]*$/i;

/** The values that keep their meaning next to any operator, and the statements that cannot be an operand. */
const UNBRACKETED_KINDS = new Set<SyntaxNode['kind']>([
  'number',
  'name',
  'call',
  'group',
  'list',
  'set',
  'relation',
  'logic',
]);

function isAfterOperand(document: EditorDocument, cursor: number): boolean {
  const isInEmptyBox = findActiveStop(document.stops, cursor).kind === 'box';
  return (
    !isInEmptyBox &&
    document.nodes.some((node) => {
      if (node.kind === 'postfix' && node.operator === '=') return false;
      const isInNumber = node.kind === 'number' && node.span.start < cursor && cursor < node.span.end;
      return isInNumber || endsAtCursor(document, node.span, cursor);
    })
  );
}

function isClosedGroup(node: SyntaxNode): boolean {
  return node.kind === 'group' && node.brackets.close !== null;
}

/** Lists the fractions and powers in `node` whose end has a cursor position on the main line. */
function listStackedSpans(node: SyntaxNode): SourceSpan[] {
  if (node.kind === 'power') return node.notation === 'superscript' || isClosedGroup(node.exponent) ? [node.span] : [];
  if (node.kind !== 'product') return [];
  return groupFactors(node).flatMap(({ node: factor }) =>
    factor.kind === 'quotient' && isClosedGroup(factor.denominator) ? [factor.span] : [],
  );
}

/** After a finished fraction or power, the key applies to all of it: ½ and `²` give (½)², not 1 over 2². */
function insertPostfix(document: EditorDocument, cursor: number, keyText: string): EditorValue {
  const { text, nodes } = document;
  const span = nodes.flatMap(listStackedSpans).findLast((candidate) => endsAtCursor(document, candidate, cursor));
  if (span === undefined) return insertTemplate(text, cursor, keyText);
  // The sign of a fraction is drawn before it, and stays outside the power.
  const start = span.start + text.slice(span.start).search(/[^+\-−]/);
  const bracketed = spliceText(text, { start, end: span.end }, `(${text.slice(start, span.end)})`);
  return insertTemplate(bracketed.text, bracketed.cursor, keyText);
}

/** An operand before the cursor becomes the numerator, because a fraction beside it would look like a mixed number. */
function insertFraction(document: EditorDocument, cursor: number): EditorValue {
  const { text } = document;
  if (isAfterOperand(document, cursor)) return insertTemplate(text, cursor, `/(${BOX_MARK})`);
  const takesOneFactor = SINGLE_FACTOR_PREFIX.test(text.slice(0, cursor));
  return insertTemplate(text, cursor, takesOneFactor ? `(${FRACTION_KEY})` : FRACTION_KEY);
}

/** The power of ten is a part of its number, so it stays in a denominator: 6×10⁸ ÷ 3×10⁴ is 2×10⁴. */
function insertPowerOfTen(document: EditorDocument, cursor: number): EditorValue {
  const { text } = document;
  if (!isAfterOperand(document, cursor)) return insertText(text, cursor, '10^(', ')');
  const denominator = /\/(-?[\d.]+)$/.exec(text.slice(0, cursor))?.[1];
  if (denominator === undefined) return insertTemplate(text, cursor, POWER_OF_TEN_KEY);
  return spliceText(text, { start: cursor - denominator.length, end: cursor }, `(${denominator}*10^(`, '))');
}

/** A function's chip leaves the cursor inside the brackets, and the prime belongs after the name: `f'(‸)`. */
function insertPrime({ text, nodes }: EditorDocument, cursor: number): EditorValue {
  const call = nodes
    .filter((node) => node.kind === 'call')
    .findLast(
      ({ callee, nameSpan, span }) => callee.role !== 'builtin' && nameSpan.end <= cursor && cursor <= span.end,
    );
  return { text: insertText(text, call?.nameSpan.end ?? cursor, "'").text, cursor: cursor + 1 };
}

/** As on a hand-held calculator, a whole number before the key is its first argument: 5, nCr, 2. */
function insertCombination({ text, nodes }: EditorDocument, cursor: number, template: string): EditorValue {
  const total = nodes.find((node) => node.kind === 'number' && node.span.end === cursor && /^\d+$/.test(node.literal));
  if (total === undefined || /[\^/]$/.test(text.slice(0, total.span.start)))
    return insertTemplate(text, cursor, template);
  const [head] = template.split(BOX_MARK);
  return spliceText(text, total.span, `${head}${text.slice(total.span.start, cursor)},`, ')');
}

function insertTemplate(text: string, cursor: number, template: string): EditorValue {
  const [beforeCursor, ...afterCursor] = template.split(BOX_MARK);
  return insertText(text, cursor, beforeCursor, afterCursor.join(''));
}

export function insertKey(document: EditorDocument, cursor: number, keyText: string): EditorValue {
  const { text } = document;
  if (keyText === ',') return insertComma(document, cursor);
  if (keyText === "'") return insertPrime(document, cursor);
  if (isNameIn(CLOSING_BRACKETS, keyText)) return insertOpeningBracket(document, cursor, keyText);
  if (Object.values<string>(CLOSING_BRACKETS).includes(keyText)) return insertClosingBracket(document, cursor, keyText);
  if (keyText === FRACTION_KEY) return insertFraction(document, cursor);
  if (keyText === POWER_OF_TEN_KEY) return insertPowerOfTen(document, cursor);
  if (COMBINATION_KEYS.includes(keyText)) return insertCombination(document, cursor, keyText);
  if (RELATION_KEY.test(keyText)) return insertText(text, findRelationIndex(document, cursor), keyText);
  if (isPostfixKey(keyText)) return insertPostfix(document, cursor, keyText);
  // `2e` followed by `-3` would be scientific notation.
  const isEulerAfterDigit = /^e\b/.test(keyText) && /[\d.]/.test(text.charAt(cursor - 1));
  return insertTemplate(text, cursor, isEulerAfterDigit ? `×${keyText}` : keyText);
}

/** Inserts a stored result as one operand, whatever is next to it now or is typed after it. */
export function insertValue(document: EditorDocument, cursor: number, valueText: string): EditorValue {
  const { text } = document;
  const { tree } = parseInput(valueText, { maxLength: MAX_DEFINITION_BODY_LENGTH });
  const operand = UNBRACKETED_KINDS.has(tree.kind) ? valueText : `(${valueText})`;
  const prefix = isAfterOperand(document, cursor) ? '*' : '';
  const suffix = /^\s*[\d.(]/.test(text.slice(cursor)) ? '*' : '';
  return insertText(text, cursor, prefix + operand, suffix);
}
