import { setCasLoader } from '@/engine/cas/library';
import * as casScript from '@/engine/cas/script';
import { computeValue } from '@/engine/compute/compute';
import { runPipeline } from '@/engine/evaluate';
import { normalizeExpression } from '@/engine/expression/normal-form';
import type { EngineDefinition, EvaluateOptions, Step } from '@/engine/protocol';
import { resolveInput } from '@/engine/resolve/resolve';
import { parseInput } from '@/engine/syntax/parse';

import { parseDefinition } from './parse-definition';

setCasLoader(() => casScript);

const DEFAULT_OPTIONS = { angleMode: 'RAD', precision: 10, budgetMs: 10_000 } as const;

/** Evaluates like the app, except that a fault in the engine throws. */
export function evaluateInput(input: string, options: Partial<EvaluateOptions> = {}) {
  return runPipeline(input, { ...DEFAULT_OPTIONS, ...options });
}

export function parseRaw(text: string) {
  const { tree, error } = parseInput(text);
  if (error !== null) throw new SyntaxError(`text "${text}" does not parse: ${error.message}`);
  return resolveInput(tree, {
    ...DEFAULT_OPTIONS,
    definitions: [],
    computeValue: (expression) => computeValue(expression, DEFAULT_OPTIONS),
  }).expression;
}

export function parseNormal(text: string) {
  return normalizeExpression(parseRaw(text));
}

/** Lists `steps` and all their substeps, in reading order. */
export function flattenSteps(steps: Step[]): Step[] {
  return steps.flatMap((step) => [step, ...flattenSteps(step.substeps)]);
}

export function parseDefinitions(...sources: string[]): EngineDefinition[] {
  return sources.map(parseDefinition);
}
