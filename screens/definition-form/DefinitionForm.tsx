import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SymbolRow } from '@/components/keypad/SymbolRow';
import { SectionLabel } from '@/components/list/SectionLabel';
import { navigateBack } from '@/components/navigation/navigate-back';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import type { DefinitionCandidate } from '@/lib/definitions/validate';

import { DefinitionPreview } from './DefinitionPreview';
import { FormField } from './FormField';
import { useDefinitionForm } from './use-definition-form';
import { useFieldScroll } from './use-field-scroll';
import { useRenameWarning } from './use-rename-warning';
import { useSymbolInsertion } from './use-symbol-insertion';

const MAX_DESCRIPTION_LENGTH = 120;
const TYPE_OPTIONS = [
  { value: 'variable', label: 'Variable' },
  { value: 'constant', label: 'Constant' },
  { value: 'function', label: 'Function' },
] as const;
const PLACEHOLDERS = {
  variable: { name: 'Such as r', body: 'Such as 3/4' },
  constant: { name: 'Such as rate', body: 'Such as 0.045' },
  function: { name: 'Such as f', body: 'Such as x^2+1' },
};

export function DefinitionForm({ original }: { original: DefinitionCandidate }) {
  const styles = useThemedStyles(buildStyles);
  const { control, candidate, errors, isSaved, hasChanges, setFocus, setValue, saveCandidate } =
    useDefinitionForm(original);
  const { selectionProps, insertSymbol } = useSymbolInsertion(control);
  const { scrollViewProps, setFieldLayout } = useFieldScroll();
  const renameWarning = useRenameWarning(original.id);
  const [isEditingBody, setIsEditingBody] = useState(false);
  const { type } = candidate;
  const fieldProps = { control, errors, onFocusedLayout: setFieldLayout, onFocus: () => setIsEditingBody(false) };

  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  function createNextKeyProps(nextField: 'params' | 'body') {
    return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextField) } as const;
  }

  function insertIntoBody(symbol: string) {
    insertSymbol(symbol);
    setFocus('body');
  }

  return (
    <ScreenFrame
      title={`${original.id === undefined ? 'New' : 'Edit'} ${type}`}
      footer={
        <>
          <Button isStretched variant="outlined" label="Cancel" onPress={navigateBack} />
          <Button isStretched label="Save" disabled={errors.length > 0} onPress={saveCandidate} />
        </>
      }
    >
      <ScreenScrollView {...scrollViewProps}>
        <SegmentedControl
          variant="tabs"
          accessibilityLabel="Type"
          options={TYPE_OPTIONS}
          value={type}
          onChange={(nextType) => setValue('type', nextType, { shouldDirty: true })}
        />
        <FormField
          {...fieldProps}
          {...createNextKeyProps(type === 'function' ? 'params' : 'body')}
          name="name"
          label="Name"
          placeholder={PLACEHOLDERS[type].name}
          hint="A letter, then up to 15 letters, digits or _"
          warning={candidate.name === original.name ? undefined : renameWarning}
          autoFocus={original.id === undefined}
        />
        {type === 'function' && (
          <FormField
            {...fieldProps}
            {...createNextKeyProps('body')}
            name="params"
            label="Parameters"
            hint="Separated by commas, such as p, q"
          />
        )}
        <FormField
          {...fieldProps}
          {...selectionProps}
          name="body"
          label={type === 'function' ? 'Formula' : 'Value'}
          placeholder={PLACEHOLDERS[type].body}
          hint={candidate.angleMode && 'A stored result. It keeps its value in both DEG and RAD.'}
          returnKeyType="done"
          onFocus={() => setIsEditingBody(true)}
          onSubmitEditing={() => setIsEditingBody(false)}
        />
        <FormField
          {...fieldProps}
          isOptional
          name="description"
          label="Description"
          placeholder="What is it for?"
          autoCapitalize="sentences"
          autoCorrect
          keyboardType="default"
          maxLength={MAX_DESCRIPTION_LENGTH}
          returnKeyType="done"
        />
        <SectionLabel label="Preview" />
        <DefinitionPreview definition={candidate} />
      </ScreenScrollView>
      {isEditingBody && (
        <View style={styles.symbolBar}>
          <SymbolRow omitsEquation onInsert={insertIntoBody} />
        </View>
      )}
      <UnsavedChangesGuard
        hasChanges={hasChanges && !isSaved}
        message={`What you typed for this ${type} isn't saved.`}
      />
    </ScreenFrame>
  );
}

function buildStyles({ color, spacing }: Theme) {
  return StyleSheet.create({
    symbolBar: {
      paddingHorizontal: spacing.medium,
      paddingVertical: spacing.tiny,
      backgroundColor: color.backgroundScreen,
    },
  });
}
