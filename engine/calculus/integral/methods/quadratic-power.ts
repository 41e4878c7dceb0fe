import type Fraction from 'fraction.js';

import { isRadical } from '@/engine/algebra/expression-kinds';
import { computeDiscriminant, type Quadratic, readQuadratic } from '@/engine/algebra/polynomial/coefficients';
import { estimateDegree } from '@/engine/algebra/polynomial/degree-bound';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { takeUnsignedRoot } from '@/engine/algebra/radicals';
import { isAssumedNegative } from '@/engine/algebra/signs';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { prependStep } from '@/engine/calculus/steps';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createNumber, createPower, createSymbol, markChanged, NEGATIVE_ONE, TWO } from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { partitionFactors, splitRationalPower } from '@/engine/expression/split';
import { substituteVariable } from '@/engine/expression/substitute';
import { areIdentical, containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { continueWithSubstitution } from '../change-variable';
import { createIntegral } from '../notation';
import { continueWithReduction, continueWithRewrite } from '../steps';
import type { IntegrationProblem } from '../types';

/** The integrand `numerator * base^exponent`, where `base` is quadratic. */
interface QuadraticPower extends Quadratic {
  base: Expression;
  exponent: Fraction;
}

/** Writes a linear numerator as a multiple of the derivative of the quadratic, plus a constant. */
function splitNumerator(problem: IntegrationProblem, numerator: Expression, { a, base, exponent }: QuadraticPower) {
  const power = raiseToPower(base, createNumber(exponent));
  const derivative = differentiateExpression(base, problem.variable);
  const multiple = divideExpressions(differentiateExpression(numerator, problem.variable), multiplyExpressions(TWO, a));
  const constant = expandExpression(subtractExpressions(numerator, multiplyExpressions(multiple, derivative)));
  const split = addExpressions(multiplyExpressions(multiple, derivative, power), multiplyExpressions(constant, power));
  return continueWithRewrite(problem, 'integralSplitNumerator', split);
}

function completeSquare(problem: IntegrationProblem, quadratic: QuadraticPower): Derivation | null {
  const { a, b, base, exponent } = quadratic;
  const definition = addExpressions(createSymbol(problem.variable), divideExpressions(b, multiplyExpressions(TWO, a)));
  const vertexValue = divideExpressions(computeDiscriminant(quadratic), multiplyExpressions(createNumber(-4), a));
  const symbol = problem.createUnusedSymbol();
  const vertexForm = addExpressions(multiplyExpressions(a, raiseToPower(symbol, TWO)), vertexValue);
  const integrand = raiseToPower(vertexForm, createNumber(exponent));
  const completedSquare = substituteVariable(vertexForm, symbol.name, definition);
  const derivation = continueWithSubstitution(problem, {
    symbol,
    definition,
    integrand,
    restoreNode: (node) => (areIdentical(node, completedSquare) ? base : null),
  });
  const line = createIntegral(createPower(markChanged(completedSquare), createNumber(exponent)), problem.variable);
  return derivation && prependStep(createStep('integralCompleteSquare', line), derivation);
}

/** Applies `∫Q^p = -x*Q^(p+1)/(2c(p+1)) + (2p+3)/(2c(p+1)) * ∫Q^(p+1)` for `Q = a*x^2+c`. */
function reducePower(problem: IntegrationProblem, { c, base, exponent }: QuadraticPower): Derivation | null {
  const nextExponent = createNumber(exponent.add(1));
  const scaledPower = divideExpressions(raiseToPower(base, nextExponent), multiplyExpressions(TWO, c, nextExponent));
  return continueWithReduction(problem, {
    ruleId: 'integralQuadraticReduction',
    integratedPart: multiplyExpressions(NEGATIVE_ONE, createSymbol(problem.variable), scaledPower),
    remainingIntegrand: multiplyExpressions(createNumber(exponent.mul(2).add(3)), scaledPower),
  });
}

/** Such a denominator is split into partial fractions instead. */
function hasRationalRoots(quadratic: Quadratic): boolean {
  const discriminant = computeDiscriminant(quadratic);
  return !isAssumedNegative(discriminant) && !containsNode(takeUnsignedRoot(discriminant), isRadical);
}

/** Integrates `(m*x+n)*(a*x^2+b*x+c)^p` for a negative integer or a half-integer `p`. */
export function integrateQuadraticPower(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const [numerator, power] = partitionFactors(integrand, (factor) => estimateDegree(factor, variable) === 1);
  const { base, exponent } = splitRationalPower(power);
  const quadratic = exponent.d <= 2n && numerator.kind !== 'product' ? readQuadratic(base, variable) : null;
  if (quadratic === null || (exponent.d === 1n && hasRationalRoots(quadratic))) return null;
  if (equalsNumber(computeDiscriminant(quadratic), 0)) return null;
  const quadraticPower = { ...quadratic, base, exponent };
  if (containsVariable(numerator, variable)) return splitNumerator(problem, numerator, quadraticPower);
  if (!equalsNumber(quadratic.b, 0)) return completeSquare(problem, quadraticPower);
  return exponent.d === 1n && exponent.lt(-1) ? reducePower(problem, quadraticPower) : null;
}
