import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { evaluateFiniteValue } from '@/engine/calculus/values';
import { createNumber, createSymbol } from '@/engine/expression/create';
import {
  divideExpressions,
  multiplyExpressions,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { replaceVariable } from '@/engine/expression/substitute';
import { countNodes } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { differentiateExpression } from './differentiate';

const MAX_DERIVATIVE_NODE_COUNT = 1500;

export interface TaylorProblem {
  expression: Expression;
  variable: string;
  point: Expression;
  degree: number;
}

export interface TaylorTerm {
  derivative: Expression;
  derivativeValue: Expression;
  term: Expression;
}

export function createTaylorTerm(
  coefficient: Expression,
  order: number,
  { variable, point }: TaylorProblem,
): Expression {
  return multiplyExpressions(
    coefficient,
    raiseToPower(subtractExpressions(createSymbol(variable), point), createNumber(order)),
  );
}

/** Yields f^(k)(a)/k!*(x-a)^k for k from 0. Stops early at a derivative that is undefined at `point` or too large. */
export function* generateTaylorTerms(problem: TaylorProblem): Generator<TaylorTerm> {
  const { expression, variable, point, degree } = problem;
  let derivative = expression;
  let factorial = 1n;
  for (let order = 0; order <= degree; order += 1) {
    if (order > 0) {
      if (countNodes(derivative) > MAX_DERIVATIVE_NODE_COUNT) return;
      // Expanding collects like terms, without which each derivative is several times larger than the last.
      derivative = expandExpression(differentiateExpression(derivative, variable));
      factorial *= BigInt(order);
    }
    const derivativeValue = evaluateFiniteValue(replaceVariable(derivative, variable, point));
    if (derivativeValue === null) return;
    yield {
      derivative,
      derivativeValue,
      term: createTaylorTerm(divideExpressions(derivativeValue, createNumber(factorial)), order, problem),
    };
  }
}
