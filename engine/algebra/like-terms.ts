import { evaluateExact } from '@/engine/algebra/exact-value';
import { decideZero } from '@/engine/algebra/zero-test';
import { ZERO } from '@/engine/expression/create';
import { getTerms } from '@/engine/expression/inspect';
import { addExpressions } from '@/engine/expression/normal-form';
import { splitConstantFactor } from '@/engine/expression/split';
import { getStructuralKey } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

export interface ScaledTerm {
  constant: Expression;
  dependent: Expression;
}

/** Collects the terms that differ only by a factor free of `variable`, and drops those whose constant is zero. */
export function collectByDependentPart(expression: Expression, variable: string): ScaledTerm[] {
  const termsByKey = new Map<string, ScaledTerm>();
  for (const term of getTerms(expression)) {
    const { constant, dependent } = splitConstantFactor(term, variable);
    const key = getStructuralKey(dependent);
    termsByKey.set(key, { constant: addExpressions(termsByKey.get(key)?.constant ?? ZERO, constant), dependent });
  }
  return [...termsByKey.values()]
    .map((term) => ({ ...term, constant: evaluateExact(term.constant) }))
    .filter(({ constant }) => decideZero(constant) !== true);
}
