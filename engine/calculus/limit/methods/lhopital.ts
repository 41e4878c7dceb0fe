import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { createDerivative } from '@/engine/calculus/derivative/steps';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createEquation, createProduct, createQuotient, markChanged, ONE } from '@/engine/expression/create';
import { equalsNumber, getInfinitySign } from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { splitQuotient } from '@/engine/expression/split';
import { areIdentical, countNodes } from '@/engine/expression/traverse';
import type { Expression, ProductNode } from '@/engine/expression/types';

import { isSmooth } from '../smoothness';
import { continueWithRewrite, createLimit } from '../steps';
import type { LimitSearch } from '../types';
import { listOscillators } from './oscillation';

const MAX_NODE_COUNT = 120;

interface Quotient {
  numerator: Expression;
  denominator: Expression;
}

/** Lists the quotient as it is written, then the two ways to write 0·∞ as a quotient. */
function listQuotients(product: ProductNode, search: LimitSearch): Quotient[] {
  const values = product.factors.map((factor) => search.findValue(factor) ?? ONE);
  const vanishingFactors = product.factors.filter((_, index) => equalsNumber(values[index], 0));
  const unboundedFactors = product.factors.filter((_, index) => getInfinitySign(values[index]) !== 0);
  const denominators = [
    splitQuotient(product).denominator,
    ...[unboundedFactors, vanishingFactors].map((factors) => divideExpressions(ONE, createProduct(...factors))),
  ];
  return denominators
    .filter(
      (denominator, index) =>
        !equalsNumber(denominator, 1) && (index === 0 || !areIdentical(denominator, denominators[0])),
    )
    .map((denominator) => ({ numerator: multiplyExpressions(product, denominator), denominator }));
}

function differentiateQuotient(
  product: ProductNode,
  { numerator, denominator }: Quotient,
  search: LimitSearch,
): Derivation | null {
  const values = [numerator, denominator].map((part) => search.findValue(part) ?? ONE);
  const isZeroOverZero = values.every((value) => equalsNumber(value, 0));
  if (!isZeroOverZero && values.some((value) => getInfinitySign(value) === 0)) return null;
  // The rule requires that the derivative of the denominator has no zero near the limit point.
  if (listOscillators(denominator, search).length > 0) return null;

  const { variable } = search.approach;
  const derivatives = [numerator, denominator].map((part) => differentiateExpression(part, variable));
  const [numeratorLine, denominatorLine] = [numerator, denominator].map((part, index) =>
    createEquation(createDerivative(part, variable), markChanged(derivatives[index])),
  );
  const remainder = continueWithRewrite(product, search, {
    ruleId: isZeroOverZero ? 'lhopitalForZeros' : 'lhopitalForInfinities',
    rewritten: createQuotient(markChanged(derivatives[0]), markChanged(derivatives[1])),
    cost: 1,
    substeps: [createStep('lhopitalNumerator', numeratorLine), createStep('lhopitalDenominator', denominatorLine)],
  });
  // When the quotient of the derivatives has no limit, the rule says nothing about the original quotient.
  if (remainder === null || remainder.result.kind === 'undefined') return null;
  if (areIdentical(denominator, splitQuotient(product).denominator)) return remainder;
  const quotientStep = createStep(
    'limitAsQuotient',
    createLimit(markChanged(createQuotient(numerator, denominator)), search.approach),
  );
  return { ...remainder, steps: [quotientStep, ...remainder.steps] };
}

/** lim f/g = lim f'/g', for the forms 0/0 and ∞/∞. */
export function applyLhopitalRule(expression: Expression, search: LimitSearch): Derivation | null {
  if (
    expression.kind !== 'product' ||
    countNodes(expression) > MAX_NODE_COUNT ||
    !isSmooth(expression, search.approach.variable)
  )
    return null;
  for (const quotient of listQuotients(expression, search)) {
    const derivation = differentiateQuotient(expression, quotient, search);
    if (derivation !== null) return derivation;
  }
  return null;
}
