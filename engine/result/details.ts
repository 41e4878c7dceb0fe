/** The other forms and the follow-up actions that only Result Detail shows. */
import { deriveExpanded, deriveFactored, derivePolar, deriveSimplified } from '@/engine/algebra/derive';
import { MAX_INPUT_LENGTH } from '@/engine/builtins/limits';
import { selectMainUnknown } from '@/engine/builtins/unknowns';
import { isCollection } from '@/engine/compute/predicates';
import { recoverFromMathError } from '@/engine/derivation/errors';
import { derivePrimeFactors } from '@/engine/discrete/factorization';
import { containsConstant, containsKind, getMatrixRows } from '@/engine/expression/inspect';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { countNodes } from '@/engine/expression/traverse';
import type { Expression, NumberNode } from '@/engine/expression/types';
import { getFreeVariables, hasFreeVariables } from '@/engine/expression/variables';
import { formatMixedNumber, formatRepeatingDecimal } from '@/engine/format/rational-forms';
import type { EvalResult, MathText, ResultAction, ResultForm, ResultFormType } from '@/engine/protocol';

import { isNumericOnly } from './decimals';
import { formatPolarValue } from './polar';
import { createStoredValue, type DisplayOptions, formatValue } from './values';

/** These keep the extra work far below the time budget. */
const MAX_REWRITTEN_NODE_COUNT = 200;
const MAX_FACTORED_INTEGER = 10n ** 20n;

type FormBuilders = Partial<Record<ResultFormType, () => MathText | null>>;

function listRationalForms(rational: NumberNode, options: DisplayOptions): FormBuilders {
  const { value } = rational;
  if (value.d !== 1n)
    return { mixedNumber: () => formatMixedNumber(value), repeatingDecimal: () => formatRepeatingDecimal(value) };
  return value.n > 1n && value.n <= MAX_FACTORED_INTEGER
    ? { primeFactors: () => formatValue(derivePrimeFactors(rational).result, options).best }
    : {};
}

/** Shows the decimal too, because an exact angle such as `atan(3/4)` is hard to read. */
function formatPolarForm(value: Expression, options: DisplayOptions): MathText | null {
  const answer = derivePolar(normalizeExpression(value)).result;
  if (answer.kind !== 'polar') return null;
  const { exact, approx, best } = formatPolarValue(answer.modulus, answer.angle, options);
  const isExactReadable = exact !== null && !containsKind(answer.angle, 'call');
  return isExactReadable || approx === null ? best : { text: approx.text, latex: `\\approx ${approx.latex}` };
}

function listFormBuilders(value: Expression, options: DisplayOptions): FormBuilders {
  if (isCollection(value) || containsConstant(value, 'inf') || countNodes(value) > MAX_REWRITTEN_NODE_COUNT) return {};
  const polarForm: FormBuilders =
    containsConstant(value, 'i') && !hasFreeVariables(value) ? { polar: () => formatPolarForm(value, options) } : {};
  if (isNumericOnly(value)) return polarForm;
  if (value.kind === 'number') return listRationalForms(value, options);

  function createRewriter(deriveForm: typeof deriveExpanded): () => MathText {
    return () => formatValue(deriveForm(value, options).result, options).best;
  }

  if (!hasFreeVariables(value)) return { simplified: createRewriter(deriveSimplified), ...polarForm };
  return {
    factored: createRewriter(deriveFactored),
    expanded: createRewriter(deriveExpanded),
    simplified: createRewriter(deriveSimplified),
  };
}

const FORM_ORDER: readonly ResultFormType[] = [
  'factored',
  'expanded',
  'simplified',
  'mixedNumber',
  'repeatingDecimal',
  'primeFactors',
  'polar',
];

function listOtherForms(value: Expression, options: DisplayOptions): ResultForm[] {
  const builders = listFormBuilders(value, options);
  const shownTexts = new Set([createStoredValue(value, options).text]);
  return FORM_ORDER.flatMap((type) => {
    const form = recoverFromMathError(() => builders[type]?.() ?? null);
    if (form === null || shownTexts.has(form.text)) return [];
    shownTexts.add(form.text);
    return [{ type, ...form }];
  });
}

function listFollowUps(value: Expression, forms: readonly ResultForm[], options: DisplayOptions): ResultAction[] {
  const { text } = createStoredValue(value, options);
  const rows = getMatrixRows(value);
  const inputsByLabel = new Map<string, string>();
  if (rows !== null && rows.length === rows[0].length) {
    inputsByLabel
      .set('Determinant', `det(${text})`)
      .set('Inverse', `inverse(${text})`)
      .set('Eigenvalues', `eigenvalues(${text})`);
  } else if (!isCollection(value) && hasFreeVariables(value)) {
    const unknowns = getFreeVariables(value);
    const variable = selectMainUnknown(unknowns);
    const suffix = unknowns.length > 1 ? ` in ${variable}` : '';
    if (forms.some(({ type }) => type === 'factored')) inputsByLabel.set('Factor', `factor(${text})`);
    if (forms.some(({ type }) => type === 'expanded')) inputsByLabel.set('Expand', `expand(${text})`);
    inputsByLabel
      .set(`Solve for ${variable}`, `solve(${text}=0,${variable})`)
      .set(`Differentiate${suffix}`, `diff(${text},${variable})`)
      .set(`Integrate${suffix}`, `∫(${text},${variable})`);
  }
  return [...inputsByLabel]
    .filter(([, input]) => input.length <= MAX_INPUT_LENGTH)
    .map(([label, input]) => ({ type: 'replaceInput', label, input }));
}

export function formatDetails(value: Expression, options: DisplayOptions): Pick<EvalResult, 'forms' | 'followUps'> {
  const forms = listOtherForms(value, options);
  return { forms, followUps: listFollowUps(value, forms, options) };
}
