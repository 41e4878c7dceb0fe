import { findCommonUnit } from '@/engine/algebra/common-factor';
import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import { replaceSubexpression } from '@/engine/algebra/replace';
import { startDerivation } from '@/engine/algebra/steps/derivation';
import { createStep } from '@/engine/derivation/create';
import { createSymbol, ONE } from '@/engine/expression/create';
import { getTerms } from '@/engine/expression/inspect';
import { raiseToPower } from '@/engine/expression/normal-form';
import { splitConstantFactor, splitConstantTerm, splitRationalPower } from '@/engine/expression/split';
import { areIdentical, countNodes, getChildren, listDistinct, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable, findUnusedName } from '@/engine/expression/variables';

import { prependSteps } from '../reductions';
import { createAssignmentLine, mapSides, subtractSides } from '../relations';
import { appendRewrite } from '../steps';
import type { EquationProblem, Reduction } from '../types';

import { writeWithSmallestBases } from './exponential';

export function chooseSubstitutionName({ equation }: EquationProblem): string {
  return findUnusedName(equation, ['u', 'v', 'w']);
}

/** Reduces a problem to `equation` in the unknown `name`, which stands for `target`. */
export function reduceBySubstitution(name: string, target: Expression, equation: RelationNode): Reduction {
  const parameters = { substitution: createAssignmentLine(name, target) };
  return {
    steps: [createStep('solveSubstitute', equation, { parameters })],
    cases: [{ equation, substitution: { name, target } }],
  };
}

function countOccurrences(expression: Expression, variable: string): number {
  if (expression.kind === 'symbol') return Number(expression.name === variable);
  return getChildren(expression).reduce((count, child) => count + countOccurrences(child, variable), 0);
}

/** Lists each part of `expression`, and for each base the greatest power of which all its powers are integer powers. */
function listTargets(expression: Expression, variable: string): Expression[] {
  const parts = listSubexpressions(expression).filter((node) => containsVariable(node, variable));
  const powers = parts.filter((node) => node.kind === 'power');
  const commonPowers = listDistinct(powers.map(({ base }) => base)).flatMap((base) => {
    const exponents = powers.filter((power) => areIdentical(power.base, base)).map(({ exponent }) => exponent);
    const units = containsVariable(base, variable)
      ? [findCommonUnit(exponents), findCommonUnit([...exponents, ONE])]
      : [findCommonUnit(exponents.map((exponent) => splitConstantTerm(exponent, variable).dependent))];
    return units.filter((unit) => unit !== null).map((unit) => raiseToPower(base, unit));
  });
  return listDistinct([...commonPowers, ...parts.slice(1)]).filter(
    (target) =>
      target.kind !== 'product' && splitRationalPower(target).exponent.gt(0) && readLinear(target, variable) === null,
  );
}

/**
 * Substitutes a new unknown for a part that holds every occurrence of the variable, such as `x^2`, `e^x` or `sin(x)`.
 */
export function substituteRepeatedPart(problem: EquationProblem): Reduction | null {
  const { variable, difference } = problem;
  if (countOccurrences(difference, variable) < 2) return null;
  const isMonomial = (term: Expression) => {
    const { base, exponent } = splitRationalPower(splitConstantFactor(term, variable).dependent);
    return base.kind === 'symbol' && exponent.d === 1n;
  };
  // A polynomial without a constant term is factored first.
  if (getTerms(difference).every(isMonomial)) return null;

  const rewritten = mapSides(problem.equation, (side) => writeWithSmallestBases(side, variable));
  const name = chooseSubstitutionName(problem);
  const isolatedPart = splitConstantFactor(splitConstantTerm(difference, variable).dependent, variable).dependent;
  const substitutions = listTargets(subtractSides(rewritten), variable)
    .filter((target) => !areIdentical(target, isolatedPart))
    .map((target) => ({
      target,
      equation: mapSides(rewritten, (side) =>
        replaceSubexpression(side, { target, value: createSymbol(name) }, variable),
      ),
    }))
    .filter(({ equation }) => !containsVariable(equation, variable))
    .sort((left, right) => countNodes(left.equation) - countNodes(right.equation));
  if (substitutions.length === 0) return null;
  const { steps } = appendRewrite(startDerivation(problem.equation), 'solveCommonBase', rewritten);
  return prependSteps(steps, reduceBySubstitution(name, substitutions[0].target, substitutions[0].equation));
}
