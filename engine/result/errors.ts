import { UnsummedSeriesError } from '@/engine/calculus/series/infinite-sum';
import { type MathError, SeveralUnknownsError, UnsolvedError } from '@/engine/derivation/errors';
import {
  type AngleMode,
  type EngineDefinition,
  type EvalResult,
  IDLE_RESULT,
  type SourceSpan,
} from '@/engine/protocol';
import { formatInputLatex } from '@/engine/syntax/input-latex';
import { listNodes } from '@/engine/syntax/traverse';
import type { SyntaxNode } from '@/engine/syntax/types';
import { MESSAGES } from '@/engine/wording';

import { createSolveAction, listNameCorrections } from './corrections';
import { selectAngleConverter } from './degrees';
import { formatSteps } from './steps';
import type { InputSource } from './types';
import { fillTemplate } from './wording';

function findUndefinedNameSpan({ code, parameters }: MathError, tree: SyntaxNode): SourceSpan | null {
  if (code !== 'undefinedName') return null;
  for (const node of listNodes(tree)) {
    if (node.kind === 'name' && node.role === 'undefined' && node.name === parameters.name) return node.span;
    if (node.kind === 'call' && node.callee.role === 'undefined' && node.callee.name === parameters.name)
      return node.nameSpan;
  }
  return null;
}

export function formatError(error: MathError, input: InputSource, angleMode: AngleMode): EvalResult {
  const errorSpan = findUndefinedNameSpan(error, input.tree);
  const unknowns = error instanceof SeveralUnknownsError ? error.unknowns : [];
  return {
    ...IDLE_RESULT,
    status: 'error',
    errorMessage: fillTemplate(MESSAGES[error.code], error.parameters, selectAngleConverter(angleMode)),
    errorCategory: error instanceof UnsolvedError ? 'unsolved' : 'math',
    errorSpan,
    steps: error instanceof UnsummedSeriesError ? formatSteps(error.steps, angleMode) : [],
    followUps: [
      ...unknowns.map((unknown) => createSolveAction(input, unknown)),
      ...(errorSpan === null ? [] : listNameCorrections(input.text, errorSpan)),
    ],
  };
}

/** A body that has no value yet, such as one with an undefined name, can still be saved. The reason becomes a note. */
export function formatPendingDefinition(
  definition: EngineDefinition,
  failure: EvalResult,
  definitions: readonly EngineDefinition[],
): EvalResult {
  return {
    ...IDLE_RESULT,
    status: 'ok',
    exact: definition.body,
    exactLatex: formatInputLatex(definition.body, definitions, definition.params),
    notes: failure.errorMessage === null ? [] : [{ message: failure.errorMessage, action: null }],
    definition,
  };
}
