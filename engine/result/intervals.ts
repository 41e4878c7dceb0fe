import type { RealInterval } from '@/engine/derivation/types';
import { createEquation, createLogic, createRelation, createSymbol } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import type { EvalResult, MathText } from '@/engine/protocol';

import { hasExactDecimal } from './decimals';
import { type DisplayOptions, formatDecimal, formatValue, listResultLines } from './values';

function convertToCondition(
  symbol: Expression,
  { lowerBound, upperBound, includesLowerBound, includesUpperBound }: RealInterval,
): Expression {
  if (areIdentical(lowerBound, upperBound)) return createEquation(symbol, lowerBound);
  if (getInfinitySign(upperBound) !== 0) return createRelation(symbol, includesLowerBound ? '>=' : '>', lowerBound);
  const upperCondition = createRelation(symbol, includesUpperBound ? '<=' : '<', upperBound);
  return getInfinitySign(lowerBound) === 0
    ? createRelation(lowerBound, includesLowerBound ? '<=' : '<', upperCondition)
    : upperCondition;
}

function formatIntervalNotation(interval: RealInterval, options: DisplayOptions): MathText {
  const [lower, upper] = [interval.lowerBound, interval.upperBound].map((bound) => formatValue(bound, options).best);
  if (areIdentical(interval.lowerBound, interval.upperBound))
    return { text: `{${lower.text}}`, latex: `\\left\\{${lower.latex}\\right\\}` };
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
    intervals.map((interval) => convertToCondition(createSymbol(variable), interval)),
  );
  const { exact } = formatValue(condition, options);
  const approx = formatDecimal(condition, options);
  const notations = intervals.map((interval) => formatIntervalNotation(interval, options));
  return {
    ...listResultLines({ exact, approx: approx?.text === exact?.text ? null : approx }),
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
