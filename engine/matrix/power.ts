import { MAX_EXACT_DIGIT_COUNT } from '@/engine/builtins/limits';
import { createStep } from '@/engine/derivation/create';
import { MathError } from '@/engine/derivation/errors';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { createEquation, createNumber, createPower, createProduct, createSymbol } from '@/engine/expression/create';
import { estimateLog10 } from '@/engine/expression/rational';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { simplifyCell } from './cells';
import { deriveInverse } from './inverse';
import { createIdentityMatrix, createMatrixNode, mapCells, type Matrix, MATRIX_SYMBOL } from './matrix';
import { listCellSteps, multiplyMatrices } from './product';

const MAX_EXPONENT = 10n ** 30n;
/** Powers with more digits than this, in all their cells together, have no steps. */
const MAX_STEP_DIGIT_COUNT = 600;
/**
 * Squaring doubles the digits of cells that grow exponentially, and adds only a few to cells that grow polynomially.
 */
const EXPONENTIAL_GROWTH_RATIO = 1.9;
/** From this exponent on, the growth of the cells no longer depends on where the first zeros were. */
const MIN_EXTRAPOLATED_EXPONENT = 64n;
const INVERSE_SYMBOL = createSymbol('B');

function countDigits(node: Expression): number {
  if (node.kind === 'number') return Math.max(0, estimateLog10(node.value.n)) + estimateLog10(node.value.d) + 1;
  return getChildren(node).reduce((digitCount, child) => digitCount + countDigits(child), 0);
}

/**
 * Refuses as soon as the growth from `root` to its `square`, which is the power `exponent`, predicts an oversized
 * result.
 */
function assertResultFits(root: Matrix, square: Matrix, exponent: bigint, finalExponent: bigint): void {
  const [rootDigitCount, digitCount] = [root, square].map(createMatrixNode).map(countDigits);
  const isExponential = exponent >= MIN_EXTRAPOLATED_EXPONENT && digitCount > EXPONENTIAL_GROWTH_RATIO * rootDigitCount;
  const finalDigitCount = isExponential ? (digitCount * Number(finalExponent)) / Number(exponent) : digitCount;
  if (finalDigitCount > MAX_EXACT_DIGIT_COUNT) throw new MathError('tooLarge');
}

/** Raises by repeated squaring. `symbol` stands for `base` in the steps. */
function derivePositivePower(base: Matrix, finalExponent: bigint, symbol: Expression): Derivation<Matrix> {
  const steps: DerivationStep[] = [];
  const createPowerSymbol = (exponent: bigint) =>
    exponent === 1n ? symbol : createPower(symbol, createNumber(exponent));

  function multiplyPowers(left: Matrix, right: Matrix, exponents: readonly [bigint, bigint]): Matrix {
    const product = multiplyMatrices(left, right);
    const calculation = createEquation(createProduct(...exponents.map(createPowerSymbol)), createMatrixNode(product));
    const line = createEquation(createPowerSymbol(exponents[0] + exponents[1]), calculation);
    const substeps = steps.length === 0 ? listCellSteps(left, right, product) : [];
    steps.push(
      createStep(left === right ? 'squareMatrix' : 'multiplyByBaseMatrix', line, {
        parameters: { base: symbol },
        substeps,
      }),
    );
    return product;
  }

  function raiseBase(exponent: bigint): Matrix {
    if (exponent === 1n) return base;
    if (exponent % 2n === 1n) return multiplyPowers(raiseBase(exponent - 1n), base, [exponent - 1n, 1n]);
    const root = raiseBase(exponent / 2n);
    const square = multiplyPowers(root, root, [exponent / 2n, exponent / 2n]);
    assertResultFits(root, square, exponent, finalExponent);
    return square;
  }

  const result = mapCells(raiseBase(finalExponent), simplifyCell);
  return { result, steps: countDigits(createMatrixNode(result)) > MAX_STEP_DIGIT_COUNT ? [] : steps };
}

/** `matrix` must be square. A negative `exponent` needs an invertible matrix. */
export function deriveMatrixPower(matrix: Matrix, exponent: bigint): Derivation<Matrix> {
  if (exponent > MAX_EXPONENT || exponent < -MAX_EXPONENT) throw new MathError('tooLarge');
  if (exponent > 0n) return derivePositivePower(matrix, exponent, MATRIX_SYMBOL);
  if (exponent === 0n) {
    const identity = createIdentityMatrix(matrix.length);
    return { result: identity, steps: [createStep('zerothMatrixPower', createMatrixNode(identity))] };
  }
  const inverse = deriveInverse(matrix);
  if (exponent === -1n) return inverse;
  const inverseStep = createStep(
    'negativeMatrixPower',
    createEquation(INVERSE_SYMBOL, createMatrixNode(inverse.result)),
    { substeps: inverse.steps },
  );
  const { result, steps } = derivePositivePower(inverse.result, -exponent, INVERSE_SYMBOL);
  return { result, steps: steps.length === 0 ? [] : [inverseStep, ...steps], notes: inverse.notes };
}
