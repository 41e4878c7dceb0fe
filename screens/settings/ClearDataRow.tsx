import { useState } from 'react';

import { ListRow } from '@/components/list/ListRow';
import { Confirmation } from '@/components/modal/Confirmation';
import { useStoresContext } from '@/stores/StoresProvider';

export function ClearDataRow() {
  const { clearAllData } = useStoresContext();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClearing() {
    setIsConfirming(false);
    void clearAllData();
  }

  return (
    <>
      <ListRow
        isDestructive
        icon="trash-outline"
        title="Clear all data"
        caption="History, definitions, memory and settings"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Confirmation
          title="Clear all data?"
          message="Your history, pinned calculations, definitions, matrices and memory will be deleted, and your settings reset. This can't be undone."
          confirmLabel="Clear data"
          onConfirm={confirmClearing}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
