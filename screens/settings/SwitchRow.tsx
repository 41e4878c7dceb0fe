import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Touchable } from '@/components/controls/Touchable';
import { ListRow } from '@/components/list/ListRow';
import type { IconName } from '@/components/primitives/Icon';
import { useMotionDuration } from '@/components/theme/use-motion-duration';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { useServices } from '@/lib/services';

const THUMB_SIZE = 22;
const THUMB_OFFSET = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  icon: IconName;
  title: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A list row that is a switch as a whole. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { haptics } = useServices();
  const styles = useThemedStyles(buildStyles);
  const transitionDuration = useMotionDuration('selectionMs');

  function toggleValue() {
    onChange(!value);
    haptics.playEffect('selection');
  }

  const indicator = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <Animated.View
        style={[styles.thumb, { left: value ? THUMB_OFFSET : 0, transitionProperty: 'left', transitionDuration }]}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.caption}
      onPress={toggleValue}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

function buildStyles({ color, radius }: Theme) {
  return StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: radius.round,
      backgroundColor: color.outlineInput,
    },
    checkedTrack: { backgroundColor: color.tintSolid },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.round, backgroundColor: color.onSolid },
  });
}
