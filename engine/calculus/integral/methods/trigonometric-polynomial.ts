import { isRadical } from '@/engine/algebra/expression-kinds';
import { isPolynomialIn } from '@/engine/algebra/polynomial/degree-bound';
import { listSumFactors } from '@/engine/algebra/product-form';
import { isRatioCall } from '@/engine/algebra/trigonometry/ratios';
import type { Derivation } from '@/engine/derivation/types';
import { createSymbol } from '@/engine/expression/create';
import { splitPower } from '@/engine/expression/inspect';
import { replaceOutermost } from '@/engine/expression/substitute';
import { containsNode } from '@/engine/expression/traverse';

import type { IntegrationProblem } from '../types';
import { integrateByExpanding } from './expanding';

/** Multiplies out a form such as `(1+cos(x))^2`, whose terms are products of powers of the six ratios. */
export function integrateTrigonometricPolynomial(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  if (!listSumFactors(integrand).some((sum) => containsNode(sum, isRatioCall))) return null;
  const withoutRatios = replaceOutermost(integrand, (node) =>
    isRatioCall(splitPower(node).base) && !isRadical(node) ? createSymbol(variable) : null,
  );
  return isPolynomialIn(withoutRatios, variable) ? integrateByExpanding(problem) : null;
}
