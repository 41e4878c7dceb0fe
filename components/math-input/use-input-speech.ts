import { useEffect, useMemo, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { EditorDocument } from '@/editor/document';
import { describeCursor } from '@/editor/inspect';
import { speakNode } from '@/engine/syntax/speech';

/** Returns the input as it is spoken, and announces where the cursor is after it moves or a symbol is deleted. */
export function useInputSpeech(document: EditorDocument, cursor: number): string {
  const { text, tree } = document;
  const previousValueRef = useRef({ text, cursor });

  useEffect(() => {
    const previous = previousValueRef.current;
    previousValueRef.current = { text, cursor };
    // The screen reader has just spoken the key that was inserted.
    if (cursor !== previous.cursor && text.length <= previous.text.length)
      AccessibilityInfo.announceForAccessibility(describeCursor(document, cursor));
  }, [document, text, cursor]);

  return useMemo(() => speakNode(tree, text), [tree, text]);
}
