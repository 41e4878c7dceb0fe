import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/hooks/use-announcement';
import { ControlText } from '@/components/primitives/AppText';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

export function TemplateHint({ hint }: { hint: string }) {
  const styles = useThemedStyles(buildStyles);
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

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    hint: { gap: spacing.extraSmall },
  });
}
