/** Identities between the inverse circular functions, and between factorials. */
import type { Derivation } from '@/engine/derivation/types';
import { createCall, createDifference, createProduct, createQuotient, PI, TWO } from '@/engine/expression/create';
import { isCallTo } from '@/engine/expression/inspect';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { listFactorialArguments, splitFactorial } from '../factorials';

import { applyIdentity } from './identity';

function writeWithComplementaryAngle(node: Expression): Expression | null {
  if (!isCallTo(node, 'acos', 'asec')) return null;
  return createDifference(createQuotient(PI, TWO), createCall(node.name === 'acos' ? 'asin' : 'acsc', node.args[0]));
}

function writeWithSmallestFactorial(node: Expression, factorialArguments: readonly Expression[]): Expression | null {
  if (!isCallTo(node, 'factorial')) return null;
  const { leadingFactors, remainingArgument } = splitFactorial(node.args[0], factorialArguments);
  return leadingFactors.length === 0
    ? null
    : createProduct(...leadingFactors, createCall('factorial', remainingArgument));
}

export function listFunctionForms(derivation: Derivation): Derivation[] {
  const factorialArguments = listFactorialArguments(derivation.result);
  const candidates: Derivation[] = [];
  if (factorialArguments.length > 1)
    candidates.push(
      applyIdentity(derivation, 'unrollFactorial', (node) => writeWithSmallestFactorial(node, factorialArguments)),
    );
  if (containsNode(derivation.result, (node) => isCallTo(node, 'asin', 'acsc')))
    candidates.push(applyIdentity(derivation, 'useComplementaryAngle', writeWithComplementaryAngle));
  return candidates;
}
