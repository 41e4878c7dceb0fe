import { MATH_CONSTANTS } from '@/engine/builtins/constants';
import { isNameIn } from '@/engine/builtins/functions';
import type { Answer, Derivation } from '@/engine/derivation/types';
import { getFreeVariables } from '@/engine/expression/variables';
import { formatRationalAsDecimal } from '@/engine/format/decimal';
import { type EvalResult, type EvaluateOptions, IDLE_RESULT, type StoredValue } from '@/engine/protocol';

import { dependsOnAngleMode, isAngleVariable } from './angle-usage';
import { formatAnswer } from './answer';
import { hasExactDecimal } from './decimals';
import { selectAngleConverter } from './degrees';
import { formatDetails } from './details';
import { classifyInput } from './kind';
import { listInputNotes, listPhysicalConstantNotes } from './notes';
import { formatResultSteps } from './steps';
import type { ParsedInput } from './types';
import { formatNotes } from './wording';

/** Past this many characters in one value, its decimal is easier to read. */
const MAX_READABLE_LENGTH = 48;
const MAX_STORED_DECIMAL_DIGIT_COUNT = 30;

function shouldPreferDecimal({ hasDecimalInput }: ParsedInput, fields: EvalResult): boolean {
  const { exact, approx, solutions } = fields;
  if (approx === null) return false;
  const values = (solutions.length > 0 ? solutions : [exact]).flatMap((text) =>
    /^[[{]/.test(text) ? text.split(',') : [text],
  );
  return (
    fields.prefersDecimal || exact === '' || hasDecimalInput || values.some((text) => text.length > MAX_READABLE_LENGTH)
  );
}

function selectStoredValue(input: ParsedInput, answer: Answer, { storedValue }: EvalResult): StoredValue | null {
  if (storedValue === null || !('value' in answer)) return storedValue;
  const { value } = answer;
  // The text of `d/di(i^3)` would be read back with the imaginary unit for its unknown.
  if (getFreeVariables(value).some((name) => isNameIn(MATH_CONSTANTS, name))) return null;
  if (!input.hasDecimalInput || value.kind !== 'number' || value.value.d === 1n) return storedValue;
  return hasExactDecimal(value, MAX_STORED_DECIMAL_DIGIT_COUNT)
    ? { ...storedValue, text: formatRationalAsDecimal(value.value, MAX_STORED_DECIMAL_DIGIT_COUNT) }
    : storedValue;
}

export function formatResult(
  input: ParsedInput,
  derivation: Derivation<Answer>,
  { angleMode, precision, includeDetails }: EvaluateOptions,
): EvalResult {
  const answer = derivation.result;
  // In sin(120t)=1, t is a time and not an angle.
  const areRootsInDegrees =
    angleMode === 'DEG' &&
    answer.kind === 'solutions' &&
    dependsOnAngleMode(input.expression) &&
    answer.variables.every((variable) => variable !== 't' && isAngleVariable(input.expression, variable));
  const options = { angleMode, precision, convertAngles: selectAngleConverter(angleMode), areRootsInDegrees };
  const fields: EvalResult = { ...IDLE_RESULT, ...formatAnswer(answer, options) };
  const usesConstantValues = fields.approx !== null || fields.isVerbal;
  const notes = [
    ...listInputNotes(input, answer, angleMode),
    ...(derivation.notes ?? []),
    ...(usesConstantValues ? listPhysicalConstantNotes(input.expression) : []),
  ];
  return {
    ...fields,
    ...(includeDetails && answer.kind === 'value' && !fields.isVerbal ? formatDetails(answer.value, options) : {}),
    status: 'ok',
    storedValue: selectStoredValue(input, answer, fields),
    kind: classifyInput(input.expression),
    prefersDecimal: shouldPreferDecimal(input, fields),
    steps: formatResultSteps(input, derivation.steps, fields, angleMode),
    notes: formatNotes(notes, options.convertAngles),
  };
}
