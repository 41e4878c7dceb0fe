import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SYMBOL_KEYS } from '@/constants/keypad/fixed-rows';

import { KeyList, KeyRow } from './KeyRow';

interface SymbolRowProps {
  onInsert: (text: string) => void;
  /** A key that goes before the symbols. */
  leadingKey?: ReactNode;
}

/** The math symbols above the system keyboard. */
export function SymbolRow({ onInsert, leadingKey }: SymbolRowProps) {
  return (
    <View>
      <KeyRow>
        {leadingKey}
        <KeyList keys={SYMBOL_KEYS} onAction={(action) => action.type === 'insert' && onInsert(action.text)} />
      </KeyRow>
    </View>
  );
}
