import { listFactorialArguments, splitFactorial } from '@/engine/algebra/factorials';
import { createCall, createNumber } from '@/engine/expression/create';
import { getInteger, isCallTo } from '@/engine/expression/inspect';
import {
  distributeCoefficient,
  divideExpressions,
  multiplyExpressions,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { multiplyIntegerRange } from '@/engine/numeric/factorial';

const MAX_EVALUATED_ARGUMENT = 100n;

function createFactorial(argument: Expression): Expression {
  const integer = getInteger(argument);
  if (integer !== null && integer >= 0n && integer <= MAX_EVALUATED_ARGUMENT)
    return createNumber(multiplyIntegerRange(1n, integer));
  return createCall('factorial', distributeCoefficient(argument));
}

function rewriteAsFactorials(node: Expression): Expression | null {
  if (isCallTo(node, 'factorial')) return createFactorial(node.args[0]);
  if (!isCallTo(node, 'nCr', 'nPr')) return null;
  const [n, r] = node.args;
  const permutationCount = divideExpressions(createFactorial(n), createFactorial(subtractExpressions(n, r)));
  return node.name === 'nPr' ? permutationCount : divideExpressions(permutationCount, createFactorial(r));
}

/** Writes factorials whose arguments differ by an integer in terms of the smallest, so that (k+1)!/k! is k+1. */
export function reduceFactorials(expression: Expression): Expression {
  const rewritten = rewriteBottomUp(expression, rewriteAsFactorials);
  const factorialArguments = listFactorialArguments(rewritten);
  return rewriteBottomUp(rewritten, (node) => {
    if (!isCallTo(node, 'factorial')) return null;
    const { leadingFactors, remainingArgument } = splitFactorial(node.args[0], factorialArguments);
    return multiplyExpressions(...leadingFactors, createFactorial(remainingArgument));
  });
}
