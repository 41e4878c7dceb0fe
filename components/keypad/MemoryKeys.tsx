import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { describeValue, ValueView } from '@/components/math/ValueView';
import { MemorySheet } from '@/components/memory-sheet/MemorySheet';
import { ControlText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { MORE_KEY } from '@/constants/keypad/tabs';
import type { StoredValue } from '@/engine/protocol';
import { MEMORY_SLOTS, type MemorySlot } from '@/lib/storage/memory-format';
import { useMemoryStore } from '@/stores/hooks';

import { Key } from './Key';
import type { KeypadTarget } from './keypad-target';
import { KeyRow } from './KeyRow';
import { useMemoryCommands } from './use-memory-commands';

const FIRST_ROW_SLOT_COUNT = 5;
const KEY_VALUE_BOX = { size: 14, maxWidth: 38, maxHeight: 18 };

/** The two rows of the Memory tab. */
export function MemoryKeys({ target }: { target: KeypadTarget }) {
  const { main, slots } = useMemoryStore((state) => state.memory);
  const commands = useMemoryCommands(target);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renderSlotKey(slot: MemorySlot) {
    const value = slots[slot];
    return (
      <Key
        key={slot}
        face={
          value === null
            ? { label: `Store in M${slot}`, variant: 'empty' }
            : { label: `Recall M${slot}, ${describeValue(value.text)}`, variant: 'template' }
        }
        onPress={() => (value === null ? commands.storeInSlot(slot) : commands.insertValue(value))}
        onLongPress={() => setIsSheetOpen(true)}
        longPressLabel="Manage memory"
      >
        <ControlText variant="keyCaption" color="foregroundTertiary">
          M{slot}
        </ControlText>
        {value === null ? (
          <Icon name="add" size={16} color="foregroundTertiary" />
        ) : (
          <ValueView text={value.text} {...KEY_VALUE_BOX} style={styles.value} />
        )}
      </Key>
    );
  }

  return (
    <>
      <KeyRow>
        <Key
          face={{ label: 'Add to memory', text: 'M+', variant: 'template' }}
          onPress={() => commands.accumulateResult('+')}
        />
        <Key
          face={{ label: 'Subtract from memory', text: 'M−', variant: 'template' }}
          onPress={() => commands.accumulateResult('-')}
        />
        {MEMORY_SLOTS.slice(0, FIRST_ROW_SLOT_COUNT).map(renderSlotKey)}
      </KeyRow>
      <KeyRow>
        <Key face={{ label: 'Clear memory', text: 'MC', variant: 'template' }} onPress={commands.clearMain} />
        <Key face={{ label: 'Recall memory', text: 'MR', variant: 'arithmetic' }} onPress={commands.recallMain}>
          <ValueView text={main.text} {...KEY_VALUE_BOX} size={12} maxHeight={13} color="tintForeground" />
        </Key>
        {MEMORY_SLOTS.slice(FIRST_ROW_SLOT_COUNT).map(renderSlotKey)}
        <Key face={MORE_KEY} onPress={() => setIsSheetOpen(true)} />
      </KeyRow>
      {isSheetOpen && (
        <InputMemorySheet target={target} onRecall={commands.insertValue} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

interface InputMemorySheetProps {
  target: KeypadTarget;
  onRecall: (value: StoredValue) => void;
  onClose: () => void;
}

/** The memory sheet for the result of the input, which is evaluated when the sheet opens. */
function InputMemorySheet({ target, ...sheetProps }: InputMemorySheetProps) {
  const [value, setValue] = useState<StoredValue | null>(null);

  useEffect(() => {
    const { evaluateInput } = target.getState();
    void evaluateInput().then((calculation) => setValue(calculation?.result.storedValue ?? null));
  }, [target]);

  return <MemorySheet value={value} {...sheetProps} />;
}

const styles = StyleSheet.create({
  value: { height: KEY_VALUE_BOX.maxHeight, justifyContent: 'center' },
});
