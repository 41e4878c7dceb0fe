import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import type { ResultAction } from '@/engine/protocol';

interface FollowUpChipsProps {
  actions: ResultAction[];
  onAction: (action: ResultAction) => void;
}

export function FollowUpChips({ actions, onAction }: FollowUpChipsProps) {
  return (
    <ChipRow>
      {actions.map((action) => (
        <Chip key={action.label} label={action.label} icon="arrow-forward" onPress={() => onAction(action)} />
      ))}
    </ChipRow>
  );
}
