import { router } from 'expo-router';

import { useCopyText } from '@/components/hooks/use-copy-text';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { Sheet } from '@/components/modal/Sheet';
import { useOpenResultDetail } from '@/components/navigation/use-open-result-detail';
import { Panel } from '@/components/primitives/Panel';
import type { StoredValue } from '@/engine/protocol';
import { formatTimeOrDay } from '@/lib/formatting/dates';
import { getEntryValue } from '@/lib/history/entry';
import type { HistoryEntry } from '@/lib/storage/history-format';
import { useCalculatorStore, useHistoryStore } from '@/stores/hooks';

import { formatEntrySpeech, getResultText } from './entry-display';
import { EntrySummary } from './EntrySummary';

interface EntrySheetProps {
  entry: HistoryEntry;
  onClose: () => void;
}

export function EntrySheet({ entry, onClose }: EntrySheetProps) {
  const copyText = useCopyText();
  const togglePin = useHistoryStore((state) => state.togglePin);
  const deleteEntry = useHistoryStore((state) => state.deleteEntry);
  const insertValue = useCalculatorStore((state) => state.insertValue);
  const openResultDetail = useOpenResultDetail();
  const value = getEntryValue(entry);

  function runAction(action: () => unknown) {
    onClose();
    action();
  }

  function showDetails() {
    openResultDetail({ input: entry.input, angleMode: entry.angleMode, definitions: entry.definitions ?? [] });
  }

  function insertResult(storedValue: StoredValue) {
    insertValue(storedValue);
    router.dismissTo('/');
  }

  return (
    <Sheet title="Calculation" onClose={onClose}>
      <Panel accessible accessibilityLabel={formatEntrySpeech(entry)}>
        <EntrySummary entry={entry} timeLabel={formatTimeOrDay(entry.createdAt)} />
      </Panel>
      <ListGroup>
        <ListRow
          icon={entry.pinned ? 'bookmark' : 'bookmark-outline'}
          title={entry.pinned ? 'Unpin' : 'Pin'}
          caption={entry.pinned ? 'Goes back among the others' : 'Stays when you clear history'}
          onPress={() => runAction(() => togglePin(entry.id))}
        />
        {entry.definitions !== null && (
          <ListRow
            icon="footsteps-outline"
            title="Show details and steps"
            caption={entry.isAbbreviated && 'Works out the full result again'}
            onPress={() => runAction(showDetails)}
          />
        )}
        {value !== null && (
          <ListRow
            icon="return-down-back-outline"
            title="Insert result"
            onPress={() => runAction(() => insertResult(value))}
          />
        )}
        {!entry.isAbbreviated && (
          <ListRow
            icon="copy-outline"
            title="Copy result"
            onPress={() => runAction(() => copyText(getResultText(entry)))}
          />
        )}
        <ListRow
          isDestructive
          icon="trash-outline"
          title="Delete"
          onPress={() => runAction(() => deleteEntry(entry.id))}
        />
      </ListGroup>
    </Sheet>
  );
}
