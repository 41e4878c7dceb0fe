import { solvePolynomialByFormula } from '../polynomial/formulas';
import { applyAuxiliaryAngle } from '../trigonometry/auxiliary-angle';
import { equateAngles } from '../trigonometry/equal-angles';
import { unifyAngles } from '../trigonometry/expand-angles';
import { substituteHalfAngleTangent } from '../trigonometry/half-angle-tangent';
import { divideByCosine } from '../trigonometry/homogeneous';
import { applyFunctionToInverses } from '../trigonometry/inverse-functions';
import { linearizeSides } from '../trigonometry/product-to-sum';
import { replaceEvenPowers } from '../trigonometry/pythagorean';
import { writeInSineAndCosine } from '../trigonometry/sine-cosine';
import { factorBySumToProduct } from '../trigonometry/sum-to-product';
import type { EquationStrategy } from '../types';

import { decideConstantEquation, dropVanishingTerms } from './constant';
import { expandCountingFunctions } from './counting';
import { cubeThreeTerms } from './cube-roots';
import { expandBrackets } from './expand';
import { equateExponentials, unifyExponentials } from './exponential';
import { factorEquation } from './factor';
import { writeHyperbolicAsExponentials } from './hyperbolic';
import { invertIsolatedFunction } from './invert';
import { solveLinearEquation } from './linear';
import { substituteLinearBaseOfHighPower, substituteLinearRadical } from './linear-base';
import { equateLogarithms, unifyLogarithms } from './logarithmic';
import { splitPiecewiseFunction } from './piecewise';
import { eliminateRadical } from './radical';
import { clearDenominators } from './rational';
import { substituteRepeatedPart } from './substitution';
import { applyZeroProductRule } from './zero-product';

/** In the order in which a student would try them. */
export const EQUATION_STRATEGIES: readonly EquationStrategy[] = [
  decideConstantEquation,
  dropVanishingTerms,
  applyZeroProductRule,
  invertIsolatedFunction,
  substituteLinearBaseOfHighPower,
  solveLinearEquation,
  equateExponentials,
  equateAngles,
  equateLogarithms,
  substituteRepeatedPart,
  splitPiecewiseFunction,
  clearDenominators,
  expandBrackets,
  unifyLogarithms,
  replaceEvenPowers,
  factorEquation,
  solvePolynomialByFormula,
  cubeThreeTerms,
  substituteLinearRadical,
  eliminateRadical,
  unifyExponentials,
  writeHyperbolicAsExponentials,
  applyFunctionToInverses,
  divideByCosine,
  applyAuxiliaryAngle,
  writeInSineAndCosine,
  factorBySumToProduct,
  linearizeSides,
  unifyAngles,
  substituteHalfAngleTangent,
  expandCountingFunctions,
];
