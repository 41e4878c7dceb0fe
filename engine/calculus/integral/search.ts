import type { Derivation } from '@/engine/derivation/types';
import { createList, createSymbol } from '@/engine/expression/create';
import { substituteVariable } from '@/engine/expression/substitute';
import { areIdentical, countNodes, getStructuralKey } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { findUnusedName } from '@/engine/expression/variables';

import { attemptWithinLimits, findFirstResult } from './attempt';
import { integrateAbsoluteValue } from './methods/absolute-value';
import { integrateByConjugate } from './methods/conjugate';
import { integrateByCyclicParts } from './methods/cyclic-parts';
import { integrateByExpanding } from './methods/expanding';
import { integrateByExponentialForm } from './methods/exponential-form';
import { integrateExponentialProduct } from './methods/exponential-product';
import { integrateByExponentialSubstitution } from './methods/exponential-substitution';
import { integrateByHalfAngleSquare } from './methods/half-angle-square';
import { integrateByHermiteReduction } from './methods/hermite-reduction';
import { integrateByInverseSubstitution } from './methods/inverse-substitution';
import { hasConstantFactor, integrateByLinearity } from './methods/linearity';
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
import { integrateBySimplifying } from './methods/simplifying';
import { integrateBySimplifyingRadicals } from './methods/simplifying-radicals';
import { integrateSineCosineQuotient } from './methods/sine-cosine-quotient';
import { integrateStandardQuadratic } from './methods/standard-quadratic';
import { integrateBySubstitution } from './methods/substitution';
import { integrateByTable } from './methods/table';
import { integrateTrigonometricFunction } from './methods/trigonometric-function';
import { integrateTrigonometricPowers } from './methods/trigonometric-powers';
import { integrateByTrigonometricSubstitution } from './methods/trigonometric-substitution';
import type { Integral, IntegrationMethod, IntegrationProblem } from './types';

const METHODS: readonly IntegrationMethod[] = [
  integrateByTable,
  integrateByLinearity,
  integrateStandardQuadratic,
  integrateBySimplifying,
  integrateAbsoluteValue,
  integrateExponentialProduct,
  integrateTrigonometricPowers,
  integrateBySubstitution,
  integratePowerSum,
  integrateRationalFunction,
  integrateQuadraticPower,
  integrateByHermiteReduction,
  integrateByRealFactors,
  integrateByProductToSum,
  integrateSineCosineQuotient,
  integrateByCyclicParts,
  integrateByParts,
  integrateByRootSubstitution,
  integrateBySimplifyingRadicals,
  integrateByTrigonometricSubstitution,
  integrateQuadraticRadical,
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

const MAX_DEPTH = 40;
const MAX_FAILURE_COUNT = 40;
const MAX_SUBPROBLEM_COUNT = 1500;
const MAX_SUBPROBLEM_NODE_COUNT = 1000;
const SUBSTITUTION_NAMES = ['u', 'w', 't', 'z', 'y'];
const KEY_VARIABLE = createSymbol('#');

/** Tries the methods in a textbook's order, depth first. Takes normal form. The result is not yet verified. */
export function searchAntiderivative(integral: Integral): Derivation | null {
  const resultsByKey = new Map<string, Derivation | null>();
  let failureCount = 0;

  function solveIntegral({ integrand, variable }: Integral, ancestors: readonly Ancestor[]): Derivation | null {
    const key = `${variable}:${getStructuralKey(integrand)}`;
    const cachedResult = resultsByKey.get(key);
    if (cachedResult !== undefined) return cachedResult;

    const pattern = substituteVariable(integrand, variable, KEY_VARIABLE);
    const isPastLimits =
      ancestors.length > MAX_DEPTH ||
      failureCount > MAX_FAILURE_COUNT ||
      resultsByKey.size > MAX_SUBPROBLEM_COUNT ||
      (ancestors.length > 0 && countNodes(integrand) > MAX_SUBPROBLEM_NODE_COUNT);
    const isCycle = ancestors.some((ancestor) => areIdentical(ancestor.pattern, pattern));
    if (isPastLimits || isCycle || integrand.kind === 'undefined') return null;

    const path = [...ancestors, { integrand, pattern }];
    const problem: IntegrationProblem = {
      integrand,
      variable,
      integrate: (nextIntegrand, nextVariable = variable) =>
        solveIntegral({ integrand: nextIntegrand, variable: nextVariable }, path),
      createUnusedSymbol: (preferredNames = SUBSTITUTION_NAMES) =>
        createSymbol(findUnusedName(createList(path.map((ancestor) => ancestor.integrand)), preferredNames)),
    };
    const methods = hasConstantFactor(problem) ? [integrateByLinearity] : METHODS;
    const result = findFirstResult(methods, (applyMethod) => attemptWithinLimits(() => applyMethod(problem)));
    if (result === null) failureCount += 1;
    resultsByKey.set(key, result);
    return result;
  }

  return solveIntegral(integral, []);
}

interface Ancestor {
  integrand: Expression;
  /** `integrand` with its variable renamed, so that a cycle through substitutions is detected. */
  pattern: Expression;
}
