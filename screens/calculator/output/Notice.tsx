import { useIsFocused } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { useAnnouncement } from '@/components/hooks/use-announcement';
import { useWindowClass } from '@/components/hooks/use-window-class';
import { AppText } from '@/components/primitives/AppText';
import { Entrance } from '@/components/primitives/Entrance';
import { Icon } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

/** The display cannot grow, and larger text would leave most of a message outside it. */
const MAX_FONT_SCALE = { regular: 1.4, compact: 1.2 };

const TONE_ICONS = {
  error: { name: 'alert-circle', color: 'displayDanger' },
  timeout: { name: 'hourglass-outline', color: 'displayWarning' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONE_ICONS;
  title: string;
  hint?: string;
  shouldShake: boolean;
  onPress?: () => void;
}

export function Notice({ tone, title, hint, shouldShake, onPress }: NoticeProps) {
  const styles = useThemedStyles(buildStyles);
  const { isCompact } = useWindowClass();
  useAnnouncement(useIsFocused() ? title : null);
  const maxFontScale = MAX_FONT_SCALE[isCompact ? 'compact' : 'regular'];
  const cardStyle = [styles.card, isCompact && styles.compactCard];
  const content = (
    <>
      <Icon {...TONE_ICONS[tone]} size={24} />
      <View style={styles.textColumn}>
        <AppText
          variant={isCompact ? 'labelLarge' : 'titleSmall'}
          color="displayPrimary"
          maxFontSizeMultiplier={maxFontScale}
        >
          {title}
        </AppText>
        {hint !== undefined && (
          <AppText variant="bodySmall" color="displaySecondary" maxFontSizeMultiplier={maxFontScale}>
            {hint}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.viewport} contentContainerStyle={styles.content}>
      <Entrance testID="notice" role="alert" accessible={onPress === undefined} shouldShake={shouldShake}>
        {onPress === undefined ? (
          <View style={cardStyle}>{content}</View>
        ) : (
          <Touchable accessibilityLabel={title} accessibilityHint={hint} onPress={onPress} style={cardStyle}>
            {content}
          </Touchable>
        )}
      </Entrance>
    </ScrollView>
  );
}

function buildStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    viewport: { flexGrow: 0, marginHorizontal: -spacing.small },
    content: { padding: spacing.tiny, paddingTop: spacing.extraSmall },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.medium,
      padding: spacing.medium,
      borderRadius: radius.panel,
      borderWidth: 1,
      borderColor: color.displayOutline,
      backgroundColor: color.displayNotice,
    },
    compactCard: { gap: spacing.small, paddingVertical: spacing.small },
    textColumn: { flex: 1, gap: 1 },
  });
}
