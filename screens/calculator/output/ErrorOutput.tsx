import { DisplayButton } from '@/components/DisplayButton';
import type { EvalResult } from '@/engine/protocol';
import { COMMIT_BUDGET_MS } from '@/lib/engine/budgets';
import { useCalculatorStore } from '@/stores/hooks';

import { Notice } from './Notice';
import { ScrollingLine } from './ScrollingLine';

const LIVE_TIMEOUT_HINT = `Or press = to give it up to ${COMMIT_BUDGET_MS / 1000} seconds.`;

interface ErrorOutputProps {
  result: EvalResult;
  isLive: boolean;
}

/** An error or a timeout, and the corrections that the engine offers with it. */
export function ErrorOutput({ result, isLive }: ErrorOutputProps) {
  const { status, errorMessage, errorSpan, followUps } = result;
  const runCommand = useCalculatorStore((state) => state.runCommand);
  const runResultAction = useCalculatorStore((state) => state.runResultAction);
  const noticeProps = { title: errorMessage ?? '', shouldShake: !isLive };

  if (status === 'timeout')
    return <Notice {...noticeProps} tone="timeout" hint={isLive ? LIVE_TIMEOUT_HINT : undefined} />;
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
