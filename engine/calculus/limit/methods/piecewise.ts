import { evaluateFiniteValue } from '@/engine/calculus/values';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { createCall, createEquation, createNumber, markChanged, ONE, ONE_HALF } from '@/engine/expression/create';
import { getInfinitySign, getInteger, isCallTo } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { replaceOutermost } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';

import { findEventualSign } from '../eventual-sign';
import { continueWithRewrite } from '../steps';
import type { LimitSearch } from '../types';

/** Returns what `floor(argument)` equals near the limit point: a constant, or `argument` less a bounded part. */
function resolveFloor(argument: Expression, search: LimitSearch): Expression | null {
  const value = search.findValue(argument);
  // A parameter may be an integer, where the floor jumps.
  if (value === null || hasFreeVariables(value)) return null;
  if (getInfinitySign(value) !== 0) return subtractExpressions(argument, createCall('mod', argument, ONE));
  if (getInteger(value) === null) return evaluateFiniteValue(createCall('floor', value));
  const sign = findEventualSign(subtractExpressions(argument, value), search);
  if (sign === null) return null;
  return sign < 0 ? subtractExpressions(value, ONE) : value;
}

function resolveCall(call: Expression, search: LimitSearch): Expression | null {
  if (call.kind !== 'call' || !containsVariable(call, search.approach.variable)) return null;
  const [first, second] = call.args;
  if (isCallTo(call, 'abs', 'sign')) {
    const sign = findEventualSign(first, search);
    if (sign === null) return null;
    if (call.name === 'sign') return createNumber(sign);
    return sign < 0 ? negateExpression(first) : first;
  }
  switch (call.name) {
    case 'floor':
      return resolveFloor(first, search);
    case 'ceil': {
      const negatedCeiling = resolveFloor(negateExpression(first), search);
      return negatedCeiling && negateExpression(negatedCeiling);
    }
    case 'round':
      return call.args.length === 1 ? resolveFloor(addExpressions(first, ONE_HALF), search) : null;
    case 'mod': {
      const quotient = resolveFloor(divideExpressions(first, second), search);
      return quotient?.kind === 'number' ? subtractExpressions(first, multiplyExpressions(quotient, second)) : null;
    }
    case 'min':
    case 'max': {
      const sign = call.args.length === 2 ? findEventualSign(subtractExpressions(first, second), search) : null;
      if (sign === null) return null;
      const [larger, smaller] = sign > 0 ? [first, second] : [second, first];
      return call.name === 'max' ? larger : smaller;
    }
    default:
      return null;
  }
}

/** Replaces each piecewise function with the piece that applies near the limit point. */
export function selectPieces(expression: Expression, search: LimitSearch): Derivation | null {
  const substeps: DerivationStep[] = [];
  const rewritten = replaceOutermost(expression, (node) => {
    const piece = resolveCall(node, search);
    if (piece === null) return null;
    substeps.push(createStep('limitPiece', createEquation(node, markChanged(piece))));
    return markChanged(piece);
  });
  return continueWithRewrite(expression, search, { ruleId: 'limitSelectPiece', rewritten, substeps });
}
