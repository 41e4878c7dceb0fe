import type { CALCULUS_FUNCTIONS } from '@/engine/builtins/functions';
import { deriveDefiniteIntegral } from '@/engine/calculus/definite/derive';
import { deriveDerivative } from '@/engine/calculus/derivative/derive';
import { deriveTaylorPolynomial } from '@/engine/calculus/derivative/taylor';
import { deriveAntiderivative } from '@/engine/calculus/integral/derive';
import { deriveLimit } from '@/engine/calculus/limit/derive';
import { addNestedOperatorRules } from '@/engine/calculus/nested/derive';
import { deriveIteratedOperation } from '@/engine/calculus/series/derive';
import { createValueAnswer } from '@/engine/derivation/create';
import { MathError } from '@/engine/derivation/errors';
import type { Answer, Derivation } from '@/engine/derivation/types';
import { ONE } from '@/engine/expression/create';
import { containsConstant, equalsNumber } from '@/engine/expression/inspect';
import { replaceOutermost } from '@/engine/expression/substitute';
import { areIdentical, getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { keepsItsVariable } from '@/engine/expression/variables';

import { requireScalar } from './collections';
import { createCellwiseHandler, getSymbolName } from './operands';
import type { OperandEvaluator, OperationHandler } from './types';

interface CalculusProblem {
  /** The first argument, as it was written. */
  expression: Expression;
  variable: string;
  /** The arguments after the variable, in normal form. */
  values: readonly Expression[];
}

function evaluateScalars(args: readonly Expression[], evaluator: OperandEvaluator): Expression[] {
  return args.map((argument) => requireScalar(evaluator.evaluateOperand(argument)));
}

function createCalculusHandler(
  operation: (problem: CalculusProblem, evaluator: OperandEvaluator) => Derivation<Answer>,
): OperationHandler {
  return createCellwiseHandler((expression, [symbol, ...otherArguments], evaluator) => {
    // Evaluating `expression` too makes an operand such as `x/0` give `Undefined`.
    const [normalForm, ...values] = evaluateScalars([expression, ...otherArguments], evaluator);
    if (containsConstant(normalForm, 'inf')) throw new MathError('finiteFunctionExpected');
    return operation({ expression, variable: getSymbolName(symbol), values }, evaluator);
  });
}

function computeIntegral(
  { expression, variable, values }: CalculusProblem,
  { context }: OperandEvaluator,
): Derivation<Answer> {
  if (values.length > 0)
    return deriveDefiniteIntegral(
      { integrand: expression, variable, lowerBound: values[0], upperBound: values[1] },
      context,
    );
  const derivation = deriveAntiderivative(expression, variable);
  return { ...derivation, result: { kind: 'antiderivative', value: derivation.result } };
}

function computeLimit({ expression, variable, values: [point, side] }: CalculusProblem): Derivation<Answer> {
  const direction = ([-1, 1] as const).find((candidate) => equalsNumber(side, candidate)) ?? 0;
  return deriveLimit(expression, { variable, point, direction });
}

function createIterationHandler(operation: 'sum' | 'product'): OperationHandler {
  return ({ args: [writtenTerm, index, ...bounds] }, evaluator) => {
    const term = replaceOutermost(writtenTerm, (node) =>
      keepsItsVariable(node) && areIdentical(getChildren(node)[1], index) ? evaluator.reduceOperand(node) : null,
    );
    const [lowerBound, upperBound] = evaluateScalars(bounds, evaluator);
    return deriveIteratedOperation({ operation, term, index: getSymbolName(index), lowerBound, upperBound }, evaluator);
  };
}

export const CALCULUS_HANDLERS: Record<keyof typeof CALCULUS_FUNCTIONS, OperationHandler> = {
  diff: addNestedOperatorRules(
    createCalculusHandler(({ expression, variable, values: [order = ONE] }) =>
      createValueAnswer(deriveDerivative({ expression, variable, order })),
    ),
  ),
  taylor: addNestedOperatorRules(
    createCalculusHandler(({ expression, variable, values: [point, degree] }) =>
      createValueAnswer(deriveTaylorPolynomial({ expression, variable, point }, degree)),
    ),
  ),
  integrate: createCalculusHandler(computeIntegral),
  limit: addNestedOperatorRules(createCalculusHandler(computeLimit)),
  sum: createIterationHandler('sum'),
  product: createIterationHandler('product'),
};
