import { reduceFactorials } from '@/engine/calculus/factorials';
import type { Derivation } from '@/engine/derivation/types';
import { E, markChanged, ONE, PI, TWO } from '@/engine/expression/create';
import { getInfinitySign, isCallTo } from '@/engine/expression/inspect';
import { multiplyExpressions, negateExpression, raiseToPower, takeSquareRoot } from '@/engine/expression/normal-form';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { replaceEquivalentFactors } from '../equivalent-factors';
import { continueWithRewrite } from '../steps';
import type { LimitSearch } from '../types';

/** n! ~ sqrt(2*pi*n)*n^n*e^(-n) */
function applyStirlingFormula(factor: Expression, search: LimitSearch): Expression | null {
  if (!isCallTo(factor, 'factorial')) return null;
  const [n] = factor.args;
  if (getInfinitySign(search.findValue(n) ?? ONE) !== 1) return null;
  return multiplyExpressions(
    takeSquareRoot(multiplyExpressions(TWO, PI, n)),
    raiseToPower(n, n),
    raiseToPower(E, negateExpression(n)),
  );
}

/** Cancels factorials against each other, or else replaces them by Stirling's formula. */
export function removeFactorials(expression: Expression, search: LimitSearch): Derivation | null {
  if (!containsNode(expression, (node) => isCallTo(node, 'factorial', 'nCr', 'nPr'))) return null;
  return (
    continueWithRewrite(expression, search, {
      ruleId: 'limitCancelFactorials',
      rewritten: markChanged(reduceFactorials(expression)),
    }) ??
    continueWithRewrite(expression, search, {
      ruleId: 'stirlingFormula',
      rewritten: replaceEquivalentFactors(expression, search, (factor) => applyStirlingFormula(factor, search)),
    })
  );
}
