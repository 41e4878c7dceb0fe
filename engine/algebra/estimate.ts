/** Floating-point estimates. They only propose a value, which the caller then proves. */
import { createRational } from '@/engine/expression/create';
import type { Expression, NumberNode } from '@/engine/expression/types';
import { compileRealFunction } from '@/engine/numeric/sample';

export function estimateValue(constant: Expression): number {
  return compileRealFunction(constant, [])();
}

/** Returns `k/denominator` when `estimate*denominator` is within `tolerance` of the integer `k`, and otherwise null. */
export function findNearbyRational(estimate: number, denominator: number, tolerance: number): NumberNode | null {
  const numerator = Math.round(estimate * denominator);
  return Math.abs(estimate * denominator - numerator) < tolerance ? createRational(numerator, denominator) : null;
}
