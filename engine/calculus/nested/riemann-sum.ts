import { evaluateExact } from '@/engine/algebra/exact-value';
import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import { deriveDefiniteIntegral } from '@/engine/calculus/definite/derive';
import { createDefiniteIntegral } from '@/engine/calculus/definite/steps';
import type { Approach } from '@/engine/calculus/limit/types';
import { createStep } from '@/engine/derivation/create';
import type { ComputeContext, Derivation } from '@/engine/derivation/types';
import {
  createCall,
  createEquation,
  createQuotient,
  createSum,
  createSymbol,
  markChanged,
  ONE,
  ZERO,
} from '@/engine/expression/create';
import { getInfinitySign, getInteger, isCallTo } from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { replaceOutermost, replaceVariable, substituteVariable } from '@/engine/expression/substitute';
import { listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, findUnusedName, getBoundVariable } from '@/engine/expression/variables';
import { verifyEquivalence } from '@/engine/verify/equivalence';

import { listSingularPoints } from './singular-points';

/** The sum of f(k/n)/n for k up to m*n tends to the integral of f from 0 to m. */
export function deriveRiemannSumLimit(
  expression: Expression,
  approach: Approach,
  context: ComputeContext,
): Derivation | null {
  const operators = listSubexpressions(expression).filter((node) => getBoundVariable(node) !== null);
  const [sum] = operators;
  if (getInfinitySign(approach.point) <= 0 || operators.length !== 1 || !isCallTo(sum, 'sum')) return null;
  const [term, index, firstIndex, lastIndex] = sum.args.map(evaluateExact);
  const count = createSymbol(approach.variable);
  const x = createSymbol(findUnusedName(createSum(expression, count, index), ['x', 't', 'u']));
  const weight = divideExpressions(evaluateExact(replaceOutermost(expression, (node) => (node === sum ? x : null))), x);
  const upperBound = readLinear(lastIndex, count.name)?.slope ?? ZERO;
  if (index.kind !== 'symbol' || getInteger(firstIndex) === null || (getInteger(upperBound) ?? 0n) <= 0n) return null;
  if (containsVariable(weight, x.name) || containsVariable(weight, index.name)) return null;

  const height = substituteVariable(
    multiplyExpressions(count, weight, term),
    index.name,
    multiplyExpressions(count, x),
  );
  const integrand = evaluateExact(replaceVariable(height, count.name, ONE));
  const integral = { integrand, variable: x.name, lowerBound: ZERO, upperBound };
  const heightForPositiveCount = replaceVariable(height, count.name, createCall('abs', count));
  if (verifyEquivalence(heightForPositiveCount, integrand) !== 'verified' || listSingularPoints(integral)?.length !== 0)
    return null;
  const derivation = deriveDefiniteIntegral(integral, context);
  if (derivation.result.kind !== 'value') return null;
  const step = createStep('limitOfRiemannSums', [
    createEquation(x, createQuotient(index, count)),
    'gives',
    markChanged(createDefiniteIntegral(integral)),
  ]);
  return { ...derivation, result: derivation.result.value, steps: [step, ...derivation.steps] };
}
