import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { SectionLabel } from '@/components/list/SectionLabel';
import { MathIcon } from '@/components/math/MathIcon';
import { AppText, ControlText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { useCalculatorStore } from '@/stores/hooks';

import { BUILTIN_CONSTANT_ROWS } from './builtin-constants';

const SYMBOL_SIZE = { plain: 20, subscripted: 16 };

export function BuiltinConstantList() {
  const styles = useThemedStyles(buildStyles);
  const insertDefinition = useCalculatorStore((state) => state.insertDefinition);

  function insertConstant(name: string) {
    insertDefinition({ name, params: [] });
    router.dismissTo('/');
  }

  const readOnlyNote = (
    <View style={styles.note}>
      <Icon name="lock-closed" size={13} color="foregroundTertiary" />
      <AppText variant="labelSmall" color="foregroundTertiary">
        Read-only
      </AppText>
    </View>
  );
  return (
    <>
      <SectionLabel label="Built in" trailing={readOnlyNote} />
      <ListGroup>
        {BUILTIN_CONSTANT_ROWS.map(({ name, latex, description, valueText }) => (
          <ListRow
            key={name}
            icon={<MathIcon latex={latex} size={latex.includes('_') ? SYMBOL_SIZE.subscripted : SYMBOL_SIZE.plain} />}
            title={description}
            caption={valueText}
            trailing={
              <ControlText variant="labelSmall" color="foregroundTertiary">
                {name}
              </ControlText>
            }
            onPress={() => insertConstant(name)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({ note: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny } });
}
