import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useLongPress } from './use-long-press';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onLongPress'> {
  style?: StyleProp<ViewStyle>;
  onLongPress?: () => void;
  /** The name under which screen readers offer `onLongPress`. */
  longPressLabel?: string;
}

/** An unstyled button with pressed and disabled states. */
export function Touchable({ style, onLongPress, longPressLabel, ...pressableProps }: TouchableProps) {
  const longPressProps = useLongPress(onLongPress, longPressLabel);
  return (
    <Pressable
      role="button"
      {...longPressProps}
      {...pressableProps}
      style={({ pressed }) => [pressableProps.disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
