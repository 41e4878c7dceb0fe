import { evaluateExact } from '@/engine/algebra/exact-value';
import { decideZero } from '@/engine/algebra/zero-test';
import { isNameIn, TRIGONOMETRY_FUNCTIONS } from '@/engine/builtins/functions';
import { createQuotient, createSum, ONE_HALF } from '@/engine/expression/create';
import { replaceVariable } from '@/engine/expression/substitute';
import { listSubexpressions } from '@/engine/expression/traverse';
import type { CallNode, Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { isProvenNonInteger } from './values';

const CONTINUOUS_FUNCTIONS = ['ln', 'log', 'abs', 'min', 'max', 're', 'im', 'conj'];

/** True when the function of `call` has no jump at the finite values in `call.args`. It may have a pole there. */
export function hasNoJumpAtArguments({ name, args }: CallNode): boolean {
  switch (name) {
    case 'floor':
    case 'ceil':
      return isProvenNonInteger(args[0]);
    case 'round':
      return args.length === 1 && isProvenNonInteger(createSum(args[0], ONE_HALF));
    case 'mod':
      return isProvenNonInteger(createQuotient(args[0], args[1]));
    case 'sign':
    case 'acot':
      return decideZero(evaluateExact(args[0])) === false;
    default:
      return isNameIn(TRIGONOMETRY_FUNCTIONS, name) || CONTINUOUS_FUNCTIONS.includes(name);
  }
}

export function isFreeOfJumps(expression: Expression, variable: string, point: Expression): boolean {
  return listSubexpressions(expression)
    .filter((node) => node.kind === 'call')
    .filter((call) => containsVariable(call, variable))
    .every((call) =>
      hasNoJumpAtArguments({ ...call, args: call.args.map((argument) => replaceVariable(argument, variable, point)) }),
    );
}
