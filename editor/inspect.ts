import { formatSpeech } from '@/engine/syntax/speech';
import type { DefinitionSignature } from '@/engine/syntax/types';

import { findActiveStop } from './cursor-stops';
import { createDocument, type EditorDocument } from './document';
import type { EditorValue } from './types';

/** Says what to enter in the empty box that the cursor is in. Returns null anywhere else, and for an empty input. */
export function getActiveHint(
  { text, cursor }: EditorValue,
  definitions: readonly DefinitionSignature[],
): string | null {
  const stop = findActiveStop(createDocument(text, definitions).stops, cursor);
  return stop.kind === 'box' && text.trim() !== '' ? stop.hint : null;
}

/** Lists the unknowns in `text`, once each, in order of appearance. */
export function listUnknownNames(text: string, definitions: readonly DefinitionSignature[]): string[] {
  const { nodes } = createDocument(text, definitions);
  return [...new Set(nodes.flatMap((node) => (node.kind === 'name' && node.role === 'unknown' ? [node.name] : [])))];
}

/** Tells a screen reader's user where the cursor is, by the smallest expression beside it. */
export function describeCursor({ text, definitions, nodes, stops }: EditorDocument, cursor: number): string {
  const stop = findActiveStop(stops, cursor);
  if (stop.kind === 'box') return stop.hint;
  const { index } = stop;
  const previous = nodes.findLast(
    ({ kind, span }) => span.start < index && (span.end === index || (kind === 'number' && index < span.end)),
  );
  if (previous !== undefined) return `After ${formatSpeech(text.slice(previous.span.start, index), definitions)}`;
  const nextIndex = index + text.slice(index).search(/\S|$/);
  const next = nodes.findLast(({ span }) => span.start === nextIndex);
  return `Before ${formatSpeech(text.slice(nextIndex, next?.span.end), definitions)}`;
}
