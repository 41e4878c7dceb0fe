import { useState } from 'react';

import { MathInput } from '@/components/math-input/MathInput';
import { PlainTextInput } from '@/components/math-input/PlainTextInput';
import type { EditorCommand, EditorState } from '@/editor/types';
import type { EngineDefinition, SourceSpan } from '@/engine/protocol';

import { EditSheet } from './EditSheet';

interface ExpressionFieldProps {
  editor: EditorState;
  definitions: readonly EngineDefinition[];
  accessibilityLabel: string;
  placeholder: string;
  /** Shows plain text for the system keyboard instead of typeset math. */
  isKeyboardMode: boolean;
  hasCaret: boolean;
  errorSpan: SourceSpan | null;
  onCommand: (command: EditorCommand) => void;
  /** Called by the system keyboard's return key. */
  onSubmit: () => void;
}

/** The input on a display card, with its long-press menu. */
export function ExpressionField(props: ExpressionFieldProps) {
  const { editor, definitions, isKeyboardMode, hasCaret, onCommand, onSubmit, ...mathInputProps } = props;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const sharedProps = { value: editor, definitions, onCommand };

  if (isKeyboardMode) return <PlainTextInput {...sharedProps} onSubmit={onSubmit} />;
  return (
    <>
      <MathInput {...sharedProps} {...mathInputProps} isActive={hasCaret} onLongPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && <EditSheet editor={editor} onCommand={onCommand} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
