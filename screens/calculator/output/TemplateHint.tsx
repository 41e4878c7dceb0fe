import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/hooks/use-announcement';
import { ControlText } from '@/components/primitives/AppText';

export function TemplateHint({ hint }: { hint: string }) {
  useAnnouncement(hint);
  return (
    <View style={styles.hint}>
      <ControlText variant="titleMedium" color="displayPrimary">
        {hint}
      </ControlText>
      <ControlText variant="bodySmall" color="displaySecondary">
        Tap a box, or press → for the next one
      </ControlText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { gap: 6 },
});
