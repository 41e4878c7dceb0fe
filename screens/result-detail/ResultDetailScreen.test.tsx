import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@/test/app/render-app';
import { renderCalculator } from '@/test/app/render-calculator';
import { buildDefinition, buildEntry, createSeededStorage, readStoredData } from '@/test/app/store-helpers';
import { openResultDetail, pressControls } from '@/test/app/user-actions';
import { createFakeEngine } from '@/test/fakes/engine';

async function showResult(input, options = {}) {
  const app = await renderApp(options);
  await openResultDetail(input);
  return app;
}

function createStorageWithFunction() {
  return createSeededStorage({ definitions: [buildDefinition('f(x)=x+1'), buildDefinition('r=5')] });
}

it('opens once on a double tap', async () => {
  const { getPathname } = await renderCalculator('6*7');
  const result = screen.getByTestId('result');
  fireEvent.press(result);
  fireEvent.press(result);
  await pressControls('Back');
  expect(getPathname()).toBe('/');
});

describe('content', () => {
  it('states the definitions that the input uses, and no others', async () => {
    await showResult('f(3)', { storage: createStorageWithFunction() });
    expect(screen.getByLabelText(/^(where|and) /)).toHaveAccessibleName('where f of x equals x plus 1');
  });

  it('shows the decimal at the chosen precision', async () => {
    await showResult('sqrt(2)', { storage: createSeededStorage({ settings: { precision: 5 } }) });
    expect(screen.getByText('Decimal · 5 digits')).toBeOnTheScreen();
    expect(screen.getByText('≈ 1.4142')).toBeOnTheScreen();
  });

  it.each([
    { input: '7/3', label: 'Mixed number' },
    { input: '360', label: 'Prime factors' },
    { input: 'x^2<4', label: 'Interval notation' },
  ])('lists another form of $input: $label', async ({ input, label }) => {
    await showResult(input);
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('marks each solution as real or complex', async () => {
    await showResult('x^3-8=0');
    expect(screen.getAllByText('Real')).toHaveLength(1);
    expect(screen.getAllByText('Complex')).toHaveLength(2);
  });

  it("gives the decimal of each unknown in a system's solution", async () => {
    await showResult('[x+y=1,x=3y]');
    expect(screen.getByText('x = 0.75, y = 0.25')).toBeOnTheScreen();
  });

  it('gives the multiplicity of a repeated root', async () => {
    await showResult('(x-1)^2=0');
    expect(screen.getByText('Multiplicity 2')).toBeOnTheScreen();
  });

  it('shows a matrix cell by cell', async () => {
    await showResult('transpose([[1,2],[3,4]])');
    expect(screen.getByLabelText('Row 1, column 2: 3')).toBeOnTheScreen();
  });

  it('shows the empty state when there are no steps', async () => {
    await showResult('1/3+1/6', { engine: createFakeEngine() });
    expect(screen.getByText('Steps not available for this result')).toBeOnTheScreen();
  });

  it('has no Steps section when steps are turned off', async () => {
    await showResult('1/3+1/6', { storage: createSeededStorage({ settings: { showSteps: false } }) });
    expect(screen.queryByRole('heading', { name: 'Steps' })).toBeNull();
  });

  it.each([
    { failure: 'time out', engineOptions: { delayMs: Infinity } },
    { failure: 'crash the engine', engineOptions: { shouldThrow: true } },
  ])('keeps the result when its details $failure', async ({ engineOptions }) => {
    const [engine, failingEngine] = [createFakeEngine(), createFakeEngine(engineOptions)];
    await showResult('1/3+1/6', {
      engine: {
        ...engine,
        evaluate: (input, options) => (options.includeDetails ? failingEngine : engine).evaluate(input, options),
      },
    });
    await advanceTime(10_000);
    expect(screen.getByTestId('leading-form')).toBeOnTheScreen();
  });
});

describe('follow-ups', () => {
  it('opens the result of a follow-up', async () => {
    await showResult('[[1,2],[3,4]]');
    await pressControls('Determinant');
    expect(screen.getByTestId('leading-form')).toHaveAccessibleName(/(minus|negative) 2/);
  });

  it('returns from a follow-up to the original result', async () => {
    await showResult('[[1,2],[3,4]]');
    await pressControls('Determinant', 'Back');
    expect(screen.getByLabelText('Row 2, column 2: 4')).toBeOnTheScreen();
  });

  it('shows why a follow-up failed', async () => {
    await showResult('[[1,2],[2,4]]');
    await pressControls('Inverse');
    expect(screen.getByRole('alert')).toHaveTextContent(/Matrix is singular/);
  });

  it('recalculates in the angle mode that a note offers', async () => {
    const { clipboard } = await showResult('sin(30)');
    await pressControls('Switch to DEG', 'Copy');
    expect(clipboard.text).toBe('1/2');
  });
});

describe('actions', () => {
  it.each([
    { action: 'Copy result', expected: '1/2' },
    { action: 'Copy decimal', expected: '0.5' },
    { action: 'Copy as LaTeX', expected: String.raw`\frac{1}{2}` },
    { action: 'Copy worked solution', expected: expect.stringMatching(/^1\/3\+1\/6\n1\. .*Result\n +1\/2$/s) },
    { action: 'Copy worked solution as LaTeX', expected: expect.stringMatching(/^\\begin\{align\*\}/) },
  ])('writes to the clipboard: $action', async ({ action, expected }) => {
    const { clipboard } = await showResult('1/3+1/6');
    await pressControls('More actions', action);
    expect(clipboard.text).toEqual(expected);
  });

  it('copies the decimal from the action bar when the decimal leads', async () => {
    const { clipboard } = await showResult('19.99*3');
    await pressControls('Copy');
    expect(clipboard.text).toBe('59.97');
  });

  it('copies one solution', async () => {
    const { clipboard } = await showResult('x^2-5x+6=0');
    await pressControls('Copy solution 2');
    expect(clipboard.text).toBe('3');
  });

  it('copies the used definitions with the worked solution', async () => {
    const { clipboard } = await showResult('f(x)=3', { storage: createStorageWithFunction() });
    await pressControls('More actions', 'Copy worked solution');
    expect(clipboard.text).toContain('f(x)=3\nwhere f(x)=x+1\n1. ');
  });

  it("replaces the input with a follow-up's result", async () => {
    const { storage } = await showResult('[[3,2],[1,4]]');
    await pressControls('Determinant', 'Insert');
    expect(readStoredData(storage, 'draft').input).toBe('10');
  });

  it('inserts the result of another calculation at the cursor', async () => {
    const { getInput } = await renderCalculator('1+', { data: { history: [buildEntry('6*7')] } });
    await pressControls('History');
    fireEvent(screen.getByTestId('history-entry'), 'longPress');
    await pressControls('Show details and steps', 'Insert');
    expect(getInput()).toBe('1+42');
  });

  it('replaces the input with its result', async () => {
    const { storage } = await showResult('1/3+1/6');
    await pressControls('Insert');
    expect(readStoredData(storage, 'draft').input).toBe('(1/2)');
  });

  it('returns to the Calculator after Insert', async () => {
    const { getPathname } = await showResult('1/3+1/6');
    await pressControls('Insert');
    expect(getPathname()).toBe('/');
  });

  it('stores the result in a memory slot', async () => {
    const { storage } = await showResult('1/3+1/6');
    await pressControls('Store', 'Store to memory', 'Set M3');
    expect(readStoredData(storage, 'memory').slots['3'].text).toBe('1/2');
  });

  it('opens the definition form with the result as its value', async () => {
    await showResult('1/3+1/6');
    await pressControls('Store', 'Store as a variable');
    expect(screen.getByDisplayValue('1/2')).toBeOnTheScreen();
  });

  it('offers nothing to store for a result in words', async () => {
    await showResult('x+1=x');
    expect(screen.queryByRole('button', { name: 'Store' })).toBeNull();
  });
});
