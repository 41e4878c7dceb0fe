/** The lines of one operation on radicals. */
import type Fraction from 'fraction.js';

import { isRadical, isRadicalNumber, type RadicalNode } from '@/engine/algebra/expression-kinds';
import { createRewrite, type Rewrite } from '@/engine/algebra/steps/rewrite';
import { findConjugate } from '@/engine/algebra/values/conjugate';
import type { Evaluator } from '@/engine/algebra/values/types';
import {
  createNegation,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  IMAGINARY_UNIT,
  ONE,
} from '@/engine/expression/create';
import { equalsNumber, getFactors, isConstantNamed, splitCoefficient } from '@/engine/expression/inspect';
import { multiplyExpressions, raiseToPower, subtractExpressions } from '@/engine/expression/normal-form';
import { invertExpression } from '@/engine/expression/operations';
import { getNumerator } from '@/engine/expression/rational';
import { areIdentical, countNodes } from '@/engine/expression/traverse';
import type { Expression, NumberNode, PowerNode } from '@/engine/expression/types';
import { isZeroValue } from '@/engine/numeric/sign';

import { findDifferenceOfSquares } from './brackets';

const MAX_DIVISOR_NODE_COUNT = 16;

function explainRoot(radicand: NumberNode, exponent: NumberNode, root: Expression): Rewrite[] | null {
  const { value } = radicand;
  const index = exponent.value.d;
  const createRoot = (operand: Fraction | bigint) => createPower(createNumber(operand), exponent);
  if (value.lt(0)) {
    if (index % 2n === 1n) return [createRewrite('separateNegativeRadicand', createNegation(createRoot(value.neg())))];
    if (index > 2n) return [createRewrite('useDeMoivre', raiseToPower(radicand, exponent))];
    return [
      createRewrite(
        'useImaginaryUnit',
        value.equals(-1) ? IMAGINARY_UNIT : createProduct(createRoot(value.neg()), IMAGINARY_UNIT),
      ),
    ];
  }
  if (value.d !== 1n)
    return root.kind === 'power'
      ? null
      : [createRewrite('splitRootOfFraction', createQuotient(createRoot(value.n), createRoot(value.d)))];

  const { coefficient } = splitCoefficient(root);
  const perfectPower = createPower(createNumber(coefficient), createNumber(index));
  if (root.kind === 'number') return [createRewrite('takeExactRoot', root)];
  if (coefficient.equals(1)) return [createRewrite('lowerRootIndex', root)];
  const factoredRadicand = createProduct(perfectPower, createNumber(value.div(coefficient.pow(index))));
  return [
    createRewrite(index === 2n ? 'findSquareFactor' : 'factorRadicand', createPower(factoredRadicand, exponent)),
    createRewrite(index === 2n ? 'takeOutSquare' : 'simplifyRadical', root),
  ];
}

export function explainFractionalPower(base: NumberNode, exponent: NumberNode, power: Expression): Rewrite[] | null {
  const numerator = getNumerator(exponent.value);
  if (numerator === 1n) return explainRoot(base, exponent, power);
  const rootExponent = createRational(1, exponent.value.d);
  // The root goes first when it is exact, and must go first for a negative base.
  const form =
    power.kind === 'number' || base.value.lt(0)
      ? createPower(createPower(base, rootExponent), createNumber(numerator))
      : createPower(createPower(base, createNumber(numerator)), rootExponent);
  return [createRewrite('writePowerAsRoot', form)];
}

function isNumericRadical(factor: Expression): factor is RadicalNode & { base: NumberNode } {
  return isRadical(factor) && factor.base.kind === 'number' && getNumerator(factor.exponent.value) === 1n;
}

export function explainRadicalProduct(factors: readonly Expression[]): Rewrite[] | null {
  const radicals = factors.filter(isNumericRadical);
  if (radicals.length < 2 || !radicals.every(({ exponent }) => areIdentical(exponent, radicals[0].exponent)))
    return null;
  const cofactor = multiplyExpressions(...factors.filter((factor) => !isNumericRadical(factor)));
  const radical = createPower(createProduct(...radicals.map(({ base }) => base)), radicals[0].exponent);
  return [createRewrite('multiplyRadicands', equalsNumber(cofactor, 1) ? radical : createProduct(cofactor, radical))];
}

/** Returns the factor that completes each radical of the term `denominator`, and `i`, to a rational. */
function findCompletingFactor(denominator: Expression): Expression | null {
  const factors = getFactors(denominator).flatMap((factor) => {
    if (isConstantNamed(factor, 'i')) return factor;
    return isNumericRadical(factor) && factor.exponent.value.d <= 3n
      ? raiseToPower(factor.base, subtractExpressions(ONE, factor.exponent))
      : [];
  });
  return factors.length === 0 ? null : createProduct(...factors);
}

export function explainRationalization(
  dividend: Expression,
  divisor: Expression,
  evaluate: Evaluator,
): Rewrite[] | null {
  if (!isRadicalNumber(divisor) || countNodes(divisor) > MAX_DIVISOR_NODE_COUNT) return null;
  const multiplier = divisor.kind === 'sum' ? findConjugate(divisor) : findCompletingFactor(divisor);
  if (multiplier === null || isZeroValue(multiplier) !== false) return null;
  const numerator = equalsNumber(dividend, 1) ? multiplier : createProduct(dividend, multiplier);
  const ruleId = divisor.kind === 'sum' ? 'useDenominatorConjugate' : 'multiplyTopAndBottom';
  const denominator = createProduct(divisor, multiplier);
  const differenceOfSquares = findDifferenceOfSquares([divisor, multiplier]);
  return [
    createRewrite(ruleId, createQuotient(numerator, denominator), { multiplier }),
    createRewrite('multiplySumAndDifference', createQuotient(numerator, differenceOfSquares ?? denominator)),
    createRewrite('workOutDenominator', createQuotient(numerator, evaluate(denominator))),
  ];
}

/** Shows the radicand of a nested radical as a power of its `root`. */
export function explainDenesting({ exponent }: PowerNode, root: Expression): Rewrite[] {
  return [
    createRewrite('denestRadical', createPower(createPower(root, invertExpression(exponent)), exponent)),
    createRewrite('takeExactRoot', root),
  ];
}
