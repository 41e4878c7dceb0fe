import { getInteger, splitPower } from '@/engine/expression/inspect';
import { memoizeByNode } from '@/engine/expression/memoize';
import { estimateLog10 } from '@/engine/expression/rational';
import { getChildren, getStructuralKey } from '@/engine/expression/traverse';

import { readPowerOfSum } from './distribute';

/** Upper bounds on the expanded form of an expression. */
interface ExpansionSize {
  readonly termCount: number;
  /** The digits of the largest coefficient. */
  readonly digitCount: number;
  readonly totalDegree: number;
  readonly generatorKeys: readonly string[];
}

/** Returns C(degree+variableCount, variableCount), the number of monomials of at most `degree`. */
function countMonomials(variableCount: number, degree: number): number {
  const [smaller, larger] = [Math.min(variableCount, degree), Math.max(variableCount, degree)];
  let count = 1;
  for (let index = 1; index <= smaller && Number.isFinite(count); index += 1)
    count = (count * (larger + index)) / index;
  return count;
}

function sumNumbers(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function limitTermCount(size: ExpansionSize): ExpansionSize {
  return { ...size, termCount: Math.min(size.termCount, countMonomials(size.generatorKeys.length, size.totalDegree)) };
}

function combineSizes(kind: 'sum' | 'product', sizes: readonly ExpansionSize[]): ExpansionSize {
  const termCounts = sizes.map((size) => size.termCount);
  const digitCounts = sizes.map((size) => size.digitCount);
  const degrees = sizes.map((size) => size.totalDegree);
  return limitTermCount({
    termCount: kind === 'sum' ? sumNumbers(termCounts) : termCounts.reduce((product, count) => product * count),
    digitCount: kind === 'sum' ? Math.max(...digitCounts) + Math.log10(sizes.length) : sumNumbers(digitCounts),
    totalDegree: kind === 'sum' ? Math.max(...degrees) : sumNumbers(degrees),
    generatorKeys: [...new Set(sizes.flatMap((size) => size.generatorKeys))],
  });
}

/** Bounds the size of the expanded form of `expression` without expanding it. */
export const estimateExpansionSize = memoizeByNode((expression): ExpansionSize => {
  if (expression.kind === 'number') {
    const digitCount = estimateLog10(expression.value.n * expression.value.d + 1n);
    return { termCount: 1, digitCount, totalDegree: 0, generatorKeys: [] };
  }
  if (expression.kind === 'sum' || expression.kind === 'product')
    return combineSizes(expression.kind, getChildren(expression).map(estimateExpansionSize));
  const power = readPowerOfSum(expression);
  if (power === null) {
    const { base, exponent } = splitPower(expression);
    const degree = Number(getInteger(exponent) ?? 0n);
    const generatorKeys = [getStructuralKey(degree > 0 ? base : expression)];
    return { termCount: 1, digitCount: 0, totalDegree: Math.max(degree, 1), generatorKeys };
  }
  const baseSize = estimateExpansionSize(power.sum);
  return limitTermCount({
    termCount: countMonomials(baseSize.termCount - 1, power.exponent),
    digitCount: baseSize.digitCount * power.exponent,
    totalDegree: baseSize.totalDegree * power.exponent,
    generatorKeys: baseSize.generatorKeys,
  });
});
