import { DEGREES_PER_RADIAN } from '@/engine/expression/angle-units';
import { createList, createProduct, createSum } from '@/engine/expression/create';
import { containsKind, getTerms } from '@/engine/expression/inspect';
import { normalizeExpression } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import type { EvalResult, MathText } from '@/engine/protocol';

import { hasExactDecimal } from './decimals';
import { createStoredValue, type DisplayOptions, type FormattedValue, formatValue, createTextFields } from './values';

function joinPolarText(parts: readonly { text: string }[]): string {
  return parts.map(({ text }) => (/^([\w.]+|\w+\([^()]*\))$/.test(text) ? text : `(${text})`)).join('∠');
}

function convertToAngleUnit(angle: Expression, { angleMode }: DisplayOptions): Expression {
  return angleMode === 'DEG'
    ? normalizeExpression(createSum(...getTerms(angle).map((term) => createProduct(DEGREES_PER_RADIAN, term))))
    : angle;
}

export function formatPolarValue(modulus: Expression, angle: Expression, options: DisplayOptions): FormattedValue {
  const values = [modulus, convertToAngleUnit(angle, options)];
  const parts = values.map((value) => formatValue(value, options));

  function joinParts(shownParts: readonly MathText[]): MathText {
    const [modulusLatex, angleLatex] = shownParts.map((shown, index) =>
      shown === parts[index].exact && values[index].kind === 'sum' ? `\\left(${shown.latex}\\right)` : shown.latex,
    );
    const unit = options.angleMode === 'DEG' && /^-?[\d.]+$/.test(shownParts[1].text) ? '^{\\circ}' : '';
    return { text: joinPolarText(shownParts), latex: `${modulusLatex}\\,\\angle\\,{${angleLatex}}${unit}` };
  }

  const best = joinParts(parts.map((part) => part.best));
  return {
    best,
    exact: parts.some((part) => part.exact === null) ? null : best,
    approx: parts.some((part) => part.approx !== null)
      ? joinParts(parts.map((part) => part.approx ?? part.best))
      : null,
  };
}

export function formatPolarAnswer(
  modulus: Expression,
  angle: Expression,
  options: DisplayOptions,
): Partial<EvalResult> {
  const values = [modulus, convertToAngleUnit(angle, options)];
  return {
    ...createTextFields(formatPolarValue(modulus, angle, options)),
    prefersDecimal: containsKind(angle, 'call'),
    isApproxRounded: !hasExactDecimal(createList(values), options.precision),
    storedValue: {
      ...createStoredValue(createList(values), options),
      text: joinPolarText(values.map((value) => createStoredValue(value, options))),
    },
  };
}
