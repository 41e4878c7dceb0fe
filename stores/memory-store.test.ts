import { loadTestStores, waitForWrites } from '@/test/app/store-helpers';
import { evaluateInput } from '@/test/engine-helpers';
import { createFakeStorage } from '@/test/fakes/storage';

const engine = { evaluate: async (input, options) => evaluateInput(input, options) };

function createValue(text, angleMode = 'RAD') {
  return { text, angleMode };
}

/** Presses M+ or M− for each of `terms`, such as `+7`, without waiting between the presses. */
async function accumulateTerms(terms) {
  const stores = await loadTestStores({ engine });
  const { accumulateValue } = stores.memory.getState();
  await Promise.all(terms.map((term) => accumulateValue(term[0], createValue(term.slice(1)))));
  return { total: stores.memory.getState().memory.main.text, toast: stores.toast.getState().toast };
}

it.each([
  { terms: ['+7', '+7'], expected: '14' },
  { terms: ['+1/3', '-1/2'], expected: '-1/6' },
  { terms: ['+1', '-1+sqrt(2)'], expected: '-sqrt(2)' },
  { terms: ['-[[1,2],[3,4]]', '+[[1,0],[0,1]]'], expected: '[[0,-2],[-3,-3]]' },
])('accumulates $terms to exactly $expected', async ({ terms, expected }) => {
  expect((await accumulateTerms(terms)).total).toBe(expected);
});

it.each([
  { terms: ['+5', '+{2,3}'], expected: '5' },
  { terms: ['+{2,3}'], expected: '0' },
  { terms: ['+[1,2]', '+[1,2,3]'], expected: '[1,2]' },
])('refuses the last of $terms with a message', async ({ terms, expected }) => {
  expect(await accumulateTerms(terms)).toMatchObject({
    total: expected,
    toast: { message: "This result can't be added to memory." },
  });
});

it('adds values from different angle modes, each in its own', async () => {
  const { memory } = await loadTestStores({ engine });
  await memory.getState().accumulateValue('+', createValue('sin(1)', 'DEG'));
  await memory.getState().accumulateValue('+', createValue('sin(1)', 'RAD'));
  const { text, angleMode } = memory.getState().memory.main;
  expect(evaluateInput(text, { angleMode }).approx).toBe('0.8589233912');
});

it('stays cleared when MC is pressed while M+ is evaluated', async () => {
  const { memory } = await loadTestStores({ engine });
  vi.spyOn(engine, 'evaluate').mockImplementationOnce(async (input, options) => {
    memory.getState().clearRegister('main');
    return evaluateInput(input, options);
  });
  await memory.getState().accumulateValue('+', createValue('7'));
  expect(memory.getState().memory.main.text).toBe('0');
});

it('keeps a slot across a restart', async () => {
  const storage = createFakeStorage();
  (await loadTestStores({ storage })).memory.getState().setRegister('3', createValue('pi/6'));
  await waitForWrites();
  expect((await loadTestStores({ storage })).memory.getState().memory.slots[3]).toEqual(createValue('pi/6'));
});

it('clears a slot to empty and the main register to 0', async () => {
  const { memory } = await loadTestStores();
  for (const register of ['main', '3']) {
    memory.getState().setRegister(register, createValue('5'));
    memory.getState().clearRegister(register);
  }
  expect(memory.getState().memory).toMatchObject({ main: { text: '0' }, slots: { 3: null } });
});

it('refuses a value that is too long to read back', async () => {
  const { memory } = await loadTestStores();
  expect(memory.getState().setRegister('1', createValue('9'.repeat(20_001)))).toBe(false);
});
