import { BUILTIN_FUNCTIONS, type BuiltinMetadata } from '@/engine/builtins/functions';

import { getChildNodes, listNodes } from './traverse';
import type { ChainLink, SyntaxNode } from './types';

/** Returns undefined unless `node` is a call of a built-in. */
export function findBuiltinMetadata(node: SyntaxNode): BuiltinMetadata | undefined {
  return node.kind === 'call' && node.callee.role === 'builtin' ? BUILTIN_FUNCTIONS[node.callee.name] : undefined;
}

/** Returns the argument that names the variable of a built-in, such as the `k` of `Σ(k^2,k,1,n)`. */
export function findVariableArgument(node: SyntaxNode): SyntaxNode | undefined {
  const parameterName = findBuiltinMetadata(node)?.parameterNames[1];
  return parameterName === 'variable' || parameterName === 'index' ? getChildNodes(node).at(1) : undefined;
}

/** Returns the argument that the angle mode applies to, such as the `30` of `sin(30)`. */
export function findAngleArgument(node: SyntaxNode): SyntaxNode | undefined {
  return findBuiltinMetadata(node)?.angleConversion === 'argument' ? getChildNodes(node).at(0) : undefined;
}

/** Lists the names of the values in `root`: constants, definitions, parameters and unknowns. */
export function listValueNames(root: SyntaxNode): string[] {
  return listNodes(root).flatMap((node) => (node.kind === 'name' ? [node.name] : []));
}

/** True for a multiplication that is written without an operator. */
export function isImplicitLink({ operatorSpan }: ChainLink<string>): boolean {
  return operatorSpan.start === operatorSpan.end;
}

/** Whether `node` is a list of rows. Any row but the first may still be an empty box. */
export function isMatrixSyntax(node: SyntaxNode): boolean {
  if (node.kind !== 'list' || node.brackets === null || node.items[0].kind !== 'list') return false;
  return node.items.every((item) => item.kind === 'list' || item.kind === 'placeholder');
}
