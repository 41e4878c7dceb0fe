import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { createDerivative } from '@/engine/calculus/derivative/steps';
import { isSmooth } from '@/engine/calculus/smoothness';
import { prependStep } from '@/engine/calculus/steps';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import {
  createEquation,
  createNumber,
  createProduct,
  createQuotient,
  markChanged,
  ONE,
} from '@/engine/expression/create';
import {
  equalsNumber,
  getInfinitySign,
  hasNegativeCoefficient,
  splitCoefficient,
  splitPower,
} from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { countNodes } from '@/engine/expression/traverse';
import type { Expression, ProductNode } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { listOscillators } from '../oscillators';
import { continueWithRewrite, createLimit } from '../steps';
import type { LimitSearch } from '../types';

const MAX_NODE_COUNT = 120;

interface IndeterminateQuotient {
  /** The numerator and the denominator. */
  parts: readonly Expression[];
  derivatives: readonly Expression[];
  isZeroOverZero: boolean;
}

function readIndeterminateQuotient(
  product: ProductNode,
  denominator: Expression,
  search: LimitSearch,
): IndeterminateQuotient | null {
  const { variable } = search.approach;
  if (!containsVariable(denominator, variable)) return null;
  const parts = [multiplyExpressions(product, denominator), denominator];
  const values = parts.map((part) => search.findValue(part) ?? ONE);
  const isZeroOverZero = values.every((value) => equalsNumber(value, 0));
  if (!isZeroOverZero && values.some((value) => getInfinitySign(value) === 0)) return null;
  // The rule requires that the derivative of the denominator has no zero near the limit point.
  if (listOscillators(denominator, search).length > 0) return null;
  return { parts, derivatives: parts.map((part) => differentiateExpression(part, variable)), isZeroOverZero };
}

/** The normal form of x/e^x is x*e^(-x), so any negative exponent marks a divisor. */
function getWrittenDenominator(product: ProductNode): Expression {
  return divideExpressions(
    createNumber(splitCoefficient(product).coefficient.d),
    createProduct(...product.factors.filter((factor) => hasNegativeCoefficient(splitPower(factor).exponent))),
  );
}

function measureDerivatives({ derivatives }: IndeterminateQuotient): number {
  return countNodes(divideExpressions(derivatives[0], derivatives[1]));
}

/** Of the two ways to write 0·∞ as a quotient, returns the one with the simpler derivatives. */
function rewriteAsQuotient(product: ProductNode, search: LimitSearch): IndeterminateQuotient | null {
  const values = product.factors.map((factor) => search.findValue(factor) ?? ONE);
  const vanishingFactors = product.factors.filter((_, index) => equalsNumber(values[index], 0));
  const unboundedFactors = product.factors.filter((_, index) => getInfinitySign(values[index]) !== 0);
  const quotients = [unboundedFactors, vanishingFactors]
    .map((factors) => readIndeterminateQuotient(product, divideExpressions(ONE, createProduct(...factors)), search))
    .filter((quotient) => quotient !== null);
  return quotients.sort((left, right) => measureDerivatives(left) - measureDerivatives(right))[0] ?? null;
}

/** lim f/g = lim f'/g', for the forms 0/0 and ∞/∞. */
export function applyLhopitalRule(expression: Expression, search: LimitSearch): Derivation | null {
  const { variable } = search.approach;
  if (
    search.remainingDepth === 0 ||
    expression.kind !== 'product' ||
    countNodes(expression) > MAX_NODE_COUNT ||
    !isSmooth(expression, variable)
  )
    return null;
  const writtenQuotient = readIndeterminateQuotient(expression, getWrittenDenominator(expression), search);
  const quotient = writtenQuotient ?? rewriteAsQuotient(expression, search);
  if (quotient === null) return null;

  const { parts, derivatives, isZeroOverZero } = quotient;
  const [numeratorLine, denominatorLine] = parts.map((part, index) =>
    createEquation(createDerivative(part, variable), markChanged(derivatives[index])),
  );
  const remainder = continueWithRewrite(expression, search, {
    ruleId: isZeroOverZero ? 'lhopitalForZeros' : 'lhopitalForInfinities',
    rewritten: createQuotient(markChanged(derivatives[0]), markChanged(derivatives[1])),
    cost: 1,
    substeps: [createStep('lhopitalNumerator', numeratorLine), createStep('lhopitalDenominator', denominatorLine)],
  });
  // When the quotient of the derivatives has no limit, the rule says nothing about the original quotient.
  if (remainder === null || remainder.result.kind === 'undefined') return null;
  if (writtenQuotient !== null) return remainder;
  const quotientStep = createStep(
    'limitAsQuotient',
    createLimit(markChanged(createQuotient(parts[0], parts[1])), search.approach),
  );
  return prependStep(quotientStep, remainder);
}
