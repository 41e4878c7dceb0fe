import { factorToProduct } from '@/engine/algebra/polynomial/factor';
import { startDerivation } from '@/engine/algebra/steps/derivation';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createStep } from '@/engine/derivation/create';
import { createEquation, createLogic, ZERO } from '@/engine/expression/create';
import { getFactors } from '@/engine/expression/inspect';
import { splitRationalPower } from '@/engine/expression/split';

import { subtractSides } from '../relations';
import { appendRewrite } from '../steps';
import { hasVariableInDenominator, multiplyByCommonDenominator } from '../strategies/rational';

import { listContainedUnknowns } from './system-steps';
import type { SystemProblem, SystemReduction } from './types';

export function clearSystemDenominators({ equations, unknowns }: SystemProblem): SystemReduction | null {
  const equation = equations.find((candidate) =>
    unknowns.some((unknown) => hasVariableInDenominator(candidate, unknown)),
  );
  if (equation === undefined) return null;
  const { result, steps } = multiplyByCommonDenominator(equation);
  return {
    steps,
    branches: [{ equations: equations.map((other) => (other === equation ? result : other)), steps: [] }],
  };
}

/** Splits a system into one system for each factor of one of its equations. */
export function splitByFactors({ equations, unknowns }: SystemProblem): SystemReduction | null {
  return findFirstResult(equations, (equation) => {
    const factored = factorToProduct(subtractSides(equation));
    const factors = getFactors(factored)
      .filter((factor) => listContainedUnknowns(factor, unknowns).length > 0)
      .map(splitRationalPower);
    if (factors.length < 2 && !factors.some(({ exponent }) => exponent.gt(1))) return null;
    const cases = factors.map(({ base }) => createEquation(base, ZERO));
    return {
      steps: [
        ...appendRewrite(startDerivation(equation), 'solveFactor', createEquation(factored, ZERO)).steps,
        createStep('solveZeroProduct', createLogic('or', cases)),
      ],
      branches: cases.map((factorCase) => ({
        equations: [factorCase, ...equations.filter((other) => other !== equation)],
        steps: [],
      })),
    };
  });
}
