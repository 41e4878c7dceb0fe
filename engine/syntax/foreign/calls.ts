/** The spreadsheet and Python functions that are operators here. */
import { bracketOperand, findClosingIndex, splitOutsideBrackets } from '../bracket-text';

const FOREIGN_CALL = /\b(?:(?:math|np|numpy|sympy|sp)\.log|sum|product|power|pow|radians)\(/gi;

function convertCall(name: string, content: string): string | null {
  const args = splitOutsideBrackets(content.replace(/^\[([^[\]]*)\]$/, '$1'), ',').map(bracketOperand);
  switch (name.toLowerCase()) {
    case 'sum':
    case 'product':
      // With a letter in it, this may be a Σ or a Π that lacks an argument.
      return args.length < 2 || /[a-z]/i.test(content) ? null : `(${args.join(/sum/i.test(name) ? '+' : '*')})`;
    case 'pow':
    case 'power':
      return args.length === 2 ? `(${args.join('^')})` : null;
    case 'radians':
      return `(${bracketOperand(content)}°)`;
    default:
      return `${args.length === 1 ? 'ln' : 'log'}(${content})`;
  }
}

/** Converts the last call first, so that the indexes of the earlier ones stay valid. */
export function convertForeignCalls(source: string, definedNames: readonly string[]): string {
  return [...source.matchAll(FOREIGN_CALL)].reduceRight((text, { 0: head, index }) => {
    const name = head.slice(0, -1);
    const closingIndex = findClosingIndex(text, index);
    const converted = definedNames.includes(name)
      ? null
      : convertCall(name, text.slice(index + head.length, closingIndex));
    return converted === null ? text : text.slice(0, index) + converted + text.slice(closingIndex + 1);
  }, source);
}
