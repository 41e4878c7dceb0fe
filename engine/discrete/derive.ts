import {
  INTEGER_FUNCTIONS,
  isNameIn,
  type SET_FUNCTIONS,
  type STATISTICS_FUNCTIONS,
} from '@/engine/builtins/functions';
import { createValueAnswer } from '@/engine/derivation/create';
import type { Answer, Derivation } from '@/engine/derivation/types';
import type { CallNode } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import { deriveFactorial, deriveSelectionCount } from './combinatorics';
import { deriveGcd, deriveLcm } from './euclid';
import { deriveDivisors } from './factorization';
import { derivePrimality } from './primes';
import { deriveRemainder } from './remainder';
import { deriveDifference, deriveIntersection, deriveMembership, deriveUnion } from './set-operations';
import { deriveMean, deriveMedian, deriveStandardDeviation, deriveVariance } from './statistics';

type DiscreteName = keyof typeof SET_FUNCTIONS | keyof typeof INTEGER_FUNCTIONS | keyof typeof STATISTICS_FUNCTIONS;
type Handler = (call: CallNode) => Derivation<Answer>;

function createValueHandler(deriveValue: (call: CallNode) => Derivation): Handler {
  return (call) => createValueAnswer(deriveValue(call));
}

const HANDLERS: Record<DiscreteName, Handler> = {
  union: createValueHandler(deriveUnion),
  intersection: createValueHandler(deriveIntersection),
  difference: createValueHandler(deriveDifference),
  member: deriveMembership,
  factorial: createValueHandler(deriveFactorial),
  nCr: createValueHandler(deriveSelectionCount),
  nPr: createValueHandler(deriveSelectionCount),
  gcd: createValueHandler(deriveGcd),
  lcm: createValueHandler(deriveLcm),
  mod: createValueHandler(deriveRemainder),
  isPrime: derivePrimality,
  divisors: createValueHandler(deriveDivisors),
  mean: createValueHandler(deriveMean),
  median: createValueHandler(deriveMedian),
  variance: createValueHandler(deriveVariance),
  stdev: createValueHandler(deriveStandardDeviation),
};

/** True for a scalar such as `k!`, which has a value only once a sum or a substitution supplies its unknowns. */
function isDeferredCall(call: CallNode): boolean {
  const isScalarValued = isNameIn(INTEGER_FUNCTIONS, call.name) && call.name !== 'isPrime' && call.name !== 'divisors';
  return isScalarValued && hasFreeVariables(call);
}

/** Derives a set, integer or statistics function whose arguments are evaluated and in normal form. */
export function deriveDiscreteCall(call: CallNode): Derivation<Answer> {
  if (!isNameIn(HANDLERS, call.name))
    throw new RangeError(`call.name must be a discrete function, received ${call.name}`);
  return isDeferredCall(call) ? createValueAnswer({ result: call, steps: [] }) : HANDLERS[call.name](call);
}
