import Fraction from 'fraction.js';

import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { startDerivation } from '@/engine/algebra/steps/derivation';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { listPairs } from '@/engine/expression/arrays';
import { createEquation, createNumber } from '@/engine/expression/create';
import { equalsNumber, getTerms } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import { countNodes } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';

import { mapSides, multiplySides, subtractSides } from '../relations';
import { appendRewrite } from '../steps';

import { readAugmentedRow } from './linear-system';
import { listContainedUnknowns } from './system-steps';
import type { SystemProblem, SystemReduction } from './types';

/**
 * Lists the pairs of smallest integers by which two sums are multiplied to give one of their terms equal coefficients.
 */
function listMultipliers(first: Expression, second: Expression, unknowns: readonly string[]): [Fraction, Fraction][] {
  const multipliers = getTerms(first)
    .filter((term) => listContainedUnknowns(term, unknowns).length > 0)
    .flatMap((firstTerm) => getTerms(second).map((secondTerm) => divideExpressions(secondTerm, firstTerm)))
    .filter((ratio) => ratio.kind === 'number')
    .map(({ value }): [Fraction, Fraction] => [new Fraction(value.n), new Fraction(value.s * value.d)]);
  return multipliers.sort((left, right) => left[0].mul(left[1]).abs().compare(right[0].mul(right[1]).abs()));
}

function combineEquations(
  first: RelationNode,
  second: RelationNode,
  multipliers: readonly [Fraction, Fraction],
): Derivation<RelationNode> {
  const equations = [first, second];
  const factors = multipliers.map((multiplier) => createNumber(multiplier.abs()));
  const scaled = equations.map((equation, index) =>
    multiplySides(mapSides(equation, expandExpression), factors[index]),
  );
  const scalingSteps = equations.flatMap((equation, index) => {
    const ruleId = equalsNumber(factors[index], 1) ? 'solveExpand' : 'solveScaleEquation';
    return appendRewrite(startDerivation(equation), ruleId, scaled[index], { equation, value: factors[index] }).steps;
  });
  const isAdded = multipliers[1].lt(0);
  const combine = isAdded ? addExpressions : subtractExpressions;
  const result = createEquation(combine(scaled[0].left, scaled[1].left), combine(scaled[0].right, scaled[1].right));
  return {
    result,
    steps: [...scalingSteps, createStep(isAdded ? 'solveAddEquations' : 'solveSubtractEquations', result)],
  };
}

/** The elimination method: adds multiples of two equations so that an unknown, or every non-linear term, cancels. */
export function eliminateByAddition({ equations, unknowns }: SystemProblem): SystemReduction | null {
  const isLinear = (equation: RelationNode) => readAugmentedRow(equation, unknowns) !== null;
  const measureComplexity = (equation: RelationNode) => (isLinear(equation) ? 0 : countNodes(equation));
  return findFirstResult(listPairs(equations), ([first, second]) => {
    const differences = [first, second].map((equation) => expandExpression(subtractSides(equation)));
    const unknownCount = Math.min(
      ...differences.map((difference) => listContainedUnknowns(difference, unknowns).length),
    );
    return findFirstResult(listMultipliers(differences[0], differences[1], unknowns), (multipliers) => {
      const { result, steps } = combineEquations(first, second, multipliers);
      const isSimpler =
        listContainedUnknowns(subtractSides(result), unknowns).length < unknownCount ||
        (isLinear(result) && !isLinear(first) && !isLinear(second));
      if (!isSimpler) return null;
      const replacedEquation = measureComplexity(first) > measureComplexity(second) ? first : second;
      const otherEquations = equations.filter((equation) => equation !== replacedEquation);
      return { steps, branches: [{ equations: [result, ...otherEquations], steps: [] }] };
    });
  });
}
