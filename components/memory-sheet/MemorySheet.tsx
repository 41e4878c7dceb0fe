import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ListGroup } from '@/components/list/ListGroup';
import { describeValue, ValueView } from '@/components/math/ValueView';
import { Sheet } from '@/components/modal/Sheet';
import { AppText } from '@/components/primitives/AppText';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import type { StoredValue } from '@/engine/protocol';
import { useServices } from '@/lib/services';
import { MEMORY_SLOTS } from '@/lib/storage/memory-format';
import { useMemoryStore, useToastStore } from '@/stores/hooks';
import type { MemoryRegister } from '@/stores/memory-store';

import { RegisterRow } from './RegisterRow';

interface MemorySheetProps {
  /** What Set stores. Null disables Set. */
  value: StoredValue | null;
  /** Called after `onClose`. */
  onRecall: (value: StoredValue) => void;
  onClose: () => void;
}

export function MemorySheet({ value, onRecall, onClose }: MemorySheetProps) {
  const { memory, setRegister, clearRegister } = useMemoryStore((state) => state);
  const showToast = useToastStore((state) => state.showToast);
  const { haptics } = useServices();

  function recallValue(registerValue: StoredValue) {
    onClose();
    onRecall(registerValue);
  }

  function storeValue(register: MemoryRegister, name: string, newValue: StoredValue) {
    const isStored = setRegister(register, newValue);
    haptics.playEffect(isStored ? 'success' : 'error');
    if (isStored) showToast({ tone: 'success', title: `Saved to ${name}` });
  }

  function renderRow(register: MemoryRegister, name: string, registerValue: StoredValue | null) {
    return (
      <RegisterRow
        key={register}
        name={name}
        value={registerValue}
        onRecall={recallValue}
        onSet={value === null ? undefined : () => storeValue(register, name, value)}
        onClear={() => clearRegister(register)}
      />
    );
  }

  return (
    <Sheet
      title="Memory"
      subtitle={value === null ? 'Calculate a value to store it here.' : <StoredValueHint value={value} />}
      onClose={onClose}
    >
      <ListGroup>{renderRow('main', 'M', memory.main)}</ListGroup>
      <ListGroup>{MEMORY_SLOTS.map((slot) => renderRow(slot, `M${slot}`, memory.slots[slot]))}</ListGroup>
    </Sheet>
  );
}

function StoredValueHint({ value }: { value: StoredValue }) {
  const styles = useThemedStyles(buildStyles);
  const { fontScale } = useWindowDimensions();
  const hint = 'Set stores the current result,';
  return (
    <View accessible accessibilityLabel={`${hint} ${describeValue(value.text)}`} style={styles.hint}>
      <AppText variant="bodySmall" color="foregroundTertiary">
        {hint}
      </AppText>
      <ValueView
        text={value.text}
        size={14}
        maxWidth={90 * fontScale}
        maxHeight={18 * fontScale}
        color="foregroundSecondary"
      />
    </View>
  );
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    hint: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.tiny },
  });
}
