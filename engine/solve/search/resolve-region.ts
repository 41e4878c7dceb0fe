/** Turns a region that double precision could not exclude into exact or high-precision roots. */
import type Fraction from 'fraction.js';

import { estimateValue } from '@/engine/algebra/estimate';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { decideZero } from '@/engine/algebra/zero-test';
import { findEventualSign } from '@/engine/calculus/limit/eventual-sign';
import { runLimitSearch } from '@/engine/calculus/limit/search';
import { convertDecimalToFraction, createDecimal } from '@/engine/cas/big-decimal';
import type { DoubleInterval } from '@/engine/cas/interval';
import {
  createCall,
  createPower,
  createProduct,
  createRational,
  E,
  NEGATIVE_ONE,
  ONE,
  PI,
} from '@/engine/expression/create';
import { takeSquareRoot } from '@/engine/expression/normal-form';
import { replaceVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { approximateExpression } from '@/engine/numeric/approximate';
import { convertFractionToDouble } from '@/engine/numeric/sample';

import { isZeroConstant } from '../decisions';
import { areEqualValues } from '../ordering';

import type { RootRegion } from './isolate-roots';
import { computeSignAt, differentiateFunction, type RealFunction, refineRoot } from './refine-root';
import type { SignProver } from './sign-prover';

/** The coarse denominator finds a multiple root, whose region is wide. */
const GUESS_DENOMINATORS = [12, 3600];
/** The distances from an exact root at which the search for a second root in its region may start. */
const EXACT_ROOT_MARGINS = [20n, 60n].map((digitCount) => createRational(1, 10n ** digitCount).value);

/** Lists the simple closed forms that are nearest to `estimate`. */
function listClosedFormGuesses(estimate: number): Expression[] {
  const forms: [operand: number, build: (rational: Expression) => Expression][] = [
    [estimate, (rational) => rational],
    [estimate / Math.PI, (rational) => createProduct(rational, PI)],
    [estimate ** 2, (rational) => createProduct(estimate < 0 ? NEGATIVE_ONE : ONE, takeSquareRoot(rational))],
    [Math.log(estimate), (rational) => createPower(E, rational)],
    [Math.exp(estimate), (rational) => createCall('ln', rational)],
  ];
  return GUESS_DENOMINATORS.flatMap((denominator) =>
    forms.flatMap(([operand, build]) => {
      const numerator = Math.round(operand * denominator);
      return Number.isSafeInteger(numerator) ? build(createRational(numerator, denominator)) : [];
    }),
  );
}

/** Returns a closed form within `region` that exact evaluation proves to be a root. */
function findExactRoot({ expression, variable }: RealFunction, { lo, hi }: DoubleInterval): Expression | null {
  const tolerance = 4 * Number.EPSILON * Math.abs(lo);
  const root = listClosedFormGuesses((lo + hi) / 2).find((guess) => {
    const estimate = estimateValue(guess);
    return (
      estimate >= lo - tolerance &&
      estimate <= hi + tolerance &&
      decideZero(evaluateExact(replaceVariable(expression, variable, guess))) === true
    );
  });
  return root === undefined ? null : evaluateExact(root);
}

/** Returns the closed form of the approximate `root` where it has a simple one. */
export function recognizeRoot(realFunction: RealFunction, root: Expression): Expression {
  if (root.kind !== 'approximation') return root;
  const estimate = convertFractionToDouble(root.midpoint);
  const exactRoot = findExactRoot(realFunction, { lo: estimate, hi: estimate });
  return exactRoot !== null && areEqualValues(exactRoot, root) ? exactRoot : root;
}

function convertDoubleToFraction(value: number): Fraction {
  return convertDecimalToFraction(createDecimal(value));
}

function refineSignChange(realFunction: RealFunction, start: Fraction, end: Fraction): Expression[] | null {
  if ((computeSignAt(realFunction, start) ?? 0) * (computeSignAt(realFunction, end) ?? 0) >= 0) return [];
  const root = refineRoot(realFunction, start, end);
  return root && [recognizeRoot(realFunction, root)];
}

function joinRootLists(lists: readonly (Expression[] | null)[]): Expression[] | null {
  return lists.includes(null) ? null : lists.flatMap((list) => list ?? []);
}

/** Without a change of sign, the value at the extremum decides between no root, a double root and two close roots. */
function resolveExtremum(realFunction: RealFunction, lower: Fraction, upper: Fraction): Expression[] | null {
  const derivative = differentiateFunction(realFunction);
  if (computeSignAt(derivative, lower) === computeSignAt(derivative, upper)) return [];
  const extremum = refineRoot(derivative, lower, upper);
  if (extremum === null) return null;
  if (isZeroConstant(replaceVariable(realFunction.expression, realFunction.variable, extremum))) return [extremum];
  return joinRootLists([lower, upper].map((end) => refineSignChange(realFunction, end, extremum.midpoint)));
}

/** Searches from `start` towards a pole or an end of the domain. There is no root when the magnitude grows that way. */
function approachSingularity(realFunction: RealFunction, start: Fraction, end: Fraction): Expression[] | null {
  const sign = computeSignAt(realFunction, start);
  if (sign === null || computeSignAt(differentiateFunction(realFunction), start) === sign * end.compare(start))
    return [];
  const root = refineRoot(realFunction, start, end);
  return root && [root];
}

/** Starts where the function still has the sign that it has next to `root`, so that no root lies in between. */
function searchBesideRoot(realFunction: RealFunction, root: Expression, end: Fraction): Expression[] | null {
  const center = approximateExpression(root, 80)?.real.midpoint;
  if (center === undefined) return null;
  const direction = end.gt(center) ? 1 : -1;
  const starts = EXACT_ROOT_MARGINS.filter((margin) => margin.lt(end.sub(center).abs())).map((margin) =>
    center.add(margin.mul(direction)),
  );
  if (starts.length === 0) return [];
  const { expression, variable } = realFunction;
  const sign = runLimitSearch(
    { variable, point: root, direction },
    (search) => findEventualSign(expression, search),
    1,
  );
  const start = starts.find((point) => sign === null || (computeSignAt(realFunction, point) ?? sign) === sign);
  return start === undefined ? null : refineSignChange(realFunction, start, end);
}

/** Returns null when `region` may hold a root that could not be established. */
export function resolveRegion(realFunction: RealFunction, prover: SignProver, region: RootRegion): Expression[] | null {
  const [lower, upper] = [region.lo, region.hi].map(convertDoubleToFraction);
  const exactRoot = findExactRoot(realFunction, region.lo <= 0 && region.hi >= 0 ? { lo: 0, hi: 0 } : region);
  if (exactRoot !== null && region.isIsolating) return [exactRoot];
  if (exactRoot !== null) {
    return joinRootLists([
      searchBesideRoot(realFunction, exactRoot, lower),
      [exactRoot],
      searchBesideRoot(realFunction, exactRoot, upper),
    ]);
  }
  if (!prover.enclose(region)?.isContinuous)
    return joinRootLists([
      approachSingularity(realFunction, lower, upper),
      approachSingularity(realFunction, upper, lower),
    ]);
  const roots = refineSignChange(realFunction, lower, upper);
  return roots?.length === 0 ? resolveExtremum(realFunction, lower, upper) : roots;
}
