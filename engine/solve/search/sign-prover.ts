import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { compileEnclosure, type DoubleInterval, type Enclosure, type EnclosureFunction } from '@/engine/cas/interval';
import { countNodes } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

const MAX_DERIVATIVE_ORDERS = { wide: 1, narrow: 5, unbounded: 24 };
/** Bounds the order of a derivative times its node count, so that only those that stay small reach a high order. */
const MAX_DERIVATIVE_COST = 250;

/** Proves signs of a function and its derivatives. `order` 0 is the function, and 0 stands for "not proven". */
export interface SignProver {
  readonly enclose: EnclosureFunction;
  proveSignAt(point: number, order?: number): number;
  proveSignOn(interval: DoubleInterval, order?: number): number;
}

/** Splitting a wide interval is cheaper than differentiating, but a tail of `e^x-x^10` needs ten derivatives. */
function chooseMaxOrder({ lo, hi }: DoubleInterval): number {
  if (hi - lo === Infinity) return MAX_DERIVATIVE_ORDERS.unbounded;
  return hi - lo > Math.max(1, 3 * Math.min(Math.abs(lo), Math.abs(hi)))
    ? MAX_DERIVATIVE_ORDERS.wide
    : MAX_DERIVATIVE_ORDERS.narrow;
}

function getEnclosureSign(enclosure: Enclosure | null): number {
  return enclosure === null ? 0 : Number(enclosure.lo > 0) - Number(enclosure.hi < 0);
}

export function createSignProver(expression: Expression, variable: string): SignProver | null {
  const enclose = compileEnclosure(expression, variable);
  if (enclose === null) return null;
  const derivativeEnclosures: (EnclosureFunction | null)[] = [enclose];
  let highestDerivative = expression;

  function encloseDerivative(interval: DoubleInterval, order: number): Enclosure | null {
    if (order === derivativeEnclosures.length) {
      const isSmall = order === 1 || order * countNodes(highestDerivative) <= MAX_DERIVATIVE_COST;
      if (isSmall) highestDerivative = differentiateExpression(highestDerivative, variable);
      derivativeEnclosures.push(isSmall ? compileEnclosure(highestDerivative, variable) : null);
    }
    return derivativeEnclosures.at(order)?.(interval) ?? null;
  }

  function proveSignAt(point: number, order = 0): number {
    return Number.isFinite(point) ? getEnclosureSign(encloseDerivative({ lo: point, hi: point }, order)) : 0;
  }

  /** A monotonic function that moves away from zero at one end of `interval` keeps the sign that it has there. */
  function proveSignOn(interval: DoubleInterval, order = 0): number {
    const enclosure = encloseDerivative(interval, order);
    if (!enclosure?.isContinuous || getEnclosureSign(enclosure) !== 0) return getEnclosureSign(enclosure);

    const slopeSign = order < chooseMaxOrder(interval) ? proveSignOn(interval, order + 1) : 0;
    if (slopeSign === 0 || proveSignAt(interval.lo, order) === slopeSign) return slopeSign;
    return proveSignAt(interval.hi, order) === -slopeSign ? -slopeSign : 0;
  }

  return { enclose, proveSignAt, proveSignOn };
}

export function isProvenRootFree(prover: SignProver, interval: DoubleInterval): boolean {
  return prover.enclose(interval) === null || prover.proveSignOn(interval) !== 0;
}
