/** Derivatives and limits of a function that an integral with a variable bound defines. */
import { evaluateExact } from '@/engine/algebra/exact-value';
import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import { deriveLimit } from '@/engine/calculus/limit/derive';
import { recoverFromMathError } from '@/engine/derivation/errors';
import { createSum, createSymbol } from '@/engine/expression/create';
import { getInfinitySign, isCallTo } from '@/engine/expression/inspect';
import { replaceOutermost } from '@/engine/expression/substitute';
import { listSubexpressions } from '@/engine/expression/traverse';
import type { CallNode, Expression } from '@/engine/expression/types';
import { containsVariable, findUnusedName, getBoundVariable } from '@/engine/expression/variables';

export interface IntegralFunction {
  integral: CallNode;
  /** The enclosing expression is `coefficient * integral + remainder`. */
  coefficient: Expression;
  remainder: Expression;
}

export function readIntegralFunction(expression: Expression, variable: string): IntegralFunction | null {
  const operators = listSubexpressions(expression).filter((node) => getBoundVariable(node) !== null);
  const [integral] = operators;
  if (operators.length !== 1 || !isCallTo(integral, 'integrate') || integral.args.length !== 4) return null;
  if (getBoundVariable(integral) !== variable && containsVariable(integral.args[0], variable)) return null;
  const placeholder = createSymbol(findUnusedName(createSum(expression, createSymbol(variable)), ['I', 'J']));
  const line = readLinear(
    evaluateExact(replaceOutermost(expression, (node) => (node === integral ? placeholder : null))),
    placeholder.name,
  );
  return line && { integral, coefficient: line.slope, remainder: line.offset };
}

export function isIntegrandFiniteAt(integral: CallNode, bound: Expression): boolean {
  const variable = getBoundVariable(integral);
  if (variable === null || getInfinitySign(bound) !== 0) return false;
  const answer = recoverFromMathError(() => deriveLimit(integral.args[0], { variable, point: bound, direction: 0 }));
  return answer?.result.kind === 'value' && getInfinitySign(answer.result.value) === 0;
}
