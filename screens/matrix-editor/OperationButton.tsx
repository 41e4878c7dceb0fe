import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { TemplateGlyph } from '@/components/math/TemplateGlyph';
import { ControlText } from '@/components/primitives/AppText';
import { useTheme, useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

import type { MatrixOperation } from './operations';

const GLYPH_HEIGHT = 22;

interface OperationButtonProps {
  operation: MatrixOperation;
  latex: string;
  disabled: boolean;
  isRunning: boolean;
  hasFailed: boolean;
  onPress: () => void;
}

export function OperationButton({ operation, latex, isRunning, hasFailed, ...touchableProps }: OperationButtonProps) {
  const { color } = useTheme();
  const styles = useThemedStyles(buildStyles);
  return (
    <Touchable
      {...touchableProps}
      accessibilityLabel={operation.label}
      aria-busy={isRunning}
      style={[styles.button, hasFailed && styles.failed]}
    >
      <View style={styles.glyph}>
        {isRunning ? (
          <ActivityIndicator color={color.tintForeground} />
        ) : (
          <TemplateGlyph
            latex={`\\vphantom{(^1}${latex}`}
            size={17}
            maxWidth={66}
            maxHeight={GLYPH_HEIGHT}
            color={hasFailed ? 'statusDanger' : 'tintForeground'}
          />
        )}
      </View>
      <ControlText adjustsFontSizeToFit variant="labelSmall" color="foregroundTertiary">
        {operation.caption}
      </ControlText>
    </Touchable>
  );
}

function buildStyles({ color, radius }: Theme) {
  return StyleSheet.create({
    button: {
      flex: 1,
      minHeight: 57,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.panel,
      borderWidth: 1,
      borderColor: color.outlineDefault,
      backgroundColor: color.backgroundContainer,
    },
    failed: { borderColor: color.statusDanger },
    glyph: { height: GLYPH_HEIGHT, justifyContent: 'center' },
  });
}
