import { findClosingIndex } from '../scanner';

export type RewriteRule = readonly [pattern: RegExp, replacement: string];

export function applyRules(text: string, rules: readonly RewriteRule[]): string {
  return rules.reduce((current, [pattern, replacement]) => current.replace(pattern, replacement), text);
}

/** Brackets `text` unless it is one number or one letter. */
export function bracketOperand(text: string): string {
  const operand = text.trim();
  return /^([\d.]+|[a-zπ∞])$/i.test(operand) ? operand : `(${operand})`;
}

/** Splits `text` at each of `separators` that is outside all brackets. */
export function splitOutsideBrackets(text: string, separators: string): string[] {
  const parts: string[] = [];
  let start = 0;
  for (let index = 0; index < text.length; index++) {
    if ('([{'.includes(text[index])) index = findClosingIndex(text, index);
    else if (separators.includes(text[index])) {
      parts.push(text.slice(start, index));
      start = index + 1;
    }
  }
  return [...parts, text.slice(start)];
}
