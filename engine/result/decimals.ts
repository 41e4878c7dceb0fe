import { INTEGER_FUNCTIONS, isNameIn } from '@/engine/builtins/functions';
import { isCollection, isCondition } from '@/engine/compute/predicates';
import { createNumber, createProduct, createSum, IMAGINARY_UNIT, ONE } from '@/engine/expression/create';
import { containsConstant } from '@/engine/expression/inspect';
import { distributeCoefficient, normalizeExpression } from '@/engine/expression/normal-form';
import { estimateLog10, parseDecimalLiteral } from '@/engine/expression/rational';
import { exceedsDigitLimit } from '@/engine/expression/rational-powers';
import { hasOversizedNumber } from '@/engine/expression/size';
import { replaceOutermost } from '@/engine/expression/substitute';
import { containsNode, getChildren } from '@/engine/expression/traverse';
import type { ApproximationNode, Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { formatRationalAsDecimal } from '@/engine/format/decimal';
import { computeDecimalText } from '@/engine/numeric/decimal-text';

const MAX_STORED_DIGIT_COUNT = 40;

/** True for an integer that was left as a power or a factorial because it has too many digits. */
function isUnevaluatedInteger(node: Expression): boolean {
  if (node.kind === 'call') return isNameIn(INTEGER_FUNCTIONS, node.name) && !hasFreeVariables(node);
  return (
    node.kind === 'power' &&
    node.base.kind === 'number' &&
    node.exponent.kind === 'number' &&
    exceedsDigitLimit({ base: node.base.value, exponent: node.exponent.value })
  );
}

export function isNumericOnly(value: Expression): boolean {
  return (
    hasOversizedNumber(value) ||
    containsNode(value, (node) => node.kind === 'approximation' || isUnevaluatedInteger(node))
  );
}

/** The printers read only the sign and the literal of this node, so its exponent may be of any size. */
function createLiteral(literal: string): Expression {
  return /^-?\d+$/.test(literal)
    ? createNumber(BigInt(literal))
    : { ...createNumber(literal.startsWith('-') ? -2 : 2), literal };
}

function convertDecimalText(text: string): Expression {
  const terms = text.split(/(?<=\d)(?=[+-])/).map((term) => {
    const literal = term.replace(/^\+|i$/g, '');
    if (!term.endsWith('i')) return createLiteral(literal);
    return literal === '' || literal === '1'
      ? IMAGINARY_UNIT
      : createProduct(createLiteral(literal === '-' ? '-1' : literal), IMAGINARY_UNIT);
  });
  return createSum(...terms);
}

/**
 * Returns a display-only copy of `value` rounded to `precision` digits, except for exact terms with unknowns, or null when no digit
 * of some part can be established.
 */
export function roundForDisplay(value: Expression, precision: number): Expression | null {
  let isEstablished = true;
  const rounded = replaceOutermost(value, (node) => {
    if (!isCondition(node) && hasFreeVariables(node) && !isNumericOnly(node)) return node;
    const isScalarConstant = !isCollection(node) && !hasFreeVariables(node) && !containsConstant(node, 'inf');
    if (!isScalarConstant) return null;
    const text = computeDecimalText(node, precision);
    isEstablished &&= text !== null;
    return text === null ? node : convertDecimalText(text);
  });
  return isEstablished ? rounded : null;
}

/** True when `precision` digits represent `value` without rounding. */
export function hasExactDecimal(value: Expression, precision: number): boolean {
  if (value.kind === 'number')
    return (
      !hasOversizedNumber(value) &&
      parseDecimalLiteral(formatRationalAsDecimal(value.value, precision)).equals(value.value)
    );
  if (value.kind === 'constant') return value.name === 'i';
  if (value.kind === 'power' || value.kind === 'call' || value.kind === 'approximation') return false;
  // Distributing makes each rational of (1+3i)/8 one that is shown.
  const distributed = value.kind === 'product' ? distributeCoefficient(normalizeExpression(value)) : value;
  return distributed.kind === 'number'
    ? hasExactDecimal(distributed, precision)
    : getChildren(distributed).every((child) => hasExactDecimal(child, precision));
}

/** Keeps trailing zeros, because the last digit of a stored approximation gives its error bound. */
function formatStoredApproximation({ midpoint, radius }: ApproximationNode): string {
  const relativeError = midpoint.n === 0n ? ONE.value : radius.div(midpoint);
  const establishedDigitCount = Math.floor(estimateLog10(relativeError.d) - estimateLog10(2n * relativeError.n));
  const digitCount = Math.max(1, Math.min(establishedDigitCount, MAX_STORED_DIGIT_COUNT));
  const [mantissa, exponent] = formatRationalAsDecimal(midpoint, digitCount).split('e');
  const padding = '0'.repeat(Math.max(0, digitCount - mantissa.replace(/^[-0.]+|\./g, '').length));
  const digits = mantissa.includes('.') || padding === '' ? mantissa + padding : `${mantissa}.${padding}`;
  return exponent === undefined && digits.includes('.') ? digits : `${digits}e${exponent ?? 0}`;
}

/** Writes each approximation in `value` with all its established digits. */
export function replaceApproximationsWithLiterals(value: Expression): Expression {
  return replaceOutermost(value, (node) =>
    node.kind === 'approximation' ? createLiteral(formatStoredApproximation(node)) : null,
  );
}
