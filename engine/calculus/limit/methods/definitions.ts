import type { BuiltinName } from '@/engine/builtins/functions';
import type { Derivation } from '@/engine/derivation/types';
import {
  createCall,
  createDifference,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createSum,
  E,
  markChanged,
  ONE,
  ONE_HALF,
  TWO,
} from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import { replaceOutermost } from '@/engine/expression/substitute';
import type { CallNode, Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { evaluateFiniteValue } from '../continuity';
import { continueWithRewrite } from '../steps';
import type { LimitSearch } from '../types';

type DefinitionTable = Partial<Record<BuiltinName, (u: Expression) => Expression>>;

/** Used where the argument tends to a pole. */
const QUOTIENT_DEFINITIONS: DefinitionTable = {
  tan: (u) => createQuotient(createCall('sin', u), createCall('cos', u)),
  cot: (u) => createQuotient(createCall('cos', u), createCall('sin', u)),
  sec: (u) => createQuotient(ONE, createCall('cos', u)),
  csc: (u) => createQuotient(ONE, createCall('sin', u)),
  coth: (u) => createQuotient(createCall('cosh', u), createCall('sinh', u)),
  csch: (u) => createQuotient(ONE, createCall('sinh', u)),
  atanh: (u) => createProduct(ONE_HALF, createCall('ln', createQuotient(createSum(ONE, u), createDifference(ONE, u)))),
};

/** Used where the argument is unbounded. */
const EXPONENTIAL_DEFINITIONS: DefinitionTable = {
  sinh: (u) => createQuotient(createDifference(createPower(E, u), createPower(E, createNegation(u))), TWO),
  cosh: (u) => createQuotient(createSum(createPower(E, u), createPower(E, createNegation(u))), TWO),
  tanh: (u) => createQuotient(createCall('sinh', u), createCall('cosh', u)),
  sech: (u) => createQuotient(ONE, createCall('cosh', u)),
  coth: QUOTIENT_DEFINITIONS.coth,
  csch: QUOTIENT_DEFINITIONS.csch,
  asinh: (u) => createCall('ln', createSum(u, createCall('sqrt', createSum(createPower(u, TWO), ONE)))),
  acosh: (u) => createCall('ln', createSum(u, createCall('sqrt', createDifference(createPower(u, TWO), ONE)))),
};

function findDefinition({ name, args }: CallNode, search: LimitSearch): Expression | null {
  if (name === 'log') return createQuotient(createCall('ln', args[0]), createCall('ln', args[1]));
  if (name === 'acot') return createCall('atan', createQuotient(ONE, args[0]));
  const value = search.findValue(args[0]);
  if (value === null) return null;
  if (getInfinitySign(value) !== 0) return EXPONENTIAL_DEFINITIONS[name]?.(args[0]) ?? null;
  const buildQuotient = QUOTIENT_DEFINITIONS[name];
  return buildQuotient !== undefined && evaluateFiniteValue(createCall(name, value)) === null
    ? buildQuotient(args[0])
    : null;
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
