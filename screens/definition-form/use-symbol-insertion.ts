import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import type { FormValues } from './form-values';

/** Tracks the selection of the body field, so that the symbol row inserts at the cursor. */
export function useSymbolInsertion(control: Control<FormValues>) {
  const { value: body, onChange } = useController({ control, name: 'body' }).field;
  const [selection, setSelection] = useState({ start: body.length, end: body.length });
  // The selection is controlled only from an insertion to the next edit, so that it never lags behind typing.
  const [insertedBody, setInsertedBody] = useState<string | null>(null);

  function insertSymbol(symbol: string) {
    const nextBody = body.slice(0, selection.start) + symbol + body.slice(selection.end);
    const cursorIndex = selection.start + symbol.length;
    onChange(nextBody);
    setInsertedBody(nextBody);
    setSelection({ start: cursorIndex, end: cursorIndex });
  }

  const selectionProps: TextInputProps = {
    selection: body === insertedBody ? selection : undefined,
    onSelectionChange: (event) => setSelection(event.nativeEvent.selection),
  };
  return { selectionProps, insertSymbol };
}
