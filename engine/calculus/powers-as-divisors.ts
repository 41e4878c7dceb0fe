import { createPower, NEGATIVE_ONE } from '@/engine/expression/create';
import { getTerms, hasNegativeCoefficient, isConstantNamed } from '@/engine/expression/inspect';
import { addExpressions, negateExpression } from '@/engine/expression/normal-form';
import { mapChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

/** Writes 2^(-k) as 1/2^k, as textbooks do for every base but e. The result is not in normal form. */
export function writePowersAsDivisors(expression: Expression): Expression {
  const node = mapChildren(expression, writePowersAsDivisors);
  if (node.kind !== 'power' || isConstantNamed(node.base, 'e') || !hasFreeVariables(node.exponent)) return node;
  const terms = getTerms(node.exponent);
  return terms.every(hasNegativeCoefficient)
    ? createPower(createPower(node.base, addExpressions(...terms.map(negateExpression))), NEGATIVE_ONE)
    : node;
}
