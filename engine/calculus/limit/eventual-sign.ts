import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { equalsNumber, getInfinitySign, isCallTo } from '@/engine/expression/inspect';
import { countNodes } from '@/engine/expression/traverse';
import type { Expression, PowerNode } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';
import { computeSign } from '@/engine/numeric/sign';

import { isSmooth } from './smoothness';
import type { LimitSearch } from './types';

const MAX_DERIVATIVE_ORDER = 6;
const MAX_DIFFERENTIATED_NODE_COUNT = 200;

/** Returns the sign of a limit's value, which may be infinite. Null when it depends on a parameter or is not real. */
export function getValueSign(value: Expression): number | null {
  return getInfinitySign(value) || (hasFreeVariables(value) ? null : computeSign(value));
}

/** Returns the sign that `expression` keeps near the limit point, or null when none is proven. */
export function findEventualSign(expression: Expression, search: LimitSearch): number | null {
  if (search.approach.direction !== 0) return findOneSidedSign(expression, search, 0);
  const [leftSign, rightSign] = ([-1, 1] as const).map((direction) =>
    findOneSidedSign(expression, search.changeApproach({ ...search.approach, direction }), 0),
  );
  return leftSign === rightSign ? leftSign : null;
}

function findPowerSign({ base, exponent }: PowerNode, search: LimitSearch, order: number): number | null {
  const baseSign = findOneSidedSign(base, search, order);
  if (baseSign !== -1) return baseSign === 1 ? 1 : null;
  if (exponent.kind !== 'number' || exponent.value.d % 2n === 0n) return null;
  return exponent.value.n % 2n === 0n ? 1 : -1;
}

function findOneSidedSign(expression: Expression, search: LimitSearch, order: number): number | null {
  const { variable, direction } = search.approach;
  if (!containsVariable(expression, variable)) return getValueSign(expression);
  if (expression.kind === 'power') return findPowerSign(expression, search, order);
  if (expression.kind === 'product' || isCallTo(expression, 'abs')) {
    const factors = expression.kind === 'product' ? expression.factors : [expression.args[0], expression.args[0]];
    const signs = factors.map((factor) => findOneSidedSign(factor, search, order));
    return signs.every((sign) => sign !== null) ? signs.reduce((product, sign) => product * sign) || 0 : null;
  }
  const value = search.findValue(expression);
  if (value === null || !equalsNumber(value, 0)) return value && getValueSign(value);
  const termSigns = new Set(
    expression.kind === 'sum'
      ? expression.terms.map((term) => findOneSidedSign(term, search, MAX_DERIVATIVE_ORDER))
      : [null],
  );
  if (termSigns.size === 1 && !termSigns.has(null)) return [...termSigns][0];
  if (
    order === MAX_DERIVATIVE_ORDER ||
    countNodes(expression) > MAX_DIFFERENTIATED_NODE_COUNT ||
    !isSmooth(expression, variable)
  )
    return null;
  // A function that tends to 0 is positive where it increases away from the limit point.
  const slopeSign = findOneSidedSign(differentiateExpression(expression, variable), search, order + 1);
  return slopeSign && slopeSign * direction;
}
