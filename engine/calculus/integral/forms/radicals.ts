import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { factorToProduct } from '@/engine/algebra/polynomial';
import { createNumber, createRational } from '@/engine/expression/create';
import { getFactors, splitCoefficient } from '@/engine/expression/inspect';
import { multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { areIdentical, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';

import { listDistinct, multiplyEachTerm, partitionFactors, splitRationalPower } from './terms';

export interface Radical {
  radicand: Expression;
  /** The least index for which every power of `radicand` is an integer power of the root. */
  index: number;
}

/** Lists the radicands that contain `variable`, outermost first. */
export function listRadicals(expression: Expression, variable: string): Radical[] {
  const roots = listSubexpressions(expression)
    .map(splitRationalPower)
    .filter(({ base, exponent }) => exponent.d !== 1n && containsVariable(base, variable));
  return listDistinct(roots.map(({ base }) => base)).map((radicand) => {
    const exponents = roots.filter(({ base }) => areIdentical(base, radicand)).map(({ exponent }) => exponent);
    return { radicand, index: Number(exponents.reduce((unit, exponent) => unit.gcd(exponent)).d) };
  });
}

export function createRoot({ radicand, index }: Radical): Expression {
  return raiseToPower(radicand, createRational(1, index));
}

/** Returns a root of either sign, such as `a` for `a^2`, for formulas that hold with both. */
export function takeUnsignedRoot(radicand: Expression, index = 2): Expression {
  const factored = hasFreeVariables(radicand) ? factorToProduct(radicand) : factorOutCommonFactor(radicand);
  const [perfectPowers, rest] = partitionFactors(factored, (factor) =>
    splitRationalPower(factor).exponent.divisible(index),
  );
  const roots = getFactors(perfectPowers)
    .map(splitRationalPower)
    .map(({ base, exponent }) => raiseToPower(base, createNumber(exponent.div(index))));
  const { coefficient, rest: irrationalPart } = splitCoefficient(rest);
  return multiplyExpressions(
    ...roots,
    createRoot({ radicand: createNumber(coefficient.abs()), index }),
    createRoot({ radicand: multiplyEachTerm(irrationalPart, createNumber(coefficient.s)), index }),
  );
}
