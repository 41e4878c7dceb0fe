import type { MathJsonExpression } from '@cortex-js/compute-engine/math-json';

import { createCall, createQuotient, ONE } from '@/engine/expression/create';
import { getNumerator } from '@/engine/expression/rational';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { CAS_CONSTANTS, CAS_FUNCTIONS, CAS_RELATIONS, encodeUnknownName, PHYSICAL_CONSTANT_PREFIX } from './names';

const CAS_OPERATORS = { sum: 'Add', product: 'Multiply', power: 'Power', list: 'List', set: 'Set' };

function convertInteger(value: bigint): MathJsonExpression {
  return Number.isSafeInteger(Number(value)) ? Number(value) : { num: value.toString() };
}

/** Returns the MathJSON that applies `operator` to `operands`, or null when an operand has none. */
export function convertOperation(operator: string, operands: readonly Expression[]): MathJsonExpression | null {
  const convertedOperands = operands.map(convertToMathJson).filter((operand) => operand !== null);
  return convertedOperands.length === operands.length ? [operator, ...convertedOperands] : null;
}

/** Converts a tree in normal form. Returns null when the library has no equivalent of one of its nodes. */
export function convertToMathJson(expression: Expression): MathJsonExpression | null {
  switch (expression.kind) {
    case 'number': {
      const numerator = convertInteger(getNumerator(expression.value));
      return expression.value.d === 1n ? numerator : ['Rational', numerator, convertInteger(expression.value.d)];
    }
    case 'symbol':
      return encodeUnknownName(expression.name);
    case 'constant':
      return CAS_CONSTANTS.get(expression.name) ?? PHYSICAL_CONSTANT_PREFIX + expression.name;
    case 'call': {
      if (expression.name === 'acot')
        return convertToMathJson(createCall('atan', createQuotient(ONE, expression.args[0])));
      const operator = CAS_FUNCTIONS.get(expression.name);
      return operator === undefined ? null : convertOperation(operator, expression.args);
    }
    case 'relation':
      return convertOperation(CAS_RELATIONS[expression.operator], getChildren(expression));
    case 'approximation':
    case 'undefined':
    case 'logic':
      return null;
    default:
      return convertOperation(CAS_OPERATORS[expression.kind], getChildren(expression));
  }
}
