/** Walks a tree in its written form and delegates the spelling to a `Notation`. */
import { equalsNumber } from '@/engine/expression/inspect';
import type {
  ApproximationNode,
  CallNode,
  ConstantNode,
  Expression,
  ListNode,
  LogicNode,
  PowerNode,
  RelationOperator,
  SetNode,
  SymbolNode,
  UndefinedNode,
} from '@/engine/expression/types';

import { formatEstablishedDigits } from './decimal';
import {
  arrangeFactors,
  convertPowerToRoot,
  convertToChain,
  leadWithPositiveTerm,
  removeImaginaryUnit,
  removeLeadingMinus,
  splitFraction,
} from './layout';

export const PRECEDENCE = { relation: 0, sum: 1, negation: 2, fraction: 3, product: 4, power: 5, atom: 6 } as const;

/** Digits of an approximation inside a step or a message. */
const APPROXIMATION_DIGIT_COUNT = 10;

/** `≈` is an equation whose right side is known only numerically. */
type InfixOperator = RelationOperator | LogicNode['operator'] | '≈';

export interface Printed {
  source: string;
  /** The precedence of the outermost operation in `source`. */
  precedence: number;
}

export interface Notation {
  printDecimal(literal: string): Printed;
  printName(node: SymbolNode | ConstantNode | UndefinedNode): string;
  printFraction(numerator: Printed, denominator: Printed): string;
  /** Puts i after a fraction, so that the form a+bi is visible. Without it, i stays in the numerator. */
  appendImaginaryUnit?(fraction: string): string;
  /** Each of `factors` is already bracketed where precedence needs it. */
  printProduct(factors: readonly Printed[]): string;
  printPower(node: PowerNode): string;
  printCall(node: CallNode): Printed;
  printCollection(node: ListNode | SetNode): string;
  joinOperands(sources: readonly string[], operator: InfixOperator): string;
  addBrackets(source: string): string;
  addHighlight(source: string): string;
}

export function bracketBelow(minimumPrecedence: number, printed: Printed, notation: Notation): Printed {
  return printed.precedence < minimumPrecedence
    ? { source: notation.addBrackets(printed.source), precedence: PRECEDENCE.atom }
    : printed;
}

/** Prints the content of a bracket, a radical, an exponent or a fraction. */
export function printOperand(expression: Expression, notation: Notation): Printed {
  return printExpression(leadWithPositiveTerm(expression), notation);
}

export function printExpression(expression: Expression, notation: Notation): Printed {
  if (expression.isChanged) {
    const printed = printExpression({ ...expression, isChanged: undefined }, notation);
    return { ...printed, source: notation.addHighlight(printed.source) };
  }
  const magnitude = removeLeadingMinus(expression);
  if (magnitude !== null) return { source: printNegation(magnitude, notation), precedence: PRECEDENCE.negation };
  const fraction = splitFraction(expression);
  if (fraction !== null) {
    const coefficient = notation.appendImaginaryUnit && removeImaginaryUnit(expression);
    if (notation.appendImaginaryUnit && coefficient)
      return {
        source: notation.appendImaginaryUnit(printExpression(coefficient, notation).source),
        precedence: PRECEDENCE.fraction,
      };
    const source = notation.printFraction(
      printOperand(fraction.numerator, notation),
      printOperand(fraction.denominator, notation),
    );
    return { source, precedence: PRECEDENCE.fraction };
  }
  return printUnsignedNode(expression, notation);
}

function printUnsignedNode(node: Expression, notation: Notation): Printed {
  switch (node.kind) {
    case 'number':
      return notation.printDecimal(node.literal ?? node.value.n.toString());
    case 'approximation':
      return printApproximation(node, notation);
    case 'symbol':
    case 'constant':
    case 'undefined':
      return { source: notation.printName(node), precedence: PRECEDENCE.atom };
    case 'sum':
      return { source: printSum(node.terms, notation), precedence: PRECEDENCE.sum };
    case 'product':
      return printFactors(arrangeFactors(node.factors), notation);
    case 'power': {
      const root = convertPowerToRoot(node);
      return root === null
        ? { source: notation.printPower(node), precedence: PRECEDENCE.power }
        : printExpression(root, notation);
    }
    case 'call': {
      const isCommonLogarithm = node.name === 'log' && node.args.length === 2 && equalsNumber(node.args[1], 10);
      return notation.printCall(isCommonLogarithm ? { ...node, args: [node.args[0]] } : node);
    }
    case 'list':
    case 'set':
      return { source: notation.printCollection(node), precedence: PRECEDENCE.atom };
    case 'relation': {
      const isApproximate = node.operator === '=' && node.right.kind === 'approximation';
      return printInfix([node.left, node.right], isApproximate ? '≈' : node.operator, notation);
    }
    case 'logic': {
      const chain = convertToChain(node);
      return chain === null ? printInfix(node.operands, node.operator, notation) : printExpression(chain, notation);
    }
  }
}

function printApproximation({ midpoint, radius }: ApproximationNode, notation: Notation): Printed {
  return notation.printDecimal(formatEstablishedDigits(midpoint, radius, APPROXIMATION_DIGIT_COUNT) ?? '0');
}

function printNegation(magnitude: Expression, notation: Notation): string {
  return `-${bracketBelow(PRECEDENCE.fraction, printExpression(magnitude, notation), notation).source}`;
}

function printSum(terms: readonly Expression[], notation: Notation): string {
  const sources = terms.map((term, index) => {
    const magnitude = index === 0 ? null : removeLeadingMinus(term);
    if (magnitude !== null) return printNegation(magnitude, notation);
    const minimumPrecedence = index === 0 ? PRECEDENCE.sum : PRECEDENCE.fraction;
    return (index === 0 ? '' : '+') + bracketBelow(minimumPrecedence, printExpression(term, notation), notation).source;
  });
  return sources.join('');
}

function printFactors(factors: readonly Expression[], notation: Notation): Printed {
  const printedFactors = factors.map((factor) =>
    bracketBelow(PRECEDENCE.fraction, printOperand(factor, notation), notation),
  );
  return printedFactors.length === 1
    ? printedFactors[0]
    : { source: notation.printProduct(printedFactors), precedence: PRECEDENCE.product };
}

function printInfix(operands: readonly Expression[], operator: InfixOperator, notation: Notation): Printed {
  const sources = operands.map((operand) => printExpression(operand, notation).source);
  return { source: notation.joinOperands(sources, operator), precedence: PRECEDENCE.relation };
}
