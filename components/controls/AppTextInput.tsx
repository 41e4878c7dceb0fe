import type { ComponentPropsWithRef } from 'react';
import { Platform, TextInput } from 'react-native';

import { useTheme } from '@/components/theme/use-theme';
import { applyOpacity, type ColorName } from '@/constants/theme';

/** Android paints `selectionColor` unchanged behind selected text. iOS lightens it, and also uses it for the caret. */
const ANDROID_SELECTION_OPACITY = 0.35;

interface AppTextInputProps extends ComponentPropsWithRef<typeof TextInput> {
  caretColor?: ColorName;
}

/** A field in the theme's colors. By default the keyboard leaves typed math as it is. */
export function AppTextInput({ caretColor = 'tintForeground', ...inputProps }: AppTextInputProps) {
  const theme = useTheme();
  const color = theme.color[caretColor];
  return (
    <TextInput
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      // Turns off iOS smart punctuation, which would change `5--3` to `5—3`.
      keyboardType="ascii-capable"
      keyboardAppearance={theme.scheme}
      placeholderTextColor={theme.color.foregroundTertiary}
      cursorColor={color}
      selectionHandleColor={color}
      selectionColor={Platform.OS === 'android' ? applyOpacity(color, ANDROID_SELECTION_OPACITY) : color}
      {...inputProps}
    />
  );
}
