import { memoizeByNode } from './memoize';
import type { Expression } from './types';

export function getChildren(expression: Expression): readonly Expression[] {
  switch (expression.kind) {
    case 'sum':
      return expression.terms;
    case 'product':
      return expression.factors;
    case 'power':
      return [expression.base, expression.exponent];
    case 'call':
      return expression.args;
    case 'list':
    case 'set':
      return expression.items;
    case 'relation':
      return [expression.left, expression.right];
    case 'logic':
      return expression.operands;
    default:
      return [];
  }
}

/** Replaces each child without simplifying. Returns `expression` itself when no child changes. */
export function mapChildren(
  expression: Expression,
  transform: (child: Expression, index: number) => Expression,
): Expression {
  const previousChildren = getChildren(expression);
  const children = previousChildren.map((child, index) => transform(child, index));
  if (children.every((child, index) => child === previousChildren[index])) return expression;
  switch (expression.kind) {
    case 'sum':
      return { ...expression, terms: children };
    case 'product':
      return { ...expression, factors: children };
    case 'power':
      return { ...expression, base: children[0], exponent: children[1] };
    case 'call':
      return { ...expression, args: children };
    case 'list':
    case 'set':
      return { ...expression, items: children };
    case 'relation':
      return { ...expression, left: children[0], right: children[1] };
    case 'logic':
      return { ...expression, operands: children };
    default:
      return expression;
  }
}

export function containsNode(expression: Expression, predicate: (node: Expression) => boolean): boolean {
  return predicate(expression) || getChildren(expression).some((child) => containsNode(child, predicate));
}

/** Lists the structurally distinct nodes of `expression`, each parent before its children. */
export function listSubexpressions(expression: Expression): Expression[] {
  const nodesByKey = new Map<string, Expression>();
  function visitNode(node: Expression): void {
    const key = getStructuralKey(node);
    if (nodesByKey.has(key)) return;
    nodesByKey.set(key, node);
    getChildren(node).forEach(visitNode);
  }
  visitNode(expression);
  return [...nodesByKey.values()];
}

export const countNodes = memoizeByNode((expression): number =>
  getChildren(expression).reduce((nodeCount, child) => nodeCount + countNodes(child), 1),
);

/** Returns a string that two trees share exactly when they have the same structure, display-only fields aside. */
export const getStructuralKey = memoizeByNode((expression): string => {
  switch (expression.kind) {
    case 'number':
      // Conversion to a power-of-two radix takes linear time.
      return `#${(expression.value.s * expression.value.n).toString(16)}/${expression.value.d.toString(16)}`;
    case 'approximation':
      return `~${expression.midpoint.toFraction()}±${expression.radius.toFraction()}`;
    case 'symbol':
      return `$${expression.name}`;
    case 'constant':
      return `@${expression.name}`;
    case 'call':
      return `${expression.name}:(${joinChildKeys(expression)})`;
    case 'relation':
    case 'logic':
      return `${expression.operator}(${joinChildKeys(expression)})`;
    default:
      return `${expression.kind}(${joinChildKeys(expression)})`;
  }
});

function joinChildKeys(expression: Expression): string {
  return getChildren(expression).map(getStructuralKey).join(',');
}

/** Compares structure, not value: `x+x` and `2*x` are not identical. */
export function areIdentical(left: Expression, right: Expression): boolean {
  return left === right || (left.kind === right.kind && getStructuralKey(left) === getStructuralKey(right));
}

export function listDistinct<Item extends Expression>(expressions: readonly Item[]): Item[] {
  return [...new Map(expressions.map((expression) => [getStructuralKey(expression), expression])).values()];
}
