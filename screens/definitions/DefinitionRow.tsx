import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { MIN_ROW_MATH_WIDTH, RowMath } from '@/components/math/RowMath';
import { openDefinitionForm } from '@/components/navigation/definition-form-route';
import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { findDependencies } from '@/lib/definitions/dependencies';
import { formatDefinitionLatex, formatDefinitionSpeech } from '@/lib/definitions/display';
import { formatRelativeTime } from '@/lib/formatting/dates';
import { groupLatexDigits } from '@/lib/formatting/notation';
import type { Definition } from '@/lib/storage/definitions-format';
import { useDefinitionsStore } from '@/stores/hooks';

interface DefinitionRowProps {
  definition: Definition;
  undefinedName: string | undefined;
  onOpenMenu: (definition: Definition) => void;
}

export const DefinitionRow = memo(function DefinitionRow({
  definition,
  undefinedName,
  onOpenMenu,
}: DefinitionRowProps) {
  const styles = useThemedStyles(buildStyles);
  const definitions = useDefinitionsStore((state) => state.definitions);
  const warning = undefinedName && `Undefined: ${undefinedName}`;
  const caption = definition.description ?? describeDependencies(definition, definitions);
  const timeLabel = formatRelativeTime(definition.updatedAt);
  const isSingleLine = !warning && caption === '';
  const spokenParts = [formatDefinitionSpeech(definition, definitions), warning, caption, timeLabel];
  return (
    <View style={styles.row}>
      <Touchable
        testID="definition"
        accessibilityLabel={spokenParts.filter(Boolean).join('. ')}
        accessibilityHint={`Edits the ${definition.type}`}
        longPressLabel="Insert, edit or delete"
        onPress={() => openDefinitionForm({ id: definition.id })}
        onLongPress={() => onOpenMenu(definition)}
        style={[styles.content, isSingleLine && styles.line]}
      >
        <View style={isSingleLine && styles.stretched}>
          <RowMath latex={groupLatexDigits(formatDefinitionLatex(definition, definitions))} size={20} />
        </View>
        <View style={styles.line}>
          {warning && <Badge tone="warning" label={warning} />}
          {!warning && caption !== '' && (
            <AppText variant="labelSmall" color="foregroundTertiary" numberOfLines={2} style={styles.stretched}>
              {caption}
            </AppText>
          )}
          <AppText variant="labelSmall" color="foregroundTertiary">
            {timeLabel}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        variant="plain"
        accessibilityLabel={`Actions for ${definition.name}`}
        onPress={() => onOpenMenu(definition)}
      />
    </View>
  );
});

function describeDependencies(definition: Definition, definitions: readonly Definition[]): string {
  const names = findDependencies(definition, definitions).map(({ name }) => name);
  return names.length === 0 ? '' : `Uses ${names.join(', ')}`;
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    content: {
      flex: 1,
      minHeight: 70,
      justifyContent: 'center',
      gap: spacing.small,
      paddingLeft: spacing.large,
      paddingVertical: spacing.medium,
    },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      justifyContent: 'space-between',
      gap: spacing.small,
    },
    stretched: { flex: 1, minWidth: MIN_ROW_MATH_WIDTH },
  });
}
