import type { Expression } from '@/engine/expression/types';
import { formatText } from '@/engine/format/text';
import { formatSuperscript } from '@/engine/syntax/superscripts';
import { applyTextRules, type TextRules } from '@/engine/syntax/text-rules';

const MAX_INLINE_LENGTH = 60;
const INTEGER_EXPONENT = /\^(\d+)(?![\d.])/g;

const OPERAND_RULES: TextRules = {
  pi: [/\bpi\b/g, 'π'],
  infinity: [/\binf\b/g, '∞'],
  absoluteValue: [/\babs\(([^()]*)\)/g, '|$1|'],
  squareRoot: [/\bsqrt(?:\((\w+)\))?/g, '√$1'],
  // `2*e` keeps its operator, because `2e` resembles scientific notation.
  coefficient: [/(?<![\w√/^.])([\d.]+)\*(?=[a-df-zπθ√(])/gi, '$1'],
};

const OPERATOR_RULES: TextRules = {
  binarySignSpacing: [/(?<=[^(,=<>≠[{])(?<!\de)[+-]/g, ' $& '],
  relationSpacing: [/<=|>=|[=<>≠]/g, ' $& '],
  lessOrEqual: [/<=/g, '≤'],
  greaterOrEqual: [/>=/g, '≥'],
  times: [/\*/g, '·'],
  minus: [/-/g, '−'],
  commaSpacing: [/,/g, ', '],
};

export function truncateInlineText(text: string): string {
  return text.length > MAX_INLINE_LENGTH ? `${text.slice(0, MAX_INLINE_LENGTH)}…` : text;
}

/** Writes math inside a sentence as on paper, as far as plain text allows: `3*x^2-pi` is `3x² − π`. */
export function formatInlineMath(expression: Expression): string {
  const text = applyTextRules(formatText(expression), OPERAND_RULES);
  const textWithSuperscripts = text.replace(INTEGER_EXPONENT, (_, digits: string) => formatSuperscript(digits));
  return truncateInlineText(applyTextRules(textWithSuperscripts, OPERATOR_RULES));
}
