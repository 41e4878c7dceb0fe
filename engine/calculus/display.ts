import { isRearrangement } from '@/engine/algebra/steps/repeated-lines';
import { createStep } from '@/engine/derivation/create';
import type { DerivationStep } from '@/engine/derivation/types';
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

function getLastSide(line: Expression): Expression {
  return line.kind === 'relation' ? getLastSide(line.right) : line;
}

/** Returns the step that shows `result`, or none when the last of `steps` already ends in it, in any order. */
export function listSimplifySteps(steps: readonly DerivationStep[], result: Expression): DerivationStep[] {
  const lastPart = steps.at(-1)?.line.at(-1);
  const isShown =
    typeof lastPart !== 'object' || !('kind' in lastPart) || isRearrangement(getLastSide(lastPart), result);
  return isShown ? [] : [createStep('simplify', result)];
}
