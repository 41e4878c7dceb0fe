import {
  createList,
  createNumber,
  createProduct,
  createQuotient,
  createSum,
  createSymbol,
} from '@/engine/expression/create';
import { raiseToPower } from '@/engine/expression/normal-form';
import type { Expression, SymbolNode } from '@/engine/expression/types';
import { findUnusedName } from '@/engine/expression/variables';

import { getPolynomialDegree } from '../polynomial/coefficients';
import type { Factorization } from '../polynomial/factor';

const COEFFICIENT_NAMES = [...'ABCDEFGHJKLMNPQRSTUVW'];

/** One partial fraction, such as (A*x+B)/(x^2+1)^2, with its coefficients unknown. */
export interface TemplateTerm {
  /** In ascending order of degree. */
  readonly unknowns: readonly SymbolNode[];
  /** The raw numerator. */
  readonly numerator: Expression;
  readonly denominator: Expression;
}

/** Lists one term for each power of each of `factors`. No unknown has the name of a variable of `fraction`. */
export function buildTemplate(
  fraction: Expression,
  factors: Factorization['factors'],
  variable: string,
): TemplateTerm[] {
  const usedExpressions = [fraction];
  function createUnknown(): SymbolNode {
    const unknown = createSymbol(findUnusedName(createList([...usedExpressions]), COEFFICIENT_NAMES));
    usedExpressions.push(unknown);
    return unknown;
  }

  return factors.flatMap(({ factor, multiplicity }) =>
    Array.from({ length: multiplicity }, (_, index) => {
      const unknowns = Array.from({ length: getPolynomialDegree(factor, variable) ?? 0 }, createUnknown).reverse();
      const monomials = unknowns.map((unknown, degree) =>
        degree === 0 ? unknown : createProduct(unknown, raiseToPower(createSymbol(variable), createNumber(degree))),
      );
      return {
        unknowns,
        numerator: createSum(...monomials.reverse()),
        denominator: raiseToPower(factor, createNumber(index + 1)),
      };
    }),
  );
}

export function createTemplateSum(template: readonly TemplateTerm[]): Expression {
  return createSum(...template.map(({ numerator, denominator }) => createQuotient(numerator, denominator)));
}
