import { isPolynomialIn } from '@/engine/algebra/polynomial/degree-bound';
import { reduceFractionModulo } from '@/engine/algebra/polynomial/divide';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { partitionFactors, splitRationalPower } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';

/** The fraction `numerator/factor^multiplicity` of two polynomials. */
export interface PartialFraction {
  numerator: Expression;
  factor: Expression;
  multiplicity: number;
}

export function readPartialFraction(term: Expression, variable: string): PartialFraction | null {
  const [numerator, power] = partitionFactors(term, (factor) => isPolynomialIn(factor, variable));
  const { base, exponent } = splitRationalPower(power);
  const isFraction = exponent.d === 1n && exponent.lt(0) && isPolynomialIn(base, variable);
  return isFraction ? { numerator, factor: base, multiplicity: Number(exponent.n) } : null;
}

/** Returns the polynomial that equals the residue `P/Q'` at each root of the square-free denominator `Q`. */
export function computeResiduePolynomial({ numerator, factor }: PartialFraction, variable: string): Expression {
  return reduceFractionModulo({ numerator, denominator: differentiateExpression(factor, variable) }, factor, variable);
}
