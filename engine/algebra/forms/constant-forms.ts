/** Identities that only constants need. */
import type { Derivation } from '@/engine/derivation/types';
import {
  createCall,
  createDifference,
  createNumber,
  createQuotient,
  createSum,
  ONE,
  PI,
  TWO,
} from '@/engine/expression/create';
import { getTerms, isCallTo, isConstantNamed, splitCoefficient } from '@/engine/expression/inspect';
import { multiplyExpressions, takeSquareRoot } from '@/engine/expression/normal-form';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { isZeroValue } from '@/engine/numeric/sign';

import { estimateValue, findNearbyRational } from '../estimate';
import { isNestedRadical, isNumericConstant } from '../expression-kinds';
import { applyRule } from '../steps/derivation';
import { isRatioCall } from '../trigonometry/ratios';
import { evaluateKnownValues } from '../values/known-values';

import { applyIdentity } from './identity';

const GOLDEN_RATIO = createQuotient(createSum(ONE, createCall('sqrt', createNumber(5))), TWO);
/** A multiple of the denominators that a textbook value or its square has. */
const VALUE_DENOMINATOR = 2 ** 10 * 3 ** 2 * 5;
const ANGLE_DENOMINATOR = 12;
const MAX_NUMERATOR = 1e9;
const ROUNDING_TOLERANCE = 1e-5;

/** Returns the multiple of `1/denominator` that `value` appears to be, or null. */
function guessRational(value: number, denominator: number): Expression | null {
  return Math.abs(value * denominator) < MAX_NUMERATOR
    ? findNearbyRational(value, denominator, ROUNDING_TOLERANCE)
    : null;
}

/** Guesses in floating point that `constant` is a rational or its square root, and returns the guess once proven. */
function identifyAlgebraicValue(constant: Expression): Expression {
  if (!containsNode(constant, (node) => isRatioCall(node) || isNestedRadical(node))) return constant;
  const estimate = estimateValue(constant);
  const square = guessRational(estimate * estimate, VALUE_DENOMINATOR);
  const root = square && multiplyExpressions(createNumber(estimate < 0 ? -1 : 1), takeSquareRoot(square));
  const guess = guessRational(estimate, VALUE_DENOMINATOR) ?? root;
  if (guess === null) return constant;
  return isZeroValue(createDifference(constant, guess)) === true ? guess : constant;
}

/** A sum of inverse functions that is near a multiple of π/12 equals it when the sine of their difference is zero. */
function addInverseAngles(node: Expression): Expression | null {
  const angles = getTerms(node).filter((term) => isCallTo(splitCoefficient(term).rest, 'asin', 'acos', 'atan'));
  if (angles.length < 2) return null;
  const piCoefficient = guessRational(estimateValue(createSum(...angles)) / Math.PI, ANGLE_DENOMINATOR);
  if (piCoefficient === null) return null;
  const guess = multiplyExpressions(piCoefficient, PI);
  const sine = evaluateKnownValues(createCall('sin', createDifference(createSum(...angles), guess)));
  return isZeroValue(sine) === true
    ? createSum(guess, ...getTerms(node).filter((term) => !angles.includes(term)))
    : null;
}

export function listConstantForms(derivation: Derivation): Derivation[] {
  if (!isNumericConstant(derivation.result)) return [];
  return [
    applyIdentity(derivation, 'useGoldenRatio', (node) => (isConstantNamed(node, 'phi') ? GOLDEN_RATIO : null)),
    applyIdentity(derivation, 'addInverseAngles', addInverseAngles),
    applyRule(derivation, 'simplify', identifyAlgebraicValue),
  ];
}
