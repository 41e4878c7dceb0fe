import type { AngleMode, EngineDefinition } from '@/engine/protocol';
import { convertAngleMode } from '@/lib/insertion/angle-mode';

import { createCells, type MatrixDraft } from './matrix-draft';
import { splitMatrixLiteral } from './matrix-literal';

/** Returns the variables whose body is a matrix literal, with cells that are read in `angleMode`. */
export function listSavedMatrices(definitions: readonly EngineDefinition[], angleMode: AngleMode): MatrixDraft[] {
  return definitions
    .filter(({ type, body }) => type === 'variable' && body.trimStart().startsWith('['))
    .flatMap(({ name, body, angleMode: storedMode = angleMode }) => {
      const rows = splitMatrixLiteral(convertAngleMode({ text: body, angleMode: storedMode }, angleMode), definitions);
      if (rows === null) return [];
      const cells = createCells(({ rowIndex, columnIndex }) => rows.at(rowIndex)?.at(columnIndex) ?? '');
      return { name, savedName: name, rowCount: rows.length, columnCount: rows[0].length, cells };
    });
}
