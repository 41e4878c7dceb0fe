/** Polynomial operations on normal forms. Calls, radicals and constants act as further variables. */
import type Fraction from 'fraction.js';

import { buildPolynomial, readCoefficients } from '@/engine/cas/coefficients';
import { evaluateWithCas } from '@/engine/cas/evaluate';
import { MAX_GENERATOR_DEGREE, replaceGenerators } from '@/engine/cas/generators';
import { expandWithCas, factorWithCas, isIrreducible } from '@/engine/cas/polynomial';
import { evaluateAtSamplePoint } from '@/engine/cas/sample-point';
import { UnsolvedError } from '@/engine/derivation/errors';
import { createProduct, createSymbol, ZERO } from '@/engine/expression/create';
import { getFactors, getInteger, getTerms, splitPower } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  normalizeNode,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';

import { factorEachSum, factorOutCommonFactor } from './common-factor';
import { expandByConvolution } from './convolution';
import { countPartialProducts, listPartialProducts, MAX_PARTIAL_PRODUCT_COUNT, readPowerOfSum } from './distribute';
import { estimateExpansionSize } from './expansion-size';
import { mapSumFactors } from './product-form';

export { buildPolynomial } from '@/engine/cas/coefficients';

const MAX_EXPANDED_TERM_COUNT = 3000;
const MAX_EXPANDED_DIGIT_COUNT = 1_000_000;

export interface Factorization {
  /** The product of the factors without an unknown. */
  readonly constant: Expression;
  readonly factors: readonly { readonly factor: Expression; readonly multiplicity: number }[];
}

export function isExpanded(expression: Expression): boolean {
  return getTerms(expression).every((term) => countPartialProducts(term) === 1);
}

function expandLargeTerm(term: Expression): Expression {
  const { termCount, digitCount } = estimateExpansionSize(term);
  if (termCount > MAX_EXPANDED_TERM_COUNT || termCount * digitCount > MAX_EXPANDED_DIGIT_COUNT)
    throw new UnsolvedError('tooLarge');
  const sumFactors = getFactors(term).filter((factor) => readPowerOfSum(factor) !== null);
  const otherFactors = getFactors(term).filter((factor) => !sumFactors.includes(factor));
  const { expressions, restoreGenerators } = replaceGenerators([createProduct(...sumFactors)]);
  const expansion = expandByConvolution(expressions[0]) ?? expandWithCas(expressions[0]);
  // The library leaves a power unexpanded when it exceeds its own limit on partial products.
  if (expansion === null || !isExpanded(expansion)) throw new UnsolvedError('tooLarge');
  return addExpressions(
    ...getTerms(expansion).map((part) => multiplyExpressions(restoreGenerators(part), ...otherFactors)),
  );
}

function expandTerm(term: Expression): Expression {
  const productCount = countPartialProducts(term);
  if (productCount === 1) return term;
  if (productCount > MAX_PARTIAL_PRODUCT_COUNT) return expandLargeTerm(term);
  return addExpressions(
    ...listPartialProducts(getFactors(term)).map((factors) => multiplyExpressions(...factors.map(normalizeNode))),
  );
}

function expandSumFactors(term: Expression): Expression {
  const factors = getFactors(term).map((factor) => {
    const power = readPowerOfSum(factor);
    if (power === null || isExpanded(power.sum)) return factor;
    return raiseToPower(expandExpression(power.sum), splitPower(factor).exponent);
  });
  return multiplyExpressions(...factors);
}

/**
 * Multiplies out products and positive integer powers of sums. Denominators, radicands, exponents and the arguments of
 * calls stay as they are. Throws `UnsolvedError` when the result would be too large.
 */
export function expandExpression(expression: Expression): Expression {
  if (isExpanded(expression)) return expression;
  const terms = getTerms(expression).map((term) => (isExpanded(term) ? term : expandTerm(expandSumFactors(term))));
  // A product of radicals can leave a new bracket, as in y*sqrt(x+1)*sqrt(x+1).
  return expandExpression(addExpressions(...terms));
}

function isNonPolynomialNode(node: Expression, variable: string): boolean {
  if (!containsVariable(node, variable)) return false;
  if (node.kind !== 'power') return node.kind === 'call';
  return node.exponent.kind !== 'number' || (node.base.kind === 'sum' && node.exponent.value.lt(0));
}

/**
 * Returns the expanded coefficients by ascending degree, or null when `expression` is not a polynomial in `variable`.
 * The zero polynomial has the one coefficient 0.
 */
export function getPolynomialCoefficients(expression: Expression, variable: string): Expression[] | null {
  if (containsNode(expression, (node) => isNonPolynomialNode(node, variable))) return null;
  return readCoefficients(expandExpression(expression), variable);
}

/** Returns the degree in `variable`, which is 0 for any constant, or null for a non-polynomial. */
export function getPolynomialDegree(expression: Expression, variable: string): number | null {
  const coefficients = getPolynomialCoefficients(expression, variable);
  return coefficients === null ? null : coefficients.length - 1;
}

function findQuotient(dividend: Expression, divisor: Expression, variable: string): Expression {
  if (divisor.kind !== 'sum') {
    const quotients = getTerms(dividend).map((term) => divideExpressions(term, divisor));
    return expandExpression(
      addExpressions(...quotients.filter((term) => getPolynomialDegree(term, variable) !== null)),
    );
  }
  const { expressions, restoreGenerators } = replaceGenerators([dividend, divisor]);
  const quotient = evaluateWithCas('PolynomialQuotient', ...expressions, createSymbol(variable));
  if (quotient === null) throw new UnsolvedError('unsolved');
  return expandExpression(restoreGenerators(quotient));
}

function vanishesAtSamplePoint(coefficient: Expression): boolean {
  return evaluateAtSamplePoint(replaceGenerators([coefficient]).expressions[0]).equals(0);
}

/** Both operands must be polynomials in `variable`. The quotient and the remainder are expanded. */
export function dividePolynomials(
  dividend: Expression,
  divisor: Expression,
  variable: string,
): { quotient: Expression; remainder: Expression } {
  const operands = [dividend, divisor].map(expandExpression);
  const [dividendDegree, divisorDegree] = operands.map((operand) => getPolynomialDegree(operand, variable));
  if (dividendDegree === null || divisorDegree === null) throw new UnsolvedError('unsolved');
  if (dividendDegree < divisorDegree) return { quotient: ZERO, remainder: operands[0] };
  const quotient = findQuotient(operands[0], operands[1], variable);
  const difference = subtractExpressions(operands[0], multiplyExpressions(quotient, operands[1]));
  const coefficients = getPolynomialCoefficients(difference, variable);
  // The quotient is right exactly when the difference has a lower degree than the divisor.
  if (coefficients === null || !coefficients.slice(divisorDegree).every(vanishesAtSamplePoint))
    throw new UnsolvedError('unsolved');
  return { quotient, remainder: buildPolynomial(coefficients.slice(0, divisorDegree), variable) };
}

/** Factors a polynomial whose coefficients are rational and whose generators are symbols. */
export function factorOverRationals(polynomial: Expression): Expression {
  return mapSumFactors(factorOutCommonFactor(expandExpression(polynomial)), (primitivePart) => {
    const product = factorWithCas(primitivePart) ?? primitivePart;
    return mapSumFactors(product, (factor) => factorOutCommonFactor(expandExpression(factor)));
  });
}

/** Returns `polynomial` as a product of powers of the factors that `factorPolynomial` lists. */
export function factorToProduct(polynomial: Expression): Expression {
  return mapSumFactors(factorOutCommonFactor(polynomial), (sum) => {
    const { expressions, restoreGenerators } = replaceGenerators([expandExpression(sum)]);
    return factorEachSum(restoreGenerators(factorOverRationals(expressions[0])));
  });
}

/**
 * Factors over the rationals. Each factor is expanded, with coprime integer coefficients and a positive first term.
 * A factor above the library's degree limit of 128 may be reducible.
 */
export function factorPolynomial(polynomial: Expression): Factorization {
  const factors = getFactors(factorToProduct(polynomial));
  return {
    constant: createProduct(...factors.filter((factor) => !hasFreeVariables(factor))),
    factors: factors.filter(hasFreeVariables).map((factor) => {
      const { base, exponent } = splitPower(factor);
      const multiplicity = Number(getInteger(exponent) ?? 0n);
      return multiplicity > 0 ? { factor: base, multiplicity } : { factor, multiplicity: 1 };
    }),
  };
}

/** Lists the distinct rational zeros of a non-zero polynomial with rational coefficients. */
export function findRationalZeros(polynomial: Expression, variable: string): Fraction[] {
  return factorPolynomial(polynomial).factors.flatMap(({ factor }) => {
    const zero = findLinearZero(factor, variable);
    return zero?.kind === 'number' ? zero.value : [];
  });
}

/** Returns the zero of `polynomial`, or null when it does not have degree 1 in `variable`. */
export function findLinearZero(polynomial: Expression, variable: string): Expression | null {
  const coefficients = getPolynomialCoefficients(polynomial, variable);
  return coefficients?.length === 2 ? divideExpressions(negateExpression(coefficients[0]), coefficients[1]) : null;
}

export function isProvenIrreducible(polynomial: Expression): boolean {
  if (estimateExpansionSize(polynomial).totalDegree > MAX_GENERATOR_DEGREE) return false;
  return isIrreducible(expandExpression(replaceGenerators([polynomial]).expressions[0]));
}
