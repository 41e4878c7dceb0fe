import { isRatioCall } from '@/engine/algebra/trigonometry/ratios';
import { UnsolvedError } from '@/engine/derivation/errors';
import type { ComputeContext } from '@/engine/derivation/types';
import { getInteger } from '@/engine/expression/inspect';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { containsNode, getChildren, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression, PowerNode } from '@/engine/expression/types';
import { containsVariable, findUnusedName, hasFreeVariables } from '@/engine/expression/variables';

import type { SolveContext } from './types';

function isIrrationalOperation(node: Expression): boolean {
  return node.kind === 'call' || (node.kind === 'power' && getInteger(normalizeExpression(node.exponent)) === null);
}

/** Polynomial and rational equations are solved over the complex numbers, and all others over the reals. */
export function chooseDomain(statement: Expression, variables: readonly string[]): SolveContext['domain'] {
  const isIrrational = containsNode(
    statement,
    (node) => isIrrationalOperation(node) && variables.some((variable) => containsVariable(node, variable)),
  );
  return isIrrational ? 'real' : 'complex';
}

export function createRealContext(statement: Expression, variable: string, context: ComputeContext): SolveContext {
  const integerName = findUnusedName(statement, ['n', 'k', 'm']);
  return { ...context, variable, domain: 'real', integerName, allowsCubicFormula: false };
}

export function requireSolved<Result>(result: Result | null): Result {
  if (result === null) throw new UnsolvedError('solveUnsolved');
  return result;
}

/** Lists the powers that have an unknown in both base and exponent. */
export function listVariablePowers(statement: Expression): PowerNode[] {
  return listSubexpressions(statement)
    .filter((node) => node.kind === 'power')
    .filter((power) => getChildren(power).every(hasFreeVariables));
}

/** False for the functions whose identities can hold on one interval and fail on another. */
export function isMeromorphic(node: Expression): boolean {
  if (node.kind === 'call') return isRatioCall(node) || node.name === 'exp';
  return (
    node.kind !== 'power' || !hasFreeVariables(node.base) || getInteger(normalizeExpression(node.exponent)) !== null
  );
}
