import { loadTestStores, readStoredData, waitForWrites } from '@/test/app/store-helpers';
import { createFakeStorage } from '@/test/fakes/storage';

const ANSWER = { text: 'sin(1)', angleMode: 'DEG' };

async function storeDraft(changes) {
  const storage = createFakeStorage();
  (await loadTestStores({ storage })).draft.getState().patchDraft(changes);
  await waitForWrites();
  return readStoredData(storage, 'draft');
}

it('stores the input, and Ans with its angle mode', async () => {
  expect(await storeDraft({ input: '2*', answer: ANSWER })).toEqual({ input: '2*', answer: ANSWER });
});

it('stores the input alone when Ans is too long', async () => {
  const answer = { ...ANSWER, text: '9'.repeat(200_000) };
  expect(await storeDraft({ input: '2*', answer })).toEqual({ input: '2*', answer: null });
});

it('stores Ans alone when the input is too long', async () => {
  expect(await storeDraft({ input: '9'.repeat(1_000_000), answer: ANSWER })).toEqual({ input: '', answer: ANSWER });
});

it('does not reopen a dismissed storage toast on the next keystroke', async () => {
  const { draft, toast } = await loadTestStores({ storage: createFakeStorage({ rejectWrites: true }) });
  draft.getState().patchDraft({ input: '1' });
  await waitForWrites();
  toast.getState().dismissToast();
  draft.getState().patchDraft({ input: '12' });
  await waitForWrites();
  expect(toast.getState().toast).toBeNull();
});
