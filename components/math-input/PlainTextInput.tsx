import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, type TextInputSelectionChangeEvent, View } from 'react-native';

import { AppTextInput } from '@/components/controls/AppTextInput';
import { MathView } from '@/components/math/MathView';
import { useTheme, useThemedStyles } from '@/components/theme/use-theme';
import { MAX_CONTROL_FONT_SCALE, type Theme } from '@/constants/theme';
import { formatInputLatex } from '@/engine/syntax/input-latex';
import { summarizeLargeMatrices } from '@/lib/formatting/matrix-summary';

import type { MathInputProps } from './MathInput';

const PREVIEW = { size: 19, minSize: 13, maxHeight: 48 };

interface PlainTextInputProps extends Pick<MathInputProps, 'value' | 'definitions' | 'onCommand'> {
  onSubmit: () => void;
}

/** Edits the input as plain text with the system keyboard, above a typeset preview of how it is read. */
export function PlainTextInput({ value: { text, cursor }, definitions, onCommand, onSubmit }: PlainTextInputProps) {
  const theme = useTheme();
  const styles = useThemedStyles(buildStyles);
  /** The editor has a cursor only, so a selected range is kept here for as long as the text and its end match. */
  const [range, setRange] = useState({ text, start: cursor, end: cursor });
  const selectionStart = range.text === text && range.end === cursor ? range.start : cursor;
  // A new object would reapply the selection on an unrelated render, over a change whose event is still pending.
  const selection = useMemo(() => ({ start: selectionStart, end: cursor }), [selectionStart, cursor]);
  const previewText = useDeferredValue(text);
  const latex = useMemo(
    () => summarizeLargeMatrices(formatInputLatex(previewText, definitions)),
    [previewText, definitions],
  );

  /** The text and the selection must change in one render, so the cursor is derived from the unchanged suffix. */
  function changeText(newText: string): void {
    const suffix = text.slice(cursor);
    const isForwardDeletion = !newText.endsWith(suffix);
    onCommand({ type: 'replace', text: newText, cursor: isForwardDeletion ? cursor : newText.length - suffix.length });
  }

  function changeSelection(event: TextInputSelectionChangeEvent): void {
    const { start, end } = event.nativeEvent.selection;
    setRange({ text, start, end });
    if (end !== cursor) onCommand({ type: 'setCursor', cursor: end });
  }

  return (
    <View style={styles.container}>
      <AppTextInput
        accessibilityLabel="Expression"
        value={text}
        selection={selection}
        onChangeText={changeText}
        onSelectionChange={changeSelection}
        onSubmitEditing={onSubmit}
        placeholder="Enter an expression"
        placeholderTextColor={theme.color.displaySecondary}
        caretColor="displayCaret"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        autoFocus
        spellCheck={false}
        smartInsertDelete={false}
        disableFullscreenUI
        returnKeyType="go"
        submitBehavior="submit"
        style={styles.field}
      />
      <MathView
        latex={latex}
        color={theme.color.displaySecondary}
        overflow="scroll"
        {...PREVIEW}
        style={styles.preview}
      />
    </View>
  );
}

function buildStyles(theme: Theme) {
  return StyleSheet.create({
    container: { flex: 1, justifyContent: 'center' },
    field: {
      ...theme.typography.inputText,
      minHeight: theme.size.touchTarget,
      padding: 0,
      color: theme.color.displayPrimary,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    preview: { flexShrink: 1, height: PREVIEW.maxHeight, overflow: 'hidden' },
  });
}
