import type { ChainSyntax, PostfixOperator, PostfixSyntax, PowerSyntax, ProductSyntax, SyntaxNode } from '../types';
import { layOutInvalid, layOutName, layOutNumber } from './atoms';
import { layOutCall, layOutDerivative, layOutNamedCall } from './calls';
import { layOutCollection } from './collections';
import {
  addImpliedBrackets,
  createStop,
  createSuperscript,
  createTemplateSymbol,
  layOutBrackets,
  layOutSlot,
  layOutToken,
} from './create';
import { groupFactors, isOpenEnded, layOutFactors } from './products';
import type { LayoutContext, Row } from './types';

type LinearChain = Exclude<ChainSyntax, ProductSyntax>;

const INFIX_LATEX: Record<LinearChain['links'][number]['operator'], string> = {
  '+': '+',
  '-': '-',
  '=': '=',
  '≠': '\\ne ',
  '<': '<',
  '<=': '\\le ',
  '>': '>',
  '>=': '\\ge ',
  union: '\\cup ',
  intersection: '\\cap ',
  difference: '\\setminus ',
  member: '\\in ',
  and: '\\mathrel{\\text{ and }}',
  or: '\\mathrel{\\text{ or }}',
};

const POSTFIX_LATEX: Record<Exclude<PostfixOperator, '='>, string> = {
  factorial: '!',
  transpose: '\\mathsf{T}',
  '%': '\\%',
  '°': '\\circ ',
  rad: '\\,\\mathrm{rad}',
};

function layOutChain({ kind, first, links }: LinearChain, context: LayoutContext): Row {
  const atomClass = kind === 'relation' || kind === 'logic' ? 'relation' : 'binary';
  const linkRows = links.flatMap(({ operator, operatorSpan, operand }) => [
    ...layOutToken(INFIX_LATEX[operator], operatorSpan, atomClass),
    ...context.layOutNode(operand),
  ]);
  return [...context.layOutNode(first), ...linkRows];
}

/** Lays out the operand of an exponent or a postfix operator, which must not seem to apply to only its last part. */
function layOutBase(base: SyntaxNode, context: LayoutContext): Row {
  const needsBrackets =
    isOpenEnded(base) ||
    base.kind === 'power' ||
    base.kind === 'vulgarFraction' ||
    (base.kind === 'number' && base.literal.includes('e')) ||
    (base.kind === 'call' && base.callee.name === 'integrate');
  return needsBrackets ? addImpliedBrackets(context.layOutNode(base)) : context.layOutNode(base);
}

function layOutPower({ base, exponent, notation, span }: PowerSyntax, context: LayoutContext): Row {
  // A key inserts ordinary characters, so a run of superscript characters has no stop inside it.
  const isSuperscriptRun = !/[\^*]\s*$/.test(context.text.slice(span.start, exponent.span.start));
  const exponentRow = layOutSlot(exponent, context).filter((node) => !isSuperscriptRun || node.kind !== 'stop');
  if (notation === 'function' && base.kind === 'call') return layOutNamedCall(base, exponentRow, context);
  return [...layOutBase(base, context), createSuperscript(exponentRow), createStop(span.end)];
}

function layOutPostfix({ operator, operatorSpan, operand }: PostfixSyntax, context: LayoutContext): Row {
  if (operator === '=') return [...context.layOutNode(operand), ...layOutToken('=', operatorSpan, 'relation')];
  const symbol = { ...createTemplateSymbol(POSTFIX_LATEX[operator]), span: operatorSpan };
  const isSuperscript = operator === 'transpose' || operator === '°';
  return [
    ...layOutBase(operand, context),
    isSuperscript ? createSuperscript([symbol]) : symbol,
    createStop(operatorSpan.end),
  ];
}

function layOutNode(node: SyntaxNode, context: LayoutContext): Row {
  switch (node.kind) {
    case 'number':
      return layOutNumber(node, context);
    case 'vulgarFraction': {
      const { numerator, denominator } = node;
      const wholePart = numerator < denominator ? '' : numerator / denominator;
      return layOutToken(`${wholePart}\\tfrac{${numerator % denominator}}{${denominator}}`, node.span);
    }
    case 'name':
      return layOutName(node);
    case 'placeholder':
      return [{ kind: 'box', index: node.span.start, hint: node.hint }];
    case 'invalid':
      return layOutInvalid(node, context);
    case 'group':
      return layOutBrackets(node.brackets, context.layOutNode(node.content), context);
    case 'list':
    case 'set':
      return layOutCollection(node, context);
    case 'sign': {
      const signSpan = { start: node.span.start, end: node.span.start + 1 };
      return [...layOutToken(node.operator, signSpan), ...context.layOutNode(node.operand)];
    }
    case 'postfix':
      return layOutPostfix(node, context);
    case 'power':
      return layOutPower(node, context);
    case 'polar':
      return [
        ...context.layOutNode(node.modulus),
        ...layOutToken('\\angle ', node.operatorSpan),
        ...context.layOutNode(node.angle),
      ];
    case 'product':
      return layOutFactors(groupFactors(node), context);
    case 'sum':
    case 'setOperation':
    case 'relation':
    case 'logic':
      return layOutChain(node, context);
    case 'call':
      return layOutCall(node, context);
    case 'derivative':
      return layOutDerivative(node, context);
    case 'differential':
      return [
        ...layOutToken('\\,d', { start: node.span.start, end: node.span.start + 1 }),
        ...context.layOutNode(node.variable),
      ];
    case 'assignment':
      return [
        ...context.layOutNode(node.target),
        ...layOutToken(':=', node.operatorSpan, 'relation'),
        ...context.layOutNode(node.body),
      ];
  }
}

export function layOutTree(tree: SyntaxNode, options: Pick<LayoutContext, 'text' | 'isEditable'>): Row {
  const context: LayoutContext = { ...options, layOutNode: (node) => layOutNode(node, context) };
  return context.layOutNode(tree);
}
