import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { DiscardConfirmation } from '@/components/modal/DiscardConfirmation';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Describes the changes that would be discarded. */
  message: string;
}

/** While `hasChanges` is true, requires confirmation of any navigation that removes the screen. */
export function UnsavedChangesGuard({ hasChanges, message }: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) return null;
  return (
    <DiscardConfirmation
      message={message}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
