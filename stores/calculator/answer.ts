import type { EngineDefinition } from '@/engine/protocol';
import { collectUsedDefinitions } from '@/lib/definitions/dependencies';
import { createStoredVariable } from '@/lib/definitions/stored-variable';
import type { Calculation } from '@/lib/history/entry';

export const ANSWER_NAME = 'Ans';

export function usesAnswer({ input, definitions }: Calculation): boolean {
  return collectUsedDefinitions(input, definitions).some(({ name }) => name === ANSWER_NAME);
}

/** Returns the `:=` definition. A body that names `Ans` would change at each commit, so its value replaces it. */
export function getDefinitionToSave(calculation: Calculation): EngineDefinition | null {
  const { definition, storedValue } = calculation.result;
  if (definition === null || storedValue === null || !usesAnswer(calculation)) return definition;
  const { type, name, params } = definition;
  return { ...createStoredVariable(name, storedValue), type, params };
}
