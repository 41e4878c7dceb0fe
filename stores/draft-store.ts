import { createStore } from 'zustand/vanilla';

import { MAX_INPUT_LENGTH } from '@/engine/builtins/limits';
import type { StoredRecord } from '@/lib/storage/database';
import { type Draft, DRAFT_FORMAT } from '@/lib/storage/draft-format';
import { isWithinSizeLimit } from '@/lib/storage/record-format';

export interface DraftState {
  draft: Draft;
  patchDraft(changes: Partial<Draft>): void;
}

export function createDraftStore(record: StoredRecord<Draft>) {
  return createStore<DraftState>()((set, get) => ({
    draft: record.initialData,
    patchDraft(changes) {
      const previousDraft = get().draft;
      const draft = { ...previousDraft, ...changes };
      if (draft.input === previousDraft.input && draft.answer === previousDraft.answer) return;
      record.saveData(omitOversizedFields(draft));
      set({ draft });
    },
  }));
}

/** A field is omitted whole, because a truncated expression would have another value. */
function omitOversizedFields(draft: Draft): Draft {
  if (isWithinSizeLimit(DRAFT_FORMAT, draft)) return draft;
  if (draft.input.length > MAX_INPUT_LENGTH) return omitOversizedFields({ ...draft, input: '' });
  return { ...draft, answer: null };
}
