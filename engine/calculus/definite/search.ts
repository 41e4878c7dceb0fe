import { findAntiderivative } from '@/engine/calculus/integral/find-antiderivative';
import { TEXTBOOK_METHODS } from '@/engine/calculus/integral/method-order';
import { integrateByRootSum } from '@/engine/calculus/integral/methods/root-sum';
import { createIntegral } from '@/engine/calculus/integral/notation';
import { isSmooth } from '@/engine/calculus/smoothness';
import { attemptWithinLimits, findFirstResult } from '@/engine/derivation/attempt';
import { MathError } from '@/engine/derivation/errors';
import type { Derivation } from '@/engine/derivation/types';
import { ZERO } from '@/engine/expression/create';
import { containsConstant } from '@/engine/expression/inspect';
import { getStructuralKey } from '@/engine/expression/traverse';
import { compareValues, isRealValue } from '@/engine/numeric/sign';

import { findInteriorZeros, listCriticalExpressions } from './critical-points';
import { reverseIntegral, sampleInside } from './interval';
import { applyBetaIntegral } from './methods/beta-integral';
import { applyComparisonTest } from './methods/comparison-test';
import { applyDirichletIntegral } from './methods/dirichlet-integral';
import { applyFundamentalTheorem } from './methods/fundamental-theorem';
import { applyGammaIntegral } from './methods/gamma-integral';
import { applyDefiniteLinearity } from './methods/linearity';
import { integratePiecewise } from './methods/piecewise';
import { applyStandardIntegral } from './methods/standard-integrals';
import { applyDefiniteSubstitution } from './methods/substitution';
import { applySymmetry } from './methods/symmetry';
import { applyDefiniteFormula, continueWithIntegral, splitInterval } from './steps';
import type { DefiniteIntegral, DefiniteMethod, DefiniteProblem, ParameterSample } from './types';

/** For an integrand that is real and continuous strictly inside its interval. */
const METHODS: readonly DefiniteMethod[] = [
  applyGammaIntegral,
  applyBetaIntegral,
  applyDirichletIntegral,
  applyStandardIntegral,
  applyFundamentalTheorem,
  applyComparisonTest,
  applySymmetry,
  applyDefiniteSubstitution,
  applyDefiniteLinearity,
];

/** A value in the radicals of Cardano's formula is less useful than its decimal. */
const ANTIDERIVATIVE_METHODS = TEXTBOOK_METHODS.filter((method) => method !== integrateByRootSum);
const MAX_DEPTH = 12;
const EMPTY_SAMPLE: ParameterSample = { bindParameters: (expression) => expression, assumeSign: () => undefined };

function applyMethods(problem: DefiniteProblem): Derivation | null {
  const { integrand, variable, lowerBound, upperBound, bindParameters } = problem;
  const order = compareValues(bindParameters(lowerBound), bindParameters(upperBound));
  if (order === null) return null;
  if (order === 0) return applyDefiniteFormula(problem, 'definiteEqualBounds', ZERO);
  if (order > 0) return continueWithIntegral(problem, reverseIntegral(problem), { ruleId: 'definiteSwapBounds' });
  if (!isSmooth(integrand, variable)) return integratePiecewise(problem);

  const singularPoints = findInteriorZeros(listCriticalExpressions(integrand), problem);
  if (singularPoints === null) return applySymmetry(problem);
  if (singularPoints.length > 0)
    return splitInterval(problem, singularPoints, 'definiteSplitAtSingularity') ?? applySymmetry(problem);
  if (
    integrand.kind === 'undefined' ||
    (!containsConstant(integrand, 'i') && isRealValue(sampleInside(integrand, problem)) === false)
  )
    throw new MathError('integrandNotReal', { lowerBound, upperBound });
  return findFirstResult(METHODS, (applyMethod) => attemptWithinLimits(() => applyMethod(problem)));
}

/** Returns the exact value, or `UNDEFINED` for a divergent integral. The value is not yet checked by quadrature. */
export function searchDefiniteIntegral(
  integral: DefiniteIntegral,
  sample: ParameterSample = EMPTY_SAMPLE,
): Derivation | null {
  const antiderivativesByKey = new Map<string, Derivation | null>();

  function solveIntegral(current: DefiniteIntegral, depth: number): Derivation | null {
    if (depth > MAX_DEPTH) return null;
    return applyMethods({
      ...current,
      ...sample,
      getAntiderivative() {
        const key = getStructuralKey(createIntegral(current.integrand, current.variable));
        if (!antiderivativesByKey.has(key))
          antiderivativesByKey.set(key, findAntiderivative(current, ANTIDERIVATIVE_METHODS));
        return antiderivativesByKey.get(key) ?? null;
      },
      solve: (changes) => solveIntegral({ ...current, ...changes }, depth + 1),
    });
  }

  return solveIntegral(integral, 0);
}
