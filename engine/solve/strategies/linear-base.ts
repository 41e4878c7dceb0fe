/** Substitutions `u = (a*x+b)^(1/q)`, which also express `x` in `u`. */
import type Fraction from 'fraction.js';

import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import { replaceSubexpression } from '@/engine/algebra/replace';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createNumber, createRational, createSymbol } from '@/engine/expression/create';
import { divideExpressions, raiseToPower, subtractExpressions } from '@/engine/expression/normal-form';
import { splitRationalPower } from '@/engine/expression/split';
import { substituteVariable } from '@/engine/expression/substitute';
import { listDistinct, listSubexpressions } from '@/engine/expression/traverse';
import { containsVariable } from '@/engine/expression/variables';

import { mapSides } from '../relations';
import type { EquationProblem, Reduction } from '../types';

import { isRadicalIn, MAX_RADICAL_INDEX } from './radical';
import { chooseSubstitutionName, reduceBySubstitution } from './substitution';

/** Above this exponent the expanded polynomial is ill-conditioned, as in a loan equation with `(1+r)^60`. */
const MAX_EXPANDED_EXPONENT = 12;

function substituteLinearBase(problem: EquationProblem, isSuitable: (exponent: Fraction) => boolean): Reduction | null {
  const { variable, equation } = problem;
  const powers = listSubexpressions(problem.difference)
    .filter((node) => containsVariable(node, variable))
    .map(splitRationalPower);
  return findFirstResult(powers, ({ base, exponent }) => {
    const linear = isSuitable(exponent) ? readLinear(base, variable) : null;
    const target = raiseToPower(base, createRational(1, exponent.d));
    if (linear === null || target.kind === 'symbol') return null;
    const value = createSymbol(chooseSubstitutionName(problem));
    const inverse = divideExpressions(
      subtractExpressions(raiseToPower(value, createNumber(exponent.d)), linear.offset),
      linear.slope,
    );
    const substituted = mapSides(equation, (side) =>
      substituteVariable(replaceSubexpression(side, { target, value }, variable), variable, inverse),
    );
    return reduceBySubstitution(value.name, target, substituted);
  });
}

export function substituteLinearBaseOfHighPower(problem: EquationProblem): Reduction | null {
  const isHigh = (exponent: Fraction) => exponent.d === 1n && exponent.abs().gt(MAX_EXPANDED_EXPONENT);
  const highPowers = listSubexpressions(problem.difference)
    .map(splitRationalPower)
    .filter(({ exponent }) => isHigh(exponent));
  return listDistinct(highPowers.map(({ base }) => base)).length === 1 ? substituteLinearBase(problem, isHigh) : null;
}

/** Raising to a power does not eliminate a cube root that stands beside another radical, but this substitution does. */
export function substituteLinearRadical(problem: EquationProblem): Reduction | null {
  const radicals = listSubexpressions(problem.difference).filter((node) => isRadicalIn(node, problem.variable));
  return radicals.length > 1
    ? substituteLinearBase(problem, (exponent) => exponent.d > 2n && exponent.d <= MAX_RADICAL_INDEX)
    : null;
}
