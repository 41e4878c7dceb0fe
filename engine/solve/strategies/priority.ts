import { solvePolynomialByFormula } from '@/engine/solve/polynomial/formulas';
import { decideConstantEquation, dropVanishingTerms } from '@/engine/solve/strategies/constant';
import { expandCountingFunctions } from '@/engine/solve/strategies/counting';
import { cubeThreeTerms } from '@/engine/solve/strategies/cube-roots';
import { expandBrackets } from '@/engine/solve/strategies/expand';
import { equateExponentials, unifyExponentials } from '@/engine/solve/strategies/exponential';
import { factorEquation } from '@/engine/solve/strategies/factor';
import { writeHyperbolicAsExponentials } from '@/engine/solve/strategies/hyperbolic';
import { invertIsolatedFunction } from '@/engine/solve/strategies/invert';
import { solveLinearEquation } from '@/engine/solve/strategies/linear';
import { substituteLinearBaseOfHighPower, substituteLinearRadical } from '@/engine/solve/strategies/linear-base';
import { combineLogarithms, unifyLogarithms } from '@/engine/solve/strategies/logarithmic';
import { splitPiecewiseFunction } from '@/engine/solve/strategies/piecewise';
import { eliminateRadical } from '@/engine/solve/strategies/radical';
import { clearDenominators } from '@/engine/solve/strategies/rational';
import { substituteRepeatedPart } from '@/engine/solve/strategies/substitution';
import { applyZeroProductRule } from '@/engine/solve/strategies/zero-product';
import { applyAuxiliaryAngle } from '@/engine/solve/trigonometry/auxiliary-angle';
import { equateAngles } from '@/engine/solve/trigonometry/equal-angles';
import { unifyAngles } from '@/engine/solve/trigonometry/expand-angles';
import { substituteHalfAngleTangent } from '@/engine/solve/trigonometry/half-angle-tangent';
import { divideByCosine } from '@/engine/solve/trigonometry/homogeneous';
import { applyFunctionToInverses } from '@/engine/solve/trigonometry/inverse-functions';
import { applyProductToSum } from '@/engine/solve/trigonometry/product-to-sum';
import { applyPythagoreanIdentity } from '@/engine/solve/trigonometry/pythagorean';
import { writeInSineAndCosine } from '@/engine/solve/trigonometry/sine-cosine';
import { applySumToProduct } from '@/engine/solve/trigonometry/sum-to-product';
import type { EquationStrategy } from '@/engine/solve/types';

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
  combineLogarithms,
  substituteRepeatedPart,
  splitPiecewiseFunction,
  clearDenominators,
  expandBrackets,
  unifyLogarithms,
  applyPythagoreanIdentity,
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
  applySumToProduct,
  applyProductToSum,
  unifyAngles,
  substituteHalfAngleTangent,
  expandCountingFunctions,
];
