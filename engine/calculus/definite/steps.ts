import { evaluateExact } from '@/engine/algebra/exact-value';
import { selectSimplest } from '@/engine/algebra/forms/complexity';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { prependStep } from '@/engine/calculus/steps';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep, LinePart } from '@/engine/derivation/types';
import {
  createCall,
  createEquation,
  createSum,
  createSymbol,
  markChanged,
  UNDEFINED,
} from '@/engine/expression/create';
import { addExpressions } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording/index';

import type { DefiniteIntegral, DefiniteProblem } from './types';

export function createDefiniteIntegral({ integrand, variable, lowerBound, upperBound }: DefiniteIntegral): Expression {
  return createCall('integrate', integrand, createSymbol(variable), lowerBound, upperBound);
}

export function isDivergent(derivation: Derivation | null): boolean {
  return derivation?.result.kind === 'undefined';
}

export function concludeDivergence(integral: DefiniteIntegral, steps: readonly DerivationStep[]): Derivation {
  return {
    result: UNDEFINED,
    steps: [...steps, createStep('integralDiverges', [createDefiniteIntegral(integral), 'diverges'])],
  };
}

export function simplifyValue(value: Expression): Expression {
  const expanded = expandExpression(evaluateExact(value));
  return expanded.kind === 'number' ? expanded : selectSimplest([expanded, simplifyExpression(expanded)]);
}

/** Finishes a definite integral with one formula. */
export function applyDefiniteFormula(integral: DefiniteIntegral, ruleId: RuleId, value: Expression): Derivation {
  const result = simplifyValue(value);
  return { result, steps: [createStep(ruleId, createEquation(createDefiniteIntegral(integral), markChanged(result)))] };
}

/** Continues with the integral of equal value that `changes` describes. `explanation` starts the step's line. */
export function continueWithIntegral(
  problem: DefiniteProblem,
  changes: Partial<DefiniteIntegral>,
  { ruleId, explanation = [] }: { ruleId: RuleId; explanation?: readonly LinePart[] },
): Derivation | null {
  const derivation = problem.solve(changes);
  const line = [...explanation, markChanged(createDefiniteIntegral({ ...problem, ...changes }))];
  return derivation && prependStep(createStep(ruleId, line), derivation);
}

/** Adds the solved `parts` of an integral, with the steps of each nested in one step. */
export function addParts(parts: readonly DefiniteIntegral[], derivations: readonly Derivation[]): Derivation {
  const values = derivations.map(({ result }) => result);
  const result = simplifyValue(addExpressions(...values));
  const partSteps = derivations.map(({ steps }, index) =>
    createStep('definitePart', createEquation(createDefiniteIntegral(parts[index]), markChanged(values[index])), {
      parameters: { position: index + 1 },
      substeps: steps,
    }),
  );
  return {
    result,
    steps: [...partSteps, createStep('definiteAddParts', createEquation(createSum(...values), markChanged(result)))],
  };
}

/** Integrates between each two neighbours of the bounds and the ascending interior `points`. */
export function splitInterval(
  problem: DefiniteProblem,
  points: readonly Expression[],
  ruleId: RuleId,
): Derivation | null {
  const ends = [problem.lowerBound, ...points, problem.upperBound];
  const parts = ends.slice(1).map((upperBound, index) => ({ ...problem, lowerBound: ends[index], upperBound }));
  const step = createStep(ruleId, createSum(...parts.map((part) => markChanged(createDefiniteIntegral(part)))));
  const derivations = parts.map(problem.solve);
  const divergentPart = derivations.find(isDivergent);
  if (divergentPart) return prependStep(step, divergentPart);
  return derivations.every((derivation) => derivation !== null)
    ? prependStep(step, addParts(parts, derivations))
    : null;
}
