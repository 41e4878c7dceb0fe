import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import type { Note } from '@/engine/derivation/types';
import { createLogic, createRelation, createSymbol, ZERO } from '@/engine/expression/create';
import { divideExpressions, negateExpression } from '@/engine/expression/normal-form';
import { areIdentical, listDistinct, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import { compareValues, computeSign } from '@/engine/numeric/sign';

/** Compares `expression` with 0, solved for its unknown when it has only one and is linear in it: `n≠-1`. */
export function createCondition(expression: Expression, operator: '<' | '>' | '≠'): RelationNode {
  const [name, ...otherNames] = getFreeVariables(expression);
  const line = otherNames.length === 0 ? readLinear(expression, name) : null;
  if (line === null || computeSign(line.slope) !== 1) return createRelation(expression, operator, ZERO);
  return createRelation(createSymbol(name), operator, divideExpressions(negateExpression(line.offset), line.slope));
}

/** True when `condition` follows from `other`, as `a>0` does from `a>1`. */
function isWeaker(condition: RelationNode, other: RelationNode): boolean {
  if (condition.operator === '≠' || condition.operator !== other.operator || !areIdentical(condition.left, other.left))
    return false;
  return compareValues(condition.right, other.right) === (condition.operator === '>' ? -1 : 1);
}

export function createAssumptionNotes(conditions: readonly RelationNode[]): Note[] {
  const strongest = conditions.filter((condition) => !conditions.some((other) => isWeaker(condition, other)));
  if (strongest.length === 0) return [];
  return [{ code: 'assumesConditions', parameters: { conditions: createLogic('and', listDistinct(strongest)) } }];
}

export function listAssumedConditions({ code, parameters }: Note): RelationNode[] {
  const conditions = parameters?.conditions;
  if (code !== 'assumesConditions' || typeof conditions !== 'object') return [];
  return listSubexpressions(conditions).filter((node) => node.kind === 'relation');
}

export function listAssumedInequalities(note: Note): RelationNode[] {
  return listAssumedConditions(note).filter(({ operator }) => operator !== '≠');
}

export function listAssumedIntegers({ code, parameters }: Note): Expression[] {
  const bound = parameters?.bound;
  return code === 'assumesIntegerBound' && typeof bound === 'object' ? [bound] : [];
}
