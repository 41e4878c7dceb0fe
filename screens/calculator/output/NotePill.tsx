import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { DisplayBadge } from '@/components/display/DisplayBadge';
import { ControlText } from '@/components/primitives/AppText';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import type { ResultNote } from '@/engine/protocol';
import { useCalculatorStore } from '@/stores/hooks';

export const NOTE_HEIGHT = 30;

/**
 * The notes of a result in one pill, which ends in an ellipsis when they are long: Result Detail has them in full.
 * When a note has an action, such as "Switch to RAD", its label stays visible and a tap applies it.
 */
export function NotePill({ notes }: { notes: readonly ResultNote[] }) {
  const styles = useThemedStyles(buildStyles);
  const runResultAction = useCalculatorStore((state) => state.runResultAction);
  const action = notes.find((note) => note.action !== null)?.action;
  const pill = (
    <DisplayBadge style={styles.pill}>
      <ControlText variant="labelMedium" color="displayPrimary" style={styles.messages}>
        {notes.map(({ message }) => message.replace(/\.$/, '')).join(' · ')}
      </ControlText>
      {action && (
        <ControlText variant="labelMedium" color="displayPrimary">
          · {action.label}
        </ControlText>
      )}
    </DisplayBadge>
  );
  if (!action) return <View style={[styles.touchTarget, styles.passive]}>{pill}</View>;
  return (
    <Touchable onPress={() => runResultAction(action)} style={styles.touchTarget}>
      {pill}
    </Touchable>
  );
}

function buildStyles({ size, spacing }: Theme) {
  return StyleSheet.create({
    touchTarget: { height: size.touchTarget, maxWidth: '100%', alignSelf: 'flex-start', justifyContent: 'center' },
    passive: { pointerEvents: 'none' },
    pill: { height: NOTE_HEIGHT - spacing.tiny },
    messages: { flexShrink: 1 },
  });
}
