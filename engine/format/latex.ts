import { BUILTIN_CONSTANTS } from '@/engine/builtins/constants';
import { isNameIn, TRIGONOMETRY_FUNCTIONS } from '@/engine/builtins/functions';
import { getInteger, getMatrixRows } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';
import type { MathText } from '@/engine/protocol';

import { printLatexArguments, printLatexCall } from './latex-calls';
import { formatLatexFunctionName, formatLatexName, formatLatexText } from './latex-names';
import { bracketBelow, type Notation, PRECEDENCE, type Printed, printExpression, printOperand } from './printer';
import { formatText } from './text';

const OPERATORS = {
  '=': '=',
  '≈': '\\approx ',
  '≠': '\\ne ',
  '<': '<',
  '<=': '\\le ',
  '>': '>',
  '>=': '\\ge ',
  and: '\\;\\text{ and }\\;\\allowbreak ',
  or: '\\;\\text{ or }\\;\\allowbreak ',
};

/** Prints `expression` as LaTeX. A node marked as changed is wrapped in the macro `\changed{…}`. */
export function formatLatex(expression: Expression): string {
  return printExpression(expression, LATEX_NOTATION).source;
}

export function formatMathText(expression: Expression): MathText {
  return { text: formatText(expression), latex: formatLatex(expression) };
}

/** Juxtaposition would misread before a digit or a fraction, after a fraction, and between a function and a letter. */
function needsMultiplicationDot(left: Printed, right: Printed): boolean {
  if (/^(\\changed\{)*([\d.]|\\frac)/.test(right.source)) return true;
  if (left.precedence === PRECEDENCE.fraction)
    return !/^(\\changed\{)*(\\int|\\sum|\\lim|\\begin|\\left|\()/.test(right.source);
  return left.source.includes('\\operatorname') && !right.source.startsWith('\\operatorname');
}

const LATEX_NOTATION: Notation = {
  printDecimal(literal) {
    const [mantissa, exponent] = literal.toLowerCase().split('e');
    return exponent === undefined
      ? { source: mantissa, precedence: PRECEDENCE.atom }
      : { source: `${mantissa}\\times 10^{${Number(exponent)}}`, precedence: PRECEDENCE.product };
  },
  printName(node) {
    if (node.kind === 'undefined') return formatLatexText('Undefined');
    return node.kind === 'constant' ? BUILTIN_CONSTANTS[node.name].latex : formatLatexName(node.name);
  },
  printFraction: (numerator, denominator) => `\\frac{${numerator.source}}{${denominator.source}}`,
  appendImaginaryUnit: (fraction) => `${fraction}\\,${BUILTIN_CONSTANTS.i.latex}`,
  printProduct(factors) {
    const sources = factors.map((factor, index) => {
      if (index === 0) return factor.source;
      if (needsMultiplicationDot(factors[index - 1], factor)) return `\\cdot ${factor.source}`;
      return (factors[index - 1].source.startsWith('\\sqrt') ? '\\,' : ' ') + factor.source;
    });
    return sources.join('');
  },
  printPower({ base, exponent }) {
    const superscript = `^{${printOperand(exponent, this).source}}`;
    const isTrigonometric = base.kind === 'call' && isNameIn(TRIGONOMETRY_FUNCTIONS, base.name) && !base.isChanged;
    if (isTrigonometric && (getInteger(exponent) ?? 0n) > 1n)
      return formatLatexFunctionName(base.name) + superscript + printLatexArguments(base.args, this);
    return bracketBelow(PRECEDENCE.atom, printOperand(base, this), this).source + superscript;
  },
  printCall(call) {
    return printLatexCall(call, this);
  },
  printCollection(collection) {
    const rows = getMatrixRows(collection);
    if (rows !== null) {
      const rowSources = rows.map((row) => `{${row.map(formatLatex).join('}&{')}}`);
      const rowSeparator = rowSources.some((source) => source.includes('\\frac')) ? '\\\\[3pt]' : '\\\\';
      return `\\begin{bmatrix}${rowSources.join(rowSeparator)}\\end{bmatrix}`;
    }
    const content = collection.items.map(formatLatex).join(',\\,\\allowbreak ');
    return collection.kind === 'set' ? `\\left\\{${content}\\right\\}` : `\\left[${content}\\right]`;
  },
  joinOperands(sources, operator) {
    // Grouping each condition makes a line break between the conditions before it breaks inside one.
    const operands = operator === 'and' || operator === 'or' ? sources.map((source) => `{${source}}`) : sources;
    return operands.join(OPERATORS[operator]);
  },
  // `\left` adds a space after a function name, so it is used only for content that is taller than a bracket.
  addBrackets: (source) =>
    /\\(frac|sqrt|int|sum|prod|lim|begin)/.test(source) ? `\\left(${source}\\right)` : `(${source})`,
  addHighlight: (source) => `\\changed{${source}}`,
};
