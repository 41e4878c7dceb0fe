import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EQUALS_SIGN_KEY, SYMBOL_KEYS, TIMES_KEY } from '@/constants/keypad/fixed-rows';

import { KeyList } from './KeyList';
import { KeyRow } from './KeyRow';

interface SymbolRowProps {
  onInsert: (text: string) => void;
  /** Ends the row with × instead of =, for a field that takes no equation. */
  omitsEquation?: boolean;
  /** A key that goes before the symbols. */
  leadingKey?: ReactNode;
}

/** The math symbols above the system keyboard. */
export function SymbolRow({ onInsert, omitsEquation = false, leadingKey }: SymbolRowProps) {
  return (
    <View>
      <KeyRow>
        {leadingKey}
        <KeyList
          keys={[...SYMBOL_KEYS, omitsEquation ? TIMES_KEY : EQUALS_SIGN_KEY]}
          onAction={(action) => action.type === 'insert' && onInsert(action.text)}
        />
      </KeyRow>
    </View>
  );
}
