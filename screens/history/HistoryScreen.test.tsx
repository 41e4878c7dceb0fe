import { fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { advanceTime, renderApp } from '@/test/app/render-app';
import {
  buildDefinition,
  buildEntries,
  buildEntry,
  createSeededStorage,
  readStoredData,
} from '@/test/app/store-helpers';
import { pressControls } from '@/test/app/user-actions';
import { createFakeEngine } from '@/test/fakes/engine';

const FIRST_PAINT_MS = 50;
const SEARCH_DELAY_MS = 80;

async function renderHistory(history, otherData = {}) {
  const engine = createFakeEngine();
  const app = await renderApp({ route: '/history', engine, storage: createSeededStorage({ history, ...otherData }) });
  await advanceTime(FIRST_PAINT_MS);
  return { ...app, engine };
}

function getRows() {
  return screen.queryAllByTestId('history-entry');
}

async function searchHistory(query) {
  fireEvent.changeText(screen.getByLabelText('Search history'), query);
  await advanceTime(SEARCH_DELAY_MS);
}

async function runEntryAction(title) {
  fireEvent(getRows()[0], 'longPress');
  await pressControls(title);
}

it('says that there are no calculations, with no search field and no Clear all', async () => {
  await renderHistory([]);
  expect(screen.getByText('No calculations yet.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Search history|Clear all/)).toBeNull();
});

it('lists pinned entries, then the others by day', async () => {
  const createdAt = dayjs().subtract(1, 'day').toISOString();
  await renderHistory([buildEntry('1'), buildEntry('2', { createdAt }), buildEntry('3', { createdAt, pinned: true })]);
  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'History',
    'Pinned',
    'Today',
    'Yesterday',
  ]);
});

it('renders only the rows near the viewport', async () => {
  await renderHistory(buildEntries(5000));
  expect(getRows().length).toBeLessThan(50);
});

it('speaks a row as math', async () => {
  await renderHistory([buildEntry('3^2', { exactResult: '9' })]);
  expect(getRows()[0]).toHaveAccessibleName(/^3 squared\. Result: 9/);
});

it('inserts a tapped entry into the calculator', async () => {
  const { storage, getPathname } = await renderHistory([buildEntry('1/3+1/6')]);
  fireEvent.press(getRows()[0]);
  await advanceTime(0);
  expect(getPathname()).toBe('/');
  expect(readStoredData(storage, 'draft').input).toBe('1/3+1/6');
});

describe('search', () => {
  const entries = [
    buildEntry('sin(0)', { exactResult: '0' }),
    buildEntry('∫cos(x)', { exactResult: 'sin(x)+C' }),
    buildEntry('7'),
  ];

  it('matches inputs and results', async () => {
    await renderHistory(entries);
    await searchHistory('SIN');
    expect(screen.getByText('2 matches')).toBeOnTheScreen();
  });

  it('offers to clear a search with no matches', async () => {
    await renderHistory(entries);
    await searchHistory('tanh');
    expect(screen.getByText('No matches for “tanh”')).toBeOnTheScreen();
    await pressControls('Clear search');
    await advanceTime(SEARCH_DELAY_MS);
    expect(getRows()).toHaveLength(3);
  });
});

describe('Clear all', () => {
  const entries = [buildEntry('1'), buildEntry('2', { pinned: true }), buildEntry('3')];

  it('says what goes and what stays', async () => {
    await renderHistory(entries);
    await pressControls('Clear all');
    expect(screen.getByText('2 calculations will be deleted. Your pinned calculation stays.')).toBeOnTheScreen();
  });

  it('keeps only the pinned entries', async () => {
    const { storage } = await renderHistory(entries);
    await pressControls('Clear all', 'Clear all');
    expect(readStoredData(storage, 'history')).toEqual([entries[1]]);
  });

  it('deletes nothing when cancelled', async () => {
    await renderHistory(entries);
    await pressControls('Clear all', 'Cancel');
    expect(getRows()).toHaveLength(3);
  });
});

describe('the long-press sheet', () => {
  it('opens from an accessibility action', async () => {
    await renderHistory([buildEntry('1')]);
    fireEvent(getRows()[0], 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
    expect(screen.getByRole('button', { name: 'Pin' })).toBeOnTheScreen();
  });

  it.each([
    { title: 'Pin', pinned: false },
    { title: 'Unpin', pinned: true },
  ])('toggles the pin with $title', async ({ title, pinned }) => {
    const { storage } = await renderHistory([buildEntry('1', { pinned })]);
    await runEntryAction(title);
    expect(readStoredData(storage, 'history')).toMatchObject([{ pinned: !pinned }]);
  });

  it('deletes the entry', async () => {
    const { storage } = await renderHistory(buildEntries(2));
    await runEntryAction('Delete');
    expect(readStoredData(storage, 'history')).toMatchObject([{ input: '1' }]);
  });

  it('copies the result without separators', async () => {
    const { clipboard } = await renderHistory([buildEntry('2^20', { exactResult: '1048576' })]);
    await runEntryAction('Copy result');
    expect(clipboard.text).toBe('1048576');
  });

  it('inserts a result from DEG with the same value in RAD', async () => {
    const { storage } = await renderHistory([buildEntry('sin(20)', { angleMode: 'DEG' })]);
    await runEntryAction('Insert result');
    expect(readStoredData(storage, 'draft').input).toBe('sin(20°)');
  });

  it('shows details with the angle mode and the definitions that the entry had', async () => {
    const context = { angleMode: 'DEG', definitions: [{ type: 'variable', name: 'a', params: [], body: '2' }] };
    const { engine } = await renderHistory([buildEntry('3a', context)], { definitions: [buildDefinition('a=100')] });
    await runEntryAction('Show details and steps');
    expect(engine.requests.at(-1)).toMatchObject({ input: '3a', options: context });
  });

  it('does not offer an abbreviated result for reuse', async () => {
    await renderHistory([buildEntry('10000!', { exactResult: '2846…0000', isAbbreviated: true, storedValue: null })]);
    fireEvent(getRows()[0], 'longPress');
    expect(screen.queryByRole('button', { name: /Copy result|Insert result/ })).toBeNull();
  });
});
