import {
  isHyperbolicCall,
  isRatioCall,
  writeWithExponentials,
  writeWithSineAndCosine,
} from '@/engine/algebra/trigonometry/ratios';
import { evaluateFiniteValue } from '@/engine/calculus/values';
import type { Derivation } from '@/engine/derivation/types';
import {
  createCall,
  createDifference,
  createPower,
  createProduct,
  createQuotient,
  createSum,
  markChanged,
  NEGATIVE_ONE,
  ONE,
  ONE_HALF,
  TWO,
} from '@/engine/expression/create';
import { getInfinitySign, isCallTo } from '@/engine/expression/inspect';
import { replaceOutermost } from '@/engine/expression/substitute';
import type { CallNode, Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { continueWithRewrite } from '../steps';
import type { LimitSearch } from '../types';

/** Returns the definition that exposes the pole of `call`. */
function findDefinitionAtPole(call: CallNode): Expression | null {
  if (isRatioCall(call) && isCallTo(call, 'tan', 'cot', 'sec', 'csc', 'coth', 'csch'))
    return writeWithSineAndCosine(call);
  if (call.name !== 'atanh') return null;
  const [u] = call.args;
  return createProduct(ONE_HALF, createCall('ln', createQuotient(createSum(ONE, u), createDifference(ONE, u))));
}

/** Returns the definition that exposes the growth of `call` for an unbounded argument. */
function findDefinitionAtInfinity(call: CallNode): Expression | null {
  const {
    name,
    args: [u],
  } = call;
  if (isHyperbolicCall(call))
    return name === 'sinh' || name === 'cosh' ? writeWithExponentials(call) : writeWithSineAndCosine(call);
  if (name !== 'asinh' && name !== 'acosh') return null;
  const radicand = createSum(createPower(u, TWO), name === 'asinh' ? ONE : NEGATIVE_ONE);
  return createCall('ln', createSum(u, createCall('sqrt', radicand)));
}

function findDefinition(call: CallNode, search: LimitSearch): Expression | null {
  const { name, args } = call;
  if (name === 'log') return createQuotient(createCall('ln', args[0]), createCall('ln', args[1]));
  if (name === 'acot') return createCall('atan', createQuotient(ONE, args[0]));
  const value = search.findValue(args[0]);
  if (value === null) return null;
  if (getInfinitySign(value) !== 0) return findDefinitionAtInfinity(call);
  const definition = findDefinitionAtPole(call);
  return definition !== null && evaluateFiniteValue(createCall(name, value)) === null ? definition : null;
}

/** Rewrites functions in terms of sine, cosine, `ln` and `e^u` where the other methods need those. */
export function applyFunctionDefinitions(expression: Expression, search: LimitSearch): Derivation | null {
  const rewritten = replaceOutermost(expression, (node) => {
    const definition =
      node.kind === 'call' && containsVariable(node, search.approach.variable) ? findDefinition(node, search) : null;
    return definition && markChanged(definition);
  });
  return continueWithRewrite(expression, search, { ruleId: 'limitUseDefinition', rewritten });
}
