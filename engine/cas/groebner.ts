import { createList, createSymbol } from '@/engine/expression/create';
import type { Expression } from '@/engine/expression/types';

import { convertFromMathJson } from './from-math-json';
import { runWithCas } from './library';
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
  const basis = convertFromMathJson(
    runWithCas(
      (engine) => engine.expr(['GroebnerBasis', generators, symbols, { dict: { order: 'lex' } }]).evaluate().json,
    ),
  );
  return basis?.kind === 'list' ? basis.items : null;
}
