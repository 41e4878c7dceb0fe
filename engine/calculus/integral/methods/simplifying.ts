import { isExponential, simplifyCompositions } from '@/engine/algebra/compositions';
import { takeLogarithm } from '@/engine/algebra/logarithms';
import { findPerfectPower } from '@/engine/algebra/perfect-power';
import { convertToAbsAndFloor } from '@/engine/algebra/piecewise';
import { listNonNegativeOperands, simplifySigns } from '@/engine/algebra/signs';
import type { Derivation } from '@/engine/derivation/types';
import { createNumber } from '@/engine/expression/create';
import { isCallTo } from '@/engine/expression/inspect';
import { divideExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { multiplyEachTerm } from '@/engine/expression/operations';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import { listDistinct, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { continueWithRewrite } from '../steps';
import type { Integral, IntegrationProblem } from '../types';

function changeLogarithmBase(node: Expression, variable: string): Expression | null {
  if (!isCallTo(node, 'log') || !containsVariable(node, variable)) return null;
  return divideExpressions(takeLogarithm(node.args[0]), takeLogarithm(node.args[1]));
}

/** Writes exponentials such as `4^x` and `2^x` with one base, where that leaves fewer bases. */
function unifyExponentialBases({ integrand, variable }: Integral): Expression {
  function countBases(expression: Expression): number {
    return listDistinct(
      listSubexpressions(expression)
        .filter((node) => isExponential(node, variable))
        .map(({ base }) => base),
    ).length;
  }
  const unified = rewriteBottomUp(integrand, (node) => {
    if (!isExponential(node, variable) || node.base.kind !== 'number' || node.base.value.lte(0)) return null;
    const { base, exponent } = findPerfectPower(node.base.value);
    return raiseToPower(createNumber(base), multiplyEachTerm(node.exponent, createNumber(exponent)));
  });
  return countBases(unified) < countBases(integrand) ? unified : integrand;
}

/** Removes what no other method reads, such as a logarithm's base, `max`, or a function of its own inverse. */
export function integrateBySimplifying(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const inNaturalLogarithms = rewriteBottomUp(integrand, (node) => changeLogarithmBase(node, variable));
  if (inNaturalLogarithms !== integrand)
    return continueWithRewrite(problem, 'integralChangeOfBase', inNaturalLogarithms);
  const simplified = simplifyCompositions(convertToAbsAndFloor(unifyExponentialBases(problem), variable), variable);
  return continueWithRewrite(
    problem,
    'simplifyIntegrand',
    simplifySigns(simplified, listNonNegativeOperands(integrand)),
  );
}
