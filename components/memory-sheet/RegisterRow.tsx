import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { useLayoutSize } from '@/components/hooks/use-layout-size';
import { IconTile } from '@/components/list/IconTile';
import { describeValue, ValueView } from '@/components/math/ValueView';
import { AppText, ControlText } from '@/components/primitives/AppText';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import type { StoredValue } from '@/engine/protocol';

interface RegisterRowProps {
  name: string;
  value: StoredValue | null;
  onRecall: (value: StoredValue) => void;
  /** Undefined when there is nothing to store. */
  onSet: (() => void) | undefined;
  onClear: () => void;
}

export function RegisterRow({ name, value, onRecall, onSet, onClear }: RegisterRowProps) {
  const styles = useThemedStyles(buildStyles);
  const [valueBox, measureValueBox] = useLayoutSize({ width: 100, height: 0 });
  const { fontScale } = useWindowDimensions();
  const nameLabel = (
    <ControlText variant="labelMedium" color="tintForeground">
      {name}
    </ControlText>
  );
  return (
    <View style={styles.row}>
      <View
        accessible
        accessibilityLabel={`${name}: ${value ? describeValue(value.text) : 'empty'}`}
        style={styles.summary}
      >
        <IconTile icon={nameLabel} />
        <View onLayout={measureValueBox} style={styles.value}>
          {value ? (
            <ValueView text={value.text} size={19} maxWidth={valueBox.width} maxHeight={30 * fontScale} />
          ) : (
            <AppText variant="bodySmall" color="foregroundTertiary">
              Empty
            </AppText>
          )}
        </View>
      </View>
      {value && <RowButton label="Recall" registerName={name} onPress={() => onRecall(value)} />}
      <RowButton label="Set" registerName={name} onPress={onSet} />
      <View style={styles.clearButton}>
        {value && (
          <IconButton
            icon="close-circle-outline"
            variant="plain"
            accessibilityLabel={`Clear ${name}`}
            onPress={onClear}
          />
        )}
      </View>
    </View>
  );
}

interface RowButtonProps {
  label: string;
  registerName: string;
  onPress: (() => void) | undefined;
}

function RowButton({ label, registerName, onPress }: RowButtonProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <Touchable
      accessibilityLabel={`${label} ${registerName}`}
      disabled={!onPress}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.buttonSurface}>
        <ControlText variant="labelMedium" color="tintForeground">
          {label}
        </ControlText>
      </View>
    </Touchable>
  );
}

function buildStyles({ color, radius, size, spacing }: Theme) {
  return StyleSheet.create({
    row: { minHeight: 51, flexDirection: 'row', alignItems: 'center', gap: spacing.tiny, paddingLeft: spacing.medium },
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
    value: { flex: 1 },
    button: { minWidth: size.touchTarget, height: size.touchTarget, justifyContent: 'center' },
    buttonSurface: {
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.medium,
      borderRadius: radius.round,
      backgroundColor: color.tintContainer,
    },
    clearButton: { width: size.touchTarget },
  });
}
