/** The actions that replace the input with what its author probably meant. */
import { findSuggestedName } from '@/engine/builtins/suggestions';
import type { EvalResult, ResultAction, SourceSpan } from '@/engine/protocol';
import { closeOpenBrackets } from '@/engine/syntax/brackets';
import { MESSAGES } from '@/engine/wording';

import { truncateInlineText } from './inline-math';
import type { InputSource } from './types';

/** One or two letters, of which the last is not the usual function name f, g or h. */
const COEFFICIENT_NAME = /^[a-z]?[a-ei-z]$/i;
const SINGLE_ARGUMENT = /^\s*\([^,)]*(\)|$)/;
/** The `f(x,y)` of `f(x,y)=x*y`. */
const FUNCTION_HEAD = /^\s*\w+\(\s*[a-z](?:\s*,\s*[a-z])*\s*\)\s*(?==\s*[^\s=])/i;

function createCorrection(label: string, input: string): ResultAction {
  return { type: 'replaceInput', label, input };
}

export function createSolveAction({ text, tree }: InputSource, variable: string): ResultAction {
  const equation = tree.kind === 'call' && tree.callee.name === 'solve' ? tree.args[0] : tree;
  return createCorrection(`Solve for ${variable}`, `solve(${closeOpenBrackets(equation, text)},${variable})`);
}

/** Lists the corrections for the undefined name at `span` of `text`. */
export function listNameCorrections(text: string, span: SourceSpan): ResultAction[] {
  const [prefix, name, suffix] = [text.slice(0, span.start), text.slice(span.start, span.end), text.slice(span.end)];
  const suggestedName = findSuggestedName(name);
  if (suggestedName !== undefined) return [createCorrection(`Use ${suggestedName}`, prefix + suggestedName + suffix)];
  const head = prefix.trim() === '' ? FUNCTION_HEAD.exec(text)?.[0] : undefined;
  if (head !== undefined) return [createCorrection(`Define ${name}`, `${head}:${text.slice(head.length)}`)];
  const mayBeProduct = COEFFICIENT_NAME.test(name) && SINGLE_ARGUMENT.test(suffix);
  return mayBeProduct ? [createCorrection(`Multiply by ${name}`, `${prefix}${name}*${suffix}`)] : [];
}

/** Says how an input in another notation was read. A span in `translation` does not apply to that input. */
export function addTranslationNote(result: EvalResult, translation: string): EvalResult {
  if (result.status !== 'ok') return { ...result, errorSpan: null };
  const message = `${MESSAGES.readAs} ${truncateInlineText(translation)}`;
  const note = { message, action: createCorrection('Use this form', translation) };
  return { ...result, notes: [...result.notes, note] };
}
