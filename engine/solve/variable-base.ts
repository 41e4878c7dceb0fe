/**
 * The strategies take the base of `f(x)^g(x)` to be positive. The power is also real where the base is zero, and where
 * it is negative and the exponent is a rational with an odd denominator, as in `x^x = 1/4` at -2.
 */
import { evaluateExact } from '@/engine/algebra/exact-value';
import { isNonNegative } from '@/engine/algebra/non-negative';
import { createStep } from '@/engine/derivation/create';
import { UnsolvedError } from '@/engine/derivation/errors';
import type { Derivation } from '@/engine/derivation/types';
import { createEquation, createNegation, createPower, createSum, ZERO } from '@/engine/expression/create';
import { replaceOutermost, replaceVariable } from '@/engine/expression/substitute';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression, PowerNode, RelationNode } from '@/engine/expression/types';
import { getFreeVariables, hasFreeVariables } from '@/engine/expression/variables';
import { isRealValue } from '@/engine/numeric/sign';

import { createOriginalProblem, findViolatedCondition } from './check';
import { listVariablePowers } from './context';
import { decideSign } from './decisions';
import { findCandidates } from './find-candidates';
import { sortDistinctReals } from './ordering';
import { decideRelation, mapSides } from './relations';
import { listValuesAsLine } from './steps';
import type { Candidates, SolveContext } from './types';

const MAX_POWER_COUNT = 2;

function replacePower(equation: RelationNode, power: PowerNode, replacement: Expression): RelationNode {
  return mapSides(equation, (side) =>
    replaceOutermost(side, (node) => (areIdentical(node, power) ? replacement : null)),
  );
}

/** Lists the equations in which one or more of `powers` are replaced by their values for a negative base. */
function listNegativeBaseEquations(equation: RelationNode, powers: readonly PowerNode[]): RelationNode[] {
  let variants = [equation];
  for (const power of powers) {
    const magnitude = createPower(createNegation(power.base), power.exponent);
    const replacements = isNonNegative(evaluateExact(power.base))
      ? [power]
      : [power, magnitude, createNegation(magnitude)];
    variants = variants.flatMap((variant) =>
      replacements.map((replacement) => replacePower(variant, power, replacement)),
    );
  }
  return variants.slice(1);
}

function hasOnlyListedRoots(candidates: Candidates | null): boolean {
  if (candidates === null || !candidates.isComplete || candidates.hasIdentity) return false;
  return !candidates.roots.some(({ value }) => hasFreeVariables(value));
}

/**
 * Finds the solutions of the raw `equation` at which the base of a power with an unknown exponent is not positive. The
 * result has a note exactly when there may be more of them.
 */
export function findNonPositiveBaseRoots(equation: RelationNode, context: SolveContext): Derivation<Expression[]> {
  const { variable } = context;
  const powers = getFreeVariables(equation).length === 1 ? listVariablePowers(equation) : [];
  if (powers.length > MAX_POWER_COUNT) throw new UnsolvedError('solveUnsolved');
  const withoutPowers = powers.reduce(
    (remainder, power) => replacePower(remainder, power, createSum(power.base, power.exponent)),
    equation,
  );

  const domainProblem = createOriginalProblem([withoutPowers], context);
  function isSolution(value: Expression): boolean {
    const evaluateAtRoot = (expression: Expression) => evaluateExact(replaceVariable(expression, variable, value));
    if (powers.every(({ base }) => decideSign(evaluateAtRoot(base)) === 1)) return false;
    if (findViolatedCondition(domainProblem, new Map([[variable, value]])) !== undefined) return false;
    return (
      powers.every((power) => isRealValue(evaluateAtRoot(power))) &&
      decideRelation(mapSides(equation, evaluateAtRoot)) === true
    );
  }

  const cases = [
    ...powers.map(({ base }) => createEquation(base, ZERO)),
    ...listNegativeBaseEquations(equation, powers),
  ];
  const caseCandidates = cases.map((caseEquation) => findCandidates(mapSides(caseEquation, evaluateExact), context));
  const roots = caseCandidates.flatMap((candidates) => candidates?.roots ?? []);
  const result = sortDistinctReals(
    roots.map(({ value }) => value).filter((value) => !hasFreeVariables(value) && isSolution(value)),
  );
  return {
    result,
    steps: result.length === 0 ? [] : [createStep('solveNonPositiveBase', listValuesAsLine(variable, result))],
    notes: caseCandidates.every(hasOnlyListedRoots) ? [] : [{ code: 'solveNegativeBaseIncomplete' }],
  };
}
