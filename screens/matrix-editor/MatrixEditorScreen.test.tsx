import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@/test/app/render-app';
import { buildDefinition, createSeededStorage, readStoredData } from '@/test/app/store-helpers';
import { pressControls } from '@/test/app/user-actions';
import { createFakeEngine } from '@/test/fakes/engine';

const FIRST_CELL = 'Row 1, column 1';
const MATRIX_A = 'A=[[1,2],[3,4]]';
const MATRIX_B = 'B=[[1,2],[2,4]]';

/** Opens the editor from the Calculator, on the first matrix of `sources`. */
async function openEditor(sources, { engine, draft = {} } = {}) {
  const storage = createSeededStorage({ draft, definitions: sources.map((source) => buildDefinition(source)) });
  const app = await renderApp({ storage, engine });
  await pressControls('Matrix', 'Matrix Editor');
  return {
    ...app,
    getHistory: () => readStoredData(storage, 'history') ?? [],
    listDefinitions: () => readStoredData(storage, 'definitions').map(({ name, body }) => `${name}=${body}`),
  };
}

describe('operations', () => {
  it.each([
    { labels: ['Determinant'], expected: '-2' },
    { labels: ['Inverse'], expected: '[[-2,1],[3/2,-1/2]]' },
    { labels: ['Trace'], expected: '5' },
    { labels: ['Transpose'], expected: '[[1,3],[2,4]]' },
    { labels: ['Increase power', 'Power'], expected: '[[37,54],[81,118]]' },
    { labels: ['Plus'], expected: '[[2,4],[5,8]]' },
    { labels: ['Minus'], expected: '[[0,0],[1,0]]' },
    { labels: ['Multiply'], expected: '[[5,10],[11,22]]' },
    { labels: ['Other matrix: B', 'Matrix V', 'Multiply'], expected: '[[3],[7]]' },
  ])('$labels saves $expected to history and opens it', async ({ labels, expected }) => {
    const { getHistory, getPathname } = await openEditor([MATRIX_A, MATRIX_B, 'V=[[1],[1]]']);
    await pressControls(...labels);
    expect(getHistory()).toMatchObject([{ exactResult: expected }]);
    expect(getPathname()).toBe('/result');
  });

  it('uses the cells on the screen, not the saved ones', async () => {
    const { getHistory } = await openEditor([MATRIX_A]);
    await pressControls(FIRST_CELL, '1', '0', 'Done', 'Determinant');
    expect(getHistory()).toMatchObject([{ input: 'det([[10,2],[3,4]])', exactResult: '34' }]);
  });

  it.each([
    { sources: [MATRIX_B], labels: ['Inverse'], expected: /Matrix is singular/ },
    { sources: [MATRIX_A], labels: ['Increase columns', 'Determinant'], expected: /square/ },
    { sources: [MATRIX_A, MATRIX_B], labels: ['Increase columns', 'Multiply'], expected: /2×3.*2×2/ },
    { sources: [MATRIX_A], labels: [FIRST_CELL, 'Plus', 'Done', 'Trace'], expected: /Row 1, column 1 isn't valid/ },
  ])('shows the error $expected inline, with no history entry', async ({ sources, labels, expected }) => {
    const { getHistory } = await openEditor(sources);
    await pressControls(...labels);
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(getHistory()).toEqual([]);
  });

  it('disables plus, minus and multiply when there is no other matrix', async () => {
    await openEditor([MATRIX_A]);
    for (const label of ['Plus', 'Minus', 'Multiply']) expect(screen.getByLabelText(label)).toBeDisabled();
  });

  it('discards the result when the matrix changes first', async () => {
    const engine = createFakeEngine({ results: { 'det(A)': { exact: '-2' } }, delayMs: 1000 });
    const { getPathname } = await openEditor([MATRIX_A], { engine });
    await pressControls('Determinant', 'Increase rows');
    await advanceTime(1000);
    expect(getPathname()).toBe('/matrix');
  });
});

describe('cells', () => {
  it('are preserved when the grid is resized down and up', async () => {
    await openEditor([MATRIX_A]);
    await pressControls('Decrease rows', 'Decrease columns', 'Increase rows', 'Increase columns');
    expect(screen.getByLabelText('Saved as A')).toBeDisabled();
  });

  it.each([
    { label: 'Fill with identity', expected: 'A=[[1,0],[0,1]]' },
    { label: 'Clear cells', expected: 'A=[[0,0],[0,0]]' },
  ])('are $expected after "$label"', async ({ label, expected }) => {
    const { listDefinitions } = await openEditor([MATRIX_A]);
    await pressControls('Matrix options', label, 'Save as A');
    expect(listDefinitions()).toEqual([expected]);
  });

  it.each([
    { labels: ['5', '6'], expected: '56' },
    { labels: ['Minus', '5'], expected: '-5' },
    { labels: ['Divide', '5'], expected: '1/5' },
    { labels: ['Move right', '5'], expected: '15' },
  ])('are replaced by a value and extended by an operator: $expected', async ({ labels, expected }) => {
    const { listDefinitions } = await openEditor([MATRIX_A]);
    await pressControls(FIRST_CELL, ...labels, 'Done', 'Save as A');
    expect(listDefinitions()).toEqual([`A=[[${expected},2],[3,4]]`]);
  });

  it('take the value of Ans and not its name', async () => {
    const { listDefinitions } = await openEditor([], { draft: { answer: { text: '7', angleMode: 'RAD' } } });
    await pressControls('Row 2, column 2', 'Last answer', 'Next', 'Save as A');
    expect(listDefinitions()).toEqual(['A=[[0,0],[0,7]]']);
  });
});

describe('saving', () => {
  it.each([
    { label: 'Replace', expected: ['R=[[1,2],[3,4]]', MATRIX_A] },
    { label: 'Cancel', expected: [MATRIX_A, 'R=8'] },
  ])('requires confirmation to overwrite another definition: $label', async ({ label, expected }) => {
    const { listDefinitions } = await openEditor([MATRIX_A, 'R=8']);
    await pressControls('Name: A', 'Matrix R', 'Save as R', label);
    expect(listDefinitions()).toEqual(expected);
  });

  it('rejects a matrix that uses itself', async () => {
    await openEditor([MATRIX_A, 'd=det(A)']);
    await pressControls(FIRST_CELL, 'Insert d', 'Done', 'Save as A');
    expect(screen.getByText('Circular definition')).toBeOnTheScreen();
  });

  it('deletes the saved matrix after a confirmation', async () => {
    const { listDefinitions } = await openEditor([MATRIX_A, MATRIX_B]);
    await pressControls('Matrix options', 'Delete A', 'Delete');
    expect(listDefinitions()).toEqual([MATRIX_B]);
  });
});

describe('unsaved cells', () => {
  it.each([
    { label: 'Discard', expected: '/' },
    { label: 'Cancel', expected: '/matrix' },
  ])('require confirmation of Back: $label', async ({ label, expected }) => {
    const { getPathname } = await openEditor([]);
    await pressControls(FIRST_CELL, '5', 'Done', 'Back', label);
    expect(getPathname()).toBe(expected);
  });

  it.each([[['New matrix']], [['Open matrix B']], [['Matrix options', 'Clear cells']]])(
    'require confirmation of %j',
    async (labels) => {
      await openEditor([MATRIX_A, MATRIX_B]);
      await pressControls(FIRST_CELL, '5', 'Done', ...labels);
      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    },
  );

  it('no longer block Back once they are saved', async () => {
    const { getPathname } = await openEditor([]);
    await pressControls(FIRST_CELL, '5', 'Done', 'Save as A', 'Back');
    expect(getPathname()).toBe('/');
  });
});
