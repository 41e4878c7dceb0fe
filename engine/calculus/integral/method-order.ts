import { integrateAbsoluteValue } from './methods/absolute-value';
import { integrateByConjugate } from './methods/conjugate';
import { integrateByCyclicParts } from './methods/cyclic-parts';
import { integrateByExpanding } from './methods/expanding';
import { integrateByExponentialForm } from './methods/exponential-form';
import { integrateExponentialProduct } from './methods/exponential-product';
import { integrateByExponentialSubstitution } from './methods/exponential-substitution';
import { integrateByHalfAngleSquare } from './methods/half-angle-square';
import { integrateByHermiteReduction } from './methods/hermite-reduction';
import { integrateByInspection } from './methods/inspection';
import { integrateByInverseSubstitution } from './methods/inverse-substitution';
import { integrateByLinearity } from './methods/linearity';
import { integrateByParts } from './methods/parts';
import { integratePowerSum } from './methods/power-sum';
import { integrateByProductToSum } from './methods/product-to-sum';
import { integrateQuadraticPower } from './methods/quadratic-power';
import { integrateQuadraticRadical } from './methods/quadratic-radical';
import { integrateRationalFunction } from './methods/rational-function';
import { integrateByRealFactors } from './methods/real-factors';
import { integrateByReciprocalSum } from './methods/reciprocal-sum';
import { integrateByRootRatio } from './methods/root-ratio';
import { integrateByRootSubstitution } from './methods/root-substitution';
import { integrateByRootSum } from './methods/root-sum';
import { integrateBySimplifying } from './methods/simplifying';
import { integrateBySimplifyingRadicals } from './methods/simplifying-radicals';
import { integrateSineCosineQuotient } from './methods/sine-cosine-quotient';
import { integrateStandardQuadratic } from './methods/standard-quadratic';
import { integrateByLinearSubstitution, integrateBySubstitution } from './methods/substitution';
import { integrateBySumToProduct } from './methods/sum-to-product';
import { integrateByTable } from './methods/table';
import { integrateTrigonometricFunction } from './methods/trigonometric-function';
import { integrateTrigonometricPolynomial } from './methods/trigonometric-polynomial';
import { integrateTrigonometricPowers } from './methods/trigonometric-powers';
import { integrateByTrigonometricSubstitution } from './methods/trigonometric-substitution';
import type { IntegrationMethod } from './types';

/** In a textbook's order. */
export const TEXTBOOK_METHODS: readonly IntegrationMethod[] = [
  integrateByTable,
  integrateByLinearity,
  integrateStandardQuadratic,
  integrateBySimplifying,
  integrateAbsoluteValue,
  integrateExponentialProduct,
  integrateTrigonometricPowers,
  integrateBySubstitution,
  integratePowerSum,
  integrateQuadraticPower,
  integrateByHermiteReduction,
  integrateRationalFunction,
  integrateByRealFactors,
  integrateByRootSum,
  integrateTrigonometricPolynomial,
  integrateByProductToSum,
  integrateBySumToProduct,
  integrateSineCosineQuotient,
  integrateByCyclicParts,
  integrateByParts,
  integrateByRootSubstitution,
  integrateBySimplifyingRadicals,
  integrateByTrigonometricSubstitution,
  integrateQuadraticRadical,
  integrateByLinearSubstitution,
  integrateByExponentialSubstitution,
  integrateByHalfAngleSquare,
  integrateTrigonometricFunction,
  integrateByExponentialForm,
  integrateByRootRatio,
  integrateByReciprocalSum,
  integrateByConjugate,
  integrateByExpanding,
  integrateByInverseSubstitution,
];

/** For a second search, because fitting trial terms takes too long to try on each subproblem of the first. */
export const INSPECTION_METHODS: readonly IntegrationMethod[] = [integrateByInspection, integrateByLinearSubstitution];
