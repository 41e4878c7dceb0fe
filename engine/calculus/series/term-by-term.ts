import { createStep } from '@/engine/derivation/create';
import type { Derivation, LinePart } from '@/engine/derivation/types';
import { createNumber, createProduct, createSum, markChanged } from '@/engine/expression/create';
import { addExpressions } from '@/engine/expression/normal-form';
import { replaceVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';

import type { IteratedOperation, TermEvaluator } from './types';

const MAX_WRITTEN_TERM_COUNT = 10n;
const OPERATIONS = {
  sum: { joinTerms: createSum, ruleId: 'addWrittenTerms', ellipsis: { text: '+ … +', latex: '+\\cdots+' } },
  product: {
    joinTerms: createProduct,
    ruleId: 'multiplyWrittenTerms',
    ellipsis: { text: '* … *', latex: '\\cdot\\ldots\\cdot' },
  },
} as const;

function getTermAt({ term, index, lowerBound }: IteratedOperation, offset: bigint): Expression {
  return replaceVariable(term, index, addExpressions(lowerBound, createNumber(offset)));
}

/** Halving the range keeps the operands of similar size, which is much faster for large fractions. */
function combineRange(problem: IteratedOperation, start: bigint, end: bigint, evaluator: TermEvaluator): Expression {
  if (end - start === 1n) return getTermAt(problem, start);
  const middle = (start + end) / 2n;
  return evaluator.computeValue(
    OPERATIONS[problem.operation].joinTerms(
      combineRange(problem, start, middle, evaluator),
      combineRange(problem, middle, end, evaluator),
    ),
  );
}

function writeTerms(problem: IteratedOperation, termCount: bigint, { computeValue }: TermEvaluator): LinePart[] {
  const { joinTerms, ellipsis } = OPERATIONS[problem.operation];
  const leadingCount = termCount > MAX_WRITTEN_TERM_COUNT ? 3 : Number(termCount);
  const leadingTerms = joinTerms(
    ...Array.from({ length: leadingCount }, (_, offset) => computeValue(getTermAt(problem, BigInt(offset)))),
  );
  return termCount > MAX_WRITTEN_TERM_COUNT
    ? [leadingTerms, ellipsis, getTermAt(problem, termCount - 1n)]
    : [leadingTerms];
}

export function evaluateTermByTerm(
  problem: IteratedOperation,
  termCount: bigint,
  evaluator: TermEvaluator,
): Derivation {
  const { joinTerms, ruleId } = OPERATIONS[problem.operation];
  if (termCount <= 0n) return { result: joinTerms(), steps: [createStep('emptyRange', joinTerms())] };
  const result = evaluator.computeValue(combineRange(problem, 0n, termCount, evaluator));
  const writingStep = createStep('writeOutTerms', writeTerms(problem, termCount, evaluator));
  return { result, steps: termCount === 1n ? [writingStep] : [writingStep, createStep(ruleId, markChanged(result))] };
}
