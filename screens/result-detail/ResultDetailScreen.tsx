import { Redirect } from 'expo-router';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ErrorBanner } from '@/components/feedback/ErrorBanner';
import { useOpenResultDetail } from '@/components/navigation/use-open-result-detail';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { StepList } from '@/components/step-list/StepList';
import { useTheme } from '@/components/theme/use-theme';
import type { ResultAction } from '@/engine/protocol';
import { useResultDetailStore, useSettingsStore } from '@/stores/hooks';
import type { DetailCalculation } from '@/stores/result-detail-store';

import { ResultCard } from './ResultCard';
import { ResultView } from './ResultView';
import { useDetailedResult } from './use-detailed-result';

export function ResultDetailScreen() {
  const calculation = useResultDetailStore((state) => state.calculation);
  return calculation === null ? <Redirect href="/" /> : <CalculationDetail initialCalculation={calculation} />;
}

function CalculationDetail({ initialCalculation }: { initialCalculation: DetailCalculation }) {
  // A follow-up opens another of these screens, so each keeps the calculation that it was opened with.
  const [calculation, setCalculation] = useState(initialCalculation);
  const { result, hasDetails } = useDetailedResult(calculation);
  const showSteps = useSettingsStore((state) => state.settings.showSteps);
  const patchSettings = useSettingsStore((state) => state.patchSettings);
  const openResultDetail = useOpenResultDetail();
  const { color } = useTheme();
  const request = { originalInput: calculation.input, ...calculation, result: undefined };

  function runAction(action: ResultAction): void {
    if (action.type === 'replaceInput') {
      openResultDetail({ ...request, input: action.input });
    } else {
      patchSettings({ angleMode: action.angleMode });
      setCalculation({ ...request, angleMode: action.angleMode });
    }
  }

  if (result?.status === 'ok')
    return <ResultView calculation={calculation} result={result} hasDetails={hasDetails} onAction={runAction} />;

  return (
    <ScreenFrame title="Result" hasBackdrop={false}>
      <ScreenScrollView>
        <ResultCard calculation={calculation} />
        {result?.errorMessage ? (
          <>
            <ErrorBanner title={result.errorMessage} message="Go back to try something else." />
            {showSteps && result.steps.length > 0 && <StepList result={result} />}
            {result.errorCategory !== 'math' && result.steps.length === 0 && (
              <Button variant="tinted" label="Try again" onPress={() => setCalculation(request)} />
            )}
          </>
        ) : (
          <EmptyView
            icon={<ActivityIndicator color={color.tintForeground} />}
            title="Working…"
            hint="The result and its steps will appear here."
          />
        )}
      </ScreenScrollView>
    </ScreenFrame>
  );
}
