import type { BuiltinName } from '@/engine/builtins/functions';
import { createNumber, createRelation } from '@/engine/expression/create';
import { containsConstant, equalsNumber } from '@/engine/expression/inspect';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { compileRealFunction } from '@/engine/numeric/sample';

export interface ValueRange {
  minimum: number;
  maximum: number;
}

/** A lower bound below this may be a rounded 0, so it does not prove that a value is positive. */
const POSITIVITY_MARGIN = 1e-9;
const UNIT_RANGE: ValueRange = { minimum: -1, maximum: 1 };
const FUNCTION_RANGES: Partial<Record<BuiltinName, ValueRange>> = {
  sin: UNIT_RANGE,
  cos: UNIT_RANGE,
  tanh: UNIT_RANGE,
  sign: UNIT_RANGE,
  atan: { minimum: -Math.PI / 2, maximum: Math.PI / 2 },
};

export function isPositiveRange({ minimum }: ValueRange): boolean {
  return minimum > POSITIVITY_MARGIN;
}

/** Returns the chain `a<=expression<=b` with integer bounds. */
export function createBounds(expression: Expression, { minimum, maximum }: ValueRange): Expression {
  return createRelation(
    createNumber(Math.floor(minimum)),
    '<=',
    createRelation(expression, '<=', createNumber(Math.ceil(maximum))),
  );
}

function encloseValues(values: readonly number[]): ValueRange {
  return { minimum: Math.min(...values), maximum: Math.max(...values) };
}

/** Valid for an `operation` that is monotonic in each operand. */
function combineRanges(
  left: ValueRange,
  right: ValueRange,
  operation: (left: number, right: number) => number,
): ValueRange {
  return encloseValues(
    [left.minimum, left.maximum].flatMap((value) => [operation(value, right.minimum), operation(value, right.maximum)]),
  );
}

function combineChildRanges(expression: Expression, ranges: readonly ValueRange[]): ValueRange | null {
  if (expression.kind === 'sum') return ranges.reduce((left, right) => combineRanges(left, right, (a, b) => a + b));
  if (expression.kind === 'product') return ranges.reduce((left, right) => combineRanges(left, right, (a, b) => a * b));
  if (expression.kind === 'call')
    return expression.name === 'abs'
      ? encloseValues([0, Math.abs(ranges[0].minimum), Math.abs(ranges[0].maximum)])
      : null;
  if (expression.kind !== 'power') return null;
  const [base, exponent] = ranges;
  const { minimum, maximum } = combineRanges(base, exponent, Math.pow);
  if (isPositiveRange(base)) return { minimum, maximum };
  return expression.exponent.kind === 'number' && exponent.minimum > 0 ? encloseValues([0, minimum, maximum]) : null;
}

/** Returns finite bounds that hold for all real values of the unknowns, or null when none are found. */
export function findRange(expression: Expression): ValueRange | null {
  if (containsConstant(expression, 'i')) return null;
  const range = hasFreeVariables(expression)
    ? findVariableRange(expression)
    : encloseValues([compileRealFunction(expression, [])()]);
  return range !== null && Number.isFinite(range.minimum + range.maximum) ? range : null;
}

function findVariableRange(expression: Expression): ValueRange | null {
  if (expression.kind === 'power' && equalsNumber(expression.base, -1)) return UNIT_RANGE;
  if (expression.kind === 'call') {
    const modulus = expression.name === 'mod' ? findRange(expression.args[1]) : null;
    const knownRange =
      modulus === null ? FUNCTION_RANGES[expression.name] : encloseValues([0, modulus.minimum, modulus.maximum]);
    if (knownRange !== undefined) return knownRange;
  }
  const ranges = getChildren(expression).map(findRange);
  return ranges.every((range) => range !== null) ? combineChildRanges(expression, ranges) : null;
}
