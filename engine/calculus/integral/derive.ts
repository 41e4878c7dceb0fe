import { evaluateExact } from '@/engine/algebra/exact-value';
import { MathError, UnsolvedError } from '@/engine/derivation/errors';
import type { Derivation, Note } from '@/engine/derivation/types';
import { createLogic, createRelation, ZERO } from '@/engine/expression/create';
import { containsConstant, equalsNumber } from '@/engine/expression/inspect';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { collectDomainConditions } from '@/engine/verify/domain';

import { findAntiderivative } from './find-antiderivative';
import { isNonNegativeOnDomain } from './forms/signs';
import { listDistinct } from './forms/terms';
import type { Integral } from './types';

/** Returns the integrand in normal form. Throws `MathError` when it is undefined everywhere. */
export function normalizeIntegrand(raw: Expression): Expression {
  const integrand = evaluateExact(raw);
  if (integrand.kind === 'undefined' || containsConstant(integrand, 'inf')) throw new MathError('integrandUndefined');
  return integrand;
}

export function createAssumptionNotes(conditions: readonly Expression[]): Note[] {
  if (conditions.length === 0) return [];
  return [{ code: 'integralAssumes', parameters: { conditions: createLogic('and', conditions) } }];
}

/** Lists the conditions on the parameters that `antiderivative` needs and the integrand does not. */
function listParameterConditions(antiderivative: Expression, { integrand, variable }: Integral): Expression[] {
  const givenConditions = collectDomainConditions(integrand);
  const conditions = collectDomainConditions(antiderivative)
    .filter((condition) => !containsVariable(condition, variable))
    .filter((condition) => !givenConditions.some((given) => areIdentical(given, condition)));
  return listDistinct(conditions.map(({ left }) => left)).flatMap((operand) => {
    const matching = conditions.filter(({ left }) => areIdentical(left, operand));
    if (isNonNegativeOnDomain(operand))
      return operand.kind === 'sum' ? [] : matching.filter(({ operator }) => operator === '≠');
    const isStrict = matching.length > 1 && matching.every(({ right }) => equalsNumber(right, 0));
    return isStrict ? [createRelation(operand, '>', ZERO)] : matching;
  });
}

/** Returns a verified antiderivative without the constant of integration. */
export function deriveAntiderivative(raw: Expression, variable: string): Derivation {
  const integral = { integrand: normalizeIntegrand(raw), variable };
  const derivation = findAntiderivative(integral);
  if (derivation === null) throw new UnsolvedError('antiderivativeNotFound');
  return { ...derivation, notes: createAssumptionNotes(listParameterConditions(derivation.result, integral)) };
}
