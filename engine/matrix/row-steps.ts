/** The steps that show row operations. */
import { createStep } from '@/engine/derivation/create';
import type { DerivationStep, LinePart } from '@/engine/derivation/types';
import { createList, createProduct, createSum, createSymbol, markChanged } from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';
import { formatLatex, formatMathText } from '@/engine/format/latex';
import { formatText } from '@/engine/format/text';
import type { MathText } from '@/engine/protocol';

import { createMatrixNode, type Matrix } from './matrix';

/** A larger matrix does not fit a phone screen, so its steps show only the operations and the changed rows. */
const MAX_SHOWN_CELL_COUNT = 50;

/** A matrix after a row operation. Its columns from `coefficientColumnCount` on are right of the bar. */
export interface AugmentedMatrix {
  readonly matrix: Matrix;
  readonly coefficientColumnCount: number;
}

/** The row at `rowIndex` gains `multiplier` times the pivot row. */
interface RowAddition {
  readonly rowIndex: number;
  readonly multiplier: Expression;
}

export function isShownInSteps(matrix: Matrix): boolean {
  return matrix.length * matrix[0].length <= MAX_SHOWN_CELL_COUNT;
}

export function formatAugmentedMatrix({ matrix, coefficientColumnCount }: AugmentedMatrix): LinePart {
  const node = createMatrixNode(matrix);
  const rightColumnCount = matrix[0].length - coefficientColumnCount;
  if (rightColumnCount === 0) return node;
  const alignment = `${'c'.repeat(coefficientColumnCount)}|${'c'.repeat(rightColumnCount)}`;
  const rows = matrix.map((row) => `{${row.map(formatLatex).join('}&{')}}`).join('\\\\[3pt]');
  return { text: formatText(node), latex: `\\left[\\begin{array}{${alignment}}${rows}\\end{array}\\right]` };
}

function createRowSymbol(rowIndex: number): Expression {
  return createSymbol(`R${rowIndex + 1}`);
}

function formatRowOperation(rowIndex: number, arrow: MathText, replacement: Expression): MathText {
  const [left, right] = [createRowSymbol(rowIndex), replacement].map(formatMathText);
  return { text: left.text + arrow.text + right.text, latex: left.latex + arrow.latex + right.latex };
}

function formatRowReplacement(rowIndex: number, replacement: Expression): MathText {
  return formatRowOperation(rowIndex, { text: '→', latex: '\\to ' }, replacement);
}

function createLine(operation: MathText, state: AugmentedMatrix, changedRowIndexes: readonly number[]): LinePart[] {
  if (!isShownInSteps(state.matrix)) return [operation];
  const matrix = state.matrix.map((row, index) => (changedRowIndexes.includes(index) ? row.map(markChanged) : row));
  return [operation, 'gives', formatAugmentedMatrix({ ...state, matrix })];
}

export function createSwapStep(state: AugmentedMatrix, firstIndex: number, secondIndex: number): DerivationStep {
  const operation = formatRowOperation(
    firstIndex,
    { text: '↔', latex: '\\leftrightarrow ' },
    createRowSymbol(secondIndex),
  );
  return createStep('swapRows', createLine(operation, state, [firstIndex, secondIndex]), {
    parameters: { firstRow: firstIndex + 1, secondRow: secondIndex + 1 },
  });
}

export function createScalingStep(state: AugmentedMatrix, rowIndex: number, factor: Expression): DerivationStep {
  const operation = formatRowReplacement(rowIndex, createProduct(markChanged(factor), createRowSymbol(rowIndex)));
  return createStep('divideRow', createLine(operation, state, [rowIndex]), { parameters: { row: rowIndex + 1 } });
}

/** Several additions are one step for the column, with a substep for each row. */
export function createEliminationStep(
  state: AugmentedMatrix,
  pivot: { rowIndex: number; columnIndex: number },
  additions: readonly RowAddition[],
): DerivationStep {
  const sourceRow = pivot.rowIndex + 1;
  const sourceSymbol = createRowSymbol(pivot.rowIndex);
  const rowIndexes = additions.map(({ rowIndex }) => rowIndex);
  const operations = additions.map(({ rowIndex, multiplier }) => {
    const addend = equalsNumber(multiplier, 1) ? sourceSymbol : createProduct(markChanged(multiplier), sourceSymbol);
    return formatRowReplacement(rowIndex, createSum(createRowSymbol(rowIndex), addend));
  });
  if (additions.length === 1)
    return createStep('addRowMultiple', createLine(operations[0], state, rowIndexes), {
      parameters: { sourceRow, row: rowIndexes[0] + 1 },
    });
  const stackedOperations = {
    text: operations.map(({ text }) => text).join(', '),
    latex: `\\begin{array}{l}${operations.map(({ latex }) => latex).join('\\\\')}\\end{array}`,
  };
  return createStep('clearColumn', createLine(stackedOperations, state, rowIndexes), {
    parameters: { sourceRow, column: pivot.columnIndex + 1 },
    substeps: rowIndexes.map((rowIndex, index) =>
      createStep('addRowMultiple', [operations[index], 'gives', createList(state.matrix[rowIndex])], {
        parameters: { sourceRow, row: rowIndex + 1 },
      }),
    ),
  });
}
