import { isFreeOfJumps } from '@/engine/calculus/continuity';
import { evaluateFiniteValue } from '@/engine/calculus/values';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createWorkedLine } from '@/engine/derivation/worked-line';
import { createEquation } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import { replaceVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';

import { createLimit } from '../steps';
import type { LimitSearch } from '../types';

/** lim f(x) = f(a) when f is continuous at a. */
export function applyDirectSubstitution(expression: Expression, { approach }: LimitSearch): Derivation | null {
  const { variable, point } = approach;
  if (getInfinitySign(point) !== 0) return expression.kind === 'symbol' ? { result: point, steps: [] } : null;
  const substituted = replaceVariable(expression, variable, point);
  const result = evaluateFiniteValue(substituted);
  if (result === null || !isFreeOfJumps(expression, variable, point)) return null;
  const calculation = createWorkedLine(substituted, result);
  return {
    result,
    steps: [createStep('limitBySubstitution', createEquation(createLimit(expression, approach), calculation))],
  };
}
