import Fraction from 'fraction.js';

/** Returns the numerator with the sign of `value`; `Fraction` stores the two apart. */
export function getNumerator(value: Fraction): bigint {
  return value.s * value.n;
}

/** Returns log10 of the magnitude of `value`, also beyond the range of a double. */
export function estimateLog10(value: bigint): number {
  const magnitude = Math.abs(Number(value));
  if (Number.isFinite(magnitude)) return Math.log10(magnitude);
  const hexDigits = (value < 0n ? -value : value).toString(16);
  return Math.log10(parseInt(hexDigits.slice(0, 13), 16)) + (hexDigits.length - 13) * Math.log10(16);
}

/** Reads a literal such as `-1.5e-3`, `.5` or `5.` exactly. */
export function parseDecimalLiteral(literal: string): Fraction {
  const [mantissa, exponent = '0'] = literal.toLowerCase().split('e');
  const [integerDigits, fractionDigits = ''] = mantissa.split('.');
  const scale = new Fraction(10).pow(Number(exponent) - fractionDigits.length);
  return scale.mul(BigInt(integerDigits + fractionDigits));
}

/** Returns the floor of the `index`-th root of the non-negative `radicand`. */
export function computeIntegerRoot(radicand: bigint, index: bigint): bigint {
  if (radicand < 2n) return radicand;
  const bitCount = BigInt(radicand.toString(2).length);
  if (index >= bitCount) return 1n;
  // Newton's iteration from above decreases strictly until it reaches the floor of the root.
  let root = 1n << (bitCount / index + 1n);
  for (;;) {
    const nextRoot = ((index - 1n) * root + radicand / root ** (index - 1n)) / index;
    if (nextRoot >= root) return root;
    root = nextRoot;
  }
}

/** Returns the `index`-th root of the non-negative `radicand`, or null when it is irrational. */
export function findRationalRoot(radicand: Fraction, index: bigint): Fraction | null {
  const numerator = computeIntegerRoot(radicand.n, index);
  if (numerator ** index !== radicand.n) return null;
  const denominator = computeIntegerRoot(radicand.d, index);
  return denominator ** index === radicand.d ? new Fraction(numerator, denominator) : null;
}
