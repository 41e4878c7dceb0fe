import { createCall, ONE_HALF } from '@/engine/expression/create';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { multiplyEachTerm } from '@/engine/expression/operations';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

/** Writes the other piecewise functions in `abs` and `floor`, exactly except at their jumps. */
export function convertToAbsAndFloor(expression: Expression, variable: string): Expression {
  return rewriteBottomUp(expression, (node) => {
    if (node.kind !== 'call' || !containsVariable(node, variable)) return null;
    const [first, second] = node.args;
    switch (node.name) {
      case 'ceil':
        return negateExpression(createCall('floor', negateExpression(first)));
      case 'round':
        return node.args.length === 1 ? createCall('floor', addExpressions(first, ONE_HALF)) : null;
      case 'mod':
        return subtractExpressions(
          first,
          multiplyExpressions(second, createCall('floor', divideExpressions(first, second))),
        );
      case 'min':
      case 'max':
        return node.args.reduce((left, right) => {
          const distance = createCall('abs', subtractExpressions(left, right));
          return multiplyEachTerm(
            addExpressions(left, right, node.name === 'max' ? distance : negateExpression(distance)),
            ONE_HALF,
          );
        });
      default:
        return null;
    }
  });
}
