import {
  deriveExpanded,
  deriveFactored,
  derivePartialFractions,
  deriveSimplified,
  deriveValue,
} from '@/engine/algebra/derive';
import { ALGEBRA_FUNCTIONS, CALCULUS_FUNCTIONS, isNameIn } from '@/engine/builtins/functions';
import { deriveDerivativeAtPoint } from '@/engine/calculus/derivative/at-point';
import { createStep, createValueAnswer } from '@/engine/derivation/create';
import type { Answer, Derivation } from '@/engine/derivation/types';
import { createEquation, markChanged, ONE } from '@/engine/expression/create';
import { containsKind, isCallTo } from '@/engine/expression/inspect';
import { replaceOutermost, replaceVariable } from '@/engine/expression/substitute';
import { getChildren } from '@/engine/expression/traverse';
import type { CallNode, Expression } from '@/engine/expression/types';
import { getBoundVariable, hasFreeVariables } from '@/engine/expression/variables';
import { derivePrimeFactors } from '@/engine/discrete/factorization';

import { requireScalar } from './collections';
import { createCellwiseHandler, getSymbolName } from './operands';
import { isCollection, isStatement } from './predicates';
import { computeStatement } from './statements';
import type { OperandEvaluator, OperationHandler } from './types';

function computeFactors(operand: Expression, { evaluateOperand }: OperandEvaluator): Derivation {
  const value = hasFreeVariables(operand) ? operand : evaluateOperand(operand);
  return value.kind === 'number' ? derivePrimeFactors(value) : deriveFactored(operand);
}

/** An operator goes first when it needs the variable as an unknown, or could capture an unknown of `value`. */
function precedesSubstitution(node: Expression, value: Expression): boolean {
  const isOperator =
    node.kind === 'call' && (isNameIn(CALCULUS_FUNCTIONS, node.name) || isNameIn(ALGEBRA_FUNCTIONS, node.name));
  return isOperator && (getBoundVariable(node) === null || hasFreeVariables(value));
}

function computeSubstitution(
  { args: [operand, symbol, valueArgument] }: CallNode,
  evaluator: OperandEvaluator,
): Derivation<Answer> {
  const variable = getSymbolName(symbol);
  const value = evaluator.evaluateOperand(valueArgument);
  if (isCallTo(operand, 'diff') && getSymbolName(operand.args[1]) === variable && !containsKind(operand, 'list')) {
    const [expression, , order = ONE] = operand.args;
    return createValueAnswer(
      deriveDerivativeAtPoint(
        { expression: evaluator.reduceScalar(expression), variable, order: evaluator.evaluateOperand(order) },
        requireScalar(value),
      ),
    );
  }
  const prepared = replaceOutermost(operand, (node) =>
    precedesSubstitution(node, value) ? evaluator.reduceOperand(node) : null,
  );
  const substituted = replaceVariable(prepared, variable, value);
  if (isStatement(substituted)) return computeStatement(substituted, [], evaluator);
  const reduced = evaluator.reduceOperand(substituted);
  const derivation = isCollection(reduced)
    ? { result: evaluator.evaluateOperand(reduced), steps: [] }
    : deriveValue(reduced);
  const line = reduced === substituted ? replaceVariable(prepared, variable, markChanged(value)) : reduced;
  const step = createStep('substituteValue', line, { parameters: { substitution: createEquation(symbol, value) } });
  return createValueAnswer({ ...derivation, steps: [step, ...derivation.steps] });
}

export const ALGEBRA_HANDLERS: Record<keyof typeof ALGEBRA_FUNCTIONS, OperationHandler> = {
  simplify: createCellwiseHandler((operand) => createValueAnswer(deriveSimplified(operand))),
  expand: createCellwiseHandler((operand, _, { context }) => createValueAnswer(deriveExpanded(operand, context))),
  factor: createCellwiseHandler((operand, _, evaluator) => createValueAnswer(computeFactors(operand, evaluator))),
  apart: createCellwiseHandler((operand, [symbol]) =>
    createValueAnswer(derivePartialFractions(operand, getSymbolName(symbol))),
  ),
  solve: ({ args: [equations, symbols] }, evaluator) =>
    computeStatement(equations, getChildren(symbols).map(getSymbolName), evaluator),
  subs: computeSubstitution,
};
