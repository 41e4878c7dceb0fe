import { StyleSheet, View } from 'react-native';

import { ControlText } from '@/components/AppText';
import { useThemedStyles } from '@/components/theme/use-theme';
import { Touchable } from '@/components/Touchable';
import type { Theme } from '@/constants/theme';
import type { ResultNote } from '@/engine/protocol';
import { useCalculatorStore } from '@/stores/hooks';

import { ScrollingLine } from './ScrollingLine';

export const NOTE_HEIGHT = 30;

/** The notes of a result. A tap on a note with an action, such as "Switch to RAD", applies it. */
export function NoteRow({ notes }: { notes: readonly ResultNote[] }) {
  return (
    <ScrollingLine>
      {notes.map((note) => (
        <Note key={note.message} {...note} />
      ))}
    </ScrollingLine>
  );
}

function Note({ message, action }: ResultNote) {
  const styles = useThemedStyles(buildStyles);
  const runResultAction = useCalculatorStore((state) => state.runResultAction);
  const pill = (
    <View style={styles.pill}>
      <ControlText variant="labelMedium" color="displayPrimary">
        {message.replace(/\.$/, '') + (action === null ? '' : ` · ${action.label}`)}
      </ControlText>
    </View>
  );
  if (action === null) return <View style={styles.touchTarget}>{pill}</View>;
  return (
    <Touchable onPress={() => runResultAction(action)} style={styles.touchTarget}>
      {pill}
    </Touchable>
  );
}

function buildStyles({ color, radius, size, spacing }: Theme) {
  return StyleSheet.create({
    touchTarget: { height: size.touchTarget, justifyContent: 'center' },
    pill: {
      height: NOTE_HEIGHT - spacing.tiny,
      justifyContent: 'center',
      paddingHorizontal: spacing.small + 2,
      borderRadius: radius.round,
      borderWidth: 1,
      borderColor: color.displayOutline,
      backgroundColor: color.displayControl,
    },
  });
}
