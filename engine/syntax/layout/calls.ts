import { formatLatexFunctionName } from '@/engine/format/latex-names';

import { isMatrixSyntax } from '../inspect';
import type { CallSyntax, DerivativeSyntax, SyntaxNode } from '../types';
import { formatUserName } from './atoms';
import {
  addImpliedBrackets,
  addStops,
  createTemplateFence,
  createTemplateSymbol,
  layOutBrackets,
  layOutItems,
  ROUND_DELIMITERS,
  THIN_SPACE,
} from './create';
import { createDerivativeOperator, findTemplate } from './templates';
import type { LayoutContext, Row } from './types';

/** Without brackets in the text, implied ones show how far the operand reaches: `sin 2x` is drawn as sin(2x). */
function layOutBareOperand(operand: SyntaxNode, context: LayoutContext): Row {
  const row = context.layOutNode(operand);
  const isDelimited =
    ['group', 'list', 'set'].includes(operand.kind) || (operand.kind === 'call' && operand.callee.name === 'abs');
  return isDelimited ? row : addImpliedBrackets(row);
}

function layOutArguments({ brackets }: CallSyntax, args: readonly SyntaxNode[], context: LayoutContext): Row {
  if (args.length === 0) return [];
  if (args.length === 1 && isMatrixSyntax(args[0])) {
    const matrix = context.layOutNode(args[0]);
    return context.isEditable ? [THIN_SPACE, ...matrix, THIN_SPACE] : matrix;
  }
  // The first stop is dropped, because a key between a name and its bracket would separate the two.
  if (brackets !== null) return layOutBrackets(brackets, layOutItems(args, context), context).slice(1);
  if (args.length === 1) return layOutBareOperand(args[0], context);
  return [createTemplateFence(ROUND_DELIMITERS, layOutItems(args, context))];
}

/** Lays out `name(arguments)`. `exponent` is the one in `sin^2(x)`. */
export function layOutNamedCall(call: CallSyntax, exponent: Row, context: LayoutContext): Row {
  const { callee, args, nameSpan, primeCount } = call;
  const fixedBase = /^log(2|10)$/.exec(callee.name)?.[1];
  const hasBaseArgument = callee.name === 'log' && args.length === 2;
  const fixedBaseRow = fixedBase === undefined ? [] : [createTemplateSymbol(fixedBase)];
  const lower = hasBaseArgument ? context.layOutNode(args[1]) : fixedBaseRow;
  const upper = [...(primeCount === 0 ? [] : [createTemplateSymbol('\\prime '.repeat(primeCount))]), ...exponent];
  const latex =
    callee.role === 'builtin' ? formatLatexFunctionName(callee.name.replace(/\d+$/, '')) : formatUserName(callee.name);
  return addStops(call.span, [
    { ...createTemplateSymbol(latex), span: nameSpan },
    ...(lower.length + upper.length === 0 ? [] : [{ kind: 'scripts', lower, upper } as const]),
    ...layOutArguments(call, hasBaseArgument ? [args[0]] : args, context),
  ]);
}

export function layOutCall(call: CallSyntax, context: LayoutContext): Row {
  const template = findTemplate(call);
  return template === null ? layOutNamedCall(call, [], context) : addStops(call.span, template.layOut(call, context));
}

export function layOutDerivative({ variable, order, operand, span }: DerivativeSyntax, context: LayoutContext): Row {
  const operator = createDerivativeOperator(context.layOutNode(variable), order);
  return addStops(span, [operator, ...layOutBareOperand(operand, context).slice(operand.kind === 'group' ? 1 : 0)]);
}
