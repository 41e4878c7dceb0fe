import { createCall, createProduct, createSum, IMAGINARY_UNIT, ZERO } from '@/engine/expression/create';
import {
  containsConstant,
  equalsNumber,
  getFactors,
  getTerms,
  isCallTo,
  isConstantNamed,
} from '@/engine/expression/inspect';
import { addExpressions, divideExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { countNodes } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { expandExpression } from './polynomial/expand';
import { estimateExpansionSize } from './polynomial/expansion-size';

const MAX_TERM_COUNT = 200;
const MAX_OPERAND_NODE_COUNT = 40;

export interface ComplexParts {
  readonly real: Expression;
  readonly imaginary: Expression;
}

function isImaginaryUnit(factor: Expression): boolean {
  return isConstantNamed(factor, 'i');
}

/**
 * Reads `value`, a result of `evaluateExact` in real unknowns, as `real+imaginary*i`. Returns null when `i` remains
 * inside a call or a power.
 */
export function splitComplexParts(value: Expression): ComplexParts | null {
  if (!containsConstant(value, 'i')) return { real: value, imaginary: ZERO };
  if (estimateExpansionSize(value).termCount > MAX_TERM_COUNT) return null;
  const realTerms: Expression[] = [];
  const imaginaryTerms: Expression[] = [];
  for (const factors of getTerms(expandExpression(value)).map(getFactors)) {
    const coefficient = createProduct(...factors.filter((factor) => !isImaginaryUnit(factor)));
    if (containsConstant(coefficient, 'i')) return null;
    (factors.some(isImaginaryUnit) ? imaginaryTerms : realTerms).push(coefficient);
  }
  return { real: addExpressions(...realTerms), imaginary: addExpressions(...imaginaryTerms) };
}

/** Returns the raw tree `real+imaginary*i`. */
export function createComplexNumber(real: Expression, imaginary: Expression): Expression {
  return createSum(real, createProduct(imaginary, IMAGINARY_UNIT));
}

export interface PolarForm {
  /** May be negative. */
  readonly scale: Expression;
  readonly angle: Expression;
}

/** Reads `value` as scale*cos(angle)+scale*sin(angle)*i, or returns null when it is not written so. */
export function readPolarForm(value: Expression): PolarForm | null {
  const parts = splitComplexParts(value);
  if (parts === null) return null;
  for (const cosine of getFactors(parts.real).filter((factor) => isCallTo(factor, 'cos'))) {
    const [angle] = cosine.args;
    const scale = divideExpressions(parts.real, cosine);
    const sign = divideExpressions(parts.imaginary, multiplyExpressions(scale, createCall('sin', angle)));
    if (sign.kind === 'number' && sign.value.abs().equals(1)) return { scale, angle: multiplyExpressions(sign, angle) };
  }
  return null;
}

/** The form a+bi of a function repeats its non-real `operand`, so nested calls would grow exponentially. */
export function isTooLongToSplit(operand: Expression): boolean {
  return countNodes(operand) > MAX_OPERAND_NODE_COUNT && containsConstant(operand, 'i');
}

export function createPolarProduct(modulus: Expression, angle: Expression): Expression {
  const unitNumber = createComplexNumber(createCall('cos', angle), createCall('sin', angle));
  return equalsNumber(modulus, 1) ? unitNumber : createProduct(modulus, unitNumber);
}
