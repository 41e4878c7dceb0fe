import { createNumber } from '@/engine/expression/create';
import { getInteger, isCallTo } from '@/engine/expression/inspect';
import { subtractExpressions } from '@/engine/expression/normal-form';
import { listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

const MAX_ARGUMENT_DIFFERENCE = 20n;

/** Lists `first`, `first-1` and so on, `factorCount` values in all. */
export function listFallingFactors(first: Expression, factorCount: number): Expression[] {
  return Array.from({ length: factorCount }, (_, index) => subtractExpressions(first, createNumber(index)));
}

/** Applies (n+k)! = (n+k)*…*(n+1)*n! to `argument`, with the smallest such `n` among `otherArguments`. */
export function splitFactorial(
  argument: Expression,
  otherArguments: readonly Expression[],
): { leadingFactors: Expression[]; remainingArgument: Expression } {
  const differences = otherArguments
    .map((other) => getInteger(subtractExpressions(argument, other)) ?? 0n)
    .filter((difference) => difference <= MAX_ARGUMENT_DIFFERENCE);
  const factorCount = Math.max(0, ...differences.map(Number));
  return {
    leadingFactors: listFallingFactors(argument, factorCount),
    remainingArgument: subtractExpressions(argument, createNumber(factorCount)),
  };
}

export function listFactorialArguments(expression: Expression): Expression[] {
  return listSubexpressions(expression).flatMap((node) => (isCallTo(node, 'factorial') ? node.args : []));
}
