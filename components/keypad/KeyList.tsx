import type { KeyAction, KeyDefinition } from '@/constants/keypad/keys';

import { Key } from './Key';

interface KeyListProps {
  keys: readonly KeyDefinition[];
  onAction: (action: KeyAction) => void;
}

export function KeyList({ keys, onAction }: KeyListProps) {
  return keys.map((key) => (
    <Key key={key.label} face={key} isRepeatable={key.isRepeatable} onPress={() => onAction(key.action)} />
  ));
}
