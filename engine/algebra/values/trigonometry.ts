/** Known values of the circular and hyperbolic functions. */
import type Fraction from 'fraction.js';

import {
  createCall,
  createDifference,
  createNegation,
  createProduct,
  createQuotient,
  createSum,
  IMAGINARY_UNIT,
  INFINITY,
  ONE,
  ONE_HALF,
  TWO,
  UNDEFINED,
  ZERO,
} from '@/engine/expression/create';
import {
  containsConstant,
  equalsNumber,
  getInfinitySign,
  getTerms,
  hasNegativeCoefficient,
  isCallTo,
  splitCoefficient,
} from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions, normalizeExpression } from '@/engine/expression/normal-form';
import { getNumerator } from '@/engine/expression/rational';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import { type ComplexParts, isTooLongToSplit, splitComplexParts } from '../complex-parts';
import { MAX_PARTIAL_PRODUCT_COUNT } from '../polynomial/distribute';
import { expandExpression } from '../polynomial/expand';
import { estimateExpansionSize } from '../polynomial/expansion-size';
import { createRewrite, type Rewrite } from '../steps/rewrite';
import { applyAngleAddition } from '../trigonometry/addition-formulas';
import {
  CIRCULAR_FAMILY,
  type CircularCall,
  COFUNCTIONS,
  createSideRatio,
  getRatioFamily,
  HYPERBOLIC_FAMILY,
  isCircularCall,
  isOddRatio,
  type RatioCall,
  type RatioFamily,
  type RatioName,
  reflectAngle,
  writeWithExponentials,
} from '../trigonometry/ratios';
import { createPiMultiple, findSpecialValue, getPiCoefficient } from '../trigonometry/special-angles';

import { rewriteRatioOfInverse } from './inverse-composition';

const NEGATIVE_RATIOS_BY_QUADRANT: readonly (readonly RatioName[])[] = [
  [],
  ['cos', 'sec', 'tan', 'cot'],
  ['sin', 'csc', 'cos', 'sec'],
  ['sin', 'csc', 'tan', 'cot'],
];

/** Returns the zero-based quadrant of the angle `piCoefficient*pi`. */
function getQuadrant(piCoefficient: Fraction): number {
  return Number(BigInt.asUintN(2, getNumerator(piCoefficient.mul(2).floor())));
}

function applyQuadrantSign(name: RatioName, quadrant: number, magnitude: Expression): Expression {
  return NEGATIVE_RATIOS_BY_QUADRANT[quadrant].includes(name) ? createNegation(magnitude) : magnitude;
}

function rewritePiMultiple(name: RatioName, piCoefficient: Fraction): Rewrite | null {
  const referenceCoefficient = piCoefficient.sub(piCoefficient.add(ONE_HALF.value).floor()).abs();
  const applySign = (magnitude: Expression) => applyQuadrantSign(name, getQuadrant(piCoefficient), magnitude);
  const isOnAxis = piCoefficient.d <= 2n;
  if (!isOnAxis && !referenceCoefficient.equals(piCoefficient))
    return createRewrite('useReferenceAngle', applySign(createCall(name, createPiMultiple(referenceCoefficient))));
  const value = findSpecialValue(name, referenceCoefficient);
  if (value === null) return null;
  return createRewrite('useSpecialAngle', isOnAxis ? normalizeExpression(applySign(value)) : value);
}

/** Removes a multiple of π/2 from the angle, as in sin(x+π/2) = cos(x). */
function rewriteShiftedAngle({ name, args: [angle] }: CircularCall): Rewrite | null {
  const piCoefficient = getPiCoefficient(angle);
  if (piCoefficient !== null) return rewritePiMultiple(name, piCoefficient);
  if (!containsConstant(angle, 'pi') || estimateExpansionSize(angle).termCount > MAX_PARTIAL_PRODUCT_COUNT) return null;
  const terms = getTerms(expandExpression(angle));
  const shift = terms.map(getPiCoefficient).find((coefficient) => coefficient !== null);
  if (shift === undefined || shift.d > 2n) return null;
  const remainder = addExpressions(...terms.filter((term) => getPiCoefficient(term) === null));
  const magnitude = createCall(shift.d === 2n ? COFUNCTIONS[name] : name, remainder);
  return createRewrite('useAngleShift', applyQuadrantSign(name, getQuadrant(shift), magnitude));
}

function rewriteNegativeAngle(call: RatioCall): Rewrite | null {
  if (!getTerms(call.args[0]).every(hasNegativeCoefficient)) return null;
  return createRewrite(isOddRatio(call.name) ? 'useOddFunction' : 'useEvenFunction', reflectAngle(call));
}

function rewriteInfiniteAngle({ name, args: [angle] }: RatioCall): Rewrite | null {
  if (getInfinitySign(angle) !== 1) return null;
  if (getRatioFamily(name) === CIRCULAR_FAMILY) return createRewrite('useKnownValue', UNDEFINED);
  if (name === 'tanh' || name === 'coth') return createRewrite('useKnownValue', ONE);
  return createRewrite('useKnownValue', name === 'sinh' || name === 'cosh' ? INFINITY : ZERO);
}

function getOtherFamily(name: RatioName): RatioFamily {
  return getRatioFamily(name) === CIRCULAR_FAMILY ? HYPERBOLIC_FAMILY : CIRCULAR_FAMILY;
}

/** Applies tan(a+b*i) = (sin(2*a)+sinh(2*b)*i)/(cosh(2*b)+cos(2*a)), or its analogue for cot, tanh and coth. */
function rewriteComplexTangent(name: RatioName, { real, imaginary }: ComplexParts): Rewrite {
  const family = getRatioFamily(name);
  const angles = [real, imaginary].map((part) => multiplyExpressions(TWO, part));
  const [circularAngle, hyperbolicAngle] = family === CIRCULAR_FAMILY ? angles : [angles[1], angles[0]];
  const combine = name === family.tangent ? createSum : createDifference;
  const numerator = combine(
    createCall(family.sine, angles[0]),
    createProduct(createCall(getOtherFamily(name).sine, angles[1]), IMAGINARY_UNIT),
  );
  const denominator = combine(createCall('cosh', hyperbolicAngle), createCall('cos', circularAngle));
  return createRewrite('writeInRectangularForm', createQuotient(numerator, denominator));
}

/** Applies sin(b*i) = i*sinh(b) and cos(b*i) = cosh(b), which also hold with the two families exchanged. */
function rewriteComplexAngle({ name, args: [angle] }: RatioCall): Rewrite | null {
  const parts = splitComplexParts(angle);
  if (parts === null || equalsNumber(parts.imaginary, 0)) return null;
  if (!equalsNumber(parts.real, 0)) {
    const family = getRatioFamily(name);
    const isQuotient = name !== family.sine && name !== family.cosine;
    if (isQuotient && (hasFreeVariables(angle) || isTooLongToSplit(angle))) return null;
    if (name === family.tangent || name === family.cotangent) return rewriteComplexTangent(name, parts);
    return createRewrite(
      'useAngleAddition',
      applyAngleAddition(name, parts.real, multiplyExpressions(parts.imaginary, IMAGINARY_UNIT)),
    );
  }
  const { sine, cosine } = getOtherFamily(name);
  const opposite = createProduct(createCall(sine, parts.imaginary), IMAGINARY_UNIT);
  return createRewrite(
    'useImaginaryAngle',
    createSideRatio(name, { opposite, adjacent: createCall(cosine, parts.imaginary), hypotenuse: ONE }),
  );
}

function rewriteHyperbolicOfLogarithm(call: RatioCall): Rewrite | null {
  if (getRatioFamily(call.name) !== HYPERBOLIC_FAMILY) return null;
  const [argument] = call.args;
  const isLogarithm = getTerms(argument).every((term) => isCallTo(splitCoefficient(term).rest, 'ln'));
  return isLogarithm || equalsNumber(argument, 0)
    ? createRewrite('useHyperbolicDefinition', writeWithExponentials(call))
    : null;
}

export function rewriteRatioCall(call: RatioCall): Rewrite | null {
  return (
    (isCircularCall(call) ? rewriteShiftedAngle(call) : null) ??
    rewriteNegativeAngle(call) ??
    rewriteInfiniteAngle(call) ??
    rewriteComplexAngle(call) ??
    rewriteHyperbolicOfLogarithm(call) ??
    rewriteRatioOfInverse(call)
  );
}
