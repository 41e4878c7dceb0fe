import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { isNonNegative } from '@/engine/algebra/non-negative';
import { listDistinct } from '@/engine/algebra/patterns/terms';
import type { Note } from '@/engine/derivation/types';
import { createLogic, createRelation, ZERO } from '@/engine/expression/create';
import { equalsNumber, getTerms, hasNegativeCoefficient, isCallTo } from '@/engine/expression/inspect';
import { negateExpression, subtractExpressions } from '@/engine/expression/normal-form';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression, RelationOperator } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';
import { collectDomainConditions } from '@/engine/verify/domain';

import type { Integral } from './types';

/** Lists factors whose zeros together are the zeros of `expression`. */
export function listVanishingFactors(expression: Expression): Expression[] {
  if (!hasFreeVariables(expression)) return [];
  if (expression.kind === 'product') return expression.factors.flatMap(listVanishingFactors);
  if (expression.kind === 'power') return listVanishingFactors(expression.base);
  return isCallTo(expression, 'abs') ? listVanishingFactors(expression.args[0]) : [expression];
}

/** Compares `expression` with 0, with its numeric term on the right: `n≠-1`. */
export function createCondition(expression: Expression, operator: RelationOperator): Expression {
  const offset = getTerms(expression).find((term) => term.kind === 'number') ?? ZERO;
  const isReadable = !hasNegativeCoefficient(getTerms(expression)[0]);
  return isReadable
    ? createRelation(subtractExpressions(expression, offset), operator, negateExpression(offset))
    : createRelation(expression, operator, ZERO);
}

/** Lists the conditions on the parameters that `antiderivative` needs and the integrand does not. */
export function listParameterConditions(antiderivative: Expression, { integrand, variable }: Integral): Expression[] {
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
  return listDistinct([
    ...positiveOperands.map((operand) => createCondition(operand, '>')),
    ...nonZeroOperands.map((operand) => createCondition(operand, '≠')),
  ]);
}

export function createAssumptionNotes(conditions: readonly Expression[]): Note[] {
  if (conditions.length === 0) return [];
  return [{ code: 'integralAssumes', parameters: { conditions: createLogic('and', conditions) } }];
}
