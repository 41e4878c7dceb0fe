import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '@/test/app/render-app';
import { renderCalculator } from '@/test/app/render-calculator';
import { readStoredData } from '@/test/app/store-helpers';
import { pressControls } from '@/test/app/user-actions';

it('keeps the main memory exact', async () => {
  await renderCalculator('1/2');
  await pressControls('Memory', 'Add to memory', '1', 'Divide', '3', 'Subtract from memory');
  expect(screen.getByLabelText('Memory: 1 over 6')).toBeOnTheScreen();
});

it('applies MR after the additions that were pressed before it', async () => {
  const { getInput } = await renderCalculator('7');
  await pressControls('Memory');
  for (const label of ['Add to memory', 'Add to memory', 'Recall memory'])
    fireEvent.press(screen.getByLabelText(label));
  await advanceTime(0);
  expect(getInput()).toBe('14');
});

it('hides the memory badge after MC', async () => {
  await renderCalculator('7');
  await pressControls('Memory', 'Add to memory', 'Clear memory');
  expect(screen.queryByLabelText(/^Memory:/)).toBeNull();
});

it('adds no history entry for M+', async () => {
  const { storage } = await renderCalculator('7');
  await pressControls('Memory', 'Add to memory');
  expect(readStoredData(storage, 'history')).toBeUndefined();
});

it.each(['', '2+', '1/0'])('rejects M+ for the input "%s"', async (input) => {
  const { storage } = await renderCalculator(input);
  await pressControls('Memory', 'Add to memory');
  expect(screen.getByText('Memory is unchanged')).toBeOnTheScreen();
  expect(readStoredData(storage, 'memory')).toBeUndefined();
});

it('stores in an empty slot and recalls from a filled one', async () => {
  const { getInput } = await renderCalculator('6/16');
  await pressControls('Memory', 'Store in M2', 'Clear', '1', 'Divide', 'Recall M2, 3 over 8');
  expect(getInput()).toBe('1/(3/8)');
});

it('recalls the same value in the other angle mode', async () => {
  await renderCalculator('sin(1)');
  await pressControls('Memory', 'Add to memory', 'Clear', 'Degrees', 'Recall memory');
  await advanceTime(300);
  expect(screen.getByText('≈ 0.8414709848')).toBeOnTheScreen();
});

describe('memory sheet', () => {
  const data = { memory: { slots: { 1: { text: '5', angleMode: 'RAD' } } } };

  it('opens on a long press of a slot', async () => {
    await renderCalculator('', { data });
    await pressControls('Memory');
    fireEvent(screen.getByLabelText('Recall M1, 5'), 'longPress');
    expect(await screen.findByLabelText('M1: 5')).toBeOnTheScreen();
  });

  it.each([
    { label: 'Set M1', expected: 'M1: 42' },
    { label: 'Clear M1', expected: 'M1: empty' },
    { label: 'Set M', expected: 'M: 42' },
  ])('shows "$expected" after $label', async ({ label, expected }) => {
    await renderCalculator('6*7', { data });
    await pressControls('Memory', 'More', label);
    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  it('recalls into the input', async () => {
    const { getInput } = await renderCalculator('2+', { data });
    await pressControls('Memory', 'More', 'Recall M1');
    expect(getInput()).toBe('2+5');
  });

  it('disables Set when there is no result', async () => {
    await renderCalculator('', { data });
    await pressControls('Memory', 'More');
    expect(screen.getByLabelText('Set M1')).toBeDisabled();
  });
});
