import { restoreRatios } from '@/engine/algebra/trigonometry/products';
import { createSineCosine, type FunctionFamily, readRatio } from '@/engine/algebra/trigonometry/sine-cosine';
import { getFactors } from '@/engine/expression/inspect';
import { multiplyExpressions } from '@/engine/expression/normal-form';
import { raiseToInteger } from '@/engine/expression/operations';
import { splitRationalPower } from '@/engine/expression/split';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

/** The product `sin(angle)^m * cos(angle)^n`, or its hyperbolic counterpart. */
export interface Monomial {
  m: number;
  n: number;
  family: FunctionFamily;
  angle: Expression;
}

/** Reads a product of integer powers of the six ratios of `angle`. */
export function readMonomial(term: Expression, angle: Expression, family: FunctionFamily): Monomial | null {
  const monomial = { m: 0, n: 0, family, angle };
  for (const { base, exponent } of getFactors(term).map(splitRationalPower)) {
    const ratio = readRatio(base, family);
    if (ratio === null || exponent.d !== 1n || !areIdentical(ratio.angle, angle)) return null;
    monomial.m += ratio.sineExponent * exponent.valueOf();
    monomial.n += ratio.cosineExponent * exponent.valueOf();
  }
  return monomial;
}

/** Writes the monomial without a fraction, as in `tan(x)^2*sec(x)`. */
export function buildMonomial({ m, n, family, angle }: Monomial): Expression {
  const { sine, cosine } = createSineCosine(angle, family);
  return restoreRatios(multiplyExpressions(raiseToInteger(sine, m), raiseToInteger(cosine, n)));
}
