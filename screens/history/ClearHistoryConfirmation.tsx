import { Confirmation } from '@/components/modal/Confirmation';
import { formatCount } from '@/lib/formatting/pluralize';
import { useHistoryStore } from '@/stores/hooks';

export function ClearHistoryConfirmation({ onClose }: { onClose: () => void }) {
  const entries = useHistoryStore((state) => state.entries);
  const clearUnpinnedEntries = useHistoryStore((state) => state.clearUnpinnedEntries);
  const pinnedCount = entries.filter((entry) => entry.pinned).length;

  function clearHistory() {
    onClose();
    clearUnpinnedEntries();
  }

  return (
    <Confirmation
      title="Clear all history?"
      message={describeClearing(entries.length - pinnedCount, pinnedCount)}
      confirmLabel="Clear all"
      onConfirm={clearHistory}
      onCancel={onClose}
    />
  );
}

function describeClearing(deletedCount: number, pinnedCount: number): string {
  const deletion = `${formatCount(deletedCount, 'calculation')} will be deleted.`;
  if (pinnedCount === 0) return deletion;
  return `${deletion}\nYour ${pinnedCount === 1 ? 'pinned calculation stays' : `${pinnedCount} pinned calculations stay`}.`;
}
