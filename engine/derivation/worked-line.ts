import { createEquation, markChanged } from '@/engine/expression/create';
import type { Expression } from '@/engine/expression/types';
import { formatText } from '@/engine/format/text';

import type { LinePart } from './types';

export function joinWithCommas(parts: readonly LinePart[]): LinePart[] {
  return parts.flatMap((part) => [',', part]).slice(1);
}

/** Returns the line `calculation = result` with `result` highlighted, or `result` alone when both read the same. */
export function createWorkedLine(calculation: Expression, result: Expression): Expression {
  return formatText(calculation) === formatText(result)
    ? markChanged(result)
    : createEquation(calculation, markChanged(result));
}
