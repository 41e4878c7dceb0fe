/** A count with more than `MAX_EXACT_DIGIT_COUNT` digits stays a call, which has a decimal value but no exact form. */
import { MAX_EXACT_DIGIT_COUNT } from '@/engine/builtins/limits';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import {
  createCall,
  createEquation,
  createNumber,
  createProduct,
  createQuotient,
  markChanged,
  ONE,
  ZERO,
} from '@/engine/expression/create';
import { estimateLog10 } from '@/engine/expression/rational';
import { hasOversizedNumber } from '@/engine/expression/size';
import type { CallNode, Expression, NumberNode } from '@/engine/expression/types';
import { multiplyIntegerRange } from '@/engine/numeric/factorial';
import type { MathText } from '@/engine/protocol';

import { readNaturalNumber } from './operands';
import { fitsInStep } from './step-size';

/** Stays below JavaScriptCore's BigInt limit of about 315,000 digits. */
const MAX_PRODUCT_DIGIT_COUNT = 3 * MAX_EXACT_DIGIT_COUNT;
const MAX_LISTED_FACTOR_COUNT = 10n;

/** The quotient `n*(n-1)*…/divisorFactorial!`, whose numerator has `factorCount` factors. */
interface FallingProduct {
  readonly n: bigint;
  readonly factorCount: bigint;
  readonly divisorFactorial: bigint;
}

function computeFallingProduct({ n, factorCount, divisorFactorial }: FallingProduct): NumberNode | null {
  if (Number(factorCount) * estimateLog10(n) > MAX_PRODUCT_DIGIT_COUNT) return null;
  const value = createNumber(
    multiplyIntegerRange(n - factorCount + 1n, n) / multiplyIntegerRange(1n, divisorFactorial),
  );
  return hasOversizedNumber(value) ? null : value;
}

function formatDescendingFactors(first: bigint, factorCount: bigint): MathText {
  const factors =
    factorCount > MAX_LISTED_FACTOR_COUNT
      ? [first, first - 1n, '…', first - factorCount + 2n, first - factorCount + 1n]
      : Array.from({ length: Number(factorCount) }, (_, index) => first - BigInt(index));
  return { text: factors.join('*'), latex: factors.join('\\cdot ').replace('…', '\\ldots') };
}

function formatFallingProduct({ n, factorCount, divisorFactorial }: FallingProduct): MathText {
  const numerator = formatDescendingFactors(n, factorCount);
  if (divisorFactorial < 2n) return numerator;
  const denominator = formatDescendingFactors(divisorFactorial, divisorFactorial);
  return { text: `${numerator.text}/(${denominator.text})`, latex: `\\frac{${numerator.latex}}{${denominator.latex}}` };
}

/** Writes out `product`, followed by its value where that is short enough to read. */
function createProductLine(product: FallingProduct, value: NumberNode): DerivationStep['line'] {
  if (product.factorCount < 2n) return [markChanged(value)];
  const factors = formatFallingProduct(product);
  return fitsInStep(value.value.n) ? [factors, { text: '=', latex: '=' }, markChanged(value)] : [factors];
}

function createFactorial(n: bigint): Expression {
  return createCall('factorial', createNumber(n));
}

export function deriveFactorial(call: CallNode): Derivation {
  const n = readNaturalNumber(call.args[0], call.name);
  if (n < 2n) return { result: ONE, steps: [createStep('trivialFactorial', createEquation(call, markChanged(ONE)))] };
  const product = { n, factorCount: n, divisorFactorial: 0n };
  const result = computeFallingProduct(product);
  if (result === null) return { result: createFactorial(n), steps: [] };
  return {
    result,
    steps: [
      createStep('expandIntegerFactorial', createProductLine(product, result), { parameters: { n: createNumber(n) } }),
    ],
  };
}

/** Derives `nCr` or `nPr`. */
export function deriveSelectionCount(call: CallNode): Derivation {
  const [n, r] = call.args.map((argument) => readNaturalNumber(argument, call.name));
  const parameters = { n: createNumber(n), r: createNumber(r) };
  if (r > n)
    return {
      result: ZERO,
      steps: fitsInStep(r) ? [createStep('tooFewItems', createEquation(call, markChanged(ZERO)), { parameters })] : [],
    };
  const isOrdered = call.name === 'nPr';
  const factorCount = isOrdered || r < n - r ? r : n - r;
  const product = { n, factorCount, divisorFactorial: isOrdered ? 0n : factorCount };
  const result = computeFallingProduct(product);
  if (result === null || !fitsInStep(n))
    return { result: result ?? createCall(call.name, parameters.n, parameters.r), steps: [] };
  const divisors = (isOrdered ? [n - r] : [r, n - r]).map(createFactorial);
  return {
    result,
    steps: [
      createStep(
        isOrdered ? 'permutationFormula' : 'combinationFormula',
        createEquation(call, createQuotient(createFactorial(n), createProduct(...divisors))),
      ),
      createStep('cancelCommonFactorial', createProductLine(product, result), {
        parameters: { factorial: createFactorial(n - factorCount) },
      }),
    ],
  };
}
