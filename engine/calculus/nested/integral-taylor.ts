import { evaluateExact } from '@/engine/algebra/exact-value';
import { estimateDegree } from '@/engine/algebra/polynomial/degree-bound';
import { deriveTaylorPolynomial } from '@/engine/calculus/derivative/taylor';
import type { TaylorProblem } from '@/engine/calculus/derivative/taylor-terms';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createNumber, createRational, createSum, createSymbol, markChanged, ONE } from '@/engine/expression/create';
import { getInteger, getTerms, isCallTo } from '@/engine/expression/inspect';
import {
  addExpressions,
  multiplyExpressions,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { substituteVariable } from '@/engine/expression/substitute';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { deriveIntegralDerivative } from './integral-derivative';

/** Integrates the integrand's Taylor polynomial, for an integral from the expansion point to the variable. */
export function deriveIntegralTaylorPolynomial(
  { expression, variable, point }: Omit<TaylorProblem, 'degree'>,
  degree: Expression,
): Derivation | null {
  if (!isCallTo(expression, 'integrate') || expression.args.length !== 4 || (getInteger(degree) ?? 0n) < 1n)
    return null;
  const [, , lowerBound, upperBound] = expression.args;
  if (!areIdentical(evaluateExact(lowerBound), point) || !areIdentical(upperBound, createSymbol(variable))) return null;
  const derivative = deriveIntegralDerivative({ expression, variable, order: ONE });
  if (derivative === null) return null;
  const polynomial = deriveTaylorPolynomial(
    { expression: derivative.result, variable, point },
    subtractExpressions(degree, ONE),
  );
  const offset = subtractExpressions(upperBound, point);
  const terms = getTerms(polynomial.result)
    .map(evaluateExact)
    .map((term) => {
      const order = estimateDegree(term, variable);
      const coefficient = substituteVariable(term, variable, addExpressions(point, ONE));
      return multiplyExpressions(
        coefficient,
        createRational(1, order + 1),
        raiseToPower(offset, createNumber(order + 1)),
      );
    });
  const result = createSum(...terms);
  return {
    result,
    steps: [...derivative.steps, ...polynomial.steps, createStep('taylorIntegrateTerms', markChanged(result))],
  };
}
