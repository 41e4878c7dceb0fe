import { evaluateExact } from '@/engine/algebra/exact-value';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { computeModularPower } from '@/engine/cas/integers';
import { createStep } from '@/engine/derivation/create';
import { MathError, UnsolvedError } from '@/engine/derivation/errors';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import {
  createCall,
  createDifference,
  createEquation,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
  createSum,
  markChanged,
  TWO,
  UNDEFINED,
} from '@/engine/expression/create';
import { containsConstant, getInteger, isCallTo, isStructurallyPositive } from '@/engine/expression/inspect';
import { divideExpressions, normalizeExpression } from '@/engine/expression/normal-form';
import { getNumerator } from '@/engine/expression/rational';
import { listDistinct } from '@/engine/expression/traverse';
import type { CallNode, Expression, PowerNode } from '@/engine/expression/types';
import { compareValues, computeFloor, isRealValue, isZeroValue } from '@/engine/numeric/sign';

import { listPrimePowers } from './factorization';
import { isIntegerExpression, isListOrSet, readNaturalNumber, takeIntegerMagnitude } from './operands';
import { fitsInStep } from './step-size';

const MAX_FACTORIAL_LOOP_COUNT = 5_000_000n;
const MAX_SHOWN_EXPONENT = 2n ** 20n;

/** Returns the remainder that has the sign of `modulus`. */
function computeFlooredRemainder(dividend: bigint, modulus: bigint): bigint {
  return ((dividend % modulus) + modulus) % modulus;
}

function computeTotient(modulus: bigint): bigint {
  return listPrimePowers(modulus, 'mod').reduce((totient, { prime }) => (totient / prime) * (prime - 1n), modulus);
}

/** For an exponent of at least `log2(modulus)`, any base's powers repeat with period `φ(modulus)`. */
function reducePower({ base, exponent }: PowerNode, modulus: bigint): bigint {
  const baseResidue = reduceModulo(base, modulus);
  if (exponent.kind === 'number') return computeModularPower(baseResidue, exponent.value.n, modulus);
  // A sum or product of positive integers that was not folded into a number has more digits than any modulus.
  if (!isStructurallyPositive(exponent) && compareValues(exponent, createNumber(modulus)) !== 1)
    throw new MathError('tooLarge');
  const totient = computeTotient(modulus);
  return computeModularPower(baseResidue, reduceModulo(exponent, totient) + totient, modulus);
}

function reduceFactorial(n: bigint, modulus: bigint): bigint {
  if (n >= modulus) return 0n;
  let residue = 1n;
  for (let factor = 2n; factor <= n && residue !== 0n; factor += 1n) {
    if (factor > MAX_FACTORIAL_LOOP_COUNT) throw new MathError('tooLarge');
    residue = (residue * factor) % modulus;
  }
  return residue;
}

/** Returns the residue of an integer expression modulo the positive `modulus`, without computing its value. */
function reduceModulo(node: Expression, modulus: bigint): bigint {
  if (modulus === 1n) return 0n;
  switch (node.kind) {
    case 'number':
      return computeFlooredRemainder(getNumerator(node.value), modulus);
    case 'sum':
      return node.terms.reduce((sum, term) => (sum + reduceModulo(term, modulus)) % modulus, 0n);
    case 'product':
      return node.factors.reduce((product, factor) => (product * reduceModulo(factor, modulus)) % modulus, 1n);
    case 'power':
      return reducePower(node, modulus);
    default:
      if (!isCallTo(node, 'factorial')) throw new MathError('tooLarge');
      return reduceFactorial(readNaturalNumber(node.args[0], node.name), modulus);
  }
}

/**
 * Shows a power of integers modulo the positive `modulus` by repeated squaring. Has no steps for any other `dividend`.
 */
function listSquaringSteps(dividend: Expression, modulus: bigint): DerivationStep[] {
  if (dividend.kind !== 'power' || dividend.base.kind !== 'number') return [];
  const exponent = getInteger(dividend.exponent);
  if (exponent === null || exponent > MAX_SHOWN_EXPONENT || !fitsInStep(dividend.base.value.n, modulus)) return [];
  const createRemainder = (operand: Expression) => createCall('mod', operand, createNumber(modulus));
  const getResidue = (power: Expression) => createNumber(reduceModulo(power, modulus));
  const createLine = (power: Expression, reduced: Expression) =>
    listDistinct([power, reduced]).reduceRight(
      (line, form) => createEquation(createRemainder(form), line),
      markChanged(getResidue(power)),
    );
  const bits = [...exponent.toString(2)].reverse();
  const squares = bits.map((_, index) => createPower(dividend.base, createNumber(2 ** index)));
  const steps = [
    createStep('reduceBase', createEquation(createRemainder(dividend.base), markChanged(getResidue(dividend.base)))),
    ...squares
      .slice(1)
      .map((square, index) =>
        createStep('squareRemainder', createLine(square, createPower(getResidue(squares[index]), TWO))),
      ),
  ];
  const factors = squares.filter((_, index) => bits[index] === '1').reverse();
  if (factors.length === 1) return steps;
  const parameters = {
    exponents: createEquation(dividend.exponent, createSum(...factors.map((factor) => factor.exponent))),
  };
  return [
    ...steps,
    createStep('multiplyRemainders', createLine(dividend, createProduct(...factors.map(getResidue))), { parameters }),
  ];
}

/** Derives `mod(a,m)` for real constants, where `a` may be an unevaluated power. The result has the sign of `m`. */
export function deriveRemainder(call: CallNode): Derivation {
  const [operand, modulus] = call.args;
  const dividend = operand.kind === 'power' && !isIntegerExpression(operand) ? evaluateExact(operand) : operand;
  if (call.args.some((argument) => isListOrSet(argument) || isRealValue(argument) === false))
    throw new MathError('realNumberExpected', { name: call.name });
  if (dividend.kind === 'undefined' || containsConstant(call, 'inf') || isZeroValue(modulus))
    return { result: UNDEFINED, steps: [] };
  const integerModulus = getInteger(modulus);
  if (dividend.kind !== 'number' && integerModulus !== null && isIntegerExpression(dividend)) {
    const residue = reduceModulo(dividend, takeIntegerMagnitude(integerModulus));
    const steps = integerModulus > 0n ? listSquaringSteps(dividend, integerModulus) : [];
    return { result: createNumber(computeFlooredRemainder(residue, integerModulus)), steps };
  }
  const ratio = divideExpressions(normalizeExpression(dividend), modulus);
  const floor = computeFloor(ratio) ?? computeFloor(simplifyExpression(ratio));
  if (floor === null) throw new UnsolvedError('unsolved');
  const quotient = createNumber(floor);
  const difference = createDifference(dividend, createProduct(modulus, quotient));
  const result = normalizeExpression(difference);
  const steps = [
    createStep(
      'floorQuotient',
      createEquation(createCall('floor', createQuotient(dividend, modulus)), markChanged(quotient)),
    ),
    createStep('subtractMultiple', createEquation(difference, markChanged(result))),
  ];
  return { result, steps: fitsInStep(floor, integerModulus ?? 0n) ? steps : [] };
}
