import { createPower, E } from '@/engine/expression/create';
import { equalsNumber, getMatrixRows } from '@/engine/expression/inspect';
import type { CallNode, Expression } from '@/engine/expression/types';

import { formatLatexFunctionName } from './latex-names';
import { bracketBelow, type Notation, PRECEDENCE, type Printed, printExpression, printOperand } from './printer';
import { formatLimitDirection } from './text';

const INFIX_OPERATORS = {
  union: '\\cup ',
  intersection: '\\cap ',
  difference: '\\setminus ',
  member: '\\in ',
  mod: '\\bmod ',
};
const POSTFIX_OPERATORS = { factorial: '!', inverse: '^{-1}', transpose: '^{\\mathsf{T}}' };

export function printLatexArguments(args: readonly Expression[], notation: Notation): string {
  const source = args.map((argument) => printOperand(argument, notation).source).join(',\\,');
  return args.length === 1 && getMatrixRows(args[0]) !== null ? source : notation.addBrackets(source);
}

/** Prints the built-ins that have a notation of their own on paper, and any other as `name(arguments)`. */
export function printLatexCall({ name, args }: CallNode, notation: Notation): Printed {
  function printArgument(index: number, minimumPrecedence: number = PRECEDENCE.relation): string {
    return bracketBelow(minimumPrecedence, printOperand(args[index], notation), notation).source;
  }

  switch (name) {
    case 'sqrt':
      return { source: `\\sqrt{${printArgument(0)}}`, precedence: PRECEDENCE.power };
    case 'cbrt':
    case 'root':
      return {
        source: `\\sqrt[{${name === 'cbrt' ? 3 : printArgument(1)}}]{${printArgument(0)}}`,
        precedence: PRECEDENCE.power,
      };
    case 'exp':
      return printExpression(createPower(E, args[0]), notation);
    case 'abs':
      return createAtom(`\\left|${printArgument(0)}\\right|`);
    case 'norm':
      return createAtom(`\\left\\|${printArgument(0)}\\right\\|`);
    case 'floor':
      return createAtom(`\\left\\lfloor ${printArgument(0)}\\right\\rfloor `);
    case 'ceil':
      return createAtom(`\\left\\lceil ${printArgument(0)}\\right\\rceil `);
    case 'conj':
      return createAtom(`\\overline{${printArgument(0)}}`);
    case 'nCr':
      return createAtom(`\\binom{${printArgument(0)}}{${printArgument(1)}}`);
    case 'ln':
    case 'log':
    case 'log2':
    case 'log10': {
      const base = args.length === 2 ? printArgument(1) : name.replace(/\D+/, '');
      const isAbsoluteValue = args[0].kind === 'call' && args[0].name === 'abs';
      const argument = isAbsoluteValue ? printArgument(0) : printLatexArguments([args[0]], notation);
      return {
        source: `${formatLatexFunctionName(name === 'ln' ? 'ln' : 'log')}${base && `_{${base}}`}${argument}`,
        precedence: PRECEDENCE.power,
      };
    }
    case 'factorial':
    case 'inverse':
    case 'transpose':
      return { source: printArgument(0, PRECEDENCE.atom) + POSTFIX_OPERATORS[name], precedence: PRECEDENCE.power };
    case 'union':
    case 'intersection':
    case 'difference':
    case 'member':
    case 'mod':
      return {
        source: args.map((_, index) => printArgument(index, PRECEDENCE.fraction)).join(INFIX_OPERATORS[name]),
        precedence: PRECEDENCE.relation,
      };
    case 'diff': {
      const order = args.length < 3 || equalsNumber(args[2], 1) ? '' : `^{${printArgument(2)}}`;
      return createOperator(`\\frac{d${order}}{d${printArgument(1)}${order}}${printArgument(0, PRECEDENCE.power)}`);
    }
    case 'integrate': {
      const bounds = args.length === 4 ? `_{${printArgument(2)}}^{${printArgument(3)}}` : '';
      return createOperator(`\\int${bounds} ${printArgument(0, PRECEDENCE.fraction)}\\,d${printArgument(1)}`);
    }
    case 'limit': {
      const direction = formatLimitDirection(args[3]);
      const point = direction === '' ? printArgument(2) : `{${printArgument(2, PRECEDENCE.negation)}}^{${direction}}`;
      return createOperator(`\\lim_{${printArgument(1)}\\to ${point}}${printArgument(0, PRECEDENCE.fraction)}`);
    }
    case 'sum':
    case 'product': {
      const bounds = `_{${printArgument(1)}=${printArgument(2)}}^{${printArgument(3)}}`;
      return createOperator(`${name === 'sum' ? '\\sum' : '\\prod'}${bounds}${printArgument(0, PRECEDENCE.fraction)}`);
    }
    case 'subs':
      return createOperator(
        `\\left.${printArgument(0, PRECEDENCE.fraction)}\\right|_{${printArgument(1)}=${printArgument(2)}}`,
      );
    default:
      return createAtom(formatLatexFunctionName(name) + printLatexArguments(args, notation));
  }
}

function createAtom(source: string): Printed {
  return { source, precedence: PRECEDENCE.atom };
}

/** Like a fraction, a calculus operator needs no bracket as a factor but needs a dot before the next one. */
function createOperator(source: string): Printed {
  return { source, precedence: PRECEDENCE.fraction };
}
