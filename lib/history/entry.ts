import type { AngleMode, EngineDefinition, EvalResult, StoredValue } from '@/engine/protocol';
import { collectUsedDefinitions } from '@/lib/definitions/dependencies';
import { engineDefinitionSchema } from '@/lib/storage/definitions-format';
import type { HistoryEntry } from '@/lib/storage/history-format';

const MAX_RESULT_LENGTH = 4000;
const MAX_DEFINITIONS_LENGTH = 8000;
const ABBREVIATION_END_LENGTH = 10;

/** A committed input and its successful result. */
export interface Calculation {
  input: string;
  result: EvalResult;
  angleMode: AngleMode;
  /** The definitions that were passed to the engine, `Ans` included. */
  definitions: readonly EngineDefinition[];
}

export function createHistoryEntry(
  calculation: Calculation,
  identity: Pick<HistoryEntry, 'id' | 'createdAt'>,
): HistoryEntry {
  const { input, result, angleMode } = calculation;
  const approxResult = captureDecimal(result);
  const entry: HistoryEntry = {
    ...identity,
    input,
    exactResult: abbreviateText(result.exact),
    approxResult,
    kind: result.kind,
    pinned: false,
    angleMode,
    definitions: captureDefinitions(calculation),
  };
  if ((result.exact || (result.approx ?? '')).length > MAX_RESULT_LENGTH)
    return { ...entry, storedValue: null, isAbbreviated: true };

  const latex = result.exactLatex || (result.approxLatex ?? '');
  return {
    ...entry,
    latex: latex === result.exact ? undefined : latex,
    storedValue: captureStoredValue(calculation),
    isApproxExact: (result.exact !== '' && approxResult !== null && !result.isApproxRounded) || undefined,
    prefersDecimal: (result.prefersDecimal && approxResult !== null) || undefined,
    isVerbal: result.isVerbal || undefined,
  };
}

/** Returns the result of `entry` for reuse, or null when it has no value or is abbreviated. */
export function getEntryValue({ storedValue, exactResult, angleMode }: HistoryEntry): StoredValue | null {
  return storedValue === undefined ? { text: exactResult, angleMode } : storedValue;
}

function abbreviateText(text: string): string {
  if (text.length <= MAX_RESULT_LENGTH) return text;
  return `${text.slice(0, ABBREVIATION_END_LENGTH)}…${text.slice(-ABBREVIATION_END_LENGTH)}`;
}

/** Beside an exact result, a decimal that is too long is omitted, because the exact result determines it. */
function captureDecimal({ exact, approx }: EvalResult): string | null {
  if (approx === null || approx.length <= MAX_RESULT_LENGTH) return approx;
  return exact === '' ? abbreviateText(approx) : null;
}

function captureStoredValue({ result: { exact, storedValue }, angleMode }: Calculation): HistoryEntry['storedValue'] {
  // The value of `20000!*20000!` is shown with 10 digits and has over 150,000, which would evict hundreds of entries.
  if (storedValue === null || storedValue.text.length > MAX_RESULT_LENGTH) return null;
  const isExactResult = storedValue.text === exact && storedValue.angleMode === angleMode && !storedValue.isApproximate;
  return isExactResult ? undefined : storedValue;
}

function captureDefinitions({ input, definitions }: Calculation): HistoryEntry['definitions'] {
  // Parsing strips the fields that the engine does not read, such as `id` and `description`.
  const usedDefinitions = engineDefinitionSchema.array().parse(collectUsedDefinitions(input, definitions));
  if (usedDefinitions.length === 0) return undefined;
  return JSON.stringify(usedDefinitions).length > MAX_DEFINITIONS_LENGTH ? null : usedDefinitions;
}
