import { attemptWithinLimits, findFirstResult } from '@/engine/derivation/attempt';
import type { Derivation } from '@/engine/derivation/types';
import { createList, createSymbol } from '@/engine/expression/create';
import { substituteVariable } from '@/engine/expression/substitute';
import { areIdentical, countNodes, getStructuralKey } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { findUnusedName } from '@/engine/expression/variables';

import { hasConstantFactor, integrateByLinearity } from './methods/linearity';
import type { Integral, IntegrationMethod, IntegrationProblem } from './types';

const MAX_DEPTH = 40;
/** The total size of the subproblems that may fail before the search stops. */
const MAX_FAILED_NODE_COUNT = 500;
const MAX_SUBPROBLEM_COUNT = 1500;
const MAX_SUBPROBLEM_NODE_COUNT = 1000;
const SUBSTITUTION_NAMES = ['u', 'w', 't', 'z', 'y'];
const KEY_VARIABLE = createSymbol('#');

interface Ancestor {
  integrand: Expression;
  /** `integrand` with its variable renamed, so that a cycle through substitutions is detected. */
  pattern: Expression;
}

/** Tries `methods` in order, depth first. Takes normal form. The result is not yet verified. */
export function searchAntiderivative(integral: Integral, methods: readonly IntegrationMethod[]): Derivation | null {
  const resultsByKey = new Map<string, Derivation | null>();
  let failedNodeCount = 0;

  function isExhausted(): boolean {
    return failedNodeCount > MAX_FAILED_NODE_COUNT || resultsByKey.size > MAX_SUBPROBLEM_COUNT;
  }

  function solveIntegral({ integrand, variable }: Integral, ancestors: readonly Ancestor[]): Derivation | null {
    const key = `${variable}:${getStructuralKey(integrand)}`;
    const cachedResult = resultsByKey.get(key);
    if (cachedResult !== undefined) return cachedResult;

    const pattern = substituteVariable(integrand, variable, KEY_VARIABLE);
    const isTooLarge =
      ancestors.length > MAX_DEPTH || (ancestors.length > 0 && countNodes(integrand) > MAX_SUBPROBLEM_NODE_COUNT);
    const isCycle = ancestors.some((ancestor) => areIdentical(ancestor.pattern, pattern));
    if (isTooLarge || isCycle || integrand.kind === 'undefined') return null;

    const path = [...ancestors, { integrand, pattern }];
    const problem: IntegrationProblem = {
      integrand,
      variable,
      depth: ancestors.length,
      integrate: (nextIntegrand, nextVariable = variable) =>
        solveIntegral({ integrand: nextIntegrand, variable: nextVariable }, path),
      createUnusedSymbol: (preferredNames = SUBSTITUTION_NAMES) =>
        createSymbol(findUnusedName(createList(path.map((ancestor) => ancestor.integrand)), preferredNames)),
    };
    const applicableMethods = hasConstantFactor(problem) ? [integrateByLinearity] : methods;
    const result = findFirstResult(applicableMethods, (applyMethod) =>
      isExhausted() ? null : attemptWithinLimits(() => applyMethod(problem)),
    );
    if (result === null) failedNodeCount += countNodes(integrand);
    resultsByKey.set(key, result);
    return result;
  }

  return solveIntegral(integral, []);
}
