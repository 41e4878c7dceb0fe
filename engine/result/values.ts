import { isCollection } from '@/engine/compute/predicates';
import { MathError, UnsolvedError } from '@/engine/derivation/errors';
import { containsConstant, containsKind, getInfinitySign, getMatrixRows, isCallTo } from '@/engine/expression/inspect';
import { listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { formatMathText } from '@/engine/format/latex';
import { formatText } from '@/engine/format/text';
import type { AngleMode, EvalResult, MathText, StoredValue } from '@/engine/protocol';

import { hasExactDecimal, isNumericOnly, roundForDisplay, replaceApproximationsWithLiterals } from './decimals';
import type { AngleConverter } from './degrees';

export interface DisplayOptions {
  angleMode: AngleMode;
  precision: number;
  convertAngles: AngleConverter;
  areRootsInDegrees?: boolean;
}

export interface FormattedValue {
  /** Null for a numeric-only value. */
  exact: MathText | null;
  /** Null when it would repeat `exact`. */
  approx: MathText | null;
  /** The exact form or, when there is none, the decimal form. */
  best: MathText;
}

export function formatDecimal(value: Expression, { precision, convertAngles }: DisplayOptions): MathText | null {
  const rounded = roundForDisplay(value, precision);
  return rounded && formatMathText(convertAngles(rounded));
}

export function formatValue(value: Expression, options: DisplayOptions): FormattedValue {
  if (isNumericOnly(value)) {
    const approx = formatDecimal(value, options);
    if (approx !== null) return { exact: null, approx, best: approx };
    throw containsKind(value, 'approximation') ? new UnsolvedError('noEstablishedDigit') : new MathError('tooLarge');
  }
  const exact = formatMathText(options.convertAngles(value));
  const approx = hasFreeVariables(value) ? null : formatDecimal(value, options);
  return { exact, approx: approx?.text === exact.text ? null : approx, best: exact };
}

export function createStoredValue(value: Expression, { angleMode, convertAngles }: DisplayOptions): StoredValue {
  const text = formatText(replaceApproximationsWithLiterals(convertAngles(value)));
  return containsKind(value, 'approximation') ? { text, angleMode, isApproximate: true } : { text, angleMode };
}

export function createTextFields({ exact, approx }: Omit<FormattedValue, 'best'>): Partial<EvalResult> {
  return {
    exact: exact?.text ?? '',
    exactLatex: exact?.latex ?? '',
    approx: approx?.text ?? null,
    approxLatex: approx?.latex ?? null,
  };
}

export function formatValueAnswer(value: Expression, options: DisplayOptions): Partial<EvalResult> {
  if (!isCollection(value) && containsConstant(value, 'inf') && getInfinitySign(value) === 0)
    throw new UnsolvedError('unsolved');
  const unevaluatedCall = listSubexpressions(value).find((node) => isCallTo(node, 'gcd', 'lcm', 'median'));
  if (unevaluatedCall !== undefined) throw new MathError('numericArgumentsExpected', { name: unevaluatedCall.name });
  return {
    ...createTextFields(formatValue(value, options)),
    isApproxRounded: !hasExactDecimal(value, options.precision),
    matrixCells:
      getMatrixRows(value)?.map((row) =>
        row.map((cell) =>
          isNumericOnly(cell) ? formatValue(cell, options).best : formatMathText(options.convertAngles(cell)),
        ),
      ) ?? null,
    storedValue: createStoredValue(value, options),
  };
}
