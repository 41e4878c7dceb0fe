/**
 * The tanh-sinh rule on one panel. The panel is mapped to [0, 1], and each half is sampled by its distance `r` from
 * its own end, so that a singularity at that end loses no digits: `r = 1/(1+exp(π*sinh(τ)))` for `τ >= 0`.
 */
import { MAX_EXACT_DIGIT_COUNT } from '@/engine/builtins/limits';
import { convertDecimalToFraction } from '@/engine/cas/big-decimal';
import { createNumber, createProduct, createSymbol, ONE } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { replaceVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';

import {
  addBalls,
  type Ball,
  createExactBall,
  divideBalls,
  getLowerMagnitude,
  getUpperMagnitude,
  multiplyBalls,
  ONE_BALL,
  ONE_HALF_BALL,
  subtractBalls,
} from './ball';
import { sumBalls } from './ball-sum';
import { isProvenNonReal } from './complex-ball';
import { evaluateBall } from './evaluate';
import { addMagnitudes } from './magnitude';
import { computePi, computeRealCosh, computeRealExp, computeRealSinh } from './real-functions';
import { measureLongestLiteral } from './refine';

const DISTANCE = createSymbol('#distance');
const INITIAL_STEP = 0.5;
/** Here `r` is about 1e-275. */
const MAX_ABSCISSA = 6;
const MAX_PRECISION_ATTEMPT_COUNT = 4;
const UNDERFLOW_MAGNITUDE = -MAX_EXACT_DIGIT_COUNT;
/** The least fall of log10 of the terms per `INITIAL_STEP` at which ten times the last term bounds the tail. */
const MIN_TAIL_DECAY = 0.15;

export interface PanelBounds {
  readonly lowerBound: Expression;
  readonly upperBound: Expression;
}

interface PanelHalf {
  /** The integrand times the Jacobian, as a function of `DISTANCE`. */
  readonly integrand: Expression;
  readonly maxAbscissa: number;
}

/** The fields that start with `log` are base-10 logarithms. */
export interface Panel extends PanelBounds {
  readonly halves: readonly PanelHalf[];
  readonly step: number;
  readonly value: Ball;
  /** The change of `value` when the step was last halved. */
  readonly logError: number;
  readonly logTail: number;
}

export interface TanhSinhRule {
  /** Returns null when the integrand has no real value at a node or its terms do not decay. */
  createPanel(bounds: PanelBounds): Panel | null;
  halveStep(panel: Panel): Panel | null;
  getEvaluationCount(): number;
}

/** At most one of the bounds may be infinite. */
function listHalfIntegrands(
  integrand: Expression,
  variable: string,
  { lowerBound, upperBound }: PanelBounds,
): Expression[] {
  function changeVariable(origin: Expression, offset: Expression, jacobian: Expression): Expression {
    return createProduct(jacobian, replaceVariable(integrand, variable, addExpressions(origin, offset)));
  }
  const direction = getInfinitySign(lowerBound) + getInfinitySign(upperBound);
  if (direction === 0) {
    const length = subtractExpressions(upperBound, lowerBound);
    const offset = multiplyExpressions(length, DISTANCE);
    return [changeVariable(lowerBound, offset, length), changeVariable(upperBound, negateExpression(offset), length)];
  }
  const complement = subtractExpressions(ONE, DISTANCE);
  return [
    [DISTANCE, complement],
    [complement, DISTANCE],
  ].map(([numerator, denominator]) =>
    changeVariable(
      direction > 0 ? lowerBound : upperBound,
      multiplyExpressions(createNumber(direction), divideExpressions(numerator, denominator)),
      raiseToPower(denominator, createNumber(-2)),
    ),
  );
}

function computeNode(abscissa: number, precision: number) {
  const exactAbscissa = createExactBall(abscissa);
  const pi = computePi(precision);
  const growth = computeRealExp(multiplyBalls(pi, computeRealSinh(exactAbscissa, precision), precision), precision);
  const distance = divideBalls(ONE_BALL, addBalls(ONE_BALL, growth, precision), precision);
  const weight = [computeRealCosh(exactAbscissa, precision), distance, distance, growth].reduce(
    (product, factor) => multiplyBalls(product, factor, precision),
    pi,
  );
  const bindings = new Map([[DISTANCE.name, convertDecimalToFraction(distance.midpoint)]]);
  return { bindings, weight, logDistance: getUpperMagnitude(distance) };
}

interface RuleOptions {
  /** Terms this many digits below the largest one are dropped. */
  digitCount: number;
  precision: number;
}

export function createTanhSinhRule(
  integrand: Expression,
  variable: string,
  { digitCount, precision }: RuleOptions,
): TanhSinhRule {
  const nodesByAbscissa = new Map<number, ReturnType<typeof computeNode>>();
  // A large literal can confine a peak to a correspondingly small distance from an end.
  const maxLogDistance = -digitCount - measureLongestLiteral(integrand);
  let evaluationCount = 0;

  function getNode(abscissa: number) {
    const node = nodesByAbscissa.get(abscissa) ?? computeNode(abscissa, precision);
    nodesByAbscissa.set(abscissa, node);
    return node;
  }

  function evaluateTerm(halfIntegrand: Expression, abscissa: number): Ball | null {
    const { bindings, weight, logDistance } = getNode(abscissa);
    let term: Ball | null = null;
    for (let attempt = 0; attempt < MAX_PRECISION_ATTEMPT_COUNT; attempt += 1) {
      evaluationCount += 1;
      // The node needs `-logDistance` further digits to differ from its end.
      const workingPrecision = Math.ceil(precision - logDistance) * 2 ** attempt;
      const value = evaluateBall(halfIntegrand, { precision: workingPrecision, bindings });
      if (value === 'imprecise') continue;
      if (typeof value === 'string' || isProvenNonReal(value)) return null;
      term = multiplyBalls(value.real, weight, precision);
      const isUnderflow = getUpperMagnitude(term) < UNDERFLOW_MAGNITUDE;
      if (isUnderflow || term.logRadius <= getLowerMagnitude(term) - digitCount) break;
    }
    // Both halves sample the midpoint.
    return term && abscissa === 0 ? multiplyBalls(term, ONE_HALF_BALL, precision) : term;
  }

  /** Samples from the midpoint towards the end, until the terms are negligible. */
  function listInitialTerms(halfIntegrand: Expression): Ball[] | null {
    const terms: Ball[] = [];
    let negligibleCount = 0;
    const trimTerms = () => terms.slice(0, terms.length - Math.max(negligibleCount - 1, 0));
    for (let abscissa = 0; abscissa <= MAX_ABSCISSA; abscissa += INITIAL_STEP) {
      const term = evaluateTerm(halfIntegrand, abscissa);
      // Beyond a negligible term, a denominator such as `e^x-1` can overflow.
      if (term === null) return negligibleCount > 0 ? trimTerms() : null;
      const [magnitude, magnitudes] = [getUpperMagnitude(term), terms.map(getUpperMagnitude)];
      terms.push(term);
      const isDecaying = magnitude <= Math.max(...magnitudes.slice(-1), UNDERFLOW_MAGNITUDE) - MIN_TAIL_DECAY;
      const isNegligible = isDecaying && magnitude <= Math.max(...magnitudes, UNDERFLOW_MAGNITUDE) - digitCount;
      negligibleCount = isNegligible ? negligibleCount + 1 : 0;
      const isNearEnd = getNode(abscissa).logDistance <= maxLogDistance;
      if ((isNegligible && isNearEnd) || (isDecaying && abscissa === MAX_ABSCISSA)) return trimTerms();
    }
    return null;
  }

  function sumTerms(terms: readonly Ball[], step: number): Ball {
    return multiplyBalls(sumBalls(terms, precision), createExactBall(step), precision);
  }

  function createPanel(bounds: PanelBounds): Panel | null {
    const integrands = listHalfIntegrands(integrand, variable, bounds);
    const termLists = integrands.map(listInitialTerms);
    if (!termLists.every((terms) => terms !== null)) return null;
    return {
      ...bounds,
      halves: termLists.map((terms, index) => ({
        integrand: integrands[index],
        maxAbscissa: (terms.length - 1) * INITIAL_STEP,
      })),
      step: INITIAL_STEP,
      value: sumTerms(termLists.flat(), INITIAL_STEP),
      logError: Infinity,
      logTail:
        1 +
        termLists
          .flatMap((terms) => terms.slice(-1))
          .map(getUpperMagnitude)
          .reduce(addMagnitudes),
    };
  }

  function halveStep(panel: Panel): Panel | null {
    const step = panel.step / 2;
    const terms = panel.halves.flatMap((half) =>
      Array.from({ length: half.maxAbscissa / panel.step }, (_, index) =>
        evaluateTerm(half.integrand, (2 * index + 1) * step),
      ),
    );
    if (!terms.every((term) => term !== null)) return null;
    const value = addBalls(multiplyBalls(panel.value, ONE_HALF_BALL, precision), sumTerms(terms, step), precision);
    return { ...panel, step, value, logError: getUpperMagnitude(subtractBalls(value, panel.value, precision)) };
  }

  return { createPanel, halveStep, getEvaluationCount: () => evaluationCount };
}
