import { findCommonUnit } from '@/engine/algebra/common-factor';
import { isExponential } from '@/engine/algebra/compositions';
import { isolateFromConstant } from '@/engine/algebra/replace';
import type { Derivation } from '@/engine/derivation/types';
import { getFactors, getTerms } from '@/engine/expression/inspect';
import { raiseToPower } from '@/engine/expression/normal-form';
import { splitConstantTerm } from '@/engine/expression/split';
import { containsNode, listSubexpressions } from '@/engine/expression/traverse';
import { containsVariable } from '@/engine/expression/variables';

import { continueWithSubstitution, findSubstitution } from '../change-variable';
import { expandNumerator } from '../expand-numerator';
import type { IntegrationProblem } from '../types';
import { integrateByExpanding } from './expanding';

/** Substitutes `u = a^(k*x)`, with the greatest `k` that makes every exponential an integer power of `u`. */
export function integrateByExponentialSubstitution(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const exponentials = listSubexpressions(integrand).filter((node) => isExponential(node, variable));
  const innermost = exponentials.filter(
    ({ exponent }) => !containsNode(exponent, (node) => isExponential(node, variable)),
  );
  const unit = findCommonUnit(innermost.map(({ exponent }) => splitConstantTerm(exponent, variable).dependent));
  if (unit === null) return null;
  const expandedFactors = getTerms(expandNumerator(integrand, variable)).flatMap(getFactors);
  if (expandedFactors.every((factor) => !containsVariable(factor, variable) || isExponential(factor, variable)))
    return integrateByExpanding(problem);
  const substitution = findSubstitution(problem, raiseToPower(innermost[0].base, unit), isolateFromConstant);
  return substitution && continueWithSubstitution(problem, substitution);
}
