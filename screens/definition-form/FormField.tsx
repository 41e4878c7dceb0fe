import { useEffect, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { type LayoutRectangle, StyleSheet, type TextInputProps, View } from 'react-native';

import { AppTextInput } from '@/components/controls/AppTextInput';
import { ErrorBanner } from '@/components/feedback/ErrorBanner';
import { SectionLabel } from '@/components/list/SectionLabel';
import { AppText } from '@/components/primitives/AppText';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import type { DefinitionError } from '@/lib/definitions/validate';

import type { FormValues } from './form-values';

interface FormFieldProps extends TextInputProps {
  control: Control<FormValues>;
  name: Exclude<keyof FormValues, 'type'>;
  label: string;
  hint?: string;
  /** Shown instead of `hint`, for a consequence that does not block saving. */
  warning?: string;
  isOptional?: boolean;
  /** The errors of the whole form. The field shows the first one that is its own. */
  errors: readonly DefinitionError[];
  /** Receives the layout of the label, input and error together, on focus and whenever it changes while focused. */
  onFocusedLayout: (layout: LayoutRectangle) => void;
}

export function FormField(props: FormFieldProps) {
  const { control, name, label, hint, warning, isOptional, errors, onFocusedLayout, ...inputProps } = props;
  const styles = useThemedStyles(buildStyles);
  const { ref, value, onChange, onBlur } = useController({ control, name }).field;
  const [isFocused, setIsFocused] = useState(false);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  useEffect(() => {
    if (isFocused && layout !== null) onFocusedLayout(layout);
  }, [isFocused, layout, onFocusedLayout]);

  const error = errors.find(({ field }) => field === name);
  const note = warning ?? hint;
  const optionalNote = (
    <AppText variant="labelSmall" color="foregroundTertiary">
      Optional
    </AppText>
  );
  return (
    <View onLayout={(event) => setLayout(event.nativeEvent.layout)} style={styles.field}>
      <SectionLabel label={label} trailing={isOptional && optionalNote} />
      <AppTextInput
        {...inputProps}
        ref={ref}
        accessibilityLabel={label}
        accessibilityHint={error ? `${error.title}. ${error.message}` : note}
        value={value}
        onChangeText={onChange}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        style={[styles.input, isFocused && styles.focusedInput, error && styles.invalidInput]}
      />
      {error && <ErrorBanner key={error.title} title={error.title} message={error.message} />}
      {!error && note !== undefined && (
        <AppText variant="labelSmall" color={warning ? 'statusWarning' : 'foregroundTertiary'} style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  );
}

function buildStyles({ color, radius, size, spacing, typography }: Theme) {
  return StyleSheet.create({
    field: { gap: spacing.extraSmall },
    input: {
      ...typography.bodyLarge,
      minHeight: size.control,
      paddingHorizontal: spacing.medium,
      paddingVertical: spacing.small,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: color.outlineInput,
      outlineStyle: 'solid',
      outlineWidth: 0,
      color: color.foregroundPrimary,
      backgroundColor: color.backgroundField,
    },
    focusedInput: { borderColor: color.tintForeground, outlineWidth: 1, outlineColor: color.tintForeground },
    invalidInput: { borderColor: color.statusDanger, outlineWidth: 1, outlineColor: color.statusDanger },
    note: { paddingHorizontal: 2 },
  });
}
