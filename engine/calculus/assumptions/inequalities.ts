import { findInteriorPoint, sortInteriorPoints } from '@/engine/calculus/definite/interval';
import type { Bounds } from '@/engine/calculus/definite/types';
import { subtractExpressions } from '@/engine/expression/normal-form';
import { replaceVariable } from '@/engine/expression/substitute';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { computeSign } from '@/engine/numeric/sign';
import { findRealZeros } from '@/engine/solve/real-zeros';

/** Returns an expression that is positive exactly where `inequality` holds. */
export function computeMargin({ left, operator, right }: RelationNode): Expression {
  return operator === '>' ? subtractExpressions(left, right) : subtractExpressions(right, left);
}

export function isSatisfiedInside(inequality: RelationNode, variable: string, bounds: Bounds): boolean {
  const margin = computeMargin(inequality);
  if (computeSign(replaceVariable(margin, variable, findInteriorPoint(bounds))) !== 1) return false;
  const zeros = findRealZeros(margin, variable, bounds.lowerBound, bounds.upperBound);
  return zeros !== null && sortInteriorPoints(zeros, bounds).length === 0;
}
