import { equalsNumber, hasNegativeCoefficient } from '@/engine/expression/inspect';
import type { CallNode, Expression } from '@/engine/expression/types';

import { bracketBelow, type Notation, PRECEDENCE, printExpression, printOperand } from './printer';

/** Prints `expression` as input that has the same value. */
export function formatText(expression: Expression): string {
  return printExpression(expression, TEXT_NOTATION).source;
}

/** Returns `+` or `-` for the direction argument of a one-sided limit, and an empty string for a two-sided one. */
export function formatLimitDirection(direction: Expression | undefined): string {
  if (direction === undefined || equalsNumber(direction, 0)) return '';
  return hasNegativeCoefficient(direction) ? '-' : '+';
}

function printArguments({ name, args }: CallNode): string {
  const sources = args.map((argument) => printOperand(argument, TEXT_NOTATION).source);
  return name === 'limit' ? sources.slice(0, 3).join(',') + formatLimitDirection(args[3]) : sources.join(',');
}

const TEXT_NOTATION: Notation = {
  printDecimal: (literal) => ({
    source: literal,
    precedence: literal.includes('e') ? PRECEDENCE.power : PRECEDENCE.atom,
  }),
  printName: (node) => (node.kind === 'undefined' ? 'Undefined' : node.name),
  printFraction(numerator, denominator) {
    return `${bracketBelow(PRECEDENCE.product, numerator, this).source}/${bracketBelow(PRECEDENCE.power, denominator, this).source}`;
  },
  printProduct(factors) {
    const sources = factors.map((factor) => bracketBelow(PRECEDENCE.product, factor, this).source);
    const isImaginaryLiteral = sources.length === 2 && sources[1] === 'i' && /^[\d.]+$/.test(sources[0]);
    return sources.join(isImaginaryLiteral ? '' : '*');
  },
  printPower({ base, exponent }) {
    return [base, exponent]
      .map((operand) => bracketBelow(PRECEDENCE.atom, printOperand(operand, this), this).source)
      .join('^');
  },
  printCall(call) {
    if (call.name !== 'factorial')
      return { source: `${call.name}(${printArguments(call)})`, precedence: PRECEDENCE.atom };
    const operand = bracketBelow(PRECEDENCE.atom, printOperand(call.args[0], this), this);
    return { source: `${operand.source}!`, precedence: PRECEDENCE.power };
  },
  printCollection({ kind, items }) {
    const content = items.map(formatText).join(',');
    return kind === 'set' ? `{${content}}` : `[${content}]`;
  },
  // Text must be valid input, which has no ≈.
  joinOperands: (sources, operator) =>
    sources.join(operator === 'and' || operator === 'or' ? ` ${operator} ` : operator.replace('≈', '=')),
  addBrackets: (source) => `(${source})`,
  addHighlight: (source) => source,
};
