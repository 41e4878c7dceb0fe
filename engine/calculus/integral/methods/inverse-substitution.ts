import { isInverseFunctionCall } from '@/engine/algebra/compositions';
import { isolateByInverse, replaceSubexpression } from '@/engine/algebra/replace';
import { findFirstResult } from '@/engine/derivation/attempt';
import type { Derivation } from '@/engine/derivation/types';
import { createCall, NEGATIVE_ONE, ONE, TWO } from '@/engine/expression/create';
import { isCallTo } from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions, raiseToPower, takeSquareRoot } from '@/engine/expression/normal-form';
import { listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { continueWithSubstitution, findSubstitution, type Substitution } from '../change-variable';
import type { IntegrationProblem } from '../types';

/** The root in the derivative of each function, in the variable `u` that stands for the call. It is non-negative. */
const ROOT_IDENTITIES = [
  { name: 'sin', offset: ONE, slope: NEGATIVE_ONE, rootName: 'cos' },
  { name: 'cos', offset: ONE, slope: NEGATIVE_ONE, rootName: 'sin' },
  { name: 'tan', offset: ONE, slope: ONE, rootName: 'sec' },
  { name: 'sinh', offset: ONE, slope: ONE, rootName: 'cosh' },
  { name: 'cosh', offset: NEGATIVE_ONE, slope: ONE, rootName: 'sinh' },
  { name: 'tanh', offset: ONE, slope: NEGATIVE_ONE, rootName: 'sech' },
] as const;

/** Applies `sqrt(1-sin(u)^2) = cos(u)` and its counterparts, which hold on the range of the inverse function. */
function applyRootIdentity({ symbol, definition, integrand }: Substitution): Expression {
  const identity = ROOT_IDENTITIES.find(({ name }) => isCallTo(definition, `a${name}`));
  if (identity === undefined) return integrand;
  const square = raiseToPower(createCall(identity.name, symbol), TWO);
  const radicand = addExpressions(identity.offset, multiplyExpressions(identity.slope, square));
  const replacement = { target: takeSquareRoot(radicand), value: createCall(identity.rootName, symbol) };
  return replaceSubexpression(integrand, replacement, symbol.name);
}

/** Substitutes `u` for a logarithm or an inverse function, or for its argument, and solves for the old variable. */
export function integrateByInverseSubstitution(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const calls = listSubexpressions(integrand).filter(
    (node) => isInverseFunctionCall(node) && containsVariable(node, variable),
  );
  return findFirstResult(calls, (call) => {
    const substitution = findSubstitution(problem, call, isolateByInverse);
    return (
      substitution && continueWithSubstitution(problem, { ...substitution, integrand: applyRootIdentity(substitution) })
    );
  });
}
