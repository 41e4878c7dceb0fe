import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { markChanged } from '@/engine/expression/create';
import { memoizeByNode } from '@/engine/expression/memoize';
import { replaceOutermost } from '@/engine/expression/substitute';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording';

import { evaluateKnownValues } from '../values/known-values';

/** Returns the raw replacement of `node`, or null when the identity does not apply to it. */
type Identity = (node: Expression) => Expression | null;

/** Continues `derivation` with a line that highlights each use of `identity`, and a line that tidies it. */
export function applyIdentity(derivation: Derivation, ruleId: RuleId, identity: Identity): Derivation {
  const findReplacement = memoizeByNode(identity);
  const rewritten = replaceOutermost(derivation.result, findReplacement);
  if (rewritten === derivation.result) return derivation;
  const result = evaluateKnownValues(rewritten);
  if (areIdentical(result, derivation.result)) return derivation;
  const line = replaceOutermost(derivation.result, (node) => {
    const replacement = findReplacement(node);
    return replacement && markChanged(replacement);
  });
  return { result, steps: [...derivation.steps, createStep(ruleId, line), createStep('simplify', result)] };
}
