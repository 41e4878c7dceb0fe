/** The numeric search for real roots, for equations that no strategy solves. */
import { convertToSineCosine } from '@/engine/calculus/integral/forms/trigonometry';
import type { DoubleInterval } from '@/engine/cas/interval';
import { createStep } from '@/engine/derivation/create';
import { createEquation, createRelation, ZERO } from '@/engine/expression/create';
import { getInfinitySign, getTerms } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { compileRealFunction } from '@/engine/numeric/sample';
import { createRoot } from '@/engine/solve/candidates';
import { buildFamilyValue, findPeriod } from '@/engine/solve/families/family';
import { mergeFamilies } from '@/engine/solve/families/merge';
import { REAL_LINE } from '@/engine/solve/inequality/intervals';
import { listValuesAsLine } from '@/engine/solve/steps';
import { divideByTerm } from '@/engine/solve/strategies/exponential';
import { hasVariableInDenominator, multiplyByCommonDenominator } from '@/engine/solve/strategies/rational';
import type { Bounds, Candidates, EquationProblem } from '@/engine/solve/types';
import { sortDistinctReals } from '@/engine/solve/values';

import { isolateRoots, joinUndecidedRegions, type RootRegion } from './isolate-roots';
import type { RealFunction } from './refine-root';
import { resolveRegion } from './resolve-region';
import { createSignProver, isProvenRootFree, type SignProver } from './sign-prover';

const SEARCH_RADII = [1, 10, 100, 1e3, 1e6, 1e12, 1e30, 1e100, 1e300];
const MAX_ROOT_COUNT = 100;
/** A list that is not complete ends at the widest search radius that has at most this many roots. */
const MAX_PARTIAL_ROOT_COUNT = 12;

interface SearchOutcome {
  readonly regions: readonly RootRegion[];
  readonly radius: number;
  readonly isComplete: boolean;
}

/** A sum has the zeros of its quotient by a term that has none, and that quotient is often easier to bound. */
function isTailRootFree({ expression, variable }: RealFunction, prover: SignProver, tail: DoubleInterval): boolean {
  if (isProvenRootFree(prover, tail)) return true;
  const hasSignOnTail = (operand: Expression) => (createSignProver(operand, variable)?.proveSignOn(tail) ?? 0) !== 0;
  return getTerms(expression).some(
    (term) =>
      containsVariable(term, variable) &&
      hasSignOnTail(term) &&
      hasSignOnTail(divideByTerm(expression, term, variable)),
  );
}

/** Searches outward from zero until both tails are proven to hold no root, or the roots cannot be separated. */
function searchOutward(realFunction: RealFunction, prover: SignProver, bounds: DoubleInterval): SearchOutcome | null {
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
      .filter((tail) => tail.lo < tail.hi && !isTailRootFree(realFunction, prover, tail));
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
  const [lo, hi] = [lowerBound, upperBound].map(
    (bound) => getInfinitySign(bound) * Infinity || compileRealFunction(bound, [])(),
  );
  return { lo: lo - 1e-9 * Math.abs(lo), hi: hi + 1e-9 * Math.abs(hi) };
}

/** Returns a function that has every zero of `expression` and none of its poles. */
function removePoles(expression: Expression, variable: string): Expression {
  const equation = createEquation(convertToSineCosine(expression, variable), ZERO);
  return hasVariableInDenominator(equation, variable) ? multiplyByCommonDenominator(equation).result.left : expression;
}

export function searchRealRoots({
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
  const searchStep =
    values.length === 0 && isComplete
      ? createStep('solveBoundedAwayFromZero', createRelation(difference, '≠', ZERO))
      : createStep('solveNumericSearch', listValuesAsLine(variable, values));
  return {
    roots: values.map(createRoot),
    hasIdentity: false,
    isComplete,
    steps: [createStep('solveWriteAsFunction', createEquation(difference, ZERO)), searchStep],
    notes: isComplete ? [] : [{ code: 'solveSearchedInterval', parameters: { radius } }],
  };
}
