/** Replaces a relation on `abs`, `floor`, `ceil` or `round` by equivalent relations on its argument. */
import type Fraction from 'fraction.js';

import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createLogic, createNumber, createRelation, ONE_HALF } from '@/engine/expression/create';
import { isCallTo } from '@/engine/expression/inspect';
import { negateExpression } from '@/engine/expression/normal-form';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression, RelationNode, RelationOperator } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import { computeSign } from '@/engine/numeric/sign';
import { collectDomainConditions } from '@/engine/verify/domain';

import { isolateDependentPart } from '../isolate';
import { normalizeSides } from '../prepare';
import { REVERSED_OPERATORS, SATISFYING_SIGNS } from '../relations';
import type { SolveContext } from '../types';

function unwrapAbsoluteValue(operand: Expression, operator: RelationOperator, bound: Expression): Expression | null {
  if (operator === '=' || operator === '≠' || computeSign(bound) !== 1) return null;
  const upperCondition = createRelation(operand, operator, bound);
  return operator === '<' || operator === '<='
    ? createLogic('and', [createRelation(negateExpression(bound), operator, operand), upperCondition])
    : createLogic('or', [
        createRelation(operand, REVERSED_OPERATORS[operator], negateExpression(bound)),
        upperCondition,
      ]);
}

/** Returns the argument at which the rounding function reaches `integer`, and whether it has that value there. */
function findThreshold(
  name: 'floor' | 'ceil' | 'round',
  integer: Fraction,
): { threshold: Expression; isReached: boolean } {
  if (name === 'floor') return { threshold: createNumber(integer), isReached: true };
  if (name === 'ceil') return { threshold: createNumber(integer.sub(1)), isReached: false };
  return { threshold: createNumber(integer.sub(ONE_HALF.value)), isReached: integer.gt(0) };
}

function unwrapRounding(call: Expression, operator: RelationOperator, bound: Expression): Expression | null {
  if (!isCallTo(call, 'floor', 'ceil', 'round') || call.args.length > 1 || bound.kind !== 'number') return null;
  const [operand] = call.args;
  const [lower, upper] = [bound.value.ceil(), bound.value.floor().add(1)].map((integer) =>
    findThreshold(call.name, integer),
  );
  const conditions = {
    '>=': createRelation(lower.threshold, lower.isReached ? '<=' : '<', operand),
    '<': createRelation(operand, lower.isReached ? '<' : '<=', lower.threshold),
    '>': createRelation(operand, upper.isReached ? '>=' : '>', upper.threshold),
    '<=': createRelation(operand, upper.isReached ? '<' : '<=', upper.threshold),
  };
  if (operator === '=') return createLogic('and', [conditions['>='], conditions['<=']]);
  return operator === '≠' ? createLogic('or', [conditions['<'], conditions['>']]) : conditions[operator];
}

/** Returns null unless `raw` compares one such function with a constant. */
export function unwrapIsolatedFunction(raw: RelationNode, context: SolveContext): Derivation | null {
  if (!containsNode(raw, (node) => isCallTo(node, 'abs', 'floor', 'ceil', 'round')) || getFreeVariables(raw).length > 1)
    return null;
  const normalized = normalizeSides(raw);
  const isolation = isolateDependentPart(normalized.result, context);
  if (isolation === null) return null;
  const {
    target,
    value,
    result: { operator },
  } = isolation;
  // The normal form may have cancelled a part that restricts the domain.
  if (collectDomainConditions(target).length < collectDomainConditions(raw).length) return null;
  const isAbsoluteValue = isCallTo(target, 'abs');
  const result = isAbsoluteValue
    ? unwrapAbsoluteValue(target.args[0], operator, value)
    : unwrapRounding(target, operator, value);
  if (result === null) return null;
  const absoluteValueRuleId = SATISFYING_SIGNS[operator].includes(-1)
    ? 'solveAbsoluteValueBelow'
    : 'solveAbsoluteValueAbove';
  return {
    result,
    steps: [
      ...normalized.steps,
      ...isolation.steps,
      createStep(isAbsoluteValue ? absoluteValueRuleId : 'solveUndoRounding', result),
    ],
  };
}
