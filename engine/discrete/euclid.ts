import { continueDerivation, startDerivation } from '@/engine/algebra/steps/derivation';
import { computeIntegerGcd } from '@/engine/cas/integers';
import { createStep } from '@/engine/derivation/create';
import { MathError } from '@/engine/derivation/errors';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import {
  createCall,
  createEquation,
  createNumber,
  createProduct,
  createQuotient,
  createSum,
  markChanged,
} from '@/engine/expression/create';
import type { CallNode, Expression } from '@/engine/expression/types';

import { flattenCollections, readInteger, takeIntegerMagnitude } from './operands';
import { fitsInStep } from './step-size';

type PairDerivation = (left: bigint, right: bigint) => Derivation<bigint>;

function listDivisionSteps(dividend: bigint, divisor: bigint): DerivationStep[] {
  if (dividend < divisor) return listDivisionSteps(divisor, dividend);
  if (divisor === 0n) return [];
  const parameters = { dividend: createNumber(dividend), divisor: createNumber(divisor) };
  const multiple = createProduct(createNumber(dividend / divisor), parameters.divisor);
  const line = createEquation(parameters.dividend, createSum(multiple, markChanged(createNumber(dividend % divisor))));
  return [createStep('divideWithRemainder', line, { parameters }), ...listDivisionSteps(divisor, dividend % divisor)];
}

function createGcdLine(left: bigint, right: bigint, gcd: bigint): Expression {
  return createEquation(createCall('gcd', createNumber(left), createNumber(right)), markChanged(createNumber(gcd)));
}

function createNestedGcdStep(left: bigint, right: bigint, gcd: bigint): DerivationStep {
  return createStep('euclideanAlgorithm', createGcdLine(left, right, gcd), {
    substeps: listDivisionSteps(left, right),
  });
}

function hasEuclideanSteps(left: bigint, right: bigint): boolean {
  return left !== 0n && right !== 0n && fitsInStep(left, right);
}

function derivePairLcm(left: bigint, right: bigint): Derivation<bigint> {
  const gcd = computeIntegerGcd(left, right);
  const result = gcd === 0n ? 0n : (left / gcd) * right;
  if (!hasEuclideanSteps(left, right)) return { result, steps: [] };
  const operands = [left, right].map(createNumber);
  const quotient = createQuotient(createProduct(...operands), createNumber(gcd));
  const line = createEquation(
    createCall('lcm', ...operands),
    createEquation(quotient, markChanged(createNumber(result))),
  );
  return { result, steps: [createNestedGcdStep(left, right, gcd), createStep('lcmFromGcd', line)] };
}

function readMagnitudes({ name, args }: CallNode): bigint[] {
  const operands = flattenCollections(args);
  if (operands.length === 0) throw new MathError('integerExpected', { name });
  return operands.map((operand) => takeIntegerMagnitude(readInteger(operand, name)));
}

function combinePairwise([first, ...others]: readonly bigint[], derivePair: PairDerivation): Derivation {
  let derivation = startDerivation(first);
  for (const integer of others) derivation = continueDerivation(derivation, (result) => derivePair(result, integer));
  return { ...derivation, result: createNumber(derivation.result) };
}

export function deriveGcd(call: CallNode): Derivation {
  const integers = readMagnitudes(call);
  return combinePairwise(integers, (left, right) => {
    const result = computeIntegerGcd(left, right);
    if (!hasEuclideanSteps(left, right)) return { result, steps: [] };
    if (integers.length > 2) return { result, steps: [createNestedGcdStep(left, right, result)] };
    return {
      result,
      steps: [
        ...listDivisionSteps(left, right),
        createStep('lastNonZeroRemainder', createGcdLine(left, right, result)),
      ],
    };
  });
}

export function deriveLcm(call: CallNode): Derivation {
  return combinePairwise(readMagnitudes(call), derivePairLcm);
}
