import { View } from 'react-native';

import type { KeyFace } from '@/constants/keypad/keys';

import { DefinitionChips } from './DefinitionChips';
import { Key } from './Key';
import { useKeyMetrics } from './key-metrics';
import type { KeypadTarget } from './keypad-target';
import { KeyRow } from './KeyRow';
import { SymbolRow } from './SymbolRow';

const KEYPAD_KEY: KeyFace = { label: 'Keypad', icon: 'keypad', variant: 'link' };

interface KeyboardAccessoryProps {
  target: KeypadTarget;
  onShowKeypad: () => void;
}

/** Takes the keypad's position while the system keyboard is open. */
export function KeyboardAccessory({ target, onShowKeypad }: KeyboardAccessoryProps) {
  const { gap } = useKeyMetrics();
  return (
    <View style={{ marginHorizontal: -gap / 2 }}>
      <KeyRow>
        <DefinitionChips target={target} />
      </KeyRow>
      <SymbolRow
        leadingKey={<Key face={KEYPAD_KEY} onPress={onShowKeypad} />}
        onInsert={(text) => target.getState().runCommand({ type: 'paste', text })}
      />
    </View>
  );
}
