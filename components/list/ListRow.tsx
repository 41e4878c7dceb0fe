import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

import { IconTile } from './IconTile';

interface ListRowProps {
  icon: IconName | ReactElement;
  title: string;
  /** Continues `title` in regular weight, such as the parameters after a function's name. */
  titleSuffix?: string;
  caption?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { icon, title, titleSuffix = '', caption, trailing, hasChevron, isDestructive, disabled, onPress } = props;
  const styles = useThemedStyles(buildStyles);
  const content = (
    <>
      <IconTile icon={icon} isDestructive={isDestructive} />
      <View style={styles.textColumn}>
        <AppText variant="titleSmall" color={isDestructive ? 'statusDanger' : 'foregroundPrimary'}>
          {title}
          {titleSuffix !== '' && (
            <AppText variant="bodyMedium" color="foregroundSecondary">
              {titleSuffix}
            </AppText>
          )}
        </AppText>
        {caption !== undefined && (
          <AppText variant="labelSmall" color="foregroundTertiary" numberOfLines={3}>
            {caption}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="foregroundTertiary" />}
    </>
  );

  if (onPress === undefined) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={title + titleSuffix}
      accessibilityHint={caption}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

function buildStyles({ size, spacing }: Theme) {
  return StyleSheet.create({
    row: {
      minHeight: size.listRow,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.medium,
      paddingHorizontal: spacing.medium,
      paddingVertical: spacing.extraSmall,
    },
    textColumn: { flex: 1 },
  });
}
