import { formatLatexName } from '@/engine/format/latex-names';
import type { EngineDefinition } from '@/engine/protocol';
import { formatInputLatex } from '@/engine/syntax/input-latex';
import { formatSpeech } from '@/engine/syntax/speech';
import type { DefinitionSignature } from '@/engine/syntax/types';

const MAX_NAMED_DEPENDANT_COUNT = 4;

/** Returns `rate` or `hyp(p, q)`. */
export function formatSignature({ name, params }: DefinitionSignature): string {
  return params.length === 0 ? name : `${name}(${params.join(', ')})`;
}

export function formatSignatureLatex({ name, params }: DefinitionSignature): string {
  return formatLatexName(name) + (params.length === 0 ? '' : `(${params.map(formatLatexName).join(',')})`);
}

export function formatDefinitionLatex(definition: EngineDefinition, definitions: readonly EngineDefinition[]): string {
  const relation = definition.isApproximate ? '\\approx ' : '=';
  return (
    formatSignatureLatex(definition) + relation + formatInputLatex(definition.body, definitions, definition.params)
  );
}

export function formatDefinitionSpeech(definition: EngineDefinition, definitions: readonly EngineDefinition[]): string {
  const { name, params, body, isApproximate } = definition;
  const subject = params.length === 0 ? name : `${name} of ${params.join(' and ')}`;
  return `${subject} ${isApproximate ? 'is about' : 'equals'} ${formatSpeech(body, definitions, params)}`;
}

/** Returns the subject and verb of a sentence: `h(x) uses`, `a and b use`, or `a, b, d and 2 more use`. */
export function describeDependants(dependants: readonly DefinitionSignature[]): string {
  const names = dependants.map(formatSignature);
  if (names.length === 1) return `${names[0]} uses`;
  const leadingNames = names.slice(0, Math.min(names.length, MAX_NAMED_DEPENDANT_COUNT) - 1);
  const remainingCount = names.length - leadingNames.length;
  return `${leadingNames.join(', ')} and ${remainingCount === 1 ? names.at(-1) : `${remainingCount} more`} use`;
}
