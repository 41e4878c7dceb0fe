/** What a node's evaluation can ask of the evaluation pass that it is part of. */
import { createDifference, createNumber } from '@/engine/expression/create';
import { getInteger } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';

import { type Ball, getBallSign, getUpperMagnitude, type Sign } from './ball';
import { type ComplexBall, isProvenNonReal, isProvenReal } from './complex-ball';
import { EvaluationFailure } from './failure';

/** One evaluation of a tree at a fixed working precision. */
export interface EvaluationPass {
  readonly precision: number;
  /** Throws `EvaluationFailure`. */
  evaluateNode(node: Expression): ComplexBall;
}

export function evaluateReal(node: Expression, pass: EvaluationPass): Ball {
  const value = pass.evaluateNode(node);
  if (!isProvenReal(value)) throw new EvaluationFailure(isProvenNonReal(value) ? 'undefined' : 'imprecise');
  return value.real;
}

/** Returns the integer nearest to the real value of `node`, and the sign of that value minus the integer. */
export function findNearestInteger(node: Expression, pass: EvaluationPass): { integer: bigint; offsetSign: Sign } {
  const literal = getInteger(node);
  if (literal !== null) return { integer: literal, offsetSign: 0 };
  const value = evaluateReal(node, pass);
  if (value.logRadius > -1 || getUpperMagnitude(value) > pass.precision) throw new EvaluationFailure('imprecise');
  const integer = value.midpoint.round().toBigInt();
  const offsetSign = getBallSign(evaluateReal(createDifference(node, createNumber(integer)), pass));
  if (offsetSign === null) throw new EvaluationFailure('imprecise');
  return { integer, offsetSign };
}
