import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { Panel } from '@/components/primitives/Panel';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import type { ResultAction, ResultNote } from '@/engine/protocol';

interface NoteListProps {
  notes: ResultNote[];
  onAction: (action: ResultAction) => void;
}

export function NoteList({ notes, onAction }: NoteListProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <Panel style={styles.panel}>
      {notes.map(({ message, action }) => (
        <View key={message} style={styles.note}>
          <Icon name="information-circle-outline" size={18} color="tintForeground" />
          <View style={styles.content}>
            <AppText variant="bodyMedium" color="foregroundSecondary" style={styles.message}>
              {message}
            </AppText>
            {action !== null && <Button variant="text" label={action.label} onPress={() => onAction(action)} />}
          </View>
        </View>
      ))}
    </Panel>
  );
}

function buildStyles({ color, spacing }: Theme) {
  return StyleSheet.create({
    panel: {
      paddingHorizontal: spacing.medium,
      paddingVertical: 2,
      borderColor: color.tintOutline,
      backgroundColor: color.tintContainer,
    },
    note: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
    content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
    message: { flexShrink: 1, paddingVertical: spacing.small },
  });
}
