import { evaluateExact } from '@/engine/algebra/exact-value';
import { getPolynomialCoefficients } from '@/engine/algebra/polynomial/coefficients';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createCall, createNegation, createNumber, createPower, E, markChanged } from '@/engine/expression/create';
import { getFactors, getInfinitySign, splitPower } from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions, negateExpression, raiseToPower } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { findEventualSign } from '../eventual-sign';
import { createLimit, createLimitEquation } from '../steps';
import type { LimitSearch } from '../types';

/** Textbooks use L'Hôpital's rule for a quotient such as x^2/e^x, so this method must cost as much as two uses. */
const PRODUCT_COST = 2;

function deriveThroughLogarithm(expression: Expression, search: LimitSearch, cost: number): Derivation | null {
  const sign = search.remainingDepth < cost ? null : findEventualSign(expression, search);
  if (!sign) return null;
  const logarithms = getFactors(expression).map((factor) => {
    const { base, exponent } = splitPower(factor);
    const magnitude = findEventualSign(base, search) === 1 ? base : negateExpression(base);
    return multiplyExpressions(exponent, evaluateExact(createCall('ln', magnitude)));
  });
  const logarithm = addExpressions(...logarithms);
  const exponentLimit = search.deriveLimit(logarithm, cost);
  if (exponentLimit === null || exponentLimit.result.kind === 'undefined') return null;

  const power = raiseToPower(E, exponentLimit.result);
  const result = multiplyExpressions(createNumber(sign), getInfinitySign(power) === 0 ? evaluateExact(power) : power);
  const exponential = createPower(E, markChanged(logarithm));
  return {
    result,
    steps: [
      createStep(
        'limitAsExponential',
        createLimit(sign > 0 ? exponential : createNegation(exponential), search.approach),
      ),
      createStep('limitOfExponent', createLimitEquation(logarithm, search.approach, exponentLimit.result), {
        substeps: exponentLimit.steps,
      }),
      createStep('limitExponentiate', createLimitEquation(expression, search.approach, result)),
    ],
  };
}

/** True when differentiation makes `expression` more complicated, as it does for x^x, e^(1/x)/x and 2^x/3^x. */
function growsUnderDifferentiation(expression: Expression, variable: string): boolean {
  const exponentials = getFactors(expression)
    .map(splitPower)
    .filter(({ exponent }) => containsVariable(exponent, variable));
  if (exponentials.some(({ base }) => containsVariable(base, variable))) return true;
  return (
    expression.kind === 'product' &&
    (exponentials.length > 1 ||
      exponentials.some(({ exponent }) => getPolynomialCoefficients(exponent, variable) === null))
  );
}

/** lim u^v = e^(lim v*ln(u)), for the forms 1^∞, 0^0 and ∞^0 and for products of exponentials. */
export function rewritePowerAsExponential(expression: Expression, search: LimitSearch): Derivation | null {
  return growsUnderDifferentiation(expression, search.approach.variable)
    ? deriveThroughLogarithm(expression, search, 0)
    : null;
}

/** Compares the growth of the factors of a product through the sum of their logarithms. */
export function rewriteProductAsExponential(expression: Expression, search: LimitSearch): Derivation | null {
  return expression.kind === 'product' ? deriveThroughLogarithm(expression, search, PRODUCT_COST) : null;
}
