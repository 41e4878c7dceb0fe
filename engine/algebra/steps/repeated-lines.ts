import type { DerivationStep } from '@/engine/derivation/types';
import { memoizeByNode } from '@/engine/expression/memoize';
import type { Expression } from '@/engine/expression/types';
import { formatText } from '@/engine/format/text';

import { getLineExpression } from './derivation';

const listWrittenSymbols = memoizeByNode((expression) =>
  (formatText(expression).match(/[\d.]+|[\p{L}_]+|[-/^]/gu) ?? []).sort().join(' '),
);

/** True when two forms of one value differ only in their order and brackets. */
export function isRearrangement(left: Expression, right: Expression): boolean {
  return left === right || listWrittenSymbols(left) === listWrittenSymbols(right);
}

/** Drops each step whose line only rearranges the line before it. The first line follows `start`. */
export function removeRepeatedLines(start: Expression, steps: readonly DerivationStep[]): DerivationStep[] {
  const lines = [start, ...steps.map(getLineExpression)];
  return steps.filter(({ ruleId }, index) => {
    // The printer writes 2^-3 as 1/2^3, but the user sees the input as it was typed.
    if (index === 0 && ruleId === 'useNegativeExponent') return true;
    // -(x^2-5*x+6) has the same symbols as -x^2+5*x-6.
    if (ruleId === 'takeOutMinusSign') return true;
    const [previousLine, line] = lines.slice(index, index + 2);
    return previousLine === null || line === null || !isRearrangement(previousLine, line);
  });
}
