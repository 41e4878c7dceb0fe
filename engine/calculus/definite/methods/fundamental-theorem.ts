import { isRearrangement } from '@/engine/algebra/steps/repeated-lines';
import { createIntegral } from '@/engine/calculus/integral/notation';
import { isFiniteValue } from '@/engine/calculus/values';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { createDifference, createEquation, markChanged } from '@/engine/expression/create';
import { subtractExpressions } from '@/engine/expression/normal-form';
import { replaceVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { formatMathText } from '@/engine/format/latex';
import type { MathText } from '@/engine/protocol';

import { findInteriorZeros, listCriticalExpressions } from '../critical-points';
import { type EndValue, evaluateAtEnd, listEnds } from '../end-value';
import { listInnermostPiecewiseCalls, selectBranches } from '../piecewise';
import { concludeDivergence, simplifyValue, splitInterval } from '../steps';
import type { Bounds, DefiniteProblem } from '../types';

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
      isRearrangement(difference, result) || isRearrangement(difference, createDifference(upperTerm, lowerTerm))
        ? markChanged(result)
        : createEquation(difference, markChanged(result)),
    ),
  ];
  return { result, steps };
}
