import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { isNonNegative } from '@/engine/algebra/non-negative';
import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import type { Note } from '@/engine/derivation/types';
import { createLogic, createRelation, createSymbol, ZERO } from '@/engine/expression/create';
import { equalsNumber, isCallTo } from '@/engine/expression/inspect';
import { divideExpressions, negateExpression } from '@/engine/expression/normal-form';
import { areIdentical, listDistinct } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable, getFreeVariables, hasFreeVariables } from '@/engine/expression/variables';
import { compareValues, computeSign } from '@/engine/numeric/sign';
import { collectDomainConditions } from '@/engine/verify/domain';

import type { Integral } from './types';

/** Lists factors whose zeros together are the zeros of `expression`. */
export function listVanishingFactors(expression: Expression): Expression[] {
  if (!hasFreeVariables(expression)) return [];
  if (expression.kind === 'product') return expression.factors.flatMap(listVanishingFactors);
  if (expression.kind === 'power') return listVanishingFactors(expression.base);
  return isCallTo(expression, 'abs') ? listVanishingFactors(expression.args[0]) : [expression];
}

/** Compares `expression` with 0, solved for its unknown when it has only one and is linear in it: `n≠-1`. */
export function createCondition(expression: Expression, operator: '<' | '>' | '≠'): RelationNode {
  const [name, ...otherNames] = getFreeVariables(expression);
  const line = otherNames.length === 0 ? readLinear(expression, name) : null;
  if (line === null || computeSign(line.slope) !== 1) return createRelation(expression, operator, ZERO);
  return createRelation(createSymbol(name), operator, divideExpressions(negateExpression(line.offset), line.slope));
}

/** Lists the conditions on the parameters that `antiderivative` needs and the integrand does not. */
export function listParameterConditions(antiderivative: Expression, { integrand, variable }: Integral): RelationNode[] {
  const givenConditions = collectDomainConditions(integrand);
  const conditions = collectDomainConditions(antiderivative)
    .filter((condition) => !containsVariable(condition, variable) && equalsNumber(condition.right, 0))
    .filter((condition) => !givenConditions.some((given) => areIdentical(given, condition)));
  const positiveOperands = conditions
    .filter(({ left, operator }) => operator !== '≠' && !isNonNegative(left))
    .map(({ left }) => left);
  const nonZeroOperands = conditions
    .filter(
      ({ left, operator }) => operator !== '>=' && !positiveOperands.some((operand) => areIdentical(operand, left)),
    )
    .flatMap(({ left }) => listVanishingFactors(factorOutCommonFactor(left)))
    .filter((operand) => !(operand.kind === 'sum' && isNonNegative(operand) && !operand.terms.every(hasFreeVariables)));
  return [
    ...positiveOperands.map((operand) => createCondition(operand, '>')),
    ...nonZeroOperands.map((operand) => createCondition(operand, '≠')),
  ];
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
  return [{ code: 'integralAssumes', parameters: { conditions: createLogic('and', listDistinct(strongest)) } }];
}
