import type { SyntaxNode } from './types';

export function getChildNodes(node: SyntaxNode): readonly SyntaxNode[] {
  switch (node.kind) {
    case 'number':
    case 'vulgarFraction':
    case 'name':
    case 'placeholder':
    case 'invalid':
    case 'differential':
      return [];
    case 'group':
      return [node.content];
    case 'list':
    case 'set':
      return node.items;
    case 'sign':
    case 'postfix':
      return [node.operand];
    case 'power':
      return [node.base, node.exponent];
    case 'polar':
      return [node.modulus, node.angle];
    case 'sum':
    case 'product':
    case 'setOperation':
    case 'relation':
    case 'logic':
      return [node.first, ...node.links.map((link) => link.operand)];
    case 'call':
      return node.args;
    case 'derivative':
      return [node.variable, node.operand];
    case 'assignment':
      return [node.target, node.body];
  }
}

/** Lists `root` and its descendants, each node before its children. */
export function listNodes(root: SyntaxNode): SyntaxNode[] {
  const nodes: SyntaxNode[] = [];
  function visitNode(node: SyntaxNode): void {
    nodes.push(node);
    getChildNodes(node).forEach(visitNode);
  }
  visitNode(root);
  return nodes;
}
