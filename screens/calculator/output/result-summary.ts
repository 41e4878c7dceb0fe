import type { EvalResult, ResultNote } from '@/engine/protocol';
import type { Notation } from '@/lib/formatting/notation';
import { countSolutions, getResultLines, type ResultLine } from '@/lib/formatting/result-display';

import type { DisplayMode } from '../use-display-mode';

const PLAIN_FRACTION_PATTERN = /^(-?)\\frac\{([\d\\,]+)\}\{([\d\\,]+)\}$/;

export type SummaryLine = { speech: string } & ({ latex: string } | { text: string });

/** The two lines of the output area. */
export interface ResultSummary {
  primary: SummaryLine;
  secondary: SummaryLine | null;
}

interface SummaryOptions {
  displayMode: DisplayMode;
  notation: Notation;
  /** A matrix with more rows is named by its size. */
  maxMatrixRowCount: number;
}

export function summarizeResult(
  result: EvalResult,
  { displayMode, notation, maxMatrixRowCount }: SummaryOptions,
): ResultSummary {
  const { exact, decimal } = getResultLines(result, notation);
  const orderedLines = displayMode === 'exactFirst' ? [exact, decimal] : [decimal, exact];
  // Two matrices do not fit, so the toggle alone reaches a matrix's other form.
  const [firstLine, secondLine] = orderedLines
    .filter((line) => line !== null)
    .slice(0, result.matrixCells === null ? 2 : 1);
  if (result.isVerbal || firstLine === undefined) return { primary: createTextLine(result.exact), secondary: null };
  const matrixRows = result.matrixCells ?? [];
  if (matrixRows.length > maxMatrixRowCount)
    return { primary: createTextLine(`${matrixRows.length} × ${matrixRows[0].length} matrix`), secondary: null };

  const isFirstRounded = firstLine === decimal && (result.isApproxRounded || exact === null);
  const isSecondRounded = secondLine === decimal && result.isApproxRounded;
  return {
    primary: isFirstRounded
      ? prefixRelation({ ...firstLine, text: null }, true)
      : { latex: firstLine.latex, speech: firstLine.speech },
    secondary:
      secondLine === undefined
        ? createSolutionCountLine(result)
        : prefixRelation(compactLine(secondLine), isSecondRounded),
  };
}

/** Returns the engine's notes, after the label of a numeric-only result and the prompt of an unsaved definition. */
export function listDisplayNotes({ exact, definition, notes }: EvalResult, isFinished: boolean): ResultNote[] {
  const messages = [
    ...(exact === '' ? ['approx'] : []),
    ...(definition !== null && !isFinished ? [`Press = to save ${definition.name}`] : []),
  ];
  return [...messages.map((message) => ({ message, action: null })), ...notes];
}

function prefixRelation({ latex, text, speech, isStatement }: ResultLine, isRounded: boolean): SummaryLine {
  const prefixedSpeech = `${isRounded ? 'approximately' : 'equals'} ${speech}`;
  if (isStatement) return { latex, speech: prefixedSpeech };
  if (text !== null) return { text: `${isRounded ? '≈' : '='} ${text}`, speech: prefixedSpeech };
  return { latex: `${isRounded ? '\\approx' : '='} ${latex}`, speech: prefixedSpeech };
}

function createSolutionCountLine(result: EvalResult): SummaryLine | null {
  const solutionCount = countSolutions(result) ?? 0;
  return solutionCount > 1 ? createTextLine(`${solutionCount} solutions`) : null;
}

/** Keeps `line` one line high: a plain fraction gets a slash, and any other one the small text style. */
function compactLine(line: ResultLine): ResultLine {
  return { ...line, latex: `\\textstyle ${line.latex.replace(PLAIN_FRACTION_PATTERN, '$1$2/$3')}` };
}

function createTextLine(text: string): SummaryLine {
  return { text, speech: text };
}
