import { splitComplexParts } from '@/engine/algebra/complex-parts';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { recoverFromMathError } from '@/engine/derivation/errors';
import { createEquation, ZERO } from '@/engine/expression/create';
import { containsConstant } from '@/engine/expression/inspect';
import type { RelationNode } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { collectDomainConditions } from '@/engine/verify/domain';

import { createProblem, findCandidatesByStrategies, solveReduction } from './apply-strategies';
import { reduceToCases } from './reductions';
import { searchRealRoots } from './search/search-roots';
import { factorEquation } from './strategies/factor';
import { applyZeroProductRule } from './strategies/zero-product';
import type { Candidates, EquationProblem, Reduction, SolveContext } from './types';

/** Returns null when the variable and `i` both occur in the same function, where the rules for reals do not hold. */
function separateComplexParts({ difference, variable }: EquationProblem): Reduction | null {
  const parts = splitComplexParts(difference);
  if (parts === null || collectDomainConditions(difference).some((condition) => containsConstant(condition, 'i')))
    return null;
  const isRealPartUsed = containsVariable(parts.real, variable);
  return reduceToCases(isRealPartUsed ? 'solveRealParts' : 'solveImaginaryParts', [
    createEquation(evaluateExact(isRealPartUsed ? parts.real : parts.imaginary), ZERO),
  ]);
}

/** Solves each factor on its own, so that one factor's numeric roots leave the other roots exact. */
function splitIntoFactors(problem: EquationProblem): Reduction | null {
  return applyZeroProductRule(problem) ?? recoverFromMathError(() => factorEquation(problem));
}

/** Solves `equation`, whose sides are in normal form, exactly where possible and otherwise by a numeric search. */
export function findCandidates(equation: RelationNode, context: SolveContext): Candidates | null {
  const problem = createProblem(equation, context);
  if (context.domain === 'real' && containsConstant(equation, 'i')) {
    const separation = separateComplexParts(problem);
    return separation && solveReduction(separation, context, findCandidatesByStrategies);
  }
  const exactCandidates = findCandidatesByStrategies(equation, context);
  if (exactCandidates !== null) return exactCandidates;
  const factoring = splitIntoFactors(problem);
  if (factoring !== null) return solveReduction(factoring, context, findCandidates);
  if (context.domain === 'real') return searchRealRoots(problem);
  const candidates = findCandidates(equation, { ...context, domain: 'real', allowsCubicFormula: false });
  return (
    candidates && { ...candidates, isComplete: false, notes: [...candidates.notes, { code: 'solveRealRootsOnly' }] }
  );
}
