import { findLinearZero } from '@/engine/algebra/polynomial/coefficients';
import { isExpanded } from '@/engine/algebra/polynomial/expand';
import { createStep } from '@/engine/derivation/create';
import { createEquation, ZERO } from '@/engine/expression/create';
import { equalsNumber, getFactors } from '@/engine/expression/inspect';
import { splitConstantFactor, splitRationalPower } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';

import { listAssumptions } from '../assumptions';
import { joinCaseEquations } from '../reductions';
import type { EquationProblem, Reduction } from '../types';

/** Orders linear factors with rational zeros as the answer orders those zeros. Any other factors keep their order. */
function sortByZeros<Factor extends { base: Expression }>(
  factors: readonly Factor[],
  variable: string,
): readonly Factor[] {
  const entries = factors.flatMap((factor) => {
    const zero = isExpanded(factor.base) ? findLinearZero(factor.base, variable) : null;
    return zero?.kind === 'number' ? { factor, zero: zero.value } : [];
  });
  if (entries.length < factors.length) return factors;
  return entries.sort((left, right) => left.zero.compare(right.zero)).map(({ factor }) => factor);
}

/** Applies `a*b = 0 ⇒ a = 0 or b = 0`. A power contributes its base, with its exponent as the multiplicity. */
export function applyZeroProductRule({ equation: { left, right }, variable }: EquationProblem): Reduction | null {
  if (!equalsNumber(left, 0) && !equalsNumber(right, 0)) return null;
  const { constant, dependent } = splitConstantFactor(equalsNumber(right, 0) ? left : right, variable);
  const powers = getFactors(dependent).map(splitRationalPower);
  if (powers.some(({ exponent }) => exponent.lt(0)) || (powers.length === 1 && powers[0].exponent.lte(1))) return null;
  const cases = sortByZeros(powers, variable).map(({ base, exponent }) => ({
    equation: createEquation(base, ZERO),
    multiplicity: Number(exponent.n),
  }));
  return {
    steps: [createStep(cases.length > 1 ? 'solveZeroProduct' : 'solveZeroPower', joinCaseEquations(cases))],
    cases,
    assumptions: listAssumptions(constant, '≠'),
  };
}
