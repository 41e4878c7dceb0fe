/** Between its zeros and its breakpoints a function keeps its sign, so one test point decides each interval. */
import { hasSymbolicDenominator, isRationalFunction } from '@/engine/algebra/expression-kinds';
import { writeAsSingleFraction } from '@/engine/algebra/fractions/single-fraction';
import { isRationalIn } from '@/engine/algebra/polynomial/degree-bound';
import { factorToProduct } from '@/engine/algebra/polynomial/factor';
import { continueDerivation, startDerivation } from '@/engine/algebra/steps/derivation';
import { ELEMENTARY_FUNCTIONS, isNameIn, TRIGONOMETRY_FUNCTIONS } from '@/engine/builtins/functions';
import { createStep } from '@/engine/derivation/create';
import { UnsolvedError } from '@/engine/derivation/errors';
import type { Derivation, DerivationStep, LinePart, RealInterval } from '@/engine/derivation/types';
import { createCall, createDifference, createEquation, createRelation, ZERO } from '@/engine/expression/create';
import { equalsNumber, isCallTo } from '@/engine/expression/inspect';
import { replaceVariable } from '@/engine/expression/substitute';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable, getFreeVariables } from '@/engine/expression/variables';
import type { Sign } from '@/engine/numeric/ball';
import { computeSign } from '@/engine/numeric/sign';
import { SOLVE_WORDS } from '@/engine/wording/solve';

import { findBreakpoints } from '../breakpoints';
import { listCandidatePoints } from '../candidate-points';
import { createOriginalProblem, findViolatedCondition, isSolutionOf, type OriginalProblem } from '../check';
import { requireSolved } from '../context';
import { findCandidates } from '../find-candidates';
import { compareReals } from '../ordering';
import { normalizeSides } from '../prepare';
import {
  applyToRelation,
  createAssignmentLine,
  getComparisonOperator,
  SATISFYING_SIGNS,
  subtractSides,
} from '../relations';
import { appendRewrite, listValuesAsLine } from '../steps';
import { factorLeftSide } from '../strategies/factor';
import { hasVariableInDenominator } from '../strategies/rational';
import type { SolveContext } from '../types';

import { convertIntervalsToLine, convertIntervalToCondition } from './convert-intervals';
import {
  chooseTestPoint,
  isRealLine,
  isSinglePoint,
  joinAdjacentIntervals,
  partitionAtPoints,
  REAL_LINE,
} from './intervals';

function hasUnlistedJumps(node: Expression, variable: string): boolean {
  if (!containsVariable(node, variable)) return false;
  if (node.kind !== 'call') return node.kind === 'power' && computeSign(node.base) === -1;
  const isElementary = isNameIn(ELEMENTARY_FUNCTIONS, node.name) || isNameIn(TRIGONOMETRY_FUNCTIONS, node.name);
  return !isElementary || isCallTo(node, 'floor', 'ceil', 'round');
}

interface ChartEntry {
  readonly interval: RealInterval;
  readonly testPoint: Expression;
  /** The sign of the left side minus the right side, or null outside the domain. */
  readonly sign: Sign | null;
}

function testInterval(
  interval: RealInterval,
  original: OriginalProblem,
  zeroPoints: readonly Expression[],
): ChartEntry {
  const testPoint = chooseTestPoint(interval);
  if (zeroPoints.includes(testPoint)) return { interval, testPoint, sign: 0 };
  const assignment = new Map([[original.context.variable, testPoint]]);
  if (findViolatedCondition(original, assignment) !== undefined) return { interval, testPoint, sign: null };
  // Both sides are real inside the domain, also where rounding leaves the sign of a zero radicand undecided.
  const { left, right } = applyToRelation(original.equations[0], assignment);
  return { interval, testPoint, sign: compareReals(createCall('re', createDifference(left, right)), ZERO) };
}

function createSignStep(
  { interval, testPoint, sign }: ChartEntry,
  chartedSide: Expression,
  variable: string,
): DerivationStep {
  const parameters = {
    condition: convertIntervalToCondition(variable, interval),
    point: createAssignmentLine(variable, testPoint),
  };
  if (sign === null) return createStep('solveOnInterval', [chartedSide, SOLVE_WORDS.isUndefined], { parameters });
  const line = createRelation(replaceVariable(chartedSide, variable, testPoint), getComparisonOperator(sign), ZERO);
  return createStep(isRealLine(interval) ? 'solveTestAnyPoint' : 'solveTestPoint', line, { parameters });
}

/** Reads "positive for x<-2 or x>3, negative for -2<x<3". */
function summarizeSigns(entries: readonly ChartEntry[], variable: string): LinePart[] {
  const labels = [
    [1, SOLVE_WORDS.positiveFor],
    [-1, SOLVE_WORDS.negativeFor],
    [0, SOLVE_WORDS.zeroFor],
    [null, SOLVE_WORDS.undefinedFor],
  ] as const;
  const clauses = labels.flatMap(([sign, label]) => {
    const intervals = entries.filter((entry) => entry.sign === sign).map(({ interval }) => interval);
    return intervals.length === 0 ? [] : [',', label, ...convertIntervalsToLine(variable, intervals)];
  });
  return clauses.slice(1);
}

function listChartSteps(
  entries: readonly ChartEntry[],
  chartedSide: Expression,
  zeroSteps: readonly DerivationStep[],
  variable: string,
): DerivationStep[] {
  const listPoints = (hasSign: (sign: Sign | null) => boolean) =>
    entries.filter(({ interval, sign }) => isSinglePoint(interval) && hasSign(sign)).map(({ testPoint }) => testPoint);
  const breakpoints = listPoints((sign) => sign !== 0);
  const isFraction = isRationalIn(chartedSide, variable) && hasSymbolicDenominator(chartedSide);
  const breakpointRuleId = isFraction ? 'solveCriticalPoles' : 'solveCriticalBreakpoints';
  const gaps = entries.filter(({ interval }) => !isSinglePoint(interval));
  return [
    createStep(
      'solveCriticalZeros',
      listValuesAsLine(
        variable,
        listPoints((sign) => sign === 0),
      ),
      { substeps: zeroSteps },
    ),
    ...(breakpoints.length === 0 ? [] : [createStep(breakpointRuleId, listValuesAsLine(variable, breakpoints))]),
    createStep('solveSignChart', summarizeSigns(gaps, variable), {
      substeps: gaps.map((entry) => createSignStep(entry, chartedSide, variable)),
    }),
  ];
}

/** Brings `raw` to the form whose sign a student reads off: one factored fraction, compared with zero. */
function deriveChartedForm(raw: RelationNode, context: SolveContext): Derivation<RelationNode> {
  const normalized = normalizeSides(raw);
  const moved = createRelation(
    equalsNumber(normalized.result.right, 0) ? normalized.result.left : subtractSides(normalized.result),
    raw.operator,
    ZERO,
  );
  const derivation = appendRewrite(normalized, 'solveMoveToOneSide', moved);
  if (!isRationalFunction(moved.left)) return derivation;
  if (!hasVariableInDenominator(moved, context.variable))
    return continueDerivation(derivation, () => factorLeftSide(moved, context) ?? startDerivation(moved));
  const factored = { ...moved, left: factorToProduct(writeAsSingleFraction(moved.left)) };
  return appendRewrite(derivation, moved.left.kind === 'sum' ? 'solveSingleFraction' : 'solveFactor', factored);
}

/** Solves the raw `relation` within the search bounds of `context`. */
export function solveBySignChart(relation: RelationNode, context: SolveContext): Derivation<RealInterval[]> {
  const { variable, searchBounds = REAL_LINE } = context;
  if (getFreeVariables(relation).some((name) => name !== variable))
    throw new UnsolvedError('solveInequalityParameters');
  if (containsNode(relation, (node) => hasUnlistedJumps(node, variable))) throw new UnsolvedError('solveUnsolved');

  const { result: charted, steps } = deriveChartedForm(relation, context);
  const zeros = requireSolved(findCandidates(createEquation(charted.left, ZERO), context));
  const original = createOriginalProblem([{ ...relation, operator: '=' }], context);
  const zeroPoints = requireSolved(listCandidatePoints(zeros, context)).filter((point) =>
    isSolutionOf(original, point),
  );
  const entries = partitionAtPoints([...zeroPoints, ...findBreakpoints(relation, context)], searchBounds).map(
    (interval) => testInterval(interval, original, zeroPoints),
  );
  const satisfiedEntries = entries.filter(
    ({ sign }) => sign !== null && SATISFYING_SIGNS[relation.operator].includes(sign),
  );
  const result = joinAdjacentIntervals(satisfiedEntries.map(({ interval }) => interval));
  const selection = createStep('solveSelectIntervals', convertIntervalsToLine(variable, result), {
    parameters: { relation: charted },
  });
  return { result, steps: [...steps, ...listChartSteps(entries, charted.left, zeros.steps, variable), selection] };
}
