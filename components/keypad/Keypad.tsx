import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Entrance } from '@/components/primitives/Entrance';
import { BOTTOM_KEYS, DIGIT_ROWS, EDITING_KEYS } from '@/constants/keypad/fixed-rows';
import type { KeyAction, KeyDefinition } from '@/constants/keypad/keys';
import { type KeypadTab, SECOND_FUNCTION_ROWS, TAB_ROWS } from '@/constants/keypad/tabs';

import { CatalogueSheet } from './CatalogueSheet';
import { DefinitionChips } from './DefinitionChips';
import { useKeyMetrics } from './key-metrics';
import { KeyList } from './KeyList';
import type { KeypadTarget } from './keypad-target';
import { KeypadTabs } from './KeypadTabs';
import { KeyRow } from './KeyRow';
import { MemoryKeys } from './MemoryKeys';

export interface KeypadProps {
  target: KeypadTarget;
  submitKey: KeyDefinition;
  onSubmit: () => void;
  onShowKeyboard: () => void;
  onOpenMatrixEditor: () => void;
}

/** Two rows that the tabs swap, over five fixed rows. With stable props, a key press does not render it again. */
export const Keypad = memo(function Keypad(props: KeypadProps) {
  const { target, submitKey } = props;
  const { gap } = useKeyMetrics();
  const [tab, setTab] = useState<KeypadTab>('basic');
  const [showsSecondFunctions, setShowsSecondFunctions] = useState(false);
  const [isCatalogueOpen, setIsCatalogueOpen] = useState(false);

  function runAction(action: KeyAction) {
    if (showsSecondFunctions) setShowsSecondFunctions(false);
    switch (action.type) {
      case 'toggleSecondFunctions':
        return setShowsSecondFunctions(!showsSecondFunctions);
      case 'showMore':
        return setIsCatalogueOpen(true);
      case 'submit':
        return props.onSubmit();
      case 'showKeyboard':
        return props.onShowKeyboard();
      case 'openMatrixEditor':
        return props.onOpenMatrixEditor();
      default:
        return target.getState().runCommand(action);
    }
  }

  function selectTab(selectedTab: KeypadTab) {
    setTab(selectedTab);
    setShowsSecondFunctions(false);
  }

  function insertTemplate(text: string) {
    setIsCatalogueOpen(false);
    target.getState().runCommand({ type: 'insert', text });
  }

  return (
    <View style={[styles.keypad, { marginHorizontal: -gap / 2 }]}>
      <KeypadTabs value={tab} onChange={selectTab} />
      <Entrance key={tab} style={[styles.tabRows, { marginBottom: gap }]}>
        {tab === 'memory' ? (
          <MemoryKeys target={target} />
        ) : (
          (showsSecondFunctions ? SECOND_FUNCTION_ROWS : TAB_ROWS[tab]).map((keys, rowIndex) => (
            <KeyRow key={rowIndex}>
              <KeyList keys={keys} onAction={runAction} />
            </KeyRow>
          ))
        )}
      </Entrance>
      <KeyRow>
        <DefinitionChips target={target} />
        <KeyList keys={EDITING_KEYS} onAction={runAction} />
      </KeyRow>
      {[...DIGIT_ROWS, [...BOTTOM_KEYS, submitKey]].map((keys, rowIndex) => (
        <KeyRow isTall key={rowIndex}>
          <KeyList keys={keys} onAction={runAction} />
        </KeyRow>
      ))}
      {isCatalogueOpen && tab !== 'memory' && (
        <CatalogueSheet tab={tab} onInsert={insertTemplate} onClose={() => setIsCatalogueOpen(false)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, flexShrink: 1 },
  tabRows: { flexGrow: 2, flexShrink: 1 },
});
