import { evaluateExact } from '@/engine/algebra/exact-value';
import { getPolynomialCoefficients } from '@/engine/algebra/polynomial/coefficients';
import { createCall, createProduct, ONE } from '@/engine/expression/create';
import { getFactors } from '@/engine/expression/inspect';
import { multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';
import { compareValues, computeSign } from '@/engine/numeric/sign';

/** The term `scale * ratio^index * remainder`. */
interface GeometricSplit {
  scale: Expression;
  ratio: Expression;
  remainder: Expression;
}

/** A negative base has real odd roots and principal even roots, so (-1)^(k/6) is not a power of (-1)^(1/6). */
function satisfiesPowerLaws(base: Expression, exponents: readonly Expression[]): boolean {
  return (
    exponents.every((exponent) => exponent.kind === 'number' && exponent.value.d <= 2n) ||
    hasFreeVariables(base) ||
    computeSign(base) !== -1
  );
}

export function splitGeometricFactor(term: Expression, index: string): GeometricSplit {
  const scales: Expression[] = [];
  const ratios: Expression[] = [];
  const otherFactors: Expression[] = [];
  for (const factor of getFactors(term)) {
    const hasConstantBase = factor.kind === 'power' && !containsVariable(factor.base, index);
    const coefficients = hasConstantBase ? getPolynomialCoefficients(factor.exponent, index) : null;
    if (hasConstantBase && coefficients?.length === 2 && satisfiesPowerLaws(factor.base, coefficients)) {
      scales.push(raiseToPower(factor.base, coefficients[0]));
      ratios.push(raiseToPower(factor.base, coefficients[1]));
    } else if (containsVariable(factor, index)) {
      otherFactors.push(factor);
    } else {
      scales.push(factor);
    }
  }
  return {
    scale: multiplyExpressions(...scales),
    ratio: evaluateExact(multiplyExpressions(...ratios)),
    remainder: createProduct(...otherFactors),
  };
}

/** Returns the sign of `abs(ratio)-1`, or null when it depends on an unknown. */
export function compareModulusToOne(ratio: Expression): number | null {
  return hasFreeVariables(ratio) ? null : compareValues(createCall('abs', ratio), ONE);
}
