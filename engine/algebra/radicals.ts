import { createNumber, createRational, ONE } from '@/engine/expression/create';
import { getFactors, splitCoefficient } from '@/engine/expression/inspect';
import { multiplyExpressions, negateExpression, raiseToPower } from '@/engine/expression/normal-form';
import { invertExpression, multiplyEachTerm } from '@/engine/expression/operations';
import { partitionFactors, splitConstantFactor, splitRationalPower } from '@/engine/expression/split';
import { areIdentical, listDistinct, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';

import { extractCommonFactor, factorOutCommonFactor } from './common-factor';
import { isNonNegative } from './non-negative';
import { factorToProduct } from './polynomial/factor';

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

/** Returns the `index`-th roots, of either sign, of the factors that are such powers, and the product of the others. */
export function splitPerfectPowers(product: Expression, index: number): { roots: Expression[]; rest: Expression } {
  const [perfectPowers, rest] = partitionFactors(
    product,
    (factor) => splitRationalPower(factor).exponent.n % BigInt(index) === 0n,
  );
  const roots = getFactors(perfectPowers)
    .map(splitRationalPower)
    .map(({ base, exponent }) => raiseToPower(base, createNumber(exponent.div(index))));
  return { roots, rest };
}

/** Returns a root of either sign, such as `a` for `a^2`, for formulas that hold with both. */
export function takeUnsignedRoot(radicand: Expression, index = 2): Expression {
  const factored = hasFreeVariables(radicand) ? factorToProduct(radicand) : factorOutCommonFactor(radicand);
  const { roots, rest } = splitPerfectPowers(factored, index);
  const { coefficient, rest: irrationalPart } = splitCoefficient(rest);
  return multiplyExpressions(
    ...roots,
    createRoot({ radicand: createNumber(coefficient.abs()), index }),
    createRoot({ radicand: multiplyEachTerm(irrationalPart, createNumber(coefficient.s)), index }),
  );
}

/** Takes the positive constant factor out of each radicand of `term`, so that `sqrt(1-x^2/4)` meets `sqrt(4-x^2)`. */
export function scaleRadicands(term: Expression, variable: string): Expression {
  const factors = getFactors(term).map((factor) => {
    if (factor.kind !== 'power' || factor.base.kind !== 'sum' || splitRationalPower(factor).exponent.d === 1n)
      return factor;
    const { constant } = splitConstantFactor(extractCommonFactor(factor.base.terms).commonFactor, variable);
    const scale = [constant, negateExpression(constant)].find(isNonNegative) ?? ONE;
    const radicand = multiplyEachTerm(factor.base, invertExpression(scale));
    return multiplyExpressions(raiseToPower(scale, factor.exponent), raiseToPower(radicand, factor.exponent));
  });
  return multiplyExpressions(...factors);
}
