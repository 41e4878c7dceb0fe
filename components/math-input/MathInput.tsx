import { useMemo, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLongPress } from '@/components/controls/use-long-press';
import { useLayoutSize } from '@/components/hooks/use-layout-size';
import { ControlText } from '@/components/primitives/AppText';
import { useThemedStyles } from '@/components/theme/use-theme';
import { MAX_CONTROL_FONT_SCALE, type Theme } from '@/constants/theme';
import { createDocument } from '@/editor/document';
import type { EditorCommand, EditorValue } from '@/editor/types';
import type { SourceSpan } from '@/engine/protocol';
import type { DefinitionSignature } from '@/engine/syntax/types';
import { findCaretShape, findNearestCursor, measureDocument } from '@/lib/input-geometry/geometry';

import { Caret } from './Caret';
import { CaretScrollView } from './CaretScrollView';
import { DEFAULT_MAX_SIZE, fitFontSize, getDrawnRegion } from './fit-input';
import { InputDrawing } from './InputDrawing';
import { useInputSpeech } from './use-input-speech';

export interface MathInputProps {
  value: EditorValue;
  definitions: readonly DefinitionSignature[];
  /** Shows the caret. */
  isActive: boolean;
  accessibilityLabel: string;
  /** Shown while the text is empty. */
  placeholder?: string;
  errorSpan?: SourceSpan | null;
  /** The font size of input that fits on one line. */
  maxSize?: number;
  onCommand: (command: EditorCommand) => void;
  onLongPress?: () => void;
}

/** The typeset input on the display card. It fills its parent; input that does not fit shrinks, then scrolls. */
export function MathInput({
  value: { text, cursor },
  definitions,
  isActive,
  accessibilityLabel,
  placeholder,
  errorSpan = null,
  maxSize = DEFAULT_MAX_SIZE,
  onCommand,
  onLongPress,
}: MathInputProps) {
  const styles = useThemedStyles(buildStyles);
  const window = useWindowDimensions();
  const [viewport, measureViewport] = useLayoutSize(window);
  const [pageX, setPageX] = useState(0);
  const [pageY, setPageY] = useState(0);
  const touchedCursorRef = useRef<number | null>(null);
  const longPressProps = useLongPress(onLongPress, 'Copy, paste, undo or redo');

  const document = useMemo(() => createDocument(text, definitions), [text, definitions]);
  const geometry = useMemo(() => measureDocument(document), [document]);
  const speech = useInputSpeech(document, cursor);
  const { bounds } = geometry;
  const size = fitFontSize(bounds, viewport, maxSize, Math.min(window.fontScale, MAX_CONTROL_FONT_SCALE));
  const region = useMemo(
    () => getDrawnRegion(bounds, viewport, size, { x: pageX, y: pageY }),
    [bounds, viewport, size, pageX, pageY],
  );
  const isEmpty = text.trim() === '';
  const contentWidth = isEmpty ? viewport.width : bounds.width * size;
  const contentHeight = bounds.height * size;
  const caretShape = findCaretShape(geometry, cursor);
  const isInEmptyBox = caretShape.stop.kind === 'box' && !isEmpty;
  const caret = {
    x: (caretShape.x - bounds.x) * size,
    y: (caretShape.y - bounds.y) * size,
    height: caretShape.height * size,
  };

  function trackTouch({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): boolean {
    const top = Math.max(viewport.height - contentHeight, 0) / 2;
    touchedCursorRef.current = findNearestCursor(
      geometry,
      bounds.x + locationX / size,
      bounds.y + (locationY - top) / size,
    );
    return false;
  }

  /** A screen reader's activation has no touch, and leaves the cursor where it is. */
  function placeCursor(): void {
    onCommand({ type: 'setCursor', cursor: touchedCursorRef.current ?? cursor });
    touchedCursorRef.current = null;
  }

  return (
    <View style={styles.viewport} onLayout={measureViewport} testID="math-input">
      <CaretScrollView
        axis="y"
        viewportLength={viewport.height}
        contentLength={contentHeight}
        caretStart={caret.y}
        caretEnd={caret.y + caret.height}
        onPageChange={setPageY}
      >
        <CaretScrollView
          axis="x"
          viewportLength={viewport.width}
          contentLength={contentWidth}
          caretStart={caret.x}
          caretEnd={caret.x + caretShape.width * size}
          onPageChange={setPageX}
        >
          <Pressable
            role="button"
            accessibilityLabel={`${accessibilityLabel}: ${isEmpty ? 'empty' : speech}`}
            onStartShouldSetResponderCapture={trackTouch}
            onPress={placeCursor}
            {...longPressProps}
            style={styles.touchArea}
          >
            <View aria-hidden style={[styles.content, { width: contentWidth, height: contentHeight }]}>
              {isEmpty ? (
                <ControlText variant="inputText" color="displaySecondary" style={styles.placeholder}>
                  {placeholder}
                </ControlText>
              ) : (
                <InputDrawing
                  geometry={geometry}
                  size={size}
                  region={region}
                  activeBox={isActive && isInEmptyBox ? caretShape : null}
                  errorSpan={errorSpan}
                />
              )}
              {isActive && !isInEmptyBox && <Caret key={cursor} {...caret} />}
            </View>
          </Pressable>
        </CaretScrollView>
      </CaretScrollView>
    </View>
  );
}

function buildStyles(theme: Theme) {
  return StyleSheet.create({
    viewport: { flex: 1 },
    touchArea: { flexGrow: 1, justifyContent: 'center' },
    content: { justifyContent: 'center', pointerEvents: 'none' },
    placeholder: { marginLeft: theme.spacing.medium },
  });
}
