import { createValueAnswer } from '@/engine/derivation/create';
import type { Answer, Derivation } from '@/engine/derivation/types';
import { mapChildren } from '@/engine/expression/traverse';
import type { CallNode, Expression } from '@/engine/expression/types';

import { requireScalar } from './collections';
import type { OperandEvaluator, OperationHandler } from './types';

export function getSymbolName(symbol: Expression): string {
  if (symbol.kind !== 'symbol') throw new TypeError(`symbol must have kind "symbol", received "${symbol.kind}"`);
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
