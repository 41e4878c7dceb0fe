import { evaluateExact } from '@/engine/algebra/exact-value';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { continueDerivation } from '@/engine/algebra/steps/derivation';
import { type DerivativeProblem, deriveDerivative } from '@/engine/calculus/derivative/derive';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { createDerivative } from '@/engine/calculus/derivative/steps';
import { listSimplifySteps } from '@/engine/calculus/steps';
import { isFiniteValue } from '@/engine/calculus/values';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import {
  createEquation,
  createNegation,
  createProduct,
  createRational,
  createSum,
  INFINITY,
  markChanged,
  NEGATIVE_INFINITY,
  ONE,
} from '@/engine/expression/create';
import { equalsNumber, getInteger } from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import { replaceVariable } from '@/engine/expression/substitute';
import type { CallNode, Expression } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';
import { compareValues, isRealValue } from '@/engine/numeric/sign';

import { type IntegralFunction, isIntegrandFiniteAt, readIntegralFunction } from './integral-function';
import { listSingularPoints } from './singular-points';

const SAMPLE_VALUES = [1, 3, 11, -1, -11].map((numerator) => createRational(numerator, 2));

/** True when the integrand is bounded between the bounds for `variable` = `value`. */
function isProperAt(integral: CallNode, variable: string, value: Expression): boolean {
  const [integrand, symbol, ...bounds] = integral.args;
  const ends = bounds.map((bound) => evaluateExact(replaceVariable(bound, variable, value)));
  if (symbol.kind !== 'symbol' || ends.some((end) => !isFiniteValue(end) || isRealValue(end) === false)) return false;
  const [lowerBound, upperBound] = ends.some(hasFreeVariables)
    ? [NEGATIVE_INFINITY, INFINITY]
    : ends.sort((left, right) => compareValues(left, right) ?? 0);
  const points = listSingularPoints({ integrand, variable: symbol.name, lowerBound, upperBound });
  return points?.every((point) => isIntegrandFiniteAt(integral, point)) ?? false;
}

/** d/dx of the integral of f from a(x) to b(x) is f(b)*b' - f(a)*a'. */
function differentiateIntegral(integral: CallNode, variable: string): Derivation | null {
  const [integrand, symbol, lowerBound, upperBound] = integral.args;
  if (symbol.kind !== 'symbol' || !SAMPLE_VALUES.some((value) => isProperAt(integral, variable, value))) return null;
  const terms = [upperBound, lowerBound].flatMap((bound, index) => {
    if (!containsVariable(bound, variable)) return [];
    const value = replaceVariable(integrand, symbol.name, bound);
    const slope = differentiateExpression(evaluateExact(bound), variable);
    const term = equalsNumber(slope, 1) ? value : createProduct(value, slope);
    return index === 0 ? term : createNegation(term);
  });
  if (terms.length === 0) return null;
  const line = createEquation(createDerivative(integral, variable), markChanged(createSum(...terms)));
  return { result: evaluateExact(createSum(...terms)), steps: [createStep('derivativeOfIntegral', line)] };
}

export function differentiateIntegralFunction(
  { integral, coefficient, remainder }: IntegralFunction,
  variable: string,
): Derivation | null {
  const derivation = containsVariable(coefficient, variable) ? null : differentiateIntegral(integral, variable);
  return (
    derivation && {
      ...derivation,
      result: addExpressions(
        multiplyExpressions(coefficient, derivation.result),
        differentiateExpression(remainder, variable),
      ),
    }
  );
}

export function deriveIntegralDerivative({ expression, variable, order }: DerivativeProblem): Derivation | null {
  const integralFunction = (getInteger(order) ?? 0n) > 0n ? readIntegralFunction(expression, variable) : null;
  const first = integralFunction && differentiateIntegralFunction(integralFunction, variable);
  if (first === null) return null;
  return continueDerivation(first, (derivative) => {
    if (!equalsNumber(order, 1))
      return deriveDerivative({ expression: derivative, variable, order: subtractExpressions(order, ONE) });
    const result = simplifyExpression(derivative);
    return { result, steps: listSimplifySteps(first.steps, result) };
  });
}
