import { isNameIn } from '@/engine/builtins/functions';
import { E } from '@/engine/expression/create';
import { containsConstant, getTerms, isCallTo, isConstantNamed } from '@/engine/expression/inspect';
import { multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { splitConstantFactor } from '@/engine/expression/split';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import type { Expression, PowerNode } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { evaluateExact } from './exact-value';
import { takeLogarithm } from './logarithms';
import { isNonNegativeOnDomain } from './signs';
import { FORWARD_FUNCTIONS } from './trigonometry/ratios';

/** Applies `ln(b^k) = k*ln(b)` for a non-negative `b`, and `e^(k*ln(b)) = b^k` for a constant `k`. */
function cancelLogarithm(node: Expression, variable: string): Expression | null {
  if (!containsVariable(node, variable)) return null;
  if (isCallTo(node, 'ln') && node.args[0].kind === 'power' && !containsConstant(node, 'i')) {
    const { base, exponent } = node.args[0];
    const isValid = isNonNegativeOnDomain(base) || (exponent.kind === 'number' && exponent.value.n % 2n === 1n);
    return isValid ? multiplyExpressions(exponent, takeLogarithm(base)) : null;
  }
  if (node.kind !== 'power' || !isConstantNamed(node.base, 'e')) return null;
  const powers = getTerms(node.exponent).map((term) => {
    const { constant, dependent } = splitConstantFactor(term, variable);
    return isCallTo(dependent, 'ln') ? raiseToPower(dependent.args[0], constant) : raiseToPower(E, term);
  });
  return multiplyExpressions(...powers);
}

/** Simplifies each function of its own inverse, as in `ln(e^x)` and `cos(2*asin(x))`. */
export function simplifyCompositions(expression: Expression, variable: string): Expression {
  return evaluateExact(rewriteBottomUp(expression, (node) => cancelLogarithm(node, variable)));
}

export function isExponential(node: Expression, variable: string): node is PowerNode {
  return node.kind === 'power' && !containsVariable(node.base, variable) && containsVariable(node.exponent, variable);
}

export function isInverseFunctionCall(node: Expression): boolean {
  return node.kind === 'call' && (node.name === 'ln' || isNameIn(FORWARD_FUNCTIONS, node.name));
}
