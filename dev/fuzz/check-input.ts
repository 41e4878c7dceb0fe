import { createContext, Script } from 'node:vm';

import { createDocument } from '@/editor/document';
import { applyCommand, createEditorState } from '@/editor/state';
import { setCasLoader } from '@/engine/cas/library';
import * as casScript from '@/engine/cas/script';
import { runPipeline } from '@/engine/evaluate';
import { type AngleMode, type EvalResult, type Step, TIMEOUT_RESULT } from '@/engine/protocol';
import { formatInputLatex } from '@/engine/syntax/input-latex';
import { parseInput } from '@/engine/syntax/parse';
import { formatSpeech } from '@/engine/syntax/speech';
import { convertLatexToSvg } from '@/generated/mathjax';
import { measureDocument } from '@/lib/input-geometry/geometry';

const BUDGET_MS = 2000;
const MAX_TYPESET_LENGTH = 600;
/** JavaScript values and unfilled wording parameters, none of which a user may see. */
const INTERNAL_TEXT_PATTERN = /NaN|Infinity|\bnull\b|\[object|Error:|[(,=^*]undefined|\{[a-z]{4,}[A-Za-z]*\}/;

setCasLoader(() => casScript);
const context = createContext({});
const script = new Script('evaluateInput()');

/** A script's timeout is the only way to interrupt synchronous code on the same thread. */
function evaluateWithinBudget(input: string, angleMode: AngleMode): EvalResult {
  context.evaluateInput = () =>
    runPipeline(input, { angleMode, precision: 10, budgetMs: BUDGET_MS, includeDetails: true });
  try {
    return script.runInContext(context, { timeout: BUDGET_MS });
  } catch (error) {
    if (String(error).includes('Script execution timed out')) return TIMEOUT_RESULT;
    throw error;
  }
}

function checkEditor(input: string): void {
  const { bounds } = measureDocument(createDocument(input, []));
  if (!Number.isFinite(bounds.width + bounds.height))
    throw new Error(`bounds must be finite, received ${JSON.stringify(bounds)}`);
  const state = { ...createEditorState(input), cursor: Math.floor(input.length / 2) };
  for (const type of ['moveLeft', 'moveRight', 'deleteBackward'] as const) applyCommand(state, { type });
  formatSpeech(input, []);
}

function flattenSteps(steps: readonly Step[]): Step[] {
  return steps.flatMap((step) => [step, ...flattenSteps(step.substeps)]);
}

function checkResult(input: string, result: EvalResult): void {
  const { exact, approx, errorMessage, notes, storedValue, steps } = result;
  const texts = [
    exact,
    approx,
    errorMessage,
    ...notes.map((note) => note.message),
    ...flattenSteps(steps).flatMap((step) => [step.rule, step.expression]),
  ];
  const internalText = texts.find(
    (text) => INTERNAL_TEXT_PATTERN.test(text ?? '') && !INTERNAL_TEXT_PATTERN.test(input),
  );
  if (internalText !== undefined) throw new Error(`result shows internal text: ${internalText}`);
  if (result.status !== 'ok') return;

  if (exact === '' && approx === null) throw new Error('result has neither exact nor approx');
  if (storedValue !== null && parseInput(storedValue.text, { maxLength: Infinity }).error !== null)
    throw new Error(`storedValue.text does not parse: ${storedValue.text}`);
  const sources = [
    formatInputLatex(input, []),
    result.exactLatex,
    result.approxLatex ?? '',
    ...steps.map((step) => step.latex),
  ];
  for (const latex of sources.filter((source) => source.length <= MAX_TYPESET_LENGTH)) convertLatexToSvg(latex);
}

/** Runs `input` through the editor and the engine, and throws on a crash or on output that a user must not see. */
export function checkInput(input: string, angleMode: AngleMode): EvalResult['status'] {
  checkEditor(input);
  const result = evaluateWithinBudget(input, angleMode);
  checkResult(input, result);
  return result.status;
}
