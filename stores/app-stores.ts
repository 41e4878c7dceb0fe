import type { Services } from '@/lib/services';
import { openDatabase } from '@/lib/storage/database';
import { DRAFT_FORMAT } from '@/lib/storage/draft-format';

import { createCalculatorStore } from './calculator/calculator-store';
import { createDefinitionsStore } from './definitions-store';
import { createDraftStore } from './draft-store';
import { createHistoryStore } from './history-store';
import { createMemoryStore } from './memory-store';
import { createResultDetailStore } from './result-detail-store';
import { createSettingsStore } from './settings-store';
import { createToastStore, type Toast } from './toast-store';

const READ_ERROR_TOAST: Toast = {
  tone: 'warning',
  title: "Couldn't read some saved data",
  message: 'It stays on this device. Surd will try again next time.',
};

const WRITE_ERROR_TOAST: Toast = {
  tone: 'warning',
  title: "Couldn't save to this device",
  message: 'Your work is kept until you close Surd.',
};

interface StoreServices extends Pick<Services, 'engine' | 'storage'> {
  createId(): string;
}

export type AppStores = Awaited<ReturnType<typeof loadAppStores>>['stores'];

/** Reads the stored data and creates every store with it. Never rejects. */
export async function loadAppStores({ engine, storage, createId }: StoreServices) {
  const toast = createToastStore();
  const { showToast } = toast.getState();
  const { records, deleteDatabase } = await openDatabase({
    storage,
    reportReadError: () => showToast(READ_ERROR_TOAST),
    reportWriteError({ key, isRepeated }) {
      // The draft is written on every keystroke, which would otherwise reopen a dismissed toast.
      if (key !== DRAFT_FORMAT.key || !isRepeated) showToast(WRITE_ERROR_TOAST);
    },
  });

  const settings = createSettingsStore(records.settings);
  const draft = createDraftStore(records.draft);
  const definitions = createDefinitionsStore({ record: records.definitions, createId });
  const memory = createMemoryStore({ record: records.memory, engine, showToast });
  const history = createHistoryStore({
    record: records.history,
    createId,
    getHistoryLimit: () => settings.getState().settings.historyLimit,
    showToast,
  });
  const resultDetail = createResultDetailStore();
  const calculator = createCalculatorStore({ engine, settings, definitions, draft, history });

  return { stores: { toast, resultDetail, settings, draft, definitions, memory, history, calculator }, deleteDatabase };
}
