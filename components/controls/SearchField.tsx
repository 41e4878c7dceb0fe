import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

import { AppTextInput } from './AppTextInput';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  /** Also the spoken label. */
  placeholder: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, placeholder, onChangeText }: SearchFieldProps) {
  const styles = useThemedStyles(buildStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Icon name="search-outline" color="foregroundTertiary" />
      <AppTextInput
        accessibilityLabel={placeholder}
        value={value}
        placeholder={placeholder}
        returnKeyType="search"
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          accessibilityLabel="Clear text"
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

function buildStyles({ color, radius, size, spacing, typography }: Theme) {
  return StyleSheet.create({
    field: {
      minHeight: size.control,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.medium,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: color.outlineInput,
      backgroundColor: color.backgroundField,
    },
    focusedField: { borderColor: color.tintForeground, boxShadow: `inset 0 0 0 1px ${color.tintForeground}` },
    input: {
      ...typography.bodyLarge,
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: spacing.small,
      color: color.foregroundPrimary,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
}
