import type { Derivation } from '@/engine/derivation/types';
import { isCallTo } from '@/engine/expression/inspect';
import { divideExpressions } from '@/engine/expression/normal-form';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { simplifyCompositions, takeLogarithm } from '../forms/compositions';
import { listNonNegativeOperands, simplifySigns } from '../forms/signs';
import { continueWithRewrite } from '../steps';
import type { IntegrationProblem } from '../types';

function changeLogarithmBase(node: Expression, variable: string): Expression | null {
  if (!isCallTo(node, 'log') || !containsVariable(node, variable)) return null;
  return divideExpressions(takeLogarithm(node.args[0]), takeLogarithm(node.args[1]));
}

/** Removes what no other method reads: a logarithm's base, a function of its inverse, and `abs` of a known sign. */
export function integrateBySimplifying(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const inNaturalLogarithms = rewriteBottomUp(integrand, (node) => changeLogarithmBase(node, variable));
  const simplified = simplifySigns(simplifyCompositions(integrand, variable), listNonNegativeOperands(integrand));
  return (
    continueWithRewrite(problem, 'integralChangeOfBase', inNaturalLogarithms) ??
    continueWithRewrite(problem, 'simplifyIntegrand', simplified)
  );
}
