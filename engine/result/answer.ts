import { createIntegrationConstant } from '@/engine/calculus/integral/derive';
import type { Answer, Verdict } from '@/engine/derivation/types';
import { createSum } from '@/engine/expression/create';
import { containsKind, equalsNumber, getTerms } from '@/engine/expression/inspect';
import { formatLatexText } from '@/engine/format/latex-names';
import type { EvalResult } from '@/engine/protocol';

import { formatIntervals } from './intervals';
import { formatPolarAnswer } from './polar';
import { formatSolutions } from './solutions';
import { createStoredValue, type DisplayOptions, formatValueAnswer } from './values';

const VERDICTS: Record<Verdict, string> = {
  true: 'True',
  false: 'False',
  noSolution: 'No solution',
  allValues: 'All values',
  doesNotExist: 'Does not exist',
  diverges: 'Diverges',
};

function formatWords(words: string): Partial<EvalResult> {
  return { exact: words, exactLatex: formatLatexText(words), isVerbal: true };
}

/** Returns the fields of `EvalResult` that state `answer`. */
export function formatAnswer(answer: Answer, options: DisplayOptions): Partial<EvalResult> {
  if ('value' in answer && containsKind(answer.value, 'undefined')) return formatWords('Undefined');
  switch (answer.kind) {
    case 'value':
      return formatValueAnswer(answer.value, options);
    case 'antiderivative': {
      const terms = getTerms(answer.value).filter((term) => !equalsNumber(term, 0));
      return {
        ...formatValueAnswer(createSum(...terms, createIntegrationConstant(answer.value)), options),
        storedValue: createStoredValue(answer.value, options),
      };
    }
    case 'polar':
      return formatPolarAnswer(answer.modulus, answer.angle, options);
    case 'verdict':
      return formatWords(VERDICTS[answer.verdict]);
    case 'solutions':
      return formatSolutions(answer.variables, answer.solutions, options);
    case 'intervals':
      return formatIntervals(answer.variable, answer.intervals, options);
  }
}
