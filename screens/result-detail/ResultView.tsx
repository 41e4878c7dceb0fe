import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { useCopyText } from '@/components/hooks/use-copy-text';
import { MemorySheet } from '@/components/memory-sheet/MemorySheet';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { StepList } from '@/components/step-list/StepList';
import type { EvalResult, ResultAction } from '@/engine/protocol';
import { useSettingsStore } from '@/stores/hooks';
import type { DetailCalculation } from '@/stores/result-detail-store';

import { ActionsSheet } from './ActionsSheet';
import { FollowUpChips } from './FollowUpChips';
import { FormList } from './FormList';
import { NoteList } from './NoteList';
import { listResultForms } from './result-forms';
import { ResultCard } from './ResultCard';
import { SolutionList } from './SolutionList';
import { useResultInsertion } from './use-result-insertion';

interface ResultViewProps {
  calculation: DetailCalculation;
  result: EvalResult;
  hasDetails: boolean;
  onAction: (action: ResultAction) => void;
}

/** Result Detail for a successful result. */
export function ResultView({ calculation, result, hasDetails, onAction }: ResultViewProps) {
  const settings = useSettingsStore((state) => state.settings);
  const { replacesInput, insertAtCursor, insertResult } = useResultInsertion(calculation);
  const copyText = useCopyText();
  const [openSheet, setOpenSheet] = useState<'actions' | 'memory' | null>(null);
  const [leadingForm, ...otherForms] = listResultForms(result, settings, hasDetails);
  const { storedValue } = result;

  const footer = (
    <>
      <Button
        isStretched
        variant="tinted"
        icon="copy-outline"
        label="Copy"
        onPress={() => copyText(leadingForm.copyText)}
      />
      {storedValue !== null && (
        <>
          <Button
            isStretched
            variant="tinted"
            icon="download-outline"
            label="Store"
            onPress={() => setOpenSheet('actions')}
          />
          <Button
            isStretched
            icon="return-down-back-outline"
            label="Insert"
            onPress={() => insertResult(storedValue)}
          />
        </>
      )}
    </>
  );

  return (
    <ScreenFrame
      title="Result"
      hasBackdrop={false}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          accessibilityLabel="More actions"
          onPress={() => setOpenSheet('actions')}
        />
      }
      footer={footer}
    >
      <ScreenScrollView>
        <ResultCard calculation={calculation} output={{ result, form: leadingForm }} />
        {result.notes.length > 0 && <NoteList notes={result.notes} onAction={onAction} />}
        {/* Each solution's row has both its exact and its decimal form. */}
        {result.solutions.length > 0 ? (
          <SolutionList result={result} />
        ) : (
          otherForms.length > 0 && <FormList forms={otherForms} />
        )}
        {result.followUps.length > 0 && <FollowUpChips actions={result.followUps} onAction={onAction} />}
        {settings.showSteps && <StepList result={result} />}
      </ScreenScrollView>
      {openSheet === 'actions' && (
        <ActionsSheet
          calculation={calculation}
          result={result}
          replacesInput={replacesInput}
          onInsert={insertResult}
          onOpenMemory={() => setOpenSheet('memory')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'memory' && (
        <MemorySheet value={storedValue} onRecall={insertAtCursor} onClose={() => setOpenSheet(null)} />
      )}
    </ScreenFrame>
  );
}
