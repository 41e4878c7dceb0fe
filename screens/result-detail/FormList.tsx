import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { useCopyText } from '@/components/hooks/use-copy-text';
import { useIncrementalItems } from '@/components/hooks/use-incremental-items';
import { ListGroup } from '@/components/list/ListGroup';
import { MathView } from '@/components/math/MathView';
import { AppText } from '@/components/primitives/AppText';
import { useTheme, useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

import type { LabeledForm } from './result-forms';

const MATH_SIZE = { size: 19, minSize: 16 };

/** One row for each form that differs from the leading one. */
export function FormList({ forms }: { forms: LabeledForm[] }) {
  const { color } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const copyText = useCopyText();
  return (
    <ListGroup hasInsetDividers={false}>
      {useIncrementalItems(forms).map((form) => (
        <View key={form.label} style={styles.row}>
          <View accessible accessibilityLabel={`${form.label}: ${form.speech}`} style={styles.content}>
            <AppText variant="overline" color="foregroundTertiary">
              {form.label}
            </AppText>
            {form.text === null ? (
              <MathView latex={form.latex} {...MATH_SIZE} color={color.foregroundPrimary} overflow="wrap" />
            ) : (
              <AppText variant="resultDecimal">{form.text}</AppText>
            )}
          </View>
          <IconButton
            variant="plain"
            icon="copy-outline"
            accessibilityLabel={`Copy ${form.label.toLowerCase()}`}
            onPress={() => copyText(form.copyText)}
          />
        </View>
      ))}
    </ListGroup>
  );
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.large, paddingRight: spacing.tiny },
    content: { flex: 1, gap: spacing.extraSmall, paddingVertical: spacing.medium },
  });
}
