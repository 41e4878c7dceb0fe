import { fireEvent, screen } from '@testing-library/react-native';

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

function renderSettings(dataByKey = {}) {
  return renderApp({ route: '/settings', engine: createFakeEngine(), storage: createSeededStorage(dataByKey) });
}

it.each([
  { control: 'Increase decimal precision', expected: { precision: 11 } },
  { control: 'Degrees', expected: { angleMode: 'DEG' } },
  { control: 'Decimal', expected: { displayMode: 'decimalFirst' } },
  { control: 'Engineering', expected: { notation: 'engineering' } },
  { control: 'Dark', expected: { theme: 'dark' } },
  { control: 'Increase history limit', expected: { historyLimit: 2500 } },
  { control: 'Decrease history limit', expected: { historyLimit: 500 } },
])('stores $expected after $control', async ({ control, expected }) => {
  const { storage } = await renderSettings();
  await pressControls(control);
  expect(readStoredData(storage, 'settings')).toMatchObject(expected);
});

it.each([
  { name: 'Show steps', expected: { showSteps: false } },
  { name: 'Haptics', expected: { haptics: false } },
])('turns $name off', async ({ name, expected }) => {
  const { storage } = await renderSettings();
  fireEvent.press(screen.getByRole('switch', { name, checked: true }));
  await advanceTime(0);
  expect(readStoredData(storage, 'settings')).toMatchObject(expected);
});

describe.each([
  { precision: 2, preview: '3.1', button: 'Decrease decimal precision' },
  { precision: 30, preview: '3.14159265358979323846264338328', button: 'Increase decimal precision' },
])('at $precision digits', ({ precision, preview, button }) => {
  it('previews pi', async () => {
    await renderSettings({ settings: { precision } });
    expect(screen.getByText(preview)).toBeOnTheScreen();
  });

  it('disables the stepper button', async () => {
    await renderSettings({ settings: { precision } });
    expect(screen.getByRole('button', { name: button })).toBeDisabled();
  });
});

describe('lowering the history limit below the entry count', () => {
  const dataByKey = {
    settings: { historyLimit: 250 },
    history: [...buildEntries(129), buildEntry('7', { pinned: true })],
  };

  it('shows the count of entries that would be deleted', async () => {
    await renderSettings(dataByKey);
    await pressControls('Decrease history limit');
    expect(screen.getByText(/Your 30 oldest calculations will be deleted/)).toBeOnTheScreen();
  });

  it('changes nothing when cancelled', async () => {
    const { storage } = await renderSettings(dataByKey);
    await pressControls('Decrease history limit', 'Cancel');
    expect(storage.values).toEqual(createSeededStorage(dataByKey).values);
  });

  it('deletes the oldest unpinned entries when confirmed', async () => {
    const { storage } = await renderSettings(dataByKey);
    await pressControls('Decrease history limit', 'Lower limit');
    expect(readStoredData(storage, 'history')).toEqual([...dataByKey.history.slice(0, 99), dataByKey.history.at(-1)]);
  });
});

describe('Clear all data', () => {
  const dataByKey = {
    history: [buildEntry('1', { pinned: true })],
    definitions: [buildDefinition('a=1')],
    memory: { main: { text: '7', angleMode: 'RAD' }, slots: {} },
    settings: { precision: 4 },
    draft: { input: '1+', answer: null },
  };

  it('removes every key', async () => {
    const { storage } = await renderSettings(dataByKey);
    await pressControls('Clear all data', 'Clear data');
    await advanceTime(1000);
    expect(storage.values.size).toBe(0);
  });

  it('shows the default settings at once', async () => {
    await renderSettings(dataByKey);
    await pressControls('Clear all data', 'Clear data');
    expect(screen.getByText('3.141592654')).toBeOnTheScreen();
  });

  it('stores the changes that follow', async () => {
    const { storage } = await renderSettings(dataByKey);
    await pressControls('Clear all data', 'Clear data', 'Dark');
    expect(readStoredData(storage, 'settings')).toMatchObject({ precision: 10, theme: 'dark' });
  });

  it('shows a warning when the removal fails', async () => {
    const { storage } = await renderSettings(dataByKey);
    storage.rejectWrites = true;
    await pressControls('Clear all data', 'Clear data');
    expect(screen.getByText("Couldn't clear your data")).toBeOnTheScreen();
  });
});
