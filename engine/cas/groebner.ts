import { createList, createSymbol } from '@/engine/expression/create';
import type { Expression } from '@/engine/expression/types';

import { evaluateMathJson } from './evaluate';
import { convertToMathJson } from './to-math-json';

/**
 * Returns the reduced lexicographic Gröbner basis of `polynomials`, which have rational coefficients in `variables`.
 * Returns null for other operands, and when the library reaches its work limit.
 */
export function computeGroebnerBasis(
  polynomials: readonly Expression[],
  variables: readonly string[],
): readonly Expression[] | null {
  const [generators, symbols] = [polynomials, variables.map(createSymbol)].map((items) =>
    convertToMathJson(createList(items)),
  );
  if (generators === null || symbols === null) return null;
  const basis = evaluateMathJson(['GroebnerBasis', generators, symbols, { dict: { order: 'lex' } }]);
  return basis?.kind === 'list' ? basis.items : null;
}
