import type { MathJsonExpression } from '@cortex-js/compute-engine/math-json';

import { PHYSICAL_CONSTANTS } from '@/engine/builtins/constants';
import { isNameIn } from '@/engine/builtins/functions';
import {
  createCall,
  createConstant,
  createEquation,
  createList,
  createNumber,
  createSet,
  createSymbol,
  IMAGINARY_UNIT,
  NEGATIVE_INFINITY,
  TWO,
} from '@/engine/expression/create';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  normalizeNode,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { parseDecimalLiteral } from '@/engine/expression/rational';
import type { Expression } from '@/engine/expression/types';

import { CAS_CONSTANTS, CAS_FUNCTIONS, decodeUnknownName, PHYSICAL_CONSTANT_PREFIX } from './names';

const CONSTANT_NAMES = new Map([...CAS_CONSTANTS].map(([name, casName]) => [casName, name]));
const FUNCTION_NAMES = new Map([...CAS_FUNCTIONS].map(([name, casName]) => [casName, name]));

const OPERATION_BUILDERS: Partial<Record<string, (...operands: Expression[]) => Expression>> = {
  Add: addExpressions,
  Subtract: subtractExpressions,
  Negate: negateExpression,
  Multiply: multiplyExpressions,
  Divide: divideExpressions,
  Rational: divideExpressions,
  Power: raiseToPower,
  Square: (base) => raiseToPower(base, TWO),
  Complex: (real, imaginary) => addExpressions(real, multiplyExpressions(imaginary, IMAGINARY_UNIT)),
  Equal: createEquation,
  List: (...items) => createList(items),
  Tuple: (...items) => createList(items),
  Set: (...items) => createSet(items),
};

/** A literal with a fractional part is a floating-point result, which has no error bound. */
function convertLiteral(literal: string): Expression | null {
  return /^-?\d+(e\+?\d+)?$/.test(literal) ? createNumber(parseDecimalLiteral(literal)) : null;
}

function convertSymbol(casName: string): Expression | null {
  const unknownName = decodeUnknownName(casName);
  if (unknownName !== null) return createSymbol(unknownName);
  if (casName.startsWith(PHYSICAL_CONSTANT_PREFIX)) {
    const name = casName.slice(PHYSICAL_CONSTANT_PREFIX.length);
    return isNameIn(PHYSICAL_CONSTANTS, name) ? createConstant(name) : null;
  }
  if (casName === 'NegativeInfinity') return NEGATIVE_INFINITY;
  if (casName === 'EmptySet') return createSet([]);
  const constantName = CONSTANT_NAMES.get(casName);
  return constantName === undefined ? null : createConstant(constantName);
}

/** Returns the normal form, or null when `json` holds a float, an error or an operator that Surd does not have. */
export function convertFromMathJson(json: MathJsonExpression): Expression | null {
  if (typeof json === 'number') return convertLiteral(String(json));
  if (typeof json === 'string') return convertSymbol(json);
  if ('num' in json) return convertLiteral(json.num);
  if (!('length' in json)) return null;

  const [operator, ...jsonOperands] = json;
  const operands = jsonOperands.map(convertFromMathJson).filter((operand) => operand !== null);
  if (operands.length < jsonOperands.length) return null;
  const functionName = FUNCTION_NAMES.get(operator);
  if (functionName !== undefined) return normalizeNode(createCall(functionName, ...operands));
  return OPERATION_BUILDERS[operator]?.(...operands) ?? null;
}
