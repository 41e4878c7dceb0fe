import {
  addBalls,
  type Ball,
  convertIntegerToBall,
  createExactBall,
  createZeroCenteredBall,
  divideBalls,
  getUpperMagnitude,
  multiplyBalls,
  ONE_HALF_BALL,
  subtractBalls,
} from './ball';
import { computePi, computeRealLn } from './real-functions';

/** From here up, the terms of `STIRLING_COEFFICIENTS` give more than 50 digits. */
const MIN_STIRLING_ARGUMENT = 3000n;

/** The numerator and denominator of `B(2k)/(2k*(2k-1))` for k = 1 to 8, where `B` is a Bernoulli number. */
const STIRLING_COEFFICIENTS = [
  [1n, 12n],
  [-1n, 360n],
  [1n, 1260n],
  [-1n, 1680n],
  [1n, 1188n],
  [-691n, 360360n],
  [1n, 156n],
  [-3617n, 122400n],
];

/** Multiplies the integers from `first` to `last`. Splitting the range in halves keeps the operands balanced. */
export function multiplyIntegerRange(first: bigint, last: bigint): bigint {
  if (first >= last) return first === last ? first : 1n;
  const middle = (first + last) / 2n;
  return multiplyIntegerRange(first, middle) * multiplyIntegerRange(middle + 1n, last);
}

/** Applies `ln(n!) = n*(ln(n)-1) + ln(2πn)/2 + Σ c(k)/n^(2k-1)`, whose remainder is smaller than its last term. */
function applyStirlingSeries(n: Ball, precision: number): Ball {
  const circumference = multiplyBalls(computePi(precision), addBalls(n, n, precision), precision);
  const terms = [
    subtractBalls(multiplyBalls(n, computeRealLn(n, precision), precision), n, precision),
    multiplyBalls(ONE_HALF_BALL, computeRealLn(circumference, precision), precision),
  ];
  let oddPower = n;
  for (const [numerator, denominator] of STIRLING_COEFFICIENTS) {
    const divisor = multiplyBalls(createExactBall(denominator), oddPower, precision);
    terms.push(divideBalls(createExactBall(numerator), divisor, precision));
    oddPower = multiplyBalls(oddPower, multiplyBalls(n, n, precision), precision);
  }
  const remainder = createZeroCenteredBall(getUpperMagnitude(terms[terms.length - 1]));
  return terms.reduce((sum, term) => addBalls(sum, term, precision), remainder);
}

/** Returns `ln(n!)` for a non-negative `n`. */
export function computeLogFactorial(n: bigint, precision: number): Ball {
  if (n >= MIN_STIRLING_ARGUMENT) return applyStirlingSeries(convertIntegerToBall(n, precision), precision);
  return computeRealLn(convertIntegerToBall(multiplyIntegerRange(1n, n), precision), precision);
}
