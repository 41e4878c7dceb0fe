import { isRearrangement } from '@/engine/algebra/derivation-steps';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { createIntegral } from '@/engine/calculus/integral/steps';
import { findLimit } from '@/engine/calculus/limit/find-limit';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import {
  createCall,
  createDifference,
  createEquation,
  createNumber,
  createSymbol,
  markChanged,
  UNDEFINED,
} from '@/engine/expression/create';
import { containsConstant, equalsNumber, getInfinitySign, getTerms, isCallTo } from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import { splitConstantFactor } from '@/engine/expression/split';
import { replaceVariable } from '@/engine/expression/substitute';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { formatMathText } from '@/engine/format/latex';
import { isZeroValue } from '@/engine/numeric/sign';
import type { MathText } from '@/engine/protocol';

import { findInteriorZeros, listCriticalExpressions } from '../critical-points';
import { listInnermostPiecewiseCalls, selectBranches } from '../piecewise';
import { concludeDivergence, simplifyValue, splitInterval } from '../steps';
import type { Bounds, DefiniteProblem } from '../types';

/** One end of the interval. `direction` is the side from which the interval approaches it. */
export interface IntervalEnd {
  point: Expression;
  direction: -1 | 1;
}

interface EndValue {
  /** Infinite or undefined when the integral diverges. */
  value: Expression;
  /** The limit that gave `value`, or null when substitution did. */
  limit: Expression | null;
}

/** Lists the upper end, then the lower end. */
export function listEnds({ lowerBound, upperBound }: Bounds): IntervalEnd[] {
  return [
    { point: upperBound, direction: -1 },
    { point: lowerBound, direction: 1 },
  ];
}

export function createEndLimit(
  expression: Expression,
  variable: string,
  { point, direction }: IntervalEnd,
): Expression {
  return createCall(
    'limit',
    expression,
    createSymbol(variable),
    point,
    createNumber(getInfinitySign(point) === 0 ? direction : 0),
  );
}

/** Finds the limit term by term, at the sample of the parameters where it depends on their signs. */
function findLimitAtSample(
  antiderivative: Expression,
  { point, direction }: IntervalEnd,
  problem: DefiniteProblem,
): Expression | null {
  const { variable, bindParameters } = problem;
  const limits = getTerms(antiderivative).map((term) => {
    const { constant, dependent } = splitConstantFactor(term, variable);
    const limit = findLimit(bindParameters(dependent), variable, bindParameters(point), direction);
    return limit && multiplyExpressions(getInfinitySign(limit) === 0 ? constant : bindParameters(constant), limit);
  });
  if (!limits.every((limit) => limit !== null)) return null;
  return limits.filter((limit) => !isFiniteValue(limit)).length > 1 ? null : addExpressions(...limits);
}

function isFiniteValue(value: Expression): boolean {
  return value.kind !== 'undefined' && !containsConstant(value, 'inf');
}

function evaluateAtEnd(antiderivative: Expression, end: IntervalEnd, problem: DefiniteProblem): EndValue | null {
  const { variable } = problem;
  const substituted = replaceVariable(antiderivative, variable, end.point);
  const isAtJump = containsNode(substituted, (node) => isCallTo(node, 'acot') && isZeroValue(node.args[0]) === true);
  const directValue = containsConstant(substituted, 'inf') || isAtJump ? UNDEFINED : evaluateExact(substituted);
  if (isFiniteValue(evaluateExact(problem.bindParameters(directValue))) && !hasPowerOfZero(directValue))
    return { value: directValue, limit: null };
  const limit = createEndLimit(antiderivative, variable, end);
  const value =
    findLimit(antiderivative, variable, end.point, end.direction) ??
    (hasFreeVariables(limit) ? findLimitAtSample(antiderivative, end, problem) : null);
  return value && { value, limit };
}

/** True for `0^n`, whose value depends on the sign of a parameter. */
function hasPowerOfZero(value: Expression): boolean {
  return containsNode(value, (node) => node.kind === 'power' && equalsNumber(node.base, 0));
}

/** Removes `abs` and `sign`, none of which may switch inside the interval. */
function selectAllBranches(expression: Expression, problem: DefiniteProblem): Expression | null {
  const calls = listInnermostPiecewiseCalls(expression, problem.variable);
  if (calls.length === 0) return expression;
  const selected = selectBranches(expression, calls, problem);
  return selected && selectAllBranches(selected, problem);
}

function formatEvaluationBracket(
  antiderivative: Expression,
  { lowerBound, upperBound }: Bounds,
  difference: Expression,
): MathText {
  const [content, lower, upper, value] = [antiderivative, lowerBound, upperBound, difference].map(formatMathText);
  return {
    text: `[${content.text}] from ${lower.text} to ${upper.text} = ${value.text}`,
    latex: `\\left[${content.latex}\\right]_{${lower.latex}}^{${upper.latex}}=${value.latex}`,
  };
}

function createLimitSteps({ value, limit }: EndValue): DerivationStep[] {
  if (limit === null) return [];
  const line = value.kind === 'undefined' ? [limit, 'does not exist'] : createEquation(limit, markChanged(value));
  return [createStep('definiteLimitAtBound', line)];
}

/** Applies `∫f = F(b)-F(a)` between the jumps of `F`, with a limit at each end where `F` has no value. */
export function applyFundamentalTheorem(problem: DefiniteProblem): Derivation | null {
  const derivation = problem.getAntiderivative();
  const jumps = derivation && findInteriorZeros(listCriticalExpressions(derivation.result), problem);
  if (derivation === null || jumps === null) return null;
  if (jumps.length > 0) return splitInterval(problem, jumps, 'definiteSplitAtJump');
  const antiderivative = selectAllBranches(derivation.result, problem);
  if (antiderivative === null) return null;

  const line = createEquation(createIntegral(problem.integrand, problem.variable), markChanged(derivation.result));
  const antiderivativeStep =
    derivation.steps.length === 1
      ? derivation.steps[0]
      : createStep('definiteFindAntiderivative', line, { substeps: derivation.steps });
  const ends = listEnds(problem).map((end) => evaluateAtEnd(antiderivative, end, problem));
  const divergentEnd = ends.find((end) => end !== null && !isFiniteValue(end.value));
  if (divergentEnd) return concludeDivergence(problem, [antiderivativeStep, ...createLimitSteps(divergentEnd)]);
  if (!ends.every((end) => end !== null)) return null;

  const [upperValue, lowerValue] = ends.map(({ value }) => value);
  const result = simplifyValue(subtractExpressions(upperValue, lowerValue));
  const [upperTerm, lowerTerm] = ends.map(({ value, limit }, index) =>
    markChanged(
      limit === null ? replaceVariable(antiderivative, problem.variable, listEnds(problem)[index].point) : value,
    ),
  );
  const difference = createDifference(upperValue, lowerValue);
  const steps = [
    antiderivativeStep,
    ...ends.flatMap(createLimitSteps),
    createStep('fundamentalTheorem', [
      formatEvaluationBracket(antiderivative, problem, createDifference(upperTerm, lowerTerm)),
    ]),
    createStep(
      'simplify',
      isRearrangement(difference, result) ? markChanged(result) : createEquation(difference, markChanged(result)),
    ),
  ];
  return { result, steps };
}
