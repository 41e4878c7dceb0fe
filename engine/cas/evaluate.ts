import type { MathJsonExpression } from '@cortex-js/compute-engine/math-json';

import { createList } from '@/engine/expression/create';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';

import { convertFromMathJson } from './from-math-json';
import { runWithCas } from './library';
import { encodeUnknownName } from './names';
import { convertOperation } from './to-math-json';

/**
 * Evaluates `operation`, in which `realUnknowns` are real. Returns the unverified result in normal form, or null when
 * the library fails, leaves the operation unevaluated or returns what Surd cannot represent.
 */
export function evaluateMathJson(
  operation: MathJsonExpression,
  realUnknowns: readonly string[] = [],
): Expression | null {
  const result = runWithCas((engine) => {
    for (const name of realUnknowns) engine.declare(encodeUnknownName(name), 'real');
    try {
      return engine.expr(operation).evaluate().json;
    } catch {
      // The library reports its iteration, recursion and size limits by throwing.
      return null;
    }
  });
  return result === null ? null : convertFromMathJson(result);
}

/** Applies the library's `operator` to `operands`, whose unknowns are real, through `evaluateMathJson`. */
export function evaluateWithCas(operator: string, ...operands: Expression[]): Expression | null {
  const operation = convertOperation(operator, operands);
  return operation === null ? null : evaluateMathJson(operation, getFreeVariables(createList(operands)));
}
