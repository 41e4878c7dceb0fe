import { evaluateExact } from '@/engine/algebra/exact-value';
import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import { decideZero } from '@/engine/algebra/zero-test';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createCall } from '@/engine/expression/create';
import { containsConstant, getFactors, isCallTo } from '@/engine/expression/inspect';
import { divideExpressions } from '@/engine/expression/normal-form';
import type { CallNode, Expression } from '@/engine/expression/types';

/** The term `amplitude * sin(frequency*k + phase)`, or the same with a cosine. */
export interface SinusoidalTerm {
  wave: CallNode;
  /** Not a multiple of pi, unless it has an unknown. */
  frequency: Expression;
  phase: Expression;
  amplitude: Expression;
}

export function readSinusoidalTerm(term: Expression, index: string): SinusoidalTerm | null {
  return findFirstResult(getFactors(term), (wave) => {
    if (!isCallTo(wave, 'sin', 'cos')) return null;
    const angle = readLinear(wave.args[0], index);
    if (angle === null || containsConstant(wave, 'i')) return null;
    return decideZero(evaluateExact(createCall('sin', angle.slope))) === false
      ? { wave, frequency: angle.slope, phase: angle.offset, amplitude: divideExpressions(term, wave) }
      : null;
  });
}
