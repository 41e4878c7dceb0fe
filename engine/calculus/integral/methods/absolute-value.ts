import { prependStep } from '@/engine/calculus/steps';
import type { Derivation } from '@/engine/derivation/types';
import { markChanged } from '@/engine/expression/create';
import { containsConstant, isCallTo } from '@/engine/expression/inspect';
import { multiplyExpressions } from '@/engine/expression/normal-form';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import { areIdentical, getChildren } from '@/engine/expression/traverse';
import type { CallNode, Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { createIntegral } from '../notation';
import { createSignStep, reduceSignPowers, restoreSign } from '../sign-symbol';
import type { IntegrationProblem } from '../types';

/** Lists the calls to `abs` and `sign` in `variable`, innermost first. `ln(abs(u))` is smooth and does not count. */
function listSignedCalls(expression: Expression, variable: string): CallNode[] {
  if (!containsVariable(expression, variable)) return [];
  const isRealLogarithm = isCallTo(expression, 'ln') && isCallTo(expression.args[0], 'abs');
  const children = getChildren(isRealLogarithm ? expression.args[0] : expression);
  const innerCalls = children.flatMap((child) => listSignedCalls(child, variable));
  return isCallTo(expression, 'abs', 'sign') ? [...innerCalls, expression] : innerCalls;
}

/** Writes `abs(u)` as `s*u`, where `s = sign(u)` is constant between the zeros of `u`. */
export function integrateAbsoluteValue(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const operand = listSignedCalls(integrand, variable).at(0)?.args[0];
  if (operand === undefined || containsConstant(operand, 'i')) return null;
  const signSymbol = problem.createUnusedSymbol(['s']);
  const withSignSymbol = rewriteBottomUp(integrand, (node) => {
    if (!isCallTo(node, 'abs', 'sign') || !areIdentical(node.args[0], operand)) return null;
    return node.name === 'abs' ? multiplyExpressions(signSymbol, operand) : signSymbol;
  });
  const rewritten = reduceSignPowers(withSignSymbol, signSymbol);
  const derivation = problem.integrate(rewritten);
  if (derivation === null) return null;
  const step = createSignStep(signSymbol, operand, createIntegral(markChanged(rewritten), variable));
  return restoreSign(prependStep(step, derivation), signSymbol, operand);
}
