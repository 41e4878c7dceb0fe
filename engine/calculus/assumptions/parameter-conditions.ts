import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { isNonNegative } from '@/engine/algebra/non-negative';
import type { Integral } from '@/engine/calculus/integral/types';
import { listVanishingFactors } from '@/engine/calculus/vanishing-factors';
import { equalsNumber } from '@/engine/expression/inspect';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';
import { collectDomainConditions } from '@/engine/verify/domain';

import { createCondition } from './notes';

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
