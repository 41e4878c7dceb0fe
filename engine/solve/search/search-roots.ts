/** The numeric search for real roots, for equations that no strategy solves. */
import { estimateValue } from '@/engine/algebra/estimate';
import { convertToSineCosine } from '@/engine/algebra/trigonometry/sine-cosine';
import type { DoubleInterval } from '@/engine/cas/interval';
import { createStep } from '@/engine/derivation/create';
import type { DerivationStep } from '@/engine/derivation/types';
import { joinWithCommas } from '@/engine/derivation/worked-line';
import { createDifference, createEquation, createNumber, createRelation, ZERO } from '@/engine/expression/create';
import { equalsNumber, getFactors, getInfinitySign, getTerms, splitPower } from '@/engine/expression/inspect';
import { memoizeByNode } from '@/engine/expression/memoize';
import { replaceVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { compileRealFunction } from '@/engine/numeric/sample';

import { createSimpleRoot } from '../apply-strategies';
import { buildFamilyValue } from '../families/family';
import { mergeFamilies } from '../families/merge';
import { findPeriod } from '../families/period';
import { REAL_LINE } from '../inequality/intervals';
import { sortDistinctReals } from '../ordering';
import { listValuesAsLine } from '../steps';
import { divideByTerm } from '../strategies/exponential';
import { hasVariableInDenominator, multiplyByCommonDenominator } from '../strategies/rational';
import type { Bounds, Candidates, EquationProblem } from '../types';

import { isolateRoots, joinUndecidedRegions, type RootRegion } from './isolate-roots';
import type { RealFunction } from './refine-root';
import { resolveRegion } from './resolve-region';
import { createSignProver, isProvenRootFree, type SignProver } from './sign-prover';

const SEARCH_RADII = [1, 10, 100, 1e3, 1e6, 1e12, 1e30, 1e100, 1e300];
const MAX_ROOT_COUNT = 100;
const MAX_BRACKETED_MAGNITUDE = 1_000_000;
/** A list that is not complete ends at the widest search radius that has at most this many roots. */
const MAX_PARTIAL_ROOT_COUNT = 12;

interface SearchOutcome {
  readonly regions: readonly RootRegion[];
  readonly radius: number;
  readonly isComplete: boolean;
}

/** A sum has the zeros of its quotient by a term that has none, and that quotient is often easier to bound. */
function createTailTest({ expression, variable }: RealFunction, prover: SignProver): (tail: DoubleInterval) => boolean {
  const getProver = memoizeByNode((operand) => createSignProver(operand, variable));
  const getQuotient = memoizeByNode((term) => divideByTerm(expression, term, variable));
  const terms = getTerms(expression).filter((term) => containsVariable(term, variable));
  return (tail) => {
    const hasSign = (operand: Expression) => (getProver(operand)?.proveSignOn(tail) ?? 0) !== 0;
    const hasNoZero = (term: Expression) => getFactors(term).every((factor) => hasSign(splitPower(factor).base));
    return isProvenRootFree(prover, tail) || terms.some((term) => hasNoZero(term) && hasSign(getQuotient(term)));
  };
}

/** Searches outward from zero until both tails are proven to hold no root, or the roots cannot be separated. */
function searchOutward(realFunction: RealFunction, prover: SignProver, bounds: DoubleInterval): SearchOutcome | null {
  const isTailRootFree = createTailTest(realFunction, prover);
  const outcomes: SearchOutcome[] = [];
  let tails = [
    { lo: bounds.lo, hi: Math.min(0, bounds.hi) },
    { lo: Math.max(0, bounds.lo), hi: bounds.hi },
  ];
  for (const radius of SEARCH_RADII) {
    const shells = tails.map(({ lo, hi }) => ({ lo: Math.max(lo, -radius), hi: Math.min(hi, radius) }));
    const regionLists = shells.filter(({ lo, hi }) => lo < hi).map((shell) => isolateRoots(prover, shell));
    const regions = joinUndecidedRegions([
      ...(outcomes.at(-1)?.regions ?? []),
      ...regionLists.flatMap((list) => list ?? []),
    ]);
    if (regionLists.includes(null) || regions.length > MAX_ROOT_COUNT) break;
    tails = tails
      .map(({ lo, hi }) => (hi <= 0 ? { lo, hi: Math.min(hi, -radius) } : { lo: Math.max(lo, radius), hi }))
      .filter((tail) => tail.lo < tail.hi && !isTailRootFree(tail));
    if (tails.length === 0) return { regions, radius, isComplete: true };
    outcomes.push({ regions, radius, isComplete: false });
  }
  const nonEmptyOutcomes = outcomes.filter(({ regions }) => regions.length > 0);
  return (
    nonEmptyOutcomes.findLast(({ regions }) => regions.length <= MAX_PARTIAL_ROOT_COUNT) ??
    nonEmptyOutcomes.at(0) ??
    outcomes.at(-1) ??
    null
  );
}

/** Widens the bounds slightly, so that rounding loses no root at an end. */
export function convertBoundsToDoubles({ lowerBound, upperBound }: Bounds): DoubleInterval {
  const [lo, hi] = [lowerBound, upperBound].map((bound) =>
    getInfinitySign(bound) === 0 ? estimateValue(bound) : getInfinitySign(bound) * Infinity,
  );
  return { lo: lo - 1e-9 * Math.abs(lo), hi: hi + 1e-9 * Math.abs(hi) };
}

/** Returns a function that has every zero of `expression` and none of its poles. */
function removePoles(expression: Expression, variable: string): Expression {
  const equation = createEquation(convertToSineCosine(expression, variable), ZERO);
  return hasVariableInDenominator(equation, variable) ? multiplyByCommonDenominator(equation).result.left : expression;
}

/** Shows the signs at the two tenths next to `root`, where they differ. */
function listSignChangeSteps({ expression, variable }: RealFunction, root: Expression): DerivationStep[] {
  if (root.kind !== 'approximation' || root.midpoint.abs().gt(MAX_BRACKETED_MAGNITUDE)) return [];
  const ends = [root.midpoint.floor(1), root.midpoint.ceil(1)];
  const values = ends.map((end) => compileRealFunction(expression, [variable])(end.valueOf()));
  if (!(values[0] * values[1] < 0)) return [];
  const bounds = ends.map((end) => ({ ...createNumber(end), literal: end.toString() }));
  const relations = bounds.map((bound, index) =>
    createRelation(replaceVariable(expression, variable, bound), values[index] < 0 ? '<' : '>', ZERO),
  );
  return [
    createStep('solveSignChange', joinWithCommas(relations), {
      parameters: { lowerBound: bounds[0], upperBound: bounds[1] },
    }),
  ];
}

export function searchRealRoots({
  equation,
  difference,
  variable,
  integerName,
  searchBounds,
}: EquationProblem): Candidates | null {
  const realFunction = { expression: removePoles(difference, variable), variable };
  const prover = createSignProver(realFunction.expression, variable);
  const period = searchBounds === undefined ? findPeriod(difference, variable) : null;
  const bounds = period === null ? (searchBounds ?? REAL_LINE) : { lowerBound: ZERO, upperBound: period };
  const outcome = prover && searchOutward(realFunction, prover, convertBoundsToDoubles(bounds));
  if (prover === null || outcome === null) return null;

  const rootLists = outcome.regions.map((region) => resolveRegion(realFunction, prover, region));
  const roots = sortDistinctReals(rootLists.flatMap((list) => list ?? []));
  const values =
    period === null
      ? roots
      : mergeFamilies(roots.map((offset) => ({ offset, period }))).map((family) =>
          buildFamilyValue(family, integerName),
        );
  const isComplete = outcome.isComplete && !rootLists.includes(null);
  const radius = outcome.radius.toPrecision(4).replace(/\.0+|\+/g, '');
  const shownDifference = equalsNumber(equation.right, 0)
    ? equation.left
    : createDifference(equation.left, equation.right);
  const substeps = roots.flatMap((root) => listSignChangeSteps({ expression: shownDifference, variable }, root));
  const searchStep =
    values.length === 0 && isComplete
      ? createStep('solveBoundedAwayFromZero', createRelation(shownDifference, '≠', ZERO))
      : createStep('solveNumericSearch', listValuesAsLine(variable, values), { substeps });
  return {
    roots: values.map(createSimpleRoot),
    hasIdentity: false,
    isComplete,
    steps: [createStep('solveWriteAsFunction', createEquation(shownDifference, ZERO)), searchStep],
    notes: isComplete ? [] : [{ code: 'solveSearchedInterval', parameters: { radius } }],
  };
}
