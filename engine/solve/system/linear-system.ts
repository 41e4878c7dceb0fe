import { getPolynomialCoefficients } from '@/engine/algebra/polynomial/coefficients';
import { createStep } from '@/engine/derivation/create';
import { createList, createRelation, createSymbol, ZERO } from '@/engine/expression/create';
import {
  addExpressions,
  multiplyExpressions,
  negateExpression,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { isZeroCell } from '@/engine/matrix/cells';
import { deriveReducedEchelonForm } from '@/engine/matrix/row-reduction';
import { formatAugmentedMatrix } from '@/engine/matrix/row-steps';

import { listAssumptions } from '../assumptions';
import { listAssumptionNotes } from '../notes';
import { subtractSides } from '../relations';
import { simplifyValue } from '../simplify-value';

import { listContainedUnknowns, listSolutionsAsLine } from './system-steps';
import type { SystemCandidates, SystemProblem } from './types';

/** Returns the coefficients of `unknowns` followed by the right side, or null when `equation` is not linear in them. */
export function readAugmentedRow(equation: RelationNode, unknowns: readonly string[]): Expression[] | null {
  const row: Expression[] = [];
  let remainder = subtractSides(equation);
  for (const unknown of unknowns) {
    const coefficients = getPolynomialCoefficients(remainder, unknown);
    if (coefficients === null || coefficients.length > 2) return null;
    row.push(coefficients.at(1) ?? ZERO);
    remainder = coefficients[0];
  }
  return listContainedUnknowns(createList(row), unknowns).length > 0 ? null : [...row, negateExpression(remainder)];
}

/** A textbook solves two independent numeric equations by substitution or elimination, without a matrix. */
function isSolvedWithoutMatrix(rows: readonly Expression[][]): boolean {
  if (rows.length !== 2 || rows[0].length !== 3 || !rows.flat().every((cell) => cell.kind === 'number')) return false;
  const [first, second] = rows;
  return [1, 2].some(
    (index) =>
      !areIdentical(multiplyExpressions(first[0], second[index]), multiplyExpressions(first[index], second[0])),
  );
}

/** Solves a linear system by Gauss-Jordan elimination. The unknowns without a pivot, which are the last, stay free. */
export function solveByRowReduction({ equations, unknowns }: SystemProblem): SystemCandidates | null {
  const rows = equations.map((equation) => readAugmentedRow(equation, unknowns)).filter((row) => row !== null);
  if (rows.length < equations.length || isSolvedWithoutMatrix(rows)) return null;
  const coefficientColumnCount = unknowns.length;
  const {
    result: { matrix, pivots },
    steps: reductionSteps,
  } = deriveReducedEchelonForm(rows, coefficientColumnCount);
  const steps = [
    createStep('solveAugmentedMatrix', [formatAugmentedMatrix({ matrix: rows, coefficientColumnCount })]),
    ...reductionSteps,
  ];
  const assumptions = listAssumptions(simplifyValue(multiplyExpressions(...pivots.map(({ value }) => value))), '≠');

  const contradiction = matrix
    .slice(pivots.length)
    .map((row) => row[coefficientColumnCount])
    .find((cell) => !isZeroCell(cell));
  if (contradiction !== undefined) {
    const notes = listAssumptionNotes([...assumptions, ...listAssumptions(contradiction, '≠')]);
    return {
      result: [],
      steps: [...steps, createStep('solveInconsistentRow', createRelation(ZERO, '≠', contradiction))],
      notes,
      isComplete: true,
    };
  }
  const entries = pivots.map(({ columnIndex }, rowIndex) => {
    const row = matrix[rowIndex];
    const freeTerms = unknowns.map((name, index) =>
      index === columnIndex ? ZERO : multiplyExpressions(simplifyValue(row[index]), createSymbol(name)),
    );
    const constant = simplifyValue(row[coefficientColumnCount]);
    return [
      unknowns[columnIndex],
      pivots.length === unknowns.length ? constant : subtractExpressions(constant, addExpressions(...freeTerms)),
    ] as const;
  });
  const result = [{ assignment: new Map(entries), assumptions }];
  const ruleId = pivots.length === unknowns.length ? 'solveReadSolution' : 'solveReadDependentSolution';
  return {
    result,
    steps: entries.length === 0 ? steps : [...steps, createStep(ruleId, listSolutionsAsLine(result))],
    isComplete: true,
  };
}
