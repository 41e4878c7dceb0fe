import Fraction from 'fraction.js';

import { factorEachSum } from '@/engine/algebra/common-factor';
import { flattenRationalFunction } from '@/engine/algebra/fractions/single-fraction';
import { isRationalIn } from '@/engine/algebra/polynomial/degree-bound';
import { createRoot, listRadicals, type Radical } from '@/engine/algebra/radicals';
import { isolateFromLinearQuotient, replaceSubexpression } from '@/engine/algebra/replace';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { findFirstResult } from '@/engine/derivation/attempt';
import type { Derivation } from '@/engine/derivation/types';
import { createNumber } from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import {
  divideExpressions,
  multiplyExpressions,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { raiseToInteger } from '@/engine/expression/operations';
import { splitConstantFactor, splitConstantTerm, splitRationalPower } from '@/engine/expression/split';
import { rewriteBottomUp, substituteVariable } from '@/engine/expression/substitute';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { continueWithSubstitution, type Substitution } from '../change-variable';
import type { Integral, IntegrationProblem } from '../types';

/** Replaces the root of `radical` by `symbol*divisor`, as the substitution `symbol = root/divisor` allows. */
function replaceRoot({ integrand, variable }: Integral, radical: Radical, value: Expression): Expression {
  const replaced = rewriteBottomUp(integrand, (node) => {
    const { base, exponent } = splitRationalPower(node);
    const isRoot = exponent.d !== 1n && areIdentical(base, radical.radicand);
    return isRoot ? raiseToPower(value, createNumber(exponent.mul(radical.index))) : null;
  });
  return factorEachSum(replaced);
}

/** Substitutes the quotient of the roots of two linear radicands. */
function findLinearRatio(problem: IntegrationProblem, radicals: readonly Radical[]): Substitution | null {
  const { variable } = problem;
  const index = new Fraction(radicals[0].index).lcm(radicals[1].index).valueOf();
  const [numerator, denominator] = radicals.map(({ radicand }) => ({ radicand, index }));
  const symbol = problem.createUnusedSymbol();
  const ratio = {
    target: divideExpressions(numerator.radicand, denominator.radicand),
    value: raiseToInteger(symbol, index),
  };
  const inverse = isolateFromLinearQuotient(ratio, variable)?.value;
  const rationalized = replaceRoot(problem, numerator, multiplyExpressions(symbol, createRoot(denominator)));
  if (inverse === undefined || !isRationalIn(rationalized, variable)) return null;
  return {
    symbol,
    definition: divideExpressions(createRoot(numerator), createRoot(denominator)),
    integrand: multiplyExpressions(
      substituteVariable(rationalized, variable, inverse),
      differentiateExpression(inverse, symbol.name),
    ),
  };
}

/** Chebyshev's third case for the radicand `a+b*x^n`: with `u^index = a/x^n + b`, `x^n` is `a/(u^index-b)`. */
function findBinomialRatio(problem: IntegrationProblem, radical: Radical): Substitution | null {
  const { variable } = problem;
  const { constant: a, dependent } = splitConstantTerm(radical.radicand, variable);
  const { constant: b, dependent: power } = splitConstantFactor(dependent, variable);
  const { base, exponent } = splitRationalPower(power);
  if (base.kind !== 'symbol' || equalsNumber(a, 0)) return null;
  const symbol = problem.createUnusedSymbol();
  const divisor = raiseToPower(base, createNumber(exponent.div(radical.index)));
  const powerValue = divideExpressions(a, subtractExpressions(raiseToInteger(symbol, radical.index), b));
  const timesVariable = multiplyExpressions(base, replaceRoot(problem, radical, multiplyExpressions(symbol, divisor)));
  const rationalized = replaceSubexpression(timesVariable, { target: power, value: powerValue }, variable);
  if (!isRationalIn(timesVariable, variable) && isRationalIn(power, variable)) return null;
  if (containsVariable(rationalized, variable)) return null;
  // dx/x = d(x^n)/(n*x^n)
  const differential = divideExpressions(
    differentiateExpression(powerValue, symbol.name),
    multiplyExpressions(createNumber(exponent), powerValue),
  );
  return {
    symbol,
    definition: divideExpressions(createRoot(radical), divisor),
    integrand: multiplyExpressions(rationalized, differential),
  };
}

/** Rationalizes with a quotient of roots, such as `u = cbrt(x+1)/cbrt(x-1)` or `u = cbrt(x^3+2)/x`. */
export function integrateByRootRatio(problem: IntegrationProblem): Derivation | null {
  const radicals = listRadicals(problem.integrand, problem.variable);
  const substitution =
    (radicals.length === 2 ? findLinearRatio(problem, radicals) : null) ??
    findFirstResult(radicals, (radical) => findBinomialRatio(problem, radical));
  if (substitution === null) return null;
  const integrand = flattenRationalFunction(substitution.integrand, substitution.symbol.name);
  return continueWithSubstitution(problem, { ...substitution, integrand, ruleId: 'integralRationalizingSubstitution' });
}
