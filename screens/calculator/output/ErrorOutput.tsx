import { DisplayButton } from '@/components/display/DisplayButton';
import { useOpenResultDetail } from '@/components/navigation/use-open-result-detail';
import { COMMIT_BUDGET_MS } from '@/lib/engine/budgets';
import type { Evaluation } from '@/stores/calculator/live-evaluator';
import { useCalculatorStore, useSettingsStore } from '@/stores/hooks';

import { Notice } from './Notice';
import { ScrollingLine } from './ScrollingLine';

const LIVE_TIMEOUT_HINT = `Or press = to give it up to ${COMMIT_BUDGET_MS / 1000} seconds.`;

/** An error or a timeout, and the corrections that the engine offers with it. */
export function ErrorOutput({ evaluation }: { evaluation: Evaluation }) {
  const { result, isLive } = evaluation;
  const { status, errorMessage, errorSpan, followUps, steps } = result;
  const showSteps = useSettingsStore((state) => state.settings.showSteps);
  const openResultDetail = useOpenResultDetail();
  const runCommand = useCalculatorStore((state) => state.runCommand);
  const runResultAction = useCalculatorStore((state) => state.runResultAction);
  const noticeProps = { title: errorMessage ?? '', shouldShake: !isLive };

  if (status === 'timeout')
    return <Notice {...noticeProps} tone="timeout" hint={isLive ? LIVE_TIMEOUT_HINT : undefined} />;
  if (showSteps && steps.length > 0)
    return (
      <Notice
        {...noticeProps}
        tone="error"
        hint="Tap here for the steps."
        onPress={() => openResultDetail(evaluation)}
      />
    );
  if (followUps.length === 0 && errorSpan !== null) {
    return (
      <Notice
        {...noticeProps}
        tone="error"
        hint="Tap here to move the cursor to it."
        onPress={() => runCommand({ type: 'setCursor', cursor: errorSpan.start })}
      />
    );
  }
  return (
    <>
      <Notice {...noticeProps} tone="error" />
      <ScrollingLine>
        {followUps.map((action) => (
          <DisplayButton key={action.label} label={action.label} onPress={() => runResultAction(action)} />
        ))}
      </ScrollingLine>
    </>
  );
}
