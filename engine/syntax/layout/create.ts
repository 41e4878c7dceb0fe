import type { SourceSpan } from '@/engine/protocol';

import type { Brackets, SyntaxNode } from '../types';
import type { CursorStop, Delimiters, FenceLayout, LayoutContext, LayoutNode, Row, SymbolLayout } from './types';

export const THIN_SPACE: LayoutNode = { kind: 'thinSpace' };
export const ROUND_DELIMITERS: Delimiters = ['(', ')'];

const DELIMITERS_BY_BRACKET = new Map<string, Delimiters>([
  ['[', ['[', ']']],
  ['{', ['\\{', '\\}']],
  ['∅', ['\\{', '\\}']],
]);

export function createStop(index: number): CursorStop {
  return { kind: 'stop', index };
}

export function addStops(span: SourceSpan, row: Row): Row {
  return [createStop(span.start), ...row, createStop(span.end)];
}

export function createTemplateSymbol(latex: string, atomClass: SymbolLayout['atomClass'] = 'ordinary'): SymbolLayout {
  return { kind: 'symbol', latex, atomClass, span: null };
}

export function layOutToken(latex: string, span: SourceSpan, atomClass: SymbolLayout['atomClass'] = 'ordinary'): Row {
  return addStops(span, [{ kind: 'symbol', latex, atomClass, span }]);
}

export function createSuperscript(upper: Row): LayoutNode {
  return { kind: 'scripts', lower: [], upper };
}

export function createTemplateFence(delimiters: Delimiters, content: Row): FenceLayout {
  return { kind: 'fence', delimiters, content, implied: 'none', closeSpan: null };
}

/** Adds round brackets that are not in the text, to show how it is read. */
export function addImpliedBrackets(content: Row): Row {
  return [{ ...createTemplateFence(ROUND_DELIMITERS, content), implied: 'both' }];
}

export function layOutBrackets({ open, close }: Brackets, content: Row, { text }: LayoutContext): Row {
  const delimiters = DELIMITERS_BY_BRACKET.get(text[open.start].normalize('NFKC')) ?? ROUND_DELIMITERS;
  const fence: FenceLayout = {
    kind: 'fence',
    delimiters,
    content,
    implied: close ? 'none' : 'close',
    closeSpan: close,
  };
  return [createStop(open.start), fence, ...(close ? [createStop(close.end)] : [])];
}

/** Lays out a numerator, a denominator, an exponent or a radicand, whose position makes its brackets redundant. */
export function layOutSlot(node: SyntaxNode, context: LayoutContext): Row {
  return context.layOutNode(node.kind === 'group' && node.brackets.close !== null ? node.content : node);
}

export function layOutItems(items: readonly SyntaxNode[], context: LayoutContext): Row {
  return items.flatMap((item, index) => {
    if (index === 0) return context.layOutNode(item);
    const commaSpan = { start: items[index - 1].span.end, end: item.span.start };
    return [...layOutToken(',', commaSpan, 'punctuation'), THIN_SPACE, ...context.layOutNode(item)];
  });
}
