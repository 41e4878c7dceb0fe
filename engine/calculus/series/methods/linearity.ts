import { evaluateExact } from '@/engine/algebra/exact-value';
import { collectByDependentPart, type ScaledTerm } from '@/engine/algebra/like-terms';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { linearizeProducts } from '@/engine/algebra/trigonometry/polynomials';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createProduct, createSum, markChanged } from '@/engine/expression/create';
import { equalsNumber, getInfinitySign } from '@/engine/expression/inspect';
import { normalizeExpression } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';

import { createIteration } from '../steps';
import type { IndexRange, SummationMethod } from '../types';

function multiplyByConstant(constant: Expression, factor: Expression): Expression {
  return equalsNumber(constant, 1) ? factor : createProduct(constant, factor);
}

/** Expands `term`, with products of sines and cosines as sums. */
export function splitIntoParts(term: Expression, index: string): ScaledTerm[] {
  return collectByDependentPart(evaluateExact(linearizeProducts(expandExpression(term))), index);
}

/** Returns null unless `sumPart` gives each of `parts` a finite sum. */
export function sumEachPart(
  parts: readonly ScaledTerm[],
  range: IndexRange,
  sumPart: SummationMethod,
): Derivation | null {
  const sums = parts.map(({ dependent }) => sumPart(dependent, range));
  if (!sums.every((sum) => sum !== null) || sums.some((sum) => getInfinitySign(sum.result) !== 0)) return null;
  if (parts.length === 1 && equalsNumber(parts[0].constant, 1)) return sums[0];

  const splitSum = createSum(
    ...parts.map(({ constant, dependent }) => multiplyByConstant(constant, createIteration('sum', dependent, range))),
  );
  const total = createSum(
    ...parts.map(({ constant }, partIndex) => multiplyByConstant(constant, markChanged(sums[partIndex].result))),
  );
  return {
    result: normalizeExpression(total),
    steps: [
      createStep(parts.length === 1 ? 'sumConstantMultiple' : 'sumLinearity', splitSum),
      createStep(parts.length === 1 ? 'sumRemainingPart' : 'sumEachPart', total, {
        substeps: sums.flatMap((sum) => sum.steps),
      }),
    ],
    notes: sums.flatMap((sum) => sum.notes ?? []),
  };
}
