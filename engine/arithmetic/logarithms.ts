/** The lines of a logarithm of a number. */
import { createRewrite, type Rewrite } from '@/engine/algebra/rewrite';
import { createLogarithm, getLogarithmBase } from '@/engine/algebra/values/logarithm';
import { createCall, createPower, createProduct, markChanged, TWO } from '@/engine/expression/create';
import { isCallTo, splitPower } from '@/engine/expression/inspect';
import { normalizeNode } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';

/** True for the logarithm of a power of a positive rational, whose exponent comes out before it is worked out. */
export function isLogarithmOfPower(node: Expression): boolean {
  if (!isCallTo(node, 'ln', 'log', 'log2', 'log10')) return false;
  const [argument, base = TWO] = node.args;
  if (argument.kind !== 'power' || argument.exponent.kind !== 'number' || base.kind !== 'number') return false;
  return argument.base.kind === 'number' && argument.base.value.gt(0);
}

export function explainLogarithm(node: Expression, value: Expression): Rewrite[] | null {
  if (node.kind !== 'call') return null;
  const [argument, ...otherArguments] = node.args;
  if (isLogarithmOfPower(node)) {
    const { base, exponent } = splitPower(argument);
    return [
      createRewrite('useLogarithmOfPower', createProduct(exponent, createCall(node.name, base, ...otherArguments))),
    ];
  }
  const call = normalizeNode(node);
  if (!isCallTo(call, 'log') || value.kind !== 'number' || value.value.equals(0) || value.value.equals(1)) return null;
  const base = getLogarithmBase(call);
  return [
    createRewrite('writeAsPowerOfBase', createLogarithm(createPower(base, markChanged(value)), base)),
    createRewrite('useLogarithmDefinition', value),
  ];
}
