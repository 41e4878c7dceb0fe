import { buildDefinition, createSeededStorage, loadTestStores } from '@/test/app/store-helpers';
import { createFakeEngine } from '@/test/fakes/engine';

function createValueResult(text) {
  return { exact: text, exactLatex: text, storedValue: { text, angleMode: 'RAD' } };
}

function createDefinitionResult(name, body) {
  return { exact: body, definition: { type: 'variable', name, params: [], body } };
}

const RESULTS = {
  7: createValueResult('7'),
  78: createValueResult('78'),
  'Ans*2': createValueResult('14'),
  'x+1=x': { exact: 'No solution', isVerbal: true },
  'r:=3': createDefinitionResult('r', '3'),
  'r:=s': createDefinitionResult('r', 's'),
};

async function createCalculator({ delayMs = 0, ...storedData } = {}) {
  const engine = createFakeEngine({ results: RESULTS, delayMs });
  const storage = createSeededStorage(storedData);
  const stores = await loadTestStores({ engine, storage });
  const { getState } = stores.calculator;
  return {
    ...getState(),
    engine,
    stores,
    getState,
    pressKeys: (...keys) => keys.forEach((text) => getState().runCommand({ type: 'insert', text })),
    listHistoryResults: () => stores.history.getState().entries.map((entry) => entry.exactResult),
    listDefinitionBodies: () => stores.definitions.getState().definitions.map((definition) => definition.body),
    getRequestedAnswer: () => engine.requests.at(-1).options.definitions.find(({ name }) => name === 'Ans')?.body,
    async restartApp() {
      await vi.advanceTimersByTimeAsync(0);
      return loadTestStores({ engine, storage });
    },
  };
}

async function createCommittedCalculator(input, options) {
  const calculator = await createCalculator(options);
  calculator.loadInput(input);
  return { ...calculator, outcome: await calculator.commitInput() };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('live evaluation', () => {
  it('evaluates once, 300 ms after the last keystroke, with the 2 s budget', async () => {
    const { engine, pressKeys } = await createCalculator();
    pressKeys('7');
    await vi.advanceTimersByTimeAsync(299);
    pressKeys('8');
    await vi.advanceTimersByTimeAsync(299);
    expect(engine.requests).toEqual([]);
    await vi.advanceTimersByTimeAsync(1);
    expect(engine.requests).toMatchObject([{ input: '78', options: { budgetMs: 2000 } }]);
  });

  it('discards the result on the next keystroke', async () => {
    const { getState, pressKeys } = await createCalculator();
    pressKeys('7');
    await vi.advanceTimersByTimeAsync(300);
    pressKeys('8');
    expect(getState().evaluation.result).toMatchObject({ status: 'evaluating', exact: '' });
  });

  it('ignores the result of a superseded evaluation', async () => {
    const { getState, pressKeys } = await createCalculator({ delayMs: 100 });
    pressKeys('7');
    await vi.advanceTimersByTimeAsync(350);
    pressKeys('8');
    await vi.advanceTimersByTimeAsync(100);
    expect(getState().evaluation.result.status).toBe('evaluating');
  });

  it('keeps the result when only the cursor moves', async () => {
    const { getState, pressKeys, runCommand } = await createCalculator();
    pressKeys('7');
    await vi.advanceTimersByTimeAsync(300);
    runCommand({ type: 'moveLeft' });
    expect(getState().evaluation.result.exact).toBe('7');
  });

  it.each([{ angleMode: 'DEG' }, { precision: 20 }])('evaluates again after the setting %o', async (changes) => {
    const { engine, stores } = await createCommittedCalculator('7');
    stores.settings.getState().patchSettings(changes);
    await vi.advanceTimersByTimeAsync(300);
    expect(engine.requests.at(-1).options).toMatchObject(changes);
  });

  it('evaluates again after a definition changes', async () => {
    const { engine, stores } = await createCommittedCalculator('7');
    stores.definitions.getState().saveDefinition(buildDefinition('r=5'));
    await vi.advanceTimersByTimeAsync(300);
    expect(engine.requests.at(-1).options.definitions).toMatchObject([{ name: 'r', body: '5' }]);
  });

  it('adds nothing to history', async () => {
    const { listHistoryResults, pressKeys } = await createCalculator();
    pressKeys('7');
    await vi.advanceTimersByTimeAsync(300);
    expect(listHistoryResults()).toEqual([]);
  });
});

describe('commit', () => {
  it('saves the result of the current input, not the one before the last keystroke', async () => {
    const { commitInput, listHistoryResults, pressKeys } = await createCalculator();
    pressKeys('7');
    await vi.advanceTimersByTimeAsync(300);
    pressKeys('8');
    await commitInput();
    expect(listHistoryResults()).toEqual(['78']);
  });

  it('gives an input that timed out live the 10 s budget', async () => {
    const { commitInput, listHistoryResults, pressKeys } = await createCalculator({ delayMs: 9000 });
    pressKeys('7');
    await vi.advanceTimersByTimeAsync(2300);
    void commitInput();
    await vi.advanceTimersByTimeAsync(9000);
    expect(listHistoryResults()).toEqual(['7']);
  });

  it('is cancelled by a keystroke', async () => {
    const { commitInput, listHistoryResults, pressKeys } = await createCalculator({ delayMs: 100 });
    pressKeys('7');
    void commitInput();
    pressKeys('8');
    await vi.runAllTimersAsync();
    expect(listHistoryResults()).toEqual([]);
  });

  it('saves one entry when it is repeated', async () => {
    const { commitInput, listHistoryResults, pressKeys } = await createCalculator();
    pressKeys('7');
    await Promise.all([commitInput(), commitInput()]);
    await commitInput();
    expect(listHistoryResults()).toEqual(['7']);
  });

  it('rejects an input with an error', async () => {
    const { outcome, listHistoryResults } = await createCommittedCalculator('7+');
    expect(outcome).toBe('rejected');
    expect(listHistoryResults()).toEqual([]);
  });
});

describe('after a commit', () => {
  it.each([
    { command: { type: 'insert', text: '8' }, expected: '8' },
    { command: { type: 'insert', text: 'sin(▢)' }, expected: 'sin()' },
    { command: { type: 'insertValue', text: '14' }, expected: '14' },
    { command: { type: 'paste', text: '-5' }, expected: '-5' },
    { command: { type: 'replace', text: '78' }, expected: '8' },
    { command: { type: 'insert', text: '*' }, expected: 'Ans*' },
    { command: { type: 'insert', text: '²' }, expected: 'Ans²' },
    { command: { type: 'replace', text: '7-' }, expected: 'Ans-' },
  ])('a value replaces the input and an operator continues from Ans: $expected', async ({ command, expected }) => {
    const { getState, runCommand } = await createCommittedCalculator('7');
    runCommand(command);
    expect(getState().editor.text).toBe(expected);
  });

  it.each([
    { key: '*', expected: 'Ans*' },
    { key: '+', expected: 'Ans+' },
    { key: '-', expected: '-' },
  ])('an operator other than minus continues from Ans on the cleared input: $expected', async ({ key, expected }) => {
    const { getState, pressKeys, runCommand } = await createCommittedCalculator('7');
    runCommand({ type: 'clear' });
    pressKeys(key);
    expect(getState().editor.text).toBe(expected);
  });

  it('an arrow key resumes editing the input', async () => {
    const { getState, pressKeys, runCommand } = await createCommittedCalculator('7');
    runCommand({ type: 'moveRight' });
    pressKeys('8');
    expect(getState().editor.text).toBe('78');
  });

  it('an operator extends an input whose result has no value', async () => {
    const { getState, pressKeys } = await createCommittedCalculator('x+1=x');
    pressKeys('+');
    expect(getState().editor.text).toBe('x+1=x+');
  });

  it('another commit applies an input with Ans to the new Ans', async () => {
    const { commitInput, getRequestedAnswer, pressKeys } = await createCommittedCalculator('7');
    pressKeys('*', '2');
    await commitInput();
    await commitInput();
    expect(getRequestedAnswer()).toBe('14');
  });

  it('a change of angle mode evaluates the input with the Ans that it had', async () => {
    const { commitInput, getRequestedAnswer, pressKeys, stores } = await createCommittedCalculator('7');
    pressKeys('*', '2');
    await commitInput();
    stores.settings.getState().patchSettings({ angleMode: 'DEG' });
    await vi.advanceTimersByTimeAsync(300);
    expect(getRequestedAnswer()).toBe('7');
  });
});

describe(':= definitions', () => {
  const definitions = [buildDefinition('r=1'), buildDefinition('s=2r')];

  it('saves a new definition on commit', async () => {
    const { listDefinitionBodies } = await createCommittedCalculator('r:=3');
    expect(listDefinitionBodies()).toEqual(['3']);
  });

  it('leaves an existing definition unchanged until the overwrite is confirmed', async () => {
    const { confirmOverwrite, listDefinitionBodies } = await createCommittedCalculator('r:=3', { definitions });
    expect(listDefinitionBodies()).toEqual(['1', '2r']);
    confirmOverwrite();
    expect(listDefinitionBodies()).toEqual(['3', '2r']);
  });

  it('rejects a circular definition without an overwrite confirmation', async () => {
    const { getState } = await createCommittedCalculator('r:=s', { definitions });
    expect(getState()).toMatchObject({
      definitionError: { title: 'Circular definition' },
      conflictingDefinition: null,
    });
  });
});

describe('after a restart', () => {
  it('restores and evaluates the unfinished input', async () => {
    const { pressKeys, restartApp } = await createCalculator();
    pressKeys('7', '8');
    const { calculator } = await restartApp();
    await vi.advanceTimersByTimeAsync(300);
    expect(calculator.getState()).toMatchObject({ editor: { text: '78' }, evaluation: { result: { exact: '78' } } });
  });

  it('keeps a committed input only as Ans', async () => {
    const { restartApp } = await createCommittedCalculator('7');
    const { calculator } = await restartApp();
    expect(calculator.getState().evaluation).toMatchObject({ input: '', definitions: [{ name: 'Ans', body: '7' }] });
  });
});
