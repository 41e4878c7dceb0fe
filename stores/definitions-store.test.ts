import { buildDefinition, createSeededStorage, loadTestStores, waitForWrites } from '@/test/app/store-helpers';

async function loadWithDefinitions(sources) {
  const storage = createSeededStorage({ definitions: sources.map((source) => buildDefinition(source)) });
  return { storage, store: (await loadTestStores({ storage })).definitions };
}

it('keeps a stored result and its angle mode across a restart', async () => {
  const { storage, store } = await loadWithDefinitions([]);
  const candidate = { type: 'variable', name: 's', params: [], body: 'sin(1)', angleMode: 'DEG' };
  store.getState().saveDefinition(candidate);
  await waitForWrites();
  expect((await loadTestStores({ storage })).definitions.getState().definitions).toMatchObject([candidate]);
});

it('replaces an edited definition and lists it first', async () => {
  const { store } = await loadWithDefinitions(['a=1', 'b=2']);
  store.getState().saveDefinition(buildDefinition('b=3'));
  expect(store.getState().definitions).toMatchObject([{ name: 'b', body: '3' }, { name: 'a' }]);
});

it('does not save an invalid definition', async () => {
  const { store } = await loadWithDefinitions(['a=b+1']);
  expect(store.getState().saveDefinition(buildDefinition('b=a*2')).title).toBe('Circular definition');
  expect(store.getState().definitions).toHaveLength(1);
});

it('refuses a definition that does not fit, and evicts none', async () => {
  const longBody = '1'.repeat(19_800);
  const { store } = await loadWithDefinitions(Array.from({ length: 20 }, (_, index) => `v${index}=${longBody}`));
  expect(store.getState().saveDefinition(buildDefinition(`w=${longBody}`)).title).toBe('No room for this definition');
  expect(store.getState().definitions).toHaveLength(20);
});
