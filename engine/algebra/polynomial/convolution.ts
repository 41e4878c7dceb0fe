import { buildPolynomial, readCoefficients } from '@/engine/cas/coefficients';
import { createNumber, ONE } from '@/engine/expression/create';
import { getFactors } from '@/engine/expression/inspect';
import { getNumerator } from '@/engine/expression/rational';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';

import { getRationalContent } from '../common-factor';

import { readPowerOfSum } from './distribute';
import { estimateExpansionSize } from './expansion-size';

const MAX_DEGREE = 3000;

function convolveCoefficients(left: readonly bigint[], right: readonly bigint[]): bigint[] {
  const product = new Array<bigint>(left.length + right.length - 1).fill(0n);
  right.forEach((rightValue, rightDegree) => {
    if (rightValue === 0n) return;
    left.forEach((leftValue, leftDegree) => {
      product[leftDegree + rightDegree] += leftValue * rightValue;
    });
  });
  return product;
}

/**
 * Expands a `product` of powers of expanded sums over Q, or returns null unless it has one variable and a degree of at
 * most `MAX_DEGREE`. The library lists every multinomial term instead: 20,301 for the 401 terms of (x^2+x+1)^200.
 */
export function expandByConvolution(product: Expression): Expression | null {
  const variables = getFreeVariables(product);
  if (variables.length !== 1 || estimateExpansionSize(product).totalDegree > MAX_DEGREE) return null;
  let scale = ONE.value;
  let integerCoefficients = [1n];
  for (const power of getFactors(product).map(readPowerOfSum)) {
    const coefficients = power && readCoefficients(power.sum, variables[0]);
    if (power === null || !coefficients?.every((coefficient) => coefficient.kind === 'number')) return null;
    const content = getRationalContent(power.sum.terms);
    const primitivePart = coefficients.map(({ value }) => getNumerator(value.div(content)));
    scale = scale.mul(content.pow(power.exponent));
    for (let count = 0; count < power.exponent; count += 1)
      integerCoefficients = convolveCoefficients(integerCoefficients, primitivePart);
  }
  return buildPolynomial(
    integerCoefficients.map((value) => createNumber(scale.mul(value))),
    variables[0],
  );
}
