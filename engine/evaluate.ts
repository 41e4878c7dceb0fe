/** The pipeline: parse → resolve names and the angle mode → compute and verify → format. */
import { computeAnswer, computeValue } from './compute/compute';
import { MathError } from './derivation/errors';
import { type EngineDefinition, type EvalResult, type EvaluateOptions, IDLE_RESULT } from './protocol';
import { resolveInput, resolveNewDefinition, type ResolveOptions } from './resolve/resolve';
import { addTranslationNote } from './result/corrections';
import { formatError, formatPendingDefinition } from './result/errors';
import { formatResult } from './result/result';
import { translateInput } from './syntax/foreign/translate';
import { parseInput } from './syntax/parse';
import type { AssignmentSyntax, SyntaxNode } from './syntax/types';
import { MESSAGES } from './wording';

function readDefinition(text: string, { name, params, body }: AssignmentSyntax): EngineDefinition {
  return {
    type: params.length > 0 ? 'function' : 'variable',
    name,
    params,
    body: text.slice(body.span.start, body.span.end),
  };
}

function evaluateTree(text: string, tree: SyntaxNode, options: EvaluateOptions): EvalResult {
  const { angleMode, definitions = [] } = options;
  const resolveOptions: ResolveOptions = {
    angleMode,
    definitions,
    computeValue: (expression) => computeValue(expression, options),
  };
  const definition = tree.kind === 'assignment' ? readDefinition(text, tree) : null;
  try {
    const resolved =
      definition === null ? resolveInput(tree, resolveOptions) : resolveNewDefinition(definition, resolveOptions);
    return {
      ...formatResult({ text, tree, ...resolved }, computeAnswer(resolved.expression, options), options),
      definition,
    };
  } catch (error) {
    if (!(error instanceof MathError)) throw error;
    const failure = formatError(error, { text, tree }, angleMode);
    return definition === null || error.code === 'circularDefinition'
      ? failure
      : formatPendingDefinition(definition, failure, definitions);
  }
}

function evaluateText(input: string, options: EvaluateOptions): EvalResult {
  const { tree, error } = parseInput(input, { definitions: options.definitions });
  if (error === null) return evaluateTree(input, tree, options);
  return {
    ...IDLE_RESULT,
    status: 'error',
    errorMessage: error.message,
    errorCategory: error.category,
    errorSpan: error.span,
  };
}

/** Like `evaluate`, but lets an exception that reveals a fault in the engine propagate. */
export function runPipeline(input: string, options: EvaluateOptions): EvalResult {
  if (input.trim() === '') return IDLE_RESULT;
  const result = evaluateText(input, options);
  const translation = result.status === 'error' ? translateInput(input, options.definitions) : null;
  return translation === null ? result : addTranslationNote(evaluateText(translation, options), translation);
}

/** Runs until it finishes, so the caller enforces `budgetMs` by terminating the thread. Never throws. */
export function evaluate(input: string, options: EvaluateOptions): EvalResult {
  try {
    return runPipeline(input, options);
  } catch (error) {
    // JavaScript engines throw RangeError for an oversized BigInt, string, array or call stack.
    const errorMessage = error instanceof RangeError ? MESSAGES.tooLarge : MESSAGES.unsolved;
    return { ...IDLE_RESULT, status: 'error', errorMessage, errorCategory: 'unsolved' };
  }
}
