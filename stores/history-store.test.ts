import { countUtf8Bytes } from '@/lib/storage/record-format';
import {
  buildCalculation,
  buildEntries,
  buildEntry,
  createSeededStorage,
  loadTestStores,
  readStoredData,
  waitForWrites,
} from '@/test/app/store-helpers';
import { createFakeStorage } from '@/test/fakes/storage';

const LONG_INPUT = 'π'.repeat(2000);

async function loadWithHistory(history, settings = { historyLimit: 100 }) {
  const storage = createSeededStorage({ history, settings });
  return { storage, ...(await loadTestStores({ storage })) };
}

function listInputs(history) {
  return history.getState().entries.map((entry) => entry.input);
}

it('keeps new entries, latest first, across a restart', async () => {
  const { history, storage } = await loadWithHistory([]);
  history.getState().addEntry(buildCalculation('1'));
  history.getState().addEntry(buildCalculation('2'));
  await waitForWrites();
  expect(listInputs((await loadTestStores({ storage })).history)).toEqual(['2', '1']);
});

it('evicts the oldest unpinned entry at the limit', async () => {
  const { history } = await loadWithHistory([...buildEntries(99), buildEntry('pinned', { pinned: true })]);
  history.getState().addEntry(buildCalculation('500'));
  expect(listInputs(history).slice(97)).toEqual(['96', '97', 'pinned']);
});

it('refuses a new entry with a message when every entry is pinned', async () => {
  const { history, toast } = await loadWithHistory(buildEntries(100, { pinned: true }));
  expect(history.getState().addEntry(buildCalculation('500'))).toBe(false);
  expect(toast.getState().toast.title).toBe('History is full of pinned calculations');
});

it('does not evict down to the default limit after the settings were lost', async () => {
  const { history } = await loadWithHistory(buildEntries(3000), 'corrupt');
  history.getState().addEntry(buildCalculation('5000'));
  expect(history.getState().entries).toHaveLength(3000);
});

it('evicts old entries to keep the stored value within 1.8 MB', async () => {
  const { history, storage } = await loadWithHistory(buildEntries(410, { input: LONG_INPUT }), { historyLimit: 5000 });
  for (let count = 0; count < 30; count += 1) history.getState().addEntry(buildCalculation(LONG_INPUT, { exact: '1' }));
  await waitForWrites();
  expect(countUtf8Bytes(storage.values.get('history'))).toBeLessThan(1_800_000);
});

it('has room for 5,000 typical entries', async () => {
  const typicalFields = {
    input: 'sqrt(8)+sqrt(18)/3',
    exactResult: '3*sqrt(2)',
    approxResult: '4.242640687',
    latex: '3\\sqrt{2}',
  };
  const { history } = await loadWithHistory(buildEntries(4999, typicalFields), { historyLimit: 5000 });
  history.getState().addEntry(buildCalculation('1'));
  expect(history.getState().entries).toHaveLength(5000);
});

it('keeps an entry in memory, and shows the toast, when its write fails', async () => {
  const { history, toast } = await loadTestStores({ storage: createFakeStorage({ rejectWrites: true }) });
  history.getState().addEntry(buildCalculation('1'));
  await waitForWrites();
  expect(listInputs(history)).toEqual(['1']);
  expect(toast.getState().toast.title).toBe("Couldn't save to this device");
});

it('stores a pin when a merge has passed the size limit', async () => {
  const storage = createSeededStorage({
    history: buildEntries(300, { input: LONG_INPUT }),
    'history.recovery': buildEntries(300, { input: LONG_INPUT }),
  });
  const { entries, togglePin } = (await loadTestStores({ storage })).history.getState();
  togglePin(entries[599].id);
  await waitForWrites();
  expect(readStoredData(storage, 'history').at(-1)).toEqual({ ...entries[599], pinned: true });
});
