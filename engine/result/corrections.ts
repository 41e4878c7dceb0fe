/** The actions that replace the input with what its author probably meant. */
import { findSuggestedName } from '@/engine/builtins/suggestions';
import type { EvalResult, ResultAction, SourceSpan } from '@/engine/protocol';
import { MESSAGES } from '@/engine/wording';

const MAX_QUOTED_LENGTH = 60;
const FUNCTION_HEAD = /^\s*\w+\(\s*[a-z](?:\s*,\s*[a-z])*\s*\)\s*(?==\s*[^\s=])/i;

function createCorrection(label: string, input: string): ResultAction {
  return { type: 'replaceInput', label, input };
}

/** Lists the corrections for the undefined name at `span` of `text`. */
export function listNameCorrections(text: string, span: SourceSpan): ResultAction[] {
  const [prefix, name, suffix] = [text.slice(0, span.start), text.slice(span.start, span.end), text.slice(span.end)];
  const suggestedName = findSuggestedName(name);
  if (suggestedName !== undefined) return [createCorrection(`Use ${suggestedName}`, prefix + suggestedName + suffix)];
  const head = prefix.trim() === '' ? FUNCTION_HEAD.exec(text)?.[0] : undefined;
  if (head !== undefined) return [createCorrection(`Define ${name}`, `${head}:${text.slice(head.length)}`)];
  const mayBeProduct = /^[a-z]?[a-ei-z]$/i.test(name) && /^\s*\([^,)]*(\)|$)/.test(suffix);
  return mayBeProduct ? [createCorrection(`Multiply by ${name}`, `${prefix}${name}*${suffix}`)] : [];
}

/** Says how an input in another notation was read. A span in `translation` does not apply to that input. */
export function addTranslationNote(result: EvalResult, translation: string): EvalResult {
  if (result.status !== 'ok') return { ...result, errorSpan: null };
  const quotedText =
    translation.length > MAX_QUOTED_LENGTH ? `${translation.slice(0, MAX_QUOTED_LENGTH)}…` : translation;
  const note = { message: `${MESSAGES.readAs} ${quotedText}`, action: createCorrection('Use this form', translation) };
  return { ...result, notes: [...result.notes, note] };
}
