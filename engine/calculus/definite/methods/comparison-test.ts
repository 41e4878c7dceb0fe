import { estimateValue } from '@/engine/algebra/estimate';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { findLimit } from '@/engine/calculus/limit/find-limit';
import { createLimit } from '@/engine/calculus/limit/steps';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createEquation, createSymbol, markChanged, ZERO } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import { multiplyExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import { invertExpression } from '@/engine/expression/operations';
import { replaceVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { compileRealFunction } from '@/engine/numeric/sample';
import { computeSign } from '@/engine/numeric/sign';

import { type IntervalEnd, listEnds } from '../end-value';
import { concludeDivergence, createDefiniteIntegral } from '../steps';
import type { DefiniteProblem } from '../types';

const SCREENING_DISTANCES = [1e-2, 1e-12];
const MIN_SCREENING_DECAY = 100;

/** A floating-point check that skips the limit search for most convergent integrals. */
function isNumericallyVanishing(expression: Expression, variable: string, { point, direction }: IntervalEnd): boolean {
  const computeValue = compileRealFunction(expression, [variable]);
  const position = estimateValue(point);
  const [farValue, nearValue] = SCREENING_DISTANCES.map((distance) =>
    Math.abs(computeValue(Number.isFinite(position) ? position + direction * distance : -direction / distance)),
  );
  return nearValue * MIN_SCREENING_DECAY <= farValue && Number.isFinite(nearValue);
}

/** Proves divergence where the integrand is at least as large as `1/x` at infinity, or as `1/(x-a)` at a bound `a`. */
export function applyComparisonTest(problem: DefiniteProblem): Derivation | null {
  const { integrand, variable } = problem;
  if (hasFreeVariables(createDefiniteIntegral(problem))) return null;
  return findFirstResult(listEnds(problem), (end) => {
    const isInfinite = getInfinitySign(end.point) !== 0;
    if (!isInfinite && evaluateExact(replaceVariable(integrand, variable, end.point)).kind !== 'undefined') return null;
    const distance = subtractExpressions(createSymbol(variable), isInfinite ? ZERO : end.point);
    const ratio = multiplyExpressions(integrand, distance);
    const limit = isNumericallyVanishing(ratio, variable, end)
      ? null
      : findLimit(ratio, variable, end.point, end.direction);
    if (limit === null || (computeSign(limit) ?? 0) === 0) return null;
    const line = createEquation(createLimit(ratio, { variable, ...end }), markChanged(limit));
    const parameters = { comparison: invertExpression(distance) };
    return concludeDivergence(problem, [createStep('definiteComparisonTest', line, { parameters })]);
  });
}
