import { cancelCommonFactors, combineInnerFractions } from './methods/cancellation';
import { multiplyByConjugate } from './methods/conjugate';
import { applyFunctionDefinitions } from './methods/definitions';
import { keepDominantTerms } from './methods/dominant-terms';
import { rewritePowerAsExponential, rewriteProductAsExponential } from './methods/exponential-form';
import { removeFactorials } from './methods/factorial-growth';
import { applyLhopitalRule } from './methods/lhopital';
import { applyLimitLaws } from './methods/limit-laws';
import { combineLogarithms, expandAndCollect } from './methods/logarithms';
import { compareSequences } from './methods/oscillation';
import { selectPieces } from './methods/piecewise';
import { combineSquareRoots } from './methods/radicals';
import { substituteReciprocal } from './methods/reciprocal-substitution';
import { evaluateRegularParts } from './methods/regular-parts';
import { keepLeadingSeriesTerms } from './methods/series-expansion';
import {
  applySqueezeTheorem,
  distributeOverOscillatingSum,
  factorOscillatingDifference,
  squeezeByMagnitude,
} from './methods/squeeze';
import { applyStandardLimits } from './methods/standard-limits';
import { applyDirectSubstitution } from './methods/substitution';
import type { LimitMethod } from './types';

const DIRECT_METHODS = [
  applyDirectSubstitution,
  applyLimitLaws,
  selectPieces,
  applySqueezeTheorem,
  squeezeByMagnitude,
  distributeOverOscillatingSum,
  factorOscillatingDifference,
  applyFunctionDefinitions,
  removeFactorials,
];

const GENERAL_METHODS = [
  multiplyByConjugate,
  applyStandardLimits,
  combineLogarithms,
  evaluateRegularParts,
  compareSequences,
  rewritePowerAsExponential,
  combineSquareRoots,
  keepLeadingSeriesTerms,
  applyLhopitalRule,
  expandAndCollect,
];

export const METHODS_AT_FINITE_POINT: readonly LimitMethod[] = [
  ...DIRECT_METHODS,
  combineInnerFractions,
  cancelCommonFactors,
  ...GENERAL_METHODS,
  keepDominantTerms,
  rewriteProductAsExponential,
];

export const METHODS_AT_INFINITY: readonly LimitMethod[] = [
  ...DIRECT_METHODS,
  keepDominantTerms,
  combineInnerFractions,
  cancelCommonFactors,
  ...GENERAL_METHODS,
  rewriteProductAsExponential,
  substituteReciprocal,
];
