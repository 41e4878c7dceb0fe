import type { EngineDefinition, StoredValue } from '@/engine/protocol';

/** Returns a variable that has `value` in every angle mode. */
export function createStoredVariable(name: string, { text, ...reading }: StoredValue): EngineDefinition {
  return { type: 'variable', name, params: [], body: text, ...reading };
}
