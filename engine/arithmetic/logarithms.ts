/** The lines of a logarithm of a number. */
import type Fraction from 'fraction.js';

import { createLogarithm, getLogarithmBase, isLogarithm } from '@/engine/algebra/logarithms';
import { createRewrite, type Rewrite } from '@/engine/algebra/steps/rewrite';
import type { Evaluator } from '@/engine/algebra/values/types';
import {
  createCall,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
  markChanged,
  TWO,
} from '@/engine/expression/create';
import { equalsNumber, isCallTo, splitCoefficient, splitPower } from '@/engine/expression/inspect';
import { normalizeExpression, normalizeNode } from '@/engine/expression/normal-form';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression, NumberNode } from '@/engine/expression/types';

const MAX_MULTIPLE = 10n;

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

/** Reads the raw `term` as an integer multiple of the logarithm of a positive rational. */
function readLogarithmTerm(term: Expression): { multiple: Fraction; argument: NumberNode; base: Expression } | null {
  const { coefficient, rest } = splitCoefficient(normalizeExpression(term));
  if (!isLogarithm(rest) || coefficient.d !== 1n || coefficient.n > MAX_MULTIPLE) return null;
  const [argument] = rest.args;
  return argument.kind === 'number' && argument.value.gt(0)
    ? { multiple: coefficient, argument, base: getLogarithmBase(rest) }
    : null;
}

/** Combines a sum of logarithms that has a rational value while its terms do not, such as 2*log(5)+log(4). */
export function condenseLogarithmSum(node: Expression, evaluate: Evaluator): Rewrite[] | null {
  if (node.kind !== 'sum') return null;
  const terms = node.terms.map(readLogarithmTerm);
  if (!terms.every((term) => term !== null) || !terms.every(({ base }) => areIdentical(base, terms[0].base)))
    return null;
  const [numerator, denominator] = [1n, -1n].map((sign) =>
    createProduct(
      ...terms
        .filter(({ multiple }) => multiple.s === sign)
        .map(({ multiple, argument }) =>
          multiple.n === 1n ? argument : createPower(argument, createNumber(multiple.n)),
        ),
    ),
  );
  const logarithm = createLogarithm(
    equalsNumber(denominator, 1) ? numerator : createQuotient(numerator, denominator),
    terms[0].base,
  );
  const isShorter =
    evaluate(logarithm).kind === 'number' && node.terms.some((term) => evaluate(term).kind !== 'number');
  return isShorter ? [createRewrite('condenseLogarithms', logarithm)] : null;
}
