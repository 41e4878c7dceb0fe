import { isNameIn } from '@/engine/builtins/functions';

import { listNodes } from './traverse';
import type { Brackets, SyntaxNode } from './types';

export type BracketedNode = Extract<SyntaxNode, { brackets: unknown }> & { readonly brackets: Brackets };

export const CLOSING_BRACKETS = { '(': ')', '[': ']', '{': '}' } as const;

export function isBracketed(node: SyntaxNode): node is BracketedNode {
  return 'brackets' in node && node.brackets !== null;
}

/** `text` is the input that the node was parsed from. */
export function getClosingBracket({ brackets }: BracketedNode, text: string): string {
  const openingBracket = text[brackets.open.start].normalize('NFKC');
  return isNameIn(CLOSING_BRACKETS, openingBracket) ? CLOSING_BRACKETS[openingBracket] : '|';
}

/** Returns the source of `root` in `text` with its open brackets closed, so that more text can follow it. */
export function closeOpenBrackets(root: SyntaxNode, text: string): string {
  const closingBrackets = listNodes(root)
    .filter(isBracketed)
    .filter(({ brackets }) => brackets.close === null)
    .sort((left, right) => right.brackets.open.start - left.brackets.open.start)
    .map((node) => getClosingBracket(node, text));
  return text.slice(root.span.start, root.span.end) + closingBrackets.join('');
}
