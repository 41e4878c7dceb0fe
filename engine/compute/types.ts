import type { Answer, ComputeContext, Derivation } from '@/engine/derivation/types';
import type { CallNode, Expression } from '@/engine/expression/types';

/** Computes the operands of one operation, and records their steps ahead of the operation's own. */
export interface OperandEvaluator {
  context: ComputeContext;
  /** Replaces each nested operation, such as a derivative, with its value, and leaves the rest as it was written. */
  reduceOperand(operand: Expression): Expression;
  /** Like `reduceOperand`, but throws unless the value is a number or an expression. */
  reduceScalar(operand: Expression): Expression;
  /** Returns the value of `operand` in normal form. */
  evaluateOperand(operand: Expression): Expression;
  /** Returns the value of any expression, and records no step. */
  computeValue(expression: Expression): Expression;
}

export type OperationHandler = (call: CallNode, evaluator: OperandEvaluator) => Derivation<Answer>;
