import { evaluateExact } from '@/engine/algebra/exact-value';
import { findLinearZero } from '@/engine/algebra/polynomial/coefficients';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import {
  createCall,
  createSymbol,
  INFINITY,
  NEGATIVE_INFINITY,
  NEGATIVE_ONE,
  ONE,
  ONE_HALF,
  ZERO,
} from '@/engine/expression/create';
import { containsKind, isCallTo } from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import { replaceOutermost, replaceVariable } from '@/engine/expression/substitute';
import { areIdentical, listSubexpressions } from '@/engine/expression/traverse';
import type { CallNode, Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { isRealValue } from '@/engine/numeric/sign';
import { findRealZeros } from '@/engine/solve/real-zeros';

/** Returns the change of `antiderivative` where `sign(operand)` changes at `zero`, or null when it is not finite. */
function measureJump(
  antiderivative: Expression,
  sign: CallNode,
  zero: Expression,
  variable: string,
): Expression | null {
  const [valueAbove, valueBelow] = [ONE, NEGATIVE_ONE].map((signValue) =>
    replaceOutermost(antiderivative, (node) => (areIdentical(node, sign) ? signValue : null)),
  );
  const jump = evaluateExact(replaceVariable(subtractExpressions(valueAbove, valueBelow), variable, zero));
  return jump.kind === 'undefined' || isRealValue(jump) === false || containsKind(jump, 'approximation') ? null : jump;
}

/** Subtracts a step function, so that the result is continuous at each simple zero of an argument of `sign`. */
export function removeJumps(antiderivative: Expression, variable: string): Expression {
  const signs = listSubexpressions(antiderivative).filter((node) => isCallTo(node, 'sign'));
  const stepFunctions = signs
    .filter((sign) => containsVariable(sign, variable))
    .flatMap((sign) => {
      const [operand] = sign.args;
      const linearZero = findLinearZero(operand, variable);
      const zeros = linearZero ? [linearZero] : findRealZeros(operand, variable, NEGATIVE_INFINITY, INFINITY);
      return (zeros ?? []).map((zero) => {
        const slope = replaceVariable(differentiateExpression(operand, variable), variable, zero);
        const localSign = linearZero
          ? sign
          : multiplyExpressions(
              evaluateExact(createCall('sign', slope)),
              createCall('sign', subtractExpressions(createSymbol(variable), zero)),
            );
        const jump = measureJump(antiderivative, sign, zero, variable);
        return jump === null || localSign.kind === 'undefined' ? ZERO : multiplyExpressions(ONE_HALF, jump, localSign);
      });
    });
  return subtractExpressions(antiderivative, addExpressions(...stepFunctions));
}
