import { evaluateExact } from '@/engine/algebra/exact-value';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { isFreeOfJumps } from '@/engine/calculus/continuity';
import { deriveLimit } from '@/engine/calculus/limit/derive';
import { createLimit } from '@/engine/calculus/limit/steps';
import { isSmooth } from '@/engine/calculus/smoothness';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createEquation, createQuotient, createSymbol, markChanged, ONE, UNDEFINED } from '@/engine/expression/create';
import { equalsNumber, getInfinitySign } from '@/engine/expression/inspect';
import { subtractExpressions } from '@/engine/expression/normal-form';
import { replaceVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import { type DerivativeProblem, deriveDerivative } from './derive';

const NO_DERIVATIVE: Derivation = { result: UNDEFINED, steps: [] };

/** f'(a) = lim (f(x)-f(a))/(x-a), for a point at which the general derivative does not apply, such as a corner. */
function deriveFromDefinition(problem: DerivativeProblem, point: Expression): Derivation {
  const { variable } = problem;
  const previousOrder = { ...problem, order: subtractExpressions(problem.order, ONE) };
  const previousValue = deriveDerivativeAtPoint(previousOrder, point).result;
  if (previousValue.kind === 'undefined') return NO_DERIVATIVE;
  const difference = subtractExpressions(
    evaluateExact(deriveDerivative(previousOrder).result),
    evaluateExact(previousValue),
  );
  const quotient = createQuotient(difference, subtractExpressions(createSymbol(variable), point));
  const approach = { variable, point, direction: 0 } as const;
  const { result: answer, steps } = deriveLimit(quotient, approach);
  const result = answer.kind === 'value' && getInfinitySign(answer.value) === 0 ? answer.value : UNDEFINED;
  return { result, steps: [createStep('derivativeByDefinition', createLimit(quotient, approach)), ...steps] };
}

export function deriveDerivativeAtPoint(problem: DerivativeProblem, point: Expression): Derivation {
  const { expression, variable, order } = problem;
  const functionValue = evaluateExact(replaceVariable(expression, variable, point));
  if (functionValue.kind === 'undefined' || equalsNumber(order, 0)) return { result: functionValue, steps: [] };

  const derivative = deriveDerivative(problem);
  const value = evaluateExact(replaceVariable(derivative.result, variable, point));
  const normalForm = evaluateExact(expression);
  const isRegularPoint =
    value.kind !== 'undefined' && isSmooth(normalForm, variable) && isFreeOfJumps(normalForm, variable, point);
  if (!isRegularPoint && !hasFreeVariables(point)) return deriveFromDefinition(problem, point);

  const result = simplifyExpression(value);
  const substituted = replaceVariable(derivative.result, variable, markChanged(point));
  const parameters = { substitution: createEquation(createSymbol(variable), point) };
  const step = createStep('substituteValue', createEquation(substituted, result), { parameters });
  return { result, steps: substituted === derivative.result ? derivative.steps : [...derivative.steps, step] };
}
