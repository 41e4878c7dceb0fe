import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createEquation, markChanged } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import { replaceVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { formatText } from '@/engine/format/text';

import { evaluateFiniteValue, isFreeOfJumps } from '../continuity';
import { createLimit } from '../steps';
import type { LimitSearch } from '../types';

/** lim f(x) = f(a) when f is continuous at a. */
export function applyDirectSubstitution(expression: Expression, { approach }: LimitSearch): Derivation | null {
  const { variable, point } = approach;
  if (getInfinitySign(point) !== 0) return expression.kind === 'symbol' ? { result: point, steps: [] } : null;
  const substituted = replaceVariable(expression, variable, point);
  const result = evaluateFiniteValue(substituted);
  if (result === null || !isFreeOfJumps(expression, variable, point)) return null;
  const working =
    formatText(substituted) === formatText(result)
      ? markChanged(result)
      : createEquation(substituted, markChanged(result));
  return {
    result,
    steps: [createStep('limitBySubstitution', createEquation(createLimit(expression, approach), working))],
  };
}
