/** Bounds on the values of a function over an interval, from the library's outward-rounded interval arithmetic. */
import { getInteger, isCallTo } from '@/engine/expression/inspect';
import { getNumerator } from '@/engine/expression/rational';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { approximateExpression } from '@/engine/numeric/approximate';
import { expandDefinition } from '@/engine/numeric/definitions';
import { convertFractionToDouble } from '@/engine/numeric/sample';
import { computeSign, isRealValue } from '@/engine/numeric/sign';

import { type CasScript, getCasScript } from './library';

export interface DoubleInterval {
  readonly lo: number;
  readonly hi: number;
}

export interface Enclosure extends DoubleInterval {
  /** True when the function is defined and continuous on the whole interval. */
  readonly isContinuous: boolean;
}

/** Returns null when the function has no real value on `interval`. */
export type EnclosureFunction = (interval: DoubleInterval) => Enclosure | null;

type IntervalResult = ReturnType<CasScript['IntervalArithmetic']['add']>;
type IntervalOperation = (...operands: DoubleInterval[]) => IntervalResult;

const UNARY_NAMES = [
  'abs',
  'ln',
  'sin',
  'cos',
  'tan',
  'asin',
  'acos',
  'atan',
  'sinh',
  'cosh',
  'tanh',
  'asinh',
  'acosh',
  'atanh',
] as const;
const DOUBLE_DIGIT_COUNT = 17;

function convertResult(result: IntervalResult, areOperandsContinuous: boolean): Enclosure | null {
  if (result.kind === 'empty') return null;
  if (result.kind === 'singular' || result.kind === 'entire')
    return { lo: -Infinity, hi: Infinity, isContinuous: false };
  // The library lets both bounds overflow to the same infinity, and returns NaN for a difference of infinities.
  const { lo, hi } = result.value;
  return {
    lo: Number.isNaN(lo) ? -Infinity : Math.min(lo, Number.MAX_VALUE),
    hi: Number.isNaN(hi) ? Infinity : Math.max(hi, -Number.MAX_VALUE),
    isContinuous: areOperandsContinuous && result.kind === 'interval',
  };
}

function composeOperation(operation: IntervalOperation, operands: readonly EnclosureFunction[]): EnclosureFunction {
  return (interval) => {
    const values = operands.map((enclose) => enclose(interval)).filter((value) => value !== null);
    if (values.length < operands.length) return null;
    return convertResult(
      operation(...values),
      values.every((value) => value.isContinuous),
    );
  };
}

function compileConstant(constant: Expression): EnclosureFunction | null {
  const value =
    constant.kind === 'number' ? constant.value : approximateExpression(constant, DOUBLE_DIGIT_COUNT)?.real.midpoint;
  if (value === undefined || isRealValue(constant) !== true) return null;
  const double = convertFractionToDouble(value);
  const error =
    getInteger(constant) !== null && Number.isSafeInteger(double)
      ? 0
      : 4 * Number.EPSILON * Math.abs(double) + Number.MIN_VALUE;
  return Number.isFinite(double) ? () => ({ lo: double - error, hi: double + error, isContinuous: true }) : null;
}

function findOperation(node: Expression): IntervalOperation | null {
  const arithmetic = getCasScript().IntervalArithmetic;
  if (node.kind === 'sum')
    return (first, ...others) =>
      others.reduce<IntervalResult>((sum, term) => arithmetic.add(sum, term), arithmetic.ok(first));
  if (node.kind === 'product')
    return (first, ...others) =>
      others.reduce<IntervalResult>((product, factor) => arithmetic.mul(product, factor), arithmetic.ok(first));
  if (isCallTo(node, ...UNARY_NAMES)) return arithmetic[node.name];
  if (node.kind !== 'power') return null;
  if (node.exponent.kind !== 'number')
    return (computeSign(node.base) ?? 1) <= 0
      ? null
      : (base, exponent) => arithmetic.exp(arithmetic.mul(exponent, arithmetic.ln(base)));
  const [numerator, denominator] = [Number(getNumerator(node.exponent.value)), Number(node.exponent.value.d)];
  return (base) =>
    denominator === 1 ? arithmetic.pow(base, numerator) : arithmetic.powRational(base, numerator, denominator);
}

/** Takes normal form. Returns null when `expression` has another unknown or a function without interval arithmetic. */
export function compileEnclosure(expression: Expression, variable: string): EnclosureFunction | null {
  if (!containsVariable(expression, variable)) return compileConstant(expression);
  if (expression.kind === 'symbol') return (interval) => ({ ...interval, isContinuous: true });
  const operation = findOperation(expression);
  if (operation === null) {
    const definition = expandDefinition(expression);
    return definition && compileEnclosure(definition, variable);
  }
  const children = getChildren(expression);
  const operands = children.flatMap((child) => compileEnclosure(child, variable) ?? []);
  return operands.length < children.length ? null : composeOperation(operation, operands);
}
