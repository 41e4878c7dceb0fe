import type { EvalResult, ResultForm, ResultFormType } from '@/engine/protocol';
import { groupLatexDigits } from '@/lib/formatting/notation';
import { formatCount } from '@/lib/formatting/pluralize';
import { countSolutions, describeValues, getResultLines, type ResultLine } from '@/lib/formatting/result-display';
import type { Settings } from '@/lib/storage/settings-format';

const FORM_LABELS: Record<ResultFormType, string> = {
  simplified: 'Simplified',
  factored: 'Factored',
  expanded: 'Expanded',
  mixedNumber: 'Mixed number',
  repeatingDecimal: 'Repeating decimal',
  primeFactors: 'Prime factors',
  polar: 'Polar form',
  intervalNotation: 'Interval notation',
};
const LONG_INTEGER_PATTERN = /^-?(\d{21,})$/;

export interface LabeledForm extends ResultLine {
  label: string;
  copyText: string;
}

/** Lists the forms of `result`, the leading one first. Until `hasDetails`, the simplified form is not known. */
export function listResultForms(result: EvalResult, settings: Settings, hasDetails: boolean): LabeledForm[] {
  const { exact, decimal } = getResultLines(result, settings.notation);
  const exactForm = exact && { ...exact, label: getExactLabel(result, hasDetails), copyText: result.exact };
  const decimalForm = decimal && {
    ...addApproximationSign(decimal, result),
    label: getDecimalLabel(result, settings.precision),
    copyText: result.approx ?? '',
  };
  const isDecimalFirst =
    result.matrixCells === null && (result.prefersDecimal || settings.displayMode === 'decimalFirst');
  const mainForms = isDecimalFirst ? [decimalForm, exactForm] : [exactForm, decimalForm];
  return [...mainForms.filter((form) => form !== null), ...result.forms.map((form) => convertForm(form, result))];
}

/** Returns the label of the leading form with the size of the result, such as `Exact · 3 solutions`. */
export function getSummaryLabel({ label }: LabeledForm, result: EvalResult): string {
  const { matrixCells } = result;
  if (matrixCells !== null) return `${label} · ${matrixCells.length} × ${matrixCells[0].length}`;
  const solutionCount = countSolutions(result) ?? 0;
  return solutionCount > 0 ? `${label} · ${formatCount(solutionCount, 'solution')}` : label;
}

/** Equal forms share one label. */
function getExactLabel({ exact, isVerbal, solutions, forms }: EvalResult, hasDetails: boolean): string {
  if (isVerbal) return 'Result';
  const digits = LONG_INTEGER_PATTERN.exec(exact)?.[1];
  if (digits !== undefined) return `Exact · ${digits.length} digits`;
  const isSimplified = hasDetails && solutions.length === 0 && forms.every(({ type }) => type !== 'simplified');
  return isSimplified ? 'Exact · Simplified' : 'Exact';
}

/** A numeric-only result may have fewer established digits than `precision`. */
function getDecimalLabel({ exact, isApproxRounded }: EvalResult, precision: number): string {
  if (exact === '') return 'Approx';
  return isApproxRounded ? `Decimal · ${precision} digits` : 'Decimal';
}

function addApproximationSign(line: ResultLine, { isApproxRounded }: EvalResult): ResultLine {
  if (!isApproxRounded) return line;
  const speech = `approximately ${line.speech}`;
  if (line.isStatement) return { ...line, speech };
  return { ...line, speech, latex: `\\approx ${line.latex}`, text: line.text && `≈ ${line.text}` };
}

function convertForm({ type, text, latex }: ResultForm, { exact }: EvalResult): LabeledForm {
  return {
    label: FORM_LABELS[type],
    copyText: text,
    latex: groupLatexDigits(latex),
    text: null,
    // Interval notation is not valid input, so the equivalent inequality is spoken.
    speech: describeValues([type === 'intervalNotation' ? exact : text]),
    isStatement: false,
  };
}
