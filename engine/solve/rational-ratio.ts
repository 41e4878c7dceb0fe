import type Fraction from 'fraction.js';

import { estimateValue, findNearbyRational } from '@/engine/algebra/estimate';
import { attemptWithinLimits } from '@/engine/derivation/attempt';
import { createDifference } from '@/engine/expression/create';
import { invertExpression, multiplyEachTerm } from '@/engine/expression/operations';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import { isZeroConstant } from './decisions';

/** The multiples of π at which a value is recognized: every half degree, and sevenths and elevenths of a turn. */
const ANGLE_DENOMINATOR = 720 * 7 * 11;
const RECOGNITION_TOLERANCE = 1e-6;

/** Returns the rational that `value/unit` is proven to equal, as for `atan(2)+atan(3)` and π, or null. */
export function findRationalRatio(value: Expression, unit: Expression): Fraction | null {
  const ratio = multiplyEachTerm(value, invertExpression(unit));
  if (ratio.kind === 'number') return ratio.value;
  if (hasFreeVariables(ratio)) return null;
  const candidate = findNearbyRational(estimateValue(ratio), ANGLE_DENOMINATOR, RECOGNITION_TOLERANCE);
  if (candidate === null) return null;
  return attemptWithinLimits(() => isZeroConstant(createDifference(ratio, candidate))) ? candidate.value : null;
}
