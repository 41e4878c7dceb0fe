import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { openDefinitionForm } from '@/components/navigation/definition-form-route';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { useStoresContext } from '@/stores/StoresProvider';

import { BuiltinConstantList } from './BuiltinConstantList';
import { DefinitionList } from './DefinitionList';

const TAB_OPTIONS = [
  { value: 'variable', label: 'Variables' },
  { value: 'constant', label: 'Constants' },
  { value: 'function', label: 'Functions' },
] as const;

export function DefinitionsScreen() {
  const styles = useThemedStyles(buildStyles);
  const [type, setType] = useSelectedType();
  return (
    <ScreenFrame
      title="Definitions"
      action={
        <IconButton
          icon="add"
          variant="tinted"
          accessibilityLabel="Add definition"
          onPress={() => openDefinitionForm({ type })}
        />
      }
    >
      <View style={styles.tabBar}>
        <SegmentedControl
          variant="tabs"
          accessibilityLabel="Definitions"
          options={TAB_OPTIONS}
          value={type}
          onChange={setType}
        />
      </View>
      <ScreenScrollView key={type} contentContainerStyle={styles.list}>
        <DefinitionList type={type} />
        {type === 'constant' && <BuiltinConstantList />}
      </ScreenScrollView>
    </ScreenFrame>
  );
}

/** The selected tab, which moves to the type of each definition that is saved. */
function useSelectedType() {
  const store = useStoresContext().stores.definitions;
  const [type, setType] = useState(() => store.getState().definitions.at(0)?.type ?? 'variable');
  useEffect(
    () =>
      store.subscribe(({ definitions }, previousState) => {
        const savedDefinition = definitions.find((definition) => !previousState.definitions.includes(definition));
        if (savedDefinition !== undefined) setType(savedDefinition.type);
      }),
    [store],
  );
  return [type, setType] as const;
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    tabBar: { paddingHorizontal: spacing.large, paddingTop: spacing.medium, paddingBottom: spacing.small },
    list: { paddingTop: 0 },
  });
}
