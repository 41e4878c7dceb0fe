import { createValueAnswer } from '@/engine/derivation/create';
import { MathError } from '@/engine/derivation/errors';
import type { Answer, Derivation } from '@/engine/derivation/types';
import { mapChildren } from '@/engine/expression/traverse';
import type { CallNode, Expression } from '@/engine/expression/types';

import { requireScalar } from './collections';
import type { OperandEvaluator, OperationHandler } from './types';

export function getSymbolName(symbol: Expression): string {
  // A substitution has replaced the variable, as the index does in Σ(solve(x^2=2,x),x,1,3).
  if (symbol.kind !== 'symbol') throw new MathError('variableHasValue');
  return symbol.name;
}

type ScalarOperation = (
  operand: Expression,
  otherArguments: readonly Expression[],
  evaluator: OperandEvaluator,
) => Derivation<Answer>;

/** Builds a handler that applies `operation` to its first argument, or to each cell when that is a vector or a matrix. */
export function createCellwiseHandler(operation: ScalarOperation): OperationHandler {
  return (call: CallNode, evaluator) => {
    const [firstArgument, ...otherArguments] = call.args;
    const operand = evaluator.reduceOperand(firstArgument);
    if (operand.kind !== 'list') return operation(requireScalar(operand), otherArguments, evaluator);
    const result = mapChildren(operand, (cell) =>
      evaluator.reduceOperand({ ...call, args: [cell, ...otherArguments] }),
    );
    return createValueAnswer({ result, steps: [] });
  };
}
