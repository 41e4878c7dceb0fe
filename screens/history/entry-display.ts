import { formatLatexText } from '@/engine/format/latex-names';
import { IDLE_RESULT } from '@/engine/protocol';
import { formatInputLatex } from '@/engine/syntax/input-latex';
import { formatSpeech } from '@/engine/syntax/speech';
import { formatDecimalText, groupLatexDigits, type Notation } from '@/lib/formatting/notation';
import { getResultLines, type ResultLine } from '@/lib/formatting/result-display';
import type { HistoryEntry } from '@/lib/storage/history-format';
import type { Settings } from '@/lib/storage/settings-format';

interface EntryResult {
  primaryLatex: string;
  /** The exact form, when the decimal leads. */
  secondaryLatex?: string;
  caption?: string;
}

export function formatEntryResult(entry: HistoryEntry, { displayMode, notation }: Settings): EntryResult {
  if (entry.isVerbal) return { primaryLatex: formatLatexText(entry.exactResult) };

  const { exact, decimal } = getEntryLines(entry, notation);
  const exactLatex = prependRelation('=', exact);
  const decimalLatex = prependRelation(entry.isApproxExact ? '=' : '\\approx ', decimal);
  const isSingleNumber = Boolean(decimal?.text) && !exact?.isStatement;
  if (entry.isAbbreviated) {
    return isSingleNumber
      ? { primaryLatex: decimalLatex, caption: `Shortened: ${entry.exactResult}` }
      : { primaryLatex: formatLatexText(getResultText(entry)), caption: 'Shortened' };
  }
  if (exact === null) return { primaryLatex: decimalLatex };
  if (isSingleNumber && (displayMode === 'decimalFirst' || entry.prefersDecimal))
    return { primaryLatex: decimalLatex, secondaryLatex: exactLatex };
  return { primaryLatex: exactLatex, caption: formatDecimalCaption(entry, notation) };
}

/** The decimals of a matrix or an inequality do not read well as plain text, so they have no caption. */
function formatDecimalCaption({ approxResult, isApproxExact }: HistoryEntry, notation: Notation): string | undefined {
  if (approxResult === null || /\[\[|[<>]/.test(approxResult)) return undefined;
  const relation = isApproxExact ? '=' : '≈';
  const text = formatDecimalText(approxResult, notation).replace(/[{}]/g, '').replaceAll(',', ', ');
  return text.includes('=') ? text.replaceAll('=', ` ${relation} `) : `${relation} ${text}`;
}

export function getResultText({ exactResult, approxResult }: HistoryEntry): string {
  return exactResult || (approxResult ?? '');
}

export function formatEntryInputLatex({ input, definitions }: HistoryEntry): string {
  return groupLatexDigits(formatInputLatex(input, definitions ?? []));
}

export function formatEntrySpeech(entry: HistoryEntry): string {
  return `${formatSpeech(entry.input, entry.definitions ?? [])}. Result: ${formatResultSpeech(entry)}`;
}

function formatResultSpeech(entry: HistoryEntry): string {
  if (entry.isAbbreviated) return 'too long to keep';
  const { exact, decimal } = getEntryLines(entry, 'normal');
  const decimalSpeech = decimal && `${entry.isApproxExact ? 'or' : 'about'} ${decimal.speech}`;
  return [exact?.speech, decimalSpeech].filter(Boolean).join(', ');
}

function getEntryLines(entry: HistoryEntry, notation: Notation) {
  const { exactResult: exact, approxResult: approx, latex = exact, isVerbal = false } = entry;
  // An entry stores the LaTeX of one form. That of a plain decimal differs from its text only in the exponent.
  const approxLatex = exact === '' ? latex : approx && approx.replace(/e(-?\d+)/g, '\\times 10^{$1}');
  return getResultLines({ ...IDLE_RESULT, exact, exactLatex: latex, approx, approxLatex, isVerbal }, notation);
}

function prependRelation(relation: string, line: ResultLine | null): string {
  if (line === null) return '';
  return line.isStatement ? line.latex : relation + line.latex;
}
