import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { createLogic, createRelation, ZERO } from '@/engine/expression/create';
import {
  equalsNumber,
  getFactors,
  getTerms,
  hasNegativeCoefficient,
  isStructurallyPositive,
  splitCoefficient,
  splitPower,
} from '@/engine/expression/inspect';
import { subtractExpressions } from '@/engine/expression/normal-form';
import { partitionFactors, splitQuotient } from '@/engine/expression/split';
import { areIdentical, listDistinct } from '@/engine/expression/traverse';
import type { Expression, RelationNode, RelationOperator } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import { decideSign } from './decisions';
import { REVERSED_OPERATORS } from './relations';

/** Returns `value operator bound` as an assumption, unless `value` has no parameter. */
export function listAssumptions(
  value: Expression,
  operator: RelationOperator,
  bound: Expression = ZERO,
): RelationNode[] {
  if (!hasFreeVariables(value) || decideSign(subtractExpressions(value, bound)) !== null) return [];
  if (operator !== '≠') return [createRelation(value, operator, bound)];
  const factors = getFactors(splitQuotient(factorOutCommonFactor(value)).numerator);
  const bases = factors.map((factor) => splitPower(factor).base).filter(hasFreeVariables);
  return bases.map((base) => createRelation(base, '≠', ZERO));
}

/** Writes `y-2 ≠ 0` as `y ≠ 2`, and `T/(2*pi) >= 0` as `T >= 0`. */
function simplifyAssumption(assumption: RelationNode): RelationNode {
  if (!equalsNumber(assumption.right, 0)) return assumption;
  const { coefficient, rest } = splitCoefficient(factorOutCommonFactor(assumption.left));
  const operator = coefficient.lt(0) ? REVERSED_OPERATORS[assumption.operator] : assumption.operator;
  const [, left] = partitionFactors(rest, isStructurallyPositive);
  const positiveTerm = getTerms(left).find((term) => !hasNegativeCoefficient(term));
  if (getTerms(left).length !== 2 || positiveTerm === undefined) return createRelation(left, operator, ZERO);
  return createRelation(positiveTerm, operator, subtractExpressions(positiveTerm, left));
}

/** Joins `assumptions`, without those that a strict inequality between the same sides implies. */
export function joinAssumptions(assumptions: readonly RelationNode[]): Expression {
  const simplified = assumptions.map(simplifyAssumption);
  const isImplied = (assumption: RelationNode) =>
    (assumption.operator === '≠' || assumption.operator === '>=') &&
    simplified.some((other) => areIdentical(other, { ...assumption, operator: '>' }));
  return createLogic('and', listDistinct(simplified.filter((assumption) => !isImplied(assumption))));
}
