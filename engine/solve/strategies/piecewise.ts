import { isNumericConstant } from '@/engine/algebra/expression-kinds';
import { findLinearZero } from '@/engine/algebra/polynomial/coefficients';
import { createStep } from '@/engine/derivation/create';
import { NEGATIVE_ONE, ONE, ZERO } from '@/engine/expression/create';
import { containsKind, isCallTo } from '@/engine/expression/inspect';
import { negateExpression, normalizeExpression } from '@/engine/expression/normal-form';
import { replaceOutermost, replaceVariable } from '@/engine/expression/substitute';
import { areIdentical, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { decideSign } from '../decisions';
import { convertIntervalToCondition } from '../inequality/convert-intervals';
import { chooseTestPoint, listGaps, REAL_LINE } from '../inequality/intervals';
import { sortDistinctReals } from '../ordering';
import { joinCaseEquations, reduceToCases, reduceToValues } from '../reductions';
import { mapSides } from '../relations';
import type { EquationProblem, Reduction } from '../types';

/** Lists the expressions of which the piecewise function `node` equals one at every point. */
function listBranches(node: Expression): readonly Expression[] {
  if (isCallTo(node, 'abs')) return [node.args[0], negateExpression(node.args[0])];
  if (isCallTo(node, 'sign')) return [ONE, ZERO, NEGATIVE_ONE];
  return isCallTo(node, 'min', 'max') ? node.args : [];
}

function replaceCalls(
  equation: RelationNode,
  calls: readonly Expression[],
  branches: readonly Expression[],
): RelationNode {
  const findBranch = (node: Expression) => branches[calls.findIndex((call) => areIdentical(call, node))] ?? null;
  return mapSides(equation, (side) => normalizeExpression(replaceOutermost(side, findBranch)));
}

/** Removes several absolute values of linear expressions at once, on each interval between their zeros. */
function splitAtZeros(calls: readonly Expression[], { equation, variable }: EquationProblem): Reduction | null {
  const operands = calls.flatMap((call) => (isCallTo(call, 'abs') ? call.args : []));
  const zeros = operands.flatMap((operand) => findLinearZero(operand, variable) ?? []).filter(isNumericConstant);
  if (zeros.length < calls.length) return null;
  const pieces = listGaps(sortDistinctReals(zeros), REAL_LINE).map((gap) => {
    const point = chooseTestPoint(gap);
    const branches = operands.map((operand) =>
      decideSign(replaceVariable(operand, variable, point)) === 1 ? operand : negateExpression(operand),
    );
    const interval = { ...gap, includesLowerBound: true, includesUpperBound: false };
    return {
      condition: convertIntervalToCondition(variable, interval),
      equation: replaceCalls(equation, calls, branches),
    };
  });
  const substeps = pieces.map((piece) =>
    createStep('solveOnInterval', piece.equation, { parameters: { condition: piece.condition } }),
  );
  return { steps: [createStep('solveAbsoluteValueIntervals', joinCaseEquations(pieces), { substeps })], cases: pieces };
}

function splitOneCall(call: Expression, { equation }: EquationProblem): Reduction {
  const equations = listBranches(call).map((branch) => replaceCalls(equation, [call], [branch]));
  return reduceToCases(isCallTo(call, 'abs') ? 'solveAbsoluteValueCases' : 'solvePiecewiseCases', equations, { call });
}

/** Splits an equation with `abs`, `sign`, `min` or `max` into one equation for each branch. */
export function splitPiecewiseFunction(problem: EquationProblem): Reduction | null {
  const { left, right } = problem.equation;
  if (isCallTo(left, 'abs') && isCallTo(right, 'abs'))
    return reduceToValues('solveEqualAbsoluteValues', left.args[0], listBranches(right));
  const calls = listSubexpressions(problem.equation).filter(
    (node) => containsVariable(node, problem.variable) && listBranches(node).length > 0,
  );
  if (calls.length === 0) return null;
  const reduction = (calls.length > 1 ? splitAtZeros(calls, problem) : null) ?? splitOneCall(calls[0], problem);
  return { ...reduction, cases: reduction.cases.filter(({ equation }) => !containsKind(equation, 'undefined')) };
}
