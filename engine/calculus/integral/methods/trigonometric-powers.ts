import { FUNCTION_FAMILIES, HYPERBOLIC_RATIOS } from '@/engine/algebra/trigonometry/sine-cosine';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { prependStep } from '@/engine/calculus/steps';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import {
  createCall,
  createProduct,
  createRational,
  createSymbol,
  markChanged,
  NEGATIVE_ONE,
  ONE,
  TWO,
} from '@/engine/expression/create';
import {
  addExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { raiseToInteger } from '@/engine/expression/operations';
import { replaceVariable } from '@/engine/expression/substitute';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { continueWithSubstitution } from '../change-variable';
import { createIntegral } from '../notation';
import { continueWithReduction, continueWithRewrite } from '../steps';
import { buildMonomial, type Monomial, readMonomial } from '../trigonometric-monomial';
import type { IntegrationProblem } from '../types';

/**
 * Lists the ways to read the monomial as `u^exponent * (offset + slope*u^2)^squareCount * u'`, where the bracket is the
 * square of another ratio by a Pythagorean identity. The simplest comes first.
 */
function listPythagoreanForms({ m, n, family: { sign } }: Monomial) {
  const negatedSign = negateExpression(sign);
  const forms = [
    { name: 'sine', exponent: m, squareCount: (n - 1) / 2, offset: ONE, slope: negatedSign, derivativeSign: ONE },
    {
      name: 'cosine',
      exponent: n,
      squareCount: (m - 1) / 2,
      offset: sign,
      slope: negatedSign,
      derivativeSign: negatedSign,
    },
    { name: 'tangent', exponent: m, squareCount: -(m + n + 2) / 2, offset: ONE, slope: sign, derivativeSign: ONE },
    {
      name: 'cotangent',
      exponent: n,
      squareCount: -(m + n + 2) / 2,
      offset: sign,
      slope: ONE,
      derivativeSign: NEGATIVE_ONE,
    },
    {
      name: 'secant',
      exponent: -(m + n + 1),
      squareCount: (m - 1) / 2,
      offset: negatedSign,
      slope: sign,
      derivativeSign: sign,
    },
    {
      name: 'cosecant',
      exponent: -(m + n + 1),
      squareCount: (n - 1) / 2,
      offset: negatedSign,
      slope: ONE,
      derivativeSign: NEGATIVE_ONE,
    },
  ] as const;
  return forms
    .filter(({ squareCount }) => Number.isInteger(squareCount) && squareCount >= 0)
    .sort(
      (left, right) => Number(left.exponent < 0) - Number(right.exponent < 0) || left.squareCount - right.squareCount,
    );
}

function substituteRatio(problem: IntegrationProblem, monomial: Monomial): Derivation | null {
  const form = listPythagoreanForms(monomial).at(0);
  if (form === undefined) return null;
  const symbol = problem.createUnusedSymbol();
  const definition = createCall(monomial.family[form.name], monomial.angle);
  const square = addExpressions(form.offset, multiplyExpressions(form.slope, raiseToPower(symbol, TWO)));
  const cofactor = multiplyExpressions(raiseToInteger(symbol, form.exponent), raiseToInteger(square, form.squareCount));
  const integrand = multiplyExpressions(form.derivativeSign, cofactor);
  const derivation = continueWithSubstitution(problem, { symbol, definition, integrand });
  if (derivation === null || form.squareCount === 0) return derivation;
  const savedFactor = multiplyExpressions(form.derivativeSign, differentiateExpression(definition, problem.variable));
  const rewritten = createProduct(markChanged(replaceVariable(cofactor, symbol.name, definition)), savedFactor);
  return prependStep(createStep('integralSaveFactor', createIntegral(rewritten, problem.variable)), derivation);
}

/** Applies the reduction formula for a power of the secant (`m` is 0) or of the cosecant (`n` is 0). */
function reduceReciprocalPower(problem: IntegrationProblem, monomial: Monomial): Derivation | null {
  const { m, n, family } = monomial;
  const exponent = -(m + n);
  const isSecant = m === 0;
  const circularRuleId = isSecant ? 'integralSecantReduction' : 'integralCosecantReduction';
  return continueWithReduction(problem, {
    ruleId: family === HYPERBOLIC_RATIOS ? 'integralReduction' : circularRuleId,
    integratedPart: multiplyExpressions(
      createRational(isSecant ? 1 : -1, exponent - 1),
      buildMonomial({ ...monomial, m: m + 1, n: n + 1 }),
    ),
    remainingIntegrand: multiplyExpressions(
      createRational(exponent - 2, exponent - 1),
      isSecant ? ONE : family.sign,
      buildMonomial(isSecant ? { ...monomial, n: n + 2 } : { ...monomial, m: m + 2 }),
    ),
  });
}

/** Applies `cos^2 + sign*sin^2 = 1` once, in the direction that brings the exponents nearer to 0. */
function splitByPythagoreanIdentity(monomial: Monomial): Expression {
  const { m, n, family } = monomial;
  function shiftExponents(sineShift: number, cosineShift: number, factor: Expression = ONE): Expression {
    return multiplyExpressions(factor, buildMonomial({ ...monomial, m: m + sineShift, n: n + cosineShift }));
  }
  if (m > 0) return subtractExpressions(shiftExponents(-2, 0, family.sign), shiftExponents(-2, 2, family.sign));
  if (n > 0) return subtractExpressions(shiftExponents(0, -2), shiftExponents(2, -2, family.sign));
  return addExpressions(shiftExponents(0, 2), shiftExponents(2, 0, family.sign));
}

/** Integrates a product of integer powers of the six ratios. Even powers of sine and cosine go to product-to-sum. */
export function integrateTrigonometricPowers(problem: IntegrationProblem): Derivation | null {
  const monomial = findFirstResult(FUNCTION_FAMILIES, (family) =>
    readMonomial(problem.integrand, createSymbol(problem.variable), family),
  );
  if (monomial === null) return null;
  const { m, n } = monomial;
  const standardForm = buildMonomial(monomial);
  if (!areIdentical(standardForm, problem.integrand))
    return continueWithRewrite(problem, 'integralRatioIdentity', standardForm);
  const derivation = m + n === 0 ? null : substituteRatio(problem, monomial);
  if (derivation !== null || (m >= 0 && n >= 0)) return derivation;
  if (m === 0 || n === 0) return reduceReciprocalPower(problem, monomial);
  return continueWithRewrite(problem, 'integralPythagoreanIdentity', splitByPythagoreanIdentity(monomial));
}
