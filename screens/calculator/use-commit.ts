import { useCallback } from 'react';

import { useTransientFlag } from '@/components/hooks/use-transient-flag';
import { useServices } from '@/lib/services';
import type { CommitOutcome } from '@/stores/calculator/calculator-state';
import { useStoresContext } from '@/stores/StoresProvider';

/** Returns the two actions that commit the input, with their feedback. `isSaved` is true for a moment after each. */
export function useCommit() {
  const { calculator } = useStoresContext().stores;
  const { haptics } = useServices();
  const [isSaved, showSaved] = useTransientFlag();

  const reportOutcome = useCallback(
    (outcome: CommitOutcome) => {
      if (outcome === 'pending') return;
      haptics.playEffect(outcome === 'saved' ? 'success' : 'error');
      if (outcome === 'saved') showSaved();
    },
    [haptics, showSaved],
  );
  const commitInput = useCallback(
    () => void calculator.getState().commitInput().then(reportOutcome),
    [calculator, reportOutcome],
  );

  return { isSaved, commitInput, confirmOverwrite: () => reportOutcome(calculator.getState().confirmOverwrite()) };
}
