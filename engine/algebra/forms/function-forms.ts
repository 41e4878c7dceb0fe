/** Identities between the inverse circular functions, and between factorials. */
import type { Derivation } from '@/engine/derivation/types';
import {
  createCall,
  createDifference,
  createNumber,
  createProduct,
  createQuotient,
  PI,
  TWO,
} from '@/engine/expression/create';
import { getInteger, isCallTo } from '@/engine/expression/inspect';
import { subtractExpressions } from '@/engine/expression/normal-form';
import { listSubexpressions } from '@/engine/expression/traverse';
import type { CallNode, Expression } from '@/engine/expression/types';

import { applyIdentity } from './identity';

const MAX_FACTORIAL_OFFSET = 20n;

function writeWithComplementaryAngle(node: Expression): Expression | null {
  if (!isCallTo(node, 'acos', 'asec')) return null;
  return createDifference(createQuotient(PI, TWO), createCall(node.name === 'acos' ? 'asin' : 'acsc', node.args[0]));
}

/** Applies (n+k)! = (n+k)*…*(n+1)*n! with the smallest n! among `factorials`. */
function writeWithSmallestFactorial(node: Expression, factorials: readonly CallNode[]): Expression | null {
  if (!isCallTo(node, 'factorial')) return null;
  const [argument] = node.args;
  const offsets = factorials.map((factorial) => getInteger(subtractExpressions(argument, factorial.args[0])) ?? 0n);
  const offset = Math.max(0, ...offsets.filter((candidate) => candidate <= MAX_FACTORIAL_OFFSET).map(Number));
  if (offset === 0) return null;
  const factors = Array.from({ length: offset }, (_, index) => subtractExpressions(argument, createNumber(index)));
  return createProduct(...factors, createCall('factorial', subtractExpressions(argument, createNumber(offset))));
}

export function listFunctionForms(derivation: Derivation): Derivation[] {
  const nodes = listSubexpressions(derivation.result);
  const factorials = nodes.filter((node) => isCallTo(node, 'factorial'));
  const candidates: Derivation[] = [];
  if (factorials.length > 1)
    candidates.push(
      applyIdentity(derivation, 'unrollFactorial', (node) => writeWithSmallestFactorial(node, factorials)),
    );
  if (nodes.some((node) => isCallTo(node, 'asin', 'acsc')))
    candidates.push(applyIdentity(derivation, 'useComplementaryAngle', writeWithComplementaryAngle));
  return candidates;
}
