import type { StoreApi } from 'zustand/vanilla';

import type { EngineDefinition, StoredValue } from '@/engine/protocol';
import { createStoredVariable } from '@/lib/definitions/stored-variable';

import type { DefinitionsState } from '../definitions-store';
import type { DraftState } from '../draft-store';
import type { SettingsState } from '../settings-store';
import { ANSWER_NAME } from './answer';

export interface ContextStores {
  settings: StoreApi<SettingsState>;
  definitions: StoreApi<DefinitionsState>;
  draft: StoreApi<DraftState>;
}

/** Returns what a result depends on besides its input. `definitions` includes `answer` as `Ans`. */
export function readEvaluationContext(
  stores: ContextStores,
  answer: StoredValue | null = stores.draft.getState().draft.answer,
) {
  const { angleMode, precision } = stores.settings.getState().settings;
  const savedDefinitions = stores.definitions.getState().definitions;
  const definitions: readonly EngineDefinition[] =
    answer === null ? savedDefinitions : [...savedDefinitions, createStoredVariable(ANSWER_NAME, answer)];
  return { angleMode, precision, definitions };
}
