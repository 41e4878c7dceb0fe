import { factorToProduct } from '@/engine/algebra/polynomial/factor';
import { simplifySigns } from '@/engine/algebra/signs';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { createCall, createEquation, markChanged } from '@/engine/expression/create';
import { getFactors, isCallTo } from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { raiseToInteger } from '@/engine/expression/operations';
import { getExponentOf, splitRationalPower } from '@/engine/expression/split';
import { rewriteBottomUp, substituteVariable } from '@/engine/expression/substitute';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression, SymbolNode } from '@/engine/expression/types';

/** Writes `sign(u)*u` as `abs(u)`. */
export function restoreAbsoluteValue(node: Expression): Expression | null {
  const sign = getFactors(node).find((factor) => isCallTo(factor, 'sign'));
  if (sign === undefined) return null;
  const [operand] = sign.args;
  const factored = operand.kind === 'sum' ? factorToProduct(node) : node;
  if (getExponentOf(factored, operand).equals(0)) return null;
  return multiplyExpressions(
    divideExpressions(factored, multiplyExpressions(sign, operand)),
    createCall('abs', operand),
  );
}

/** Replaces `signSymbol` by `sign(operand)` in a derivation's result, as its last step. */
export function restoreSign(derivation: Derivation, signSymbol: SymbolNode, operand: Expression): Derivation {
  const sign = createCall('sign', operand);
  const result = simplifySigns(substituteVariable(derivation.result, signSymbol.name, sign));
  const line = [createEquation(signSymbol, sign), 'gives', markChanged(result)];
  return { result, steps: [...derivation.steps, createStep('integralSubstituteBack', line)] };
}

/** Applies `s^2 = 1`. */
export function reduceSignPowers(expression: Expression, signSymbol: SymbolNode): Expression {
  return rewriteBottomUp(expression, (node) => {
    const { base, exponent } = splitRationalPower(node);
    if (isCallTo(node, 'abs') && getExponentOf(node.args[0], signSymbol).equals(1))
      return createCall('abs', divideExpressions(node.args[0], signSymbol));
    return areIdentical(base, signSymbol) && exponent.d % 2n === 1n
      ? raiseToInteger(base, Number(exponent.n % 2n))
      : null;
  });
}

export function createSignStep(signSymbol: SymbolNode, operand: Expression, line: Expression): DerivationStep {
  return createStep('integralConstantSign', [createEquation(signSymbol, createCall('sign', operand)), 'gives', line]);
}
