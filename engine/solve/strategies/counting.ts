import { listFactorialArguments, listFallingFactors } from '@/engine/algebra/factorials';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createCall, createEquation, createNumber } from '@/engine/expression/create';
import { getInteger, isCallTo } from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { reduceToContradiction, reduceToEquation, reduceToValues } from '../reductions';
import { mapSides } from '../relations';
import type { EquationProblem, Reduction } from '../types';

const MAX_FACTOR_COUNT = 12n;

/** Returns `first*(first-1)*…`, with `factorCount` factors, or null when that is not a small natural number. */
function buildFallingFactorial(first: Expression, factorCount: Expression): Expression | null {
  const count = getInteger(factorCount);
  if (count === null || count < 0n || count > MAX_FACTOR_COUNT) return null;
  return multiplyExpressions(...listFallingFactors(first, Number(count)));
}

function expandCall(node: Expression, factorialOperands: readonly Expression[]): Expression | null {
  if (isCallTo(node, 'nPr')) return buildFallingFactorial(node.args[0], node.args[1]);
  if (isCallTo(node, 'nCr')) {
    const [total, chosen] = node.args;
    return findFirstResult([chosen, subtractExpressions(total, chosen)], (count) => {
      const [numerator, denominator] = [total, count].map((first) => buildFallingFactorial(first, count));
      return numerator && denominator && divideExpressions(numerator, denominator);
    });
  }
  if (!isCallTo(node, 'factorial')) return null;
  const [operand] = node.args;
  return findFirstResult(factorialOperands, (other) => {
    const quotient = areIdentical(other, operand)
      ? null
      : buildFallingFactorial(operand, subtractExpressions(operand, other));
    return quotient && multiplyExpressions(quotient, createCall('factorial', other));
  });
}

/** Writes `nCr(n,2)`, `nPr(n,3)` and quotients of factorials as polynomials. */
export function expandCountingFunctions(problem: EquationProblem): Reduction | null {
  const factorialOperands = listFactorialArguments(problem.equation);
  const expanded = mapSides(problem.equation, (side) =>
    rewriteBottomUp(side, (node) => expandCall(node, factorialOperands)),
  );
  return reduceToEquation(problem, 'solveExpandFactorials', expanded);
}

/** Solves `operand! = value` by comparison with the increasing sequence of factorials. */
export function invertFactorial(operand: Expression, value: Expression): Reduction | null {
  if (value.kind !== 'number') return null;
  const matches: Expression[] = [];
  for (let index = 0n, factorial = 1n; value.value.gte(factorial); index += 1n, factorial *= index) {
    if (value.value.equals(factorial)) matches.push(createNumber(index));
  }
  return matches.length > 0
    ? reduceToValues('solveCompareFactorials', operand, matches)
    : reduceToContradiction('solveCompareFactorials', createEquation(createCall('factorial', operand), value));
}
