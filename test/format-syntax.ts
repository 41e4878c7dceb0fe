import type { SyntaxNode } from '@/engine/syntax/types';

/** Prints the reading of `node`: every operation is in brackets, typed groups are not, and `?` marks an undefined name. */
export function formatSyntax(node: SyntaxNode): string {
  switch (node.kind) {
    case 'number':
      return node.literal;
    case 'vulgarFraction':
      return `(${node.numerator} / ${node.denominator})`;
    case 'name':
      return node.role === 'undefined' ? `?${node.name}` : node.name;
    case 'placeholder':
      return '▢';
    case 'invalid':
      return '�';
    case 'group':
      return formatSyntax(node.content);
    case 'list':
      return `[${node.items.map(formatSyntax).join(', ')}]`;
    case 'set':
      return `{${node.items.map(formatSyntax).join(', ')}}`;
    case 'sign':
      return `(${node.operator}${formatSyntax(node.operand)})`;
    case 'postfix':
      return `(${formatSyntax(node.operand)} ${node.operator})`;
    case 'power':
      return `(${formatSyntax(node.base)} ^ ${formatSyntax(node.exponent)})`;
    case 'polar':
      return `(${formatSyntax(node.modulus)} ∠ ${formatSyntax(node.angle)})`;
    case 'call': {
      const name = (node.callee.role === 'undefined' ? '?' : '') + node.callee.name + "'".repeat(node.primeCount);
      return `${name}(${node.args.map(formatSyntax).join(', ')}${node.direction?.sign ?? ''})`;
    }
    case 'derivative':
      return `diff(${formatSyntax(node.operand)}, ${formatSyntax(node.variable)}, ${node.order})`;
    case 'differential':
      return '1';
    case 'assignment':
      return `${node.name}[${node.params.join(', ')}] := ${formatSyntax(node.body)}`;
    default:
      return `(${formatSyntax(node.first)}${node.links.map((link) => ` ${link.operator} ${formatSyntax(link.operand)}`).join('')})`;
  }
}
