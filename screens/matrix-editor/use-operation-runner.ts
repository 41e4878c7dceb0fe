import { useEffect, useRef, useState } from 'react';

import { useOpenResultDetail } from '@/components/navigation/use-open-result-detail';
import { MAX_INPUT_LENGTH } from '@/engine/builtins/limits';
import { COMMIT_BUDGET_MS } from '@/lib/engine/budgets';
import { useServices } from '@/lib/services';
import { readEvaluationContext } from '@/stores/calculator/evaluation-context';
import { useStoresContext } from '@/stores/StoresProvider';

import type { MatrixDraft } from './matrix-draft';
import type { MatrixStore } from './matrix-store';
import type { MatrixOperation, Operands } from './operations';
import { useMatrixDefinition } from './use-matrix-definition';

const SINGULAR_MESSAGE = 'Matrix is singular';

/** Runs one operation at a time. A success goes to history and Result Detail; a failure becomes the draft's error. */
export function useOperationRunner(store: MatrixStore, savedMatrices: readonly MatrixDraft[]) {
  const { engine } = useServices();
  const { stores } = useStoresContext();
  const openResultDetail = useOpenResultDetail();
  const { candidate, isSaved, checkDraft, reportError } = useMatrixDefinition(store, savedMatrices);
  const [runningOperation, setRunningOperation] = useState<MatrixOperation | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  // A result for cells that have changed since, or for a closed screen, must not open.
  useEffect(() => () => abortControllerRef.current?.abort(), [candidate.name, candidate.body]);

  /** An unsaved matrix is written out where it fits, so that its history entry can be run again. */
  function createRequest(operation: MatrixOperation, operands: Omit<Operands, 'matrix'>) {
    const context = readEvaluationContext(stores);
    const namedInput = operation.formatInput({ ...operands, matrix: candidate.name });
    if (isSaved) return { ...context, input: namedInput };
    const literalInput = operation.formatInput({ ...operands, matrix: candidate.body });
    if (literalInput.length <= MAX_INPUT_LENGTH) return { ...context, input: literalInput };
    const definitions = [...context.definitions.filter(({ name }) => name !== candidate.name), candidate];
    return { ...context, input: namedInput, definitions };
  }

  async function runOperation(operation: MatrixOperation, operands: Omit<Operands, 'matrix'>) {
    abortControllerRef.current?.abort();
    store.getState().setError(null);
    if (!checkDraft()) return;

    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    setRunningOperation(operation);
    const { input, ...context } = createRequest(operation, operands);
    const result = await engine.evaluate(input, { ...context, budgetMs: COMMIT_BUDGET_MS }, abortController.signal);
    if (abortControllerRef.current === abortController) setRunningOperation(null);
    if (abortController.signal.aborted) return;

    if (result.errorMessage !== null) {
      const message =
        result.errorMessage === SINGULAR_MESSAGE
          ? `Its determinant is 0, so ${candidate.name} has no inverse.`
          : undefined;
      return reportError({ title: result.errorMessage, message, operationLabel: operation.label });
    }
    const calculation = { ...context, input, result };
    stores.history.getState().addEntry(calculation);
    openResultDetail(calculation);
  }

  return { runningOperation, runOperation };
}
