import { StyleSheet, View } from 'react-native';

import { DisplayBadge } from '@/components/display/DisplayBadge';
import { describeValue, ValueView } from '@/components/math/ValueView';
import { ControlText } from '@/components/primitives/AppText';
import { Entrance } from '@/components/primitives/Entrance';
import { Icon } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { ZERO_VALUE } from '@/lib/storage/memory-format';
import { useMemoryStore } from '@/stores/hooks';

const BADGE_HEIGHT = 24;

/** "Saved" and the value of the main memory. They sit on the divider, where they take no width from the result. */
export function OutputStatus({ isSaved }: { isSaved: boolean }) {
  const styles = useThemedStyles(buildStyles);
  const memoryValue = useMemoryStore((state) => state.memory.main);
  return (
    <View style={styles.row}>
      {isSaved && (
        <Entrance>
          <DisplayBadge style={styles.badge}>
            <Icon name="checkmark-circle" size={15} color="displayPrimary" />
            <ControlText variant="labelMedium" color="displayPrimary">
              Saved
            </ControlText>
          </DisplayBadge>
        </Entrance>
      )}
      {memoryValue.text !== ZERO_VALUE.text && (
        <DisplayBadge accessible accessibilityLabel={`Memory: ${describeValue(memoryValue.text)}`} style={styles.badge}>
          <ControlText variant="labelMedium" color="displayPrimary">
            M =
          </ControlText>
          <ValueView text={memoryValue.text} size={15} maxWidth={90} maxHeight={17} color="displayPrimary" />
        </DisplayBadge>
      )}
    </View>
  );
}

function buildStyles({ color, spacing }: Theme) {
  return StyleSheet.create({
    row: {
      position: 'absolute',
      top: -BADGE_HEIGHT / 2,
      right: -spacing.tiny,
      flexDirection: 'row',
      gap: spacing.extraSmall,
      pointerEvents: 'none',
    },
    badge: { height: BADGE_HEIGHT, backgroundColor: color.displayBadge },
  });
}
