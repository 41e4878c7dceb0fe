import { createList, createSymbol } from '@/engine/expression/create';
import { replaceVariable } from '@/engine/expression/substitute';
import { getChildren, mapChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { findUnusedName, getBoundVariable, getFreeVariables, keepsItsVariable } from '@/engine/expression/variables';

import type { Resolver } from './types';

/** Replaces all parameters in `body` at once. An operator's own variable is renamed where it would capture a value. */
export function substituteParameters(
  body: Expression,
  values: ReadonlyMap<string, Expression>,
  resolver: Resolver,
): Expression {
  if (body.kind === 'symbol') return values.get(body.name) ?? body;
  const [operand, symbol] = getChildren(body);
  const isBound = getBoundVariable(body) !== null;
  if (symbol?.kind !== 'symbol' || !(isBound || (keepsItsVariable(body) && values.has(symbol.name))))
    return mapChildren(body, (child) => substituteParameters(child, values, resolver));

  const otherValues = getFreeVariables(operand)
    .filter((name) => name !== symbol.name)
    .map((name) => values.get(name) ?? createSymbol(name));
  const variable = findUnusedName(createList(otherValues), [symbol.name]);
  const innerValues = new Map([...values, [symbol.name, createSymbol(variable)]]);
  const operator = mapChildren(body, (child, index) =>
    substituteParameters(child, index < 2 ? innerValues : values, resolver),
  );
  // A derivative with respect to a parameter is taken before the parameter gets its value.
  const value = values.get(symbol.name) ?? symbol;
  const keepsVariable = isBound || (value.kind === 'symbol' && value.name === variable);
  return keepsVariable ? operator : replaceVariable(resolver.computeValue(operator), variable, value);
}
