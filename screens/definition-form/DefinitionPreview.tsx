import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { MathView } from '@/components/math/MathView';
import { AppText } from '@/components/primitives/AppText';
import { Panel } from '@/components/primitives/Panel';
import { useTheme, useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import type { EngineDefinition } from '@/engine/protocol';
import { formatDefinitionLatex, formatDefinitionSpeech } from '@/lib/definitions/display';
import { groupLatexDigits } from '@/lib/formatting/notation';
import { useDefinitionsStore } from '@/stores/hooks';

export function DefinitionPreview({ definition }: { definition: EngineDefinition }) {
  const { color } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const definitions = useDefinitionsStore((state) => state.definitions);
  const deferredDefinition = useDeferredValue(definition);
  const namedDefinition = { ...deferredDefinition, name: deferredDefinition.name || '?' };
  return (
    <Panel style={styles.panel}>
      {deferredDefinition.name === '' && deferredDefinition.body === '' ? (
        <AppText variant="bodyMedium" color="foregroundTertiary" style={styles.hint}>
          Your {definition.type} appears here as you type.
        </AppText>
      ) : (
        <MathView
          latex={groupLatexDigits(formatDefinitionLatex(namedDefinition, definitions))}
          accessibilityLabel={`Preview: ${formatDefinitionSpeech(namedDefinition, definitions)}`}
          size={24}
          color={color.foregroundPrimary}
          overflow="scroll"
          align="center"
        />
      )}
    </Panel>
  );
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    panel: { minHeight: 94, justifyContent: 'center', padding: spacing.large },
    hint: { textAlign: 'center' },
  });
}
