import { isCallTo } from './inspect';
import { memoizeByNode } from './memoize';
import { getChildren } from './traverse';
import type { Expression } from './types';

/** Returns the variable that `expression` binds in its first argument and that its value does not depend on. */
export function getBoundVariable(expression: Expression): string | null {
  const isDefiniteIntegral = isCallTo(expression, 'integrate') && expression.args.length === 4;
  if (!isDefiniteIntegral && !isCallTo(expression, 'limit', 'sum', 'product', 'subs')) return null;
  const variable = getChildren(expression)[1];
  return variable.kind === 'symbol' ? variable.name : null;
}

/** True for an operator whose variable is free in its value, so that it must be computed before a substitution. */
export function keepsItsVariable(expression: Expression): boolean {
  return isCallTo(expression, 'diff', 'integrate', 'taylor', 'apart') && getBoundVariable(expression) === null;
}

/** Lists the names of the free unknowns, sorted. */
export const getFreeVariables = memoizeByNode((expression): readonly string[] => {
  if (expression.kind === 'symbol') return [expression.name];
  const children = getChildren(expression);
  const boundVariable = getBoundVariable(expression);
  const names =
    boundVariable === null
      ? children.flatMap(getFreeVariables)
      : [
          ...getFreeVariables(children[0]).filter((name) => name !== boundVariable),
          ...children.slice(2).flatMap(getFreeVariables),
        ];
  return names.length > 1 ? [...new Set(names)].sort() : names;
});

export function containsVariable(expression: Expression, variable: string): boolean {
  return getFreeVariables(expression).includes(variable);
}

export function hasFreeVariables(expression: Expression): boolean {
  return getFreeVariables(expression).length > 0;
}

/** Returns the first of `preferredNames` that is not free in `expression`, or else the first with a subscript. */
export function findUnusedName(expression: Expression, preferredNames: readonly string[]): string {
  const unusedName = preferredNames.find((name) => !containsVariable(expression, name));
  if (unusedName !== undefined) return unusedName;
  let subscript = 1;
  while (containsVariable(expression, `${preferredNames[0]}_${subscript}`)) subscript += 1;
  return `${preferredNames[0]}_${subscript}`;
}
