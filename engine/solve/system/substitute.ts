/** The substitution method: solve one equation for one unknown, and put each root into the other equations. */
import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createStep } from '@/engine/derivation/create';
import type { DerivationStep } from '@/engine/derivation/types';
import { createEquation, createSymbol, markChanged, ZERO } from '@/engine/expression/create';
import { areIdentical, countNodes } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { findCandidatesByStrategies } from '../apply-strategies';
import { isIdenticallyZero } from '../decisions';
import { findCandidates } from '../find-candidates';
import { sortDistinctRoots } from '../ordering';
import { normalizeSides } from '../prepare';
import { applyToRelation, createAssignmentLine, subtractSides } from '../relations';
import { listValuesAsLine } from '../steps';
import type { Candidates, Root } from '../types';

import { createSystemStep, listContainedUnknowns } from './system-steps';
import type { SystemBranch, SystemProblem, SystemReduction } from './types';

interface Pivot {
  readonly equation: RelationNode;
  readonly variable: string;
  /** Null unless `equation` has degree 1 in `variable`. */
  readonly linear: ReturnType<typeof readLinear>;
  readonly isUnivariate: boolean;
}

function isSolvedForm({ equation, variable }: Pivot): boolean {
  return areIdentical(equation.left, createSymbol(variable)) && !containsVariable(equation.right, variable);
}

/** Lists each unknown of each equation, the cheapest to substitute first. */
function listPivots({ equations, unknowns }: SystemProblem): Pivot[] {
  const pivots = equations.flatMap((equation) => {
    const difference = subtractSides(equation);
    const variables = listContainedUnknowns(difference, unknowns);
    return variables.map((variable) => ({
      equation,
      variable,
      linear: readLinear(difference, variable),
      isUnivariate: variables.length === 1,
    }));
  });
  return pivots.sort((left, right) => countNodes(left.equation) - countNodes(right.equation));
}

function createBranch(equations: readonly RelationNode[], variable: string, root: Root): SystemBranch {
  const substituteValue = (equation: RelationNode, value: Expression) =>
    applyToRelation(equation, new Map([[variable, value]]));
  const affectedEquations = equations.filter((equation) => containsVariable(equation, variable));
  const normalizations = affectedEquations.map((equation) => normalizeSides(substituteValue(equation, root.value)));
  const parameters = { substitution: createAssignmentLine(variable, root.value) };
  const step = createSystemStep(
    'solveSubstitute',
    affectedEquations.map((equation) => substituteValue(equation, markChanged(root.value))),
    parameters,
  );
  return {
    equations: [
      ...normalizations.map(({ result }) => result),
      ...equations.filter((equation) => !affectedEquations.includes(equation)),
    ],
    steps: affectedEquations.length === 0 ? [] : [step, ...normalizations.flatMap(({ steps }) => steps)],
    eliminated: { ...root, variable },
  };
}

/** Nests the steps that solve `equation` for `variable` under one step. */
function summarizeIsolation(equation: RelationNode, variable: string, { roots, steps }: Candidates): DerivationStep[] {
  if (steps.length === 0) return [];
  const values = roots.map(({ value }) => value);
  const options = { parameters: { equation, variable }, substeps: steps.length > 1 ? steps : [] };
  return [createStep('solveForUnknown', listValuesAsLine(variable, values), options)];
}

function substitutePivot(
  { equations, unknowns, context }: SystemProblem,
  { equation, variable, linear, isUnivariate }: Pivot,
): SystemReduction | null {
  const candidates = (isUnivariate ? findCandidates : findCandidatesByStrategies)(equation, { ...context, variable });
  if (candidates === null || candidates.hasIdentity) return null;
  // Another equation would restrict the integer of a family, or need a second integer.
  if (equations.length > 1 && candidates.roots.some(({ value }) => containsVariable(value, context.integerName)))
    return null;
  const hasUnknown = (expression: Expression) => listContainedUnknowns(expression, unknowns).length > 0;
  const otherEquations = equations.filter((other) => other !== equation);
  const branches = sortDistinctRoots(candidates.roots).map((root) => createBranch(otherEquations, variable, root));

  const dividesByUnknown = candidates.roots.some(({ assumptions }) =>
    assumptions.some((assumption) => assumption.operator === '≠' && hasUnknown(assumption)),
  );
  if (dividesByUnknown) {
    if (linear === null) return null;
    const degenerateCase = [linear.slope, linear.offset].map((coefficient) => createEquation(coefficient, ZERO));
    if (hasUnknown(linear.offset) || isIdenticallyZero(linear.offset))
      branches.push({
        equations: [...degenerateCase, ...otherEquations],
        steps: [createSystemStep('solveZeroCoefficient', degenerateCase, { variable })],
      });
  }
  if (!isUnivariate && candidates.notes.length > 0) return null;
  const steps = isUnivariate ? candidates.steps : summarizeIsolation(equation, variable, candidates);
  return { steps, branches, searchNotes: candidates.isComplete ? undefined : candidates.notes };
}

function substituteFirstPivot(problem: SystemProblem, isSuitable: (pivot: Pivot) => boolean): SystemReduction | null {
  return findFirstResult(listPivots(problem).filter(isSuitable), (pivot) => substitutePivot(problem, pivot));
}

export function substituteKnownValue(problem: SystemProblem): SystemReduction | null {
  return substituteFirstPivot(problem, ({ linear, isUnivariate }) => isUnivariate && linear !== null);
}

export function substituteSolvedEquation(problem: SystemProblem): SystemReduction | null {
  return substituteFirstPivot(problem, isSolvedForm);
}

/** An unknown with the coefficient 1 or -1 is isolated without fractions. */
export function substituteUnitCoefficient(problem: SystemProblem): SystemReduction | null {
  return substituteFirstPivot(
    problem,
    ({ linear }) => linear?.slope.kind === 'number' && linear.slope.value.abs().equals(1),
  );
}

export function substituteConstantCoefficient(problem: SystemProblem): SystemReduction | null {
  return substituteFirstPivot(
    problem,
    ({ linear }) => linear !== null && listContainedUnknowns(linear.slope, problem.unknowns).length === 0,
  );
}

export function substituteUnivariateRoots(problem: SystemProblem): SystemReduction | null {
  return substituteFirstPivot(problem, ({ isUnivariate }) => isUnivariate);
}

/** Divides by an unknown, as in `y = 1/x` from `x*y = 1`. With more equations the degrees would grow too fast. */
export function substituteQuotient(problem: SystemProblem): SystemReduction | null {
  return problem.equations.length > 2 ? null : substituteFirstPivot(problem, ({ linear }) => linear !== null);
}

export function substituteAnyUnknown(problem: SystemProblem): SystemReduction | null {
  return substituteFirstPivot(problem, () => true);
}
