import { derivePolar } from '@/engine/algebra/derive';
import {
  type BuiltinName,
  INTEGER_FUNCTIONS,
  isNameIn,
  MATRIX_FUNCTIONS,
  SET_FUNCTIONS,
  STATISTICS_FUNCTIONS,
} from '@/engine/builtins/functions';
import { createValueAnswer } from '@/engine/derivation/create';
import type { Answer, Derivation } from '@/engine/derivation/types';
import { deriveDiscreteCall } from '@/engine/discrete/derive';
import { mapChildren } from '@/engine/expression/traverse';
import type { CallNode } from '@/engine/expression/types';
import { deriveMatrixCall } from '@/engine/matrix/derive';

import { ALGEBRA_HANDLERS } from './algebra-handlers';
import { CALCULUS_HANDLERS } from './calculus-handlers';
import { requireScalar } from './collections';
import type { OperandEvaluator, OperationHandler } from './types';

function computeMatrixCall(call: CallNode, { evaluateOperand, context }: OperandEvaluator): Derivation<Answer> {
  return createValueAnswer(deriveMatrixCall({ ...call, args: call.args.map(evaluateOperand) }, context));
}

function computeDiscreteCall(call: CallNode, { evaluateOperand }: OperandEvaluator): Derivation<Answer> {
  // The remainder of a power is found by repeated squaring, so the power itself stays unevaluated.
  const args = call.args.map((operand, index) =>
    call.name === 'mod' && index === 0 && operand.kind === 'power'
      ? mapChildren(operand, (child) => requireScalar(evaluateOperand(child)))
      : evaluateOperand(operand),
  );
  return deriveDiscreteCall({ ...call, args });
}

function computePolarForm(call: CallNode, { evaluateOperand }: OperandEvaluator): Derivation<Answer> {
  return derivePolar(requireScalar(evaluateOperand(call.args[0])));
}

/** Returns null for a scalar function such as `sin`, which is evaluated with the expression around it. */
export function findOperationHandler(name: BuiltinName): OperationHandler | null {
  if (isNameIn(ALGEBRA_HANDLERS, name)) return ALGEBRA_HANDLERS[name];
  if (isNameIn(CALCULUS_HANDLERS, name)) return CALCULUS_HANDLERS[name];
  if (isNameIn(MATRIX_FUNCTIONS, name)) return computeMatrixCall;
  if ([SET_FUNCTIONS, INTEGER_FUNCTIONS, STATISTICS_FUNCTIONS].some((table) => isNameIn(table, name)))
    return computeDiscreteCall;
  return name === 'polar' ? computePolarForm : null;
}
