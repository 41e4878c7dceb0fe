import { combineFractions } from '@/engine/algebra/fractions/single-fraction';
import { prependStep } from '@/engine/calculus/steps';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createEquation, createNumber, createSymbol, markChanged, ZERO } from '@/engine/expression/create';
import { containsKind, getInfinitySign } from '@/engine/expression/inspect';
import { divideExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { rewriteBottomUp, substituteVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { findUnusedName } from '@/engine/expression/variables';

import { findEventualSign } from '../eventual-sign';
import { createLimit } from '../steps';
import type { LimitSearch } from '../types';

/** (p/q)^r = p^r/q^r for a positive q, which moves the pole out of a radical. */
function splitRadical(node: Expression, search: LimitSearch): Expression | null {
  if (node.kind !== 'power' || node.base.kind !== 'sum' || node.exponent.kind !== 'number') return null;
  const { numerator, denominator } = combineFractions(node.base);
  if (findEventualSign(denominator, search) !== 1) return null;
  return divideExpressions(raiseToPower(numerator, node.exponent), raiseToPower(denominator, node.exponent));
}

/** Moves a limit at ±∞ to 0 from the right with x = ±1/t. */
export function substituteReciprocal(expression: Expression, search: LimitSearch): Derivation | null {
  const { variable, point } = search.approach;
  if (search.remainingDepth < 2 || getInfinitySign(point) === 0 || !containsKind(expression, 'sum')) return null;
  const newVariable = findUnusedName(expression, ['t', 'u', 'h']);
  const newSearch = search.changeApproach({ variable: newVariable, point: ZERO, direction: 1 });
  const reciprocal = divideExpressions(createNumber(getInfinitySign(point)), createSymbol(newVariable));
  const substituted = rewriteBottomUp(substituteVariable(expression, variable, reciprocal), (node) =>
    splitRadical(node, newSearch),
  );
  const remainder = newSearch.deriveLimit(substituted, 1);
  if (remainder === null) return null;
  const parameters = { substitution: createEquation(createSymbol(variable), reciprocal) };
  const line = createLimit(markChanged(substituted), newSearch.approach);
  return prependStep(createStep('limitChangeOfVariable', line, { parameters }), remainder);
}
