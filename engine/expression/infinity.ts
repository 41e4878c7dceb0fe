/** Arithmetic on the extended real line. An operation whose value the tree does not prove is left unevaluated. */
import { createPower, createProduct, createSum, INFINITY, NEGATIVE_INFINITY, UNDEFINED, ZERO } from './create';
import {
  containsConstant,
  equalsNumber,
  getInfinitySign,
  hasNegativeCoefficient,
  isConstantNamed,
  isStructurallyPositive,
} from './inspect';
import type { Expression } from './types';

/** Adds flattened `terms`, of which at least one is `inf` or `-inf`. */
export function addWithInfinity(terms: readonly Expression[]): Expression {
  const signs = terms.map(getInfinitySign);
  if (signs.includes(1) && signs.includes(-1)) return UNDEFINED;
  const undecidedTerms = terms.filter(
    (term, index) => signs[index] === 0 && (containsConstant(term, 'inf') || containsConstant(term, 'i')),
  );
  return createSum(signs.includes(1) ? INFINITY : NEGATIVE_INFINITY, ...undecidedTerms);
}

/** Multiplies flattened `factors`, of which at least one is `inf`. */
export function multiplyWithInfinity(factors: readonly Expression[]): Expression {
  if (factors.some((factor) => equalsNumber(factor, 0))) return UNDEFINED;
  const hasKnownSign = factors.every(
    (factor) => factor.kind === 'number' || isConstantNamed(factor, 'inf') || isStructurallyPositive(factor),
  );
  if (!hasKnownSign) return createProduct(...factors);
  return factors.filter(hasNegativeCoefficient).length % 2 === 0 ? INFINITY : NEGATIVE_INFINITY;
}

/** Returns the sign of `abs(base)-1`, or null when the tree does not prove it. */
function compareMagnitudeToOne(base: Expression): number | null {
  if (base.kind === 'number') return base.value.abs().compare(1);
  return base.kind === 'constant' && ['e', 'pi', 'phi', 'inf'].includes(base.name) ? 1 : null;
}

/** Raises `base` to `exponent`, of which at least one is `inf` or `-inf`. */
export function raiseWithInfinity(base: Expression, exponent: Expression): Expression {
  const exponentSign = getInfinitySign(exponent);
  if (exponentSign !== 0) {
    const comparison = compareMagnitudeToOne(base);
    if (comparison === null) return createPower(base, exponent);
    if (comparison * exponentSign < 0) return ZERO;
    return comparison === 0 || hasNegativeCoefficient(base) || equalsNumber(base, 0) ? UNDEFINED : INFINITY;
  }
  if (exponent.kind !== 'number') return createPower(base, exponent);
  if (exponent.value.lte(0)) return exponent.value.equals(0) ? UNDEFINED : ZERO;
  if (getInfinitySign(base) > 0 || exponent.value.n % 2n === 0n) return INFINITY;
  return exponent.value.d % 2n === 1n ? NEGATIVE_INFINITY : UNDEFINED;
}
