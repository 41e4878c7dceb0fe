import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { isSmooth } from '@/engine/calculus/smoothness';
import { getValueSign } from '@/engine/calculus/values';
import { equalsNumber, isCallTo } from '@/engine/expression/inspect';
import { countNodes } from '@/engine/expression/traverse';
import type { Expression, PowerNode } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import type { LimitSearch } from './types';

const MAX_DERIVATIVE_ORDER = 6;
const MAX_DIFFERENTIATED_NODE_COUNT = 200;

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
  if (isCallTo(expression, 'abs')) {
    const sign = findOneSidedSign(expression.args[0], search, order);
    return sign === null ? null : Math.abs(sign);
  }
  if (expression.kind === 'product') {
    const signs = expression.factors.map((factor) => findOneSidedSign(factor, search, order));
    return signs.every((sign) => sign !== null) ? signs.reduce((product, sign) => product * sign) || 0 : null;
  }
  const value = search.findValue(expression);
  if (value === null || !equalsNumber(value, 0)) return value && getValueSign(value);
  if (expression.kind === 'sum') {
    const [firstSign, ...otherSigns] = expression.terms.map((term) =>
      findOneSidedSign(term, search, MAX_DERIVATIVE_ORDER),
    );
    if (firstSign !== null && otherSigns.every((sign) => sign === firstSign)) return firstSign;
  }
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
