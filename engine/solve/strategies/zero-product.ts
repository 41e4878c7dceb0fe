import { splitRationalPower } from '@/engine/algebra/patterns/terms';
import { createStep } from '@/engine/derivation/create';
import { createEquation, createLogic, ZERO } from '@/engine/expression/create';
import { equalsNumber, getFactors } from '@/engine/expression/inspect';
import { splitConstantFactor } from '@/engine/expression/split';
import type { EquationProblem, Reduction } from '@/engine/solve/types';
import { listAssumptions } from '@/engine/solve/values';

/** Applies `a*b = 0 ⇒ a = 0 or b = 0`. A power contributes its base, with its exponent as the multiplicity. */
export function applyZeroProductRule({ equation: { left, right }, variable }: EquationProblem): Reduction | null {
  if (!equalsNumber(left, 0) && !equalsNumber(right, 0)) return null;
  const { constant, dependent } = splitConstantFactor(equalsNumber(right, 0) ? left : right, variable);
  const powers = getFactors(dependent).map(splitRationalPower);
  if (powers.some(({ exponent }) => exponent.lt(0)) || (powers.length === 1 && powers[0].exponent.lte(1))) return null;
  const cases = powers.map(({ base, exponent }) => ({
    equation: createEquation(base, ZERO),
    multiplicity: Number(exponent.n),
  }));
  const line = createLogic(
    'or',
    cases.map(({ equation }) => equation),
  );
  return {
    steps: [createStep(cases.length > 1 ? 'solveZeroProduct' : 'solveZeroPower', line)],
    cases,
    assumptions: listAssumptions(constant, '≠'),
  };
}
