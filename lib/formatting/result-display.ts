import type { EvalResult } from '@/engine/protocol';
import { formatSpeech } from '@/engine/syntax/speech';

import { formatDecimalLatex, formatDecimalText, groupLatexDigits, type Notation } from './notation';

const MAX_SPOKEN_LENGTH = 400;
const NUMBER_PATTERN = /^[-+\d.ei]+$/;
const RELATION_PATTERN = /[=<>]|\\(?:approx|leq?|geq?|neq?|lt|gt)(?![a-z])/;

/** One form of a result, ready to show. */
export interface ResultLine {
  latex: string;
  /** The same line for a `Text`, when it is only a decimal number. */
  text: string | null;
  speech: string;
  /** True for a line such as `x ≈ 1.41`, which needs no `=` or `≈` before it. */
  isStatement: boolean;
}

interface ResultLines {
  /** Null for a numeric-only result. */
  exact: ResultLine | null;
  /** Null when the decimal would repeat `exact`, or an unknown remains. */
  decimal: ResultLine | null;
}

export function getResultLines(result: EvalResult, notation: Notation): ResultLines {
  return { exact: getExactLine(result), decimal: getDecimalLine(result, notation) };
}

function getExactLine({ exact, exactLatex, solutions, isVerbal }: EvalResult): ResultLine | null {
  if (exact === '') return null;
  return {
    latex: groupLatexDigits(exactLatex),
    text: null,
    speech: isVerbal ? exact : describeValues(solutions.length > 0 ? solutions : [exact]),
    isStatement: RELATION_PATTERN.test(exactLatex),
  };
}

function getDecimalLine({ approx, approxLatex }: EvalResult, notation: Notation): ResultLine | null {
  if (approx === null || approxLatex === null) return null;
  const isStatement = RELATION_PATTERN.test(approxLatex);
  return {
    latex: formatDecimalLatex(approxLatex, notation),
    text: !isStatement && NUMBER_PATTERN.test(approx) ? formatDecimalText(approx, notation) : null,
    speech: describeValues([approx]),
    isStatement,
  };
}

/** Returns null when a solution has a parameter: `pi*n` represents infinitely many solutions. */
export function countSolutions({ solutionDetails }: EvalResult): number | null {
  return solutionDetails.every(({ domain }) => domain !== null) ? solutionDetails.length : null;
}

/** Returns the accessibility label of `texts`. */
export function describeValues(texts: readonly string[]): string {
  if (texts.join().length > MAX_SPOKEN_LENGTH) return 'too long to read aloud';
  return texts.map((text) => formatSpeech(text)).join(', ');
}
