import { isRadicalNumber } from '@/engine/algebra/expression-kinds';
import type { DerivationStep } from '@/engine/derivation/types';
import { mapChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

function isRationalPlusRadical(terms: readonly Expression[]): boolean {
  return terms.length === 2 && terms[1].kind === 'number' && isRadicalNumber(terms[0]);
}

/** Orders sums as textbooks write solutions: `pi/6+2*pi*n` and `-1+sqrt(5)`. The result is not in normal form. */
export function arrangeForDisplay(expression: Expression, integerName: string): Expression {
  const node = mapChildren(expression, (child) => arrangeForDisplay(child, integerName));
  if (node.kind !== 'sum') return node;
  if (isRationalPlusRadical(node.terms)) return { ...node, terms: [...node.terms].reverse() };
  const getRank = (term: Expression) => Number(containsVariable(term, integerName));
  return { ...node, terms: [...node.terms].sort((left, right) => getRank(left) - getRank(right)) };
}

export function arrangeStepsForDisplay(steps: readonly DerivationStep[], integerName: string): DerivationStep[] {
  const arrange = (expression: Expression) => arrangeForDisplay(expression, integerName);
  return steps.map(({ ruleId, parameters, line, substeps }) => ({
    ruleId,
    parameters: Object.fromEntries(
      Object.entries(parameters).map(([name, value]) => [name, typeof value === 'object' ? arrange(value) : value]),
    ),
    line: line.map((part) => (typeof part === 'object' && 'kind' in part ? arrange(part) : part)),
    substeps: arrangeStepsForDisplay(substeps, integerName),
  }));
}
