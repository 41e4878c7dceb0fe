import type { RealInterval } from '@/engine/derivation/types';
import { createLogic } from '@/engine/expression/create';
import type { EvalResult, MathText } from '@/engine/protocol';
import { convertIntervalToCondition } from '@/engine/solve/inequality/convert-intervals';
import { isSinglePoint } from '@/engine/solve/inequality/intervals';

import { hasExactDecimal } from './decimals';
import { type DisplayOptions, formatDecimal, formatValue, createTextFields } from './values';

function formatIntervalNotation(interval: RealInterval, options: DisplayOptions): MathText {
  const [lower, upper] = [interval.lowerBound, interval.upperBound].map((bound) => formatValue(bound, options).best);
  if (isSinglePoint(interval)) return { text: `{${lower.text}}`, latex: `\\left\\{${lower.latex}\\right\\}` };
  const [opening, closing] = [interval.includesLowerBound ? '[' : '(', interval.includesUpperBound ? ']' : ')'];
  return {
    text: `${opening}${lower.text},${upper.text}${closing}`,
    latex: `\\left${opening}${lower.latex},\\,${upper.latex}\\right${closing}`,
  };
}

export function formatIntervals(
  variable: string,
  intervals: readonly RealInterval[],
  options: DisplayOptions,
): Partial<EvalResult> {
  const condition = createLogic(
    'or',
    intervals.map((interval) => convertIntervalToCondition(variable, interval)),
  );
  const { exact } = formatValue(condition, options);
  const approx = formatDecimal(condition, options);
  const notations = intervals.map((interval) => formatIntervalNotation(interval, options));
  return {
    ...createTextFields({ exact, approx: approx?.text === exact?.text ? null : approx }),
    isApproxRounded: !hasExactDecimal(condition, options.precision),
    forms: [
      {
        type: 'intervalNotation',
        text: notations.map(({ text }) => text).join(' ∪ '),
        latex: notations.map(({ latex }) => latex).join('\\cup '),
      },
    ],
  };
}
