import { useEffect, useState } from 'react';

import type { EvalResult } from '@/engine/protocol';
import { COMMIT_BUDGET_MS } from '@/lib/engine/budgets';
import { useServices } from '@/lib/services';
import { useSettingsStore } from '@/stores/hooks';
import type { DetailCalculation } from '@/stores/result-detail-store';

/**
 * Evaluates `calculation` with its other forms and follow-ups. Until that succeeds, returns the result that is already
 * known, or null when there is none.
 */
export function useDetailedResult(calculation: DetailCalculation): { result: EvalResult | null; hasDetails: boolean } {
  const { engine } = useServices();
  const precision = useSettingsStore((state) => state.settings.precision);
  const [evaluation, setEvaluation] = useState<{ calculation: DetailCalculation; result: EvalResult } | null>(null);

  useEffect(() => {
    const { input, angleMode, definitions } = calculation;
    const options = { angleMode, definitions, precision, budgetMs: COMMIT_BUDGET_MS, includeDetails: true };
    const controller = new AbortController();
    void engine.evaluate(input, options, controller.signal).then((result) => {
      if (!controller.signal.aborted) setEvaluation({ calculation, result });
    });
    return () => controller.abort();
  }, [engine, calculation, precision]);

  const detailedResult = evaluation?.calculation === calculation ? evaluation.result : null;
  const hasDetails = detailedResult?.status === 'ok';
  return { result: hasDetails ? detailedResult : (calculation.result ?? detailedResult), hasDetails };
}
