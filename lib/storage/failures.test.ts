import fc from 'fast-check';

import { buildCalculation, buildDefinition, loadTestStores, waitForWrites } from '@/test/app/store-helpers';
import { createFakeStorage } from '@/test/fakes/storage';

/** A session is the outcome of each of its storage calls. A call that `hangs` stands for the app closing during it. */
const SESSION_ARBITRARY = fc.array(
  fc.oneof(
    { weight: 8, arbitrary: fc.constant('succeeds') },
    { weight: 3, arbitrary: fc.constantFrom('rejects', 'hangs') },
  ),
  { minLength: 16, maxLength: 16 },
);

/** Wraps `storage`, and adds each value that reaches it to `writtenValues`. */
function createFailingStorage(storage, outcomes, writtenValues) {
  const remainingOutcomes = [...outcomes];
  async function runCall(call, { canHang }) {
    const outcome = remainingOutcomes.shift() ?? 'succeeds';
    if (outcome === 'succeeds') return call();
    if (outcome === 'hangs' && canHang) return new Promise(() => {});
    throw new Error('storage call rejected');
  }
  async function storeValue(key, json) {
    await storage.setItem(key, json);
    writtenValues.push(JSON.parse(json).data);
  }
  return {
    getItem: (key) => runCall(() => storage.getItem(key), { canHang: false }),
    setItem: (key, json) => runCall(() => storeValue(key, json), { canHang: true }),
    multiRemove: (keys) => runCall(() => storage.multiRemove(keys), { canHang: true }),
  };
}

it.each([
  {
    itemName: 'history entry',
    addItem: ({ history }) => history.getState().addEntry(buildCalculation('1')),
    listItems: ({ history }) => history.getState().entries,
  },
  {
    itemName: 'definition',
    addItem({ definitions: store }) {
      const { definitions, saveDefinition } = store.getState();
      saveDefinition(buildDefinition(`v${definitions.length}=1`, { id: undefined }));
    },
    listItems: ({ definitions }) => definitions.getState().definitions,
  },
])('keeps every stored $itemName through any sequence of failures and restarts', async ({ addItem, listItems }) => {
  const property = fc.asyncProperty(fc.array(SESSION_ARBITRARY, { minLength: 3, maxLength: 6 }), async (sessions) => {
    const storage = createFakeStorage();
    const writtenValues = [];
    for (const outcomes of sessions) {
      addItem(await loadTestStores({ storage: createFailingStorage(storage, outcomes, writtenValues) }));
      await waitForWrites();
    }
    const collectIds = (items) => new Set(items.map(({ id }) => id));
    expect(collectIds(listItems(await loadTestStores({ storage })))).toEqual(collectIds(writtenValues.flat()));
  });
  await fc.assert(property, { seed: 6, numRuns: 100 });
});
