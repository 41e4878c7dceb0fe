import { router } from 'expo-router';

import { useWindowClass } from '@/components/hooks/use-window-class';
import { KeypadLayout } from '@/components/keypad/KeypadLayout';
import { useInputMode } from '@/components/keypad/use-input-mode';
import { COMMIT_KEY } from '@/constants/keypad/fixed-rows';
import { useSettingsStore } from '@/stores/hooks';
import { useStoresContext } from '@/stores/StoresProvider';

import { CalculatorBar } from './CalculatorBar';
import { Display } from './Display';
import { LiveSteps } from './LiveSteps';
import { OverwriteConfirmation } from './OverwriteConfirmation';
import { useCommit } from './use-commit';

export function CalculatorScreen() {
  const { calculator } = useStoresContext().stores;
  const showSteps = useSettingsStore((state) => state.settings.showSteps);
  const { isTablet } = useWindowClass();
  const inputMode = useInputMode();
  const { isKeyboardMode } = inputMode;
  const { isSaved, commitInput, confirmOverwrite } = useCommit();
  const hasLiveSteps = isTablet && showSteps && !isKeyboardMode;

  return (
    <KeypadLayout
      renderBar={(edges) => <CalculatorBar edges={edges} />}
      inputMode={inputMode}
      target={calculator}
      submitKey={COMMIT_KEY}
      onSubmit={commitInput}
      onOpenMatrixEditor={openMatrixEditor}
    >
      <Display isKeyboardMode={isKeyboardMode} hasLiveSteps={hasLiveSteps} isSaved={isSaved} onSubmit={commitInput} />
      {hasLiveSteps && <LiveSteps />}
      <OverwriteConfirmation onConfirm={confirmOverwrite} />
    </KeypadLayout>
  );
}

function openMatrixEditor() {
  router.navigate('/matrix');
}
