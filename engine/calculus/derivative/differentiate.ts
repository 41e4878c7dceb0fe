import { normalizeExpression } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';

import { findDerivativeRule, type RuleMatch } from './rules';

/** The rules that produce a derivative. The result and its steps are both read from this tree. */
export interface RuleTree {
  expression: Expression;
  variable: string;
  match: RuleMatch;
  children: readonly RuleTree[];
  derivative: Expression;
}

/** Higher derivatives share subtrees, so each node keeps its latest rule tree while it is reachable. */
const latestRuleTrees = new WeakMap<Expression, RuleTree>();

export function buildRuleTree(expression: Expression, variable: string): RuleTree {
  const latestTree = latestRuleTrees.get(expression);
  if (latestTree?.variable === variable) return latestTree;
  const match = findDerivativeRule(expression, variable);
  const children = match.parts.map((part) => buildRuleTree(part, variable));
  const derivative = normalizeExpression(match.combineDerivatives(children.map((child) => child.derivative)));
  const tree = { expression, variable, match, children, derivative };
  latestRuleTrees.set(expression, tree);
  return tree;
}

/** Takes and returns normal form. Throws `UnsolvedError` when a function in `expression` has no derivative. */
export function differentiateExpression(expression: Expression, variable: string): Expression {
  return buildRuleTree(expression, variable).derivative;
}
