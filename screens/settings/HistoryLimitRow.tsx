import { useState } from 'react';

import { Stepper } from '@/components/controls/Stepper';
import { Confirmation } from '@/components/modal/Confirmation';
import { evictEntries } from '@/lib/history/eviction';
import { useHistoryStore, useSettingsStore } from '@/stores/hooks';

import { SettingRow } from './SettingRow';

const HISTORY_LIMITS = [100, 250, 500, 1000, 2500, 5000];

export function HistoryLimitRow() {
  const { settings, patchSettings } = useSettingsStore((state) => state);
  const { entries, trimEntries } = useHistoryStore((state) => state);
  const [pendingLimit, setPendingLimit] = useState<number | null>(null);

  function countEvictedEntries(limit: number): number {
    return entries.length - evictEntries(entries, limit).length;
  }

  function requestLimit(historyLimit: number) {
    if (historyLimit < settings.historyLimit && countEvictedEntries(historyLimit) > 0) setPendingLimit(historyLimit);
    else patchSettings({ historyLimit });
  }

  function confirmLimit(historyLimit: number) {
    setPendingLimit(null);
    patchSettings({ historyLimit });
    trimEntries(historyLimit);
  }

  return (
    <>
      <SettingRow icon="time-outline" title="History limit" caption="Pinned entries stay">
        <Stepper
          accessibilityLabel="history limit"
          value={settings.historyLimit}
          values={HISTORY_LIMITS}
          onChange={requestLimit}
        />
      </SettingRow>
      {pendingLimit !== null && (
        <Confirmation
          title={`Lower the limit to ${pendingLimit}?`}
          message={describeEviction(countEvictedEntries(pendingLimit))}
          confirmLabel="Lower limit"
          onConfirm={() => confirmLimit(pendingLimit)}
          onCancel={() => setPendingLimit(null)}
        />
      )}
    </>
  );
}

function describeEviction(entryCount: number): string {
  const subject = entryCount === 1 ? 'oldest calculation' : `${entryCount} oldest calculations`;
  return `Your ${subject} will be deleted.\nPinned calculations stay.`;
}
