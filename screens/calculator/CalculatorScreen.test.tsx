import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@/test/app/render-app';
import { renderCalculator } from '@/test/app/render-calculator';
import { buildDefinition, readStoredData } from '@/test/app/store-helpers';
import { pressControls } from '@/test/app/user-actions';

it.each([
  { label: 'History', expected: '/history' },
  { label: 'Definitions', expected: '/definitions' },
  { label: 'Define your own', expected: '/definitions' },
  { label: 'Examples', expected: '/examples' },
  { label: 'Settings', expected: '/settings' },
])('opens $expected from $label', async ({ label, expected }) => {
  const { getPathname } = await renderApp();
  await pressControls(label);
  expect(getPathname()).toBe(expected);
});

it('evaluates a suggestion in one tap', async () => {
  await renderApp();
  await pressControls('Try 1 over 3 plus 1 over 6');
  await advanceTime(300);
  expect(screen.getByLabelText('Result: 1 over 2')).toBeOnTheScreen();
});

it('shows the steps under the display of a tablet', async () => {
  await renderCalculator('d/dx(sin(x)*x)', { window: { width: 1133, height: 744 } });
  expect(screen.getByText('Product rule')).toBeOnTheScreen();
});

describe('commit', () => {
  it('shows "Saved" for 1.5 s', async () => {
    await renderCalculator('1+1');
    await pressControls('Calculate');
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    await advanceTime(1500);
    expect(screen.queryByText('Saved')).toBeNull();
  });

  it.each([
    { input: '1+1', expected: 'success' },
    { input: '1+', expected: 'error' },
  ])('plays the $expected haptic for $input', async ({ input, expected }) => {
    const { haptics } = await renderCalculator(input);
    await pressControls('Calculate');
    expect(haptics.effects).toEqual(['keyPress', expected]);
  });

  it('turns a := input into a keypad chip', async () => {
    await renderCalculator('f(x):=x^2+1');
    await pressControls('Calculate', 'Insert f', '3');
    await advanceTime(300);
    expect(screen.getByLabelText('Result: 10')).toBeOnTheScreen();
  });

  it.each([
    { label: 'Replace', expected: '5' },
    { label: 'Cancel', expected: '2' },
  ])('confirms a := overwrite: the body is $expected after $label', async ({ label, expected }) => {
    const { storage } = await renderCalculator('r:=5', { data: { definitions: [buildDefinition('r=2')] } });
    await pressControls('Calculate', label);
    expect(readStoredData(storage, 'definitions')).toMatchObject([{ name: 'r', body: expected }]);
  });

  it.each([
    { answer: '7', input: 'r:=Ans+1', labels: ['Insert r'], expected: '8' },
    { answer: '2*x', input: 'f(x):=Ans', labels: ['Insert f', '3'], expected: '6' },
  ])('saves $input with the value of Ans', async ({ answer, input, labels, expected }) => {
    await renderCalculator(input, { data: { draft: { input, answer: { text: answer, angleMode: 'RAD' } } } });
    await pressControls('Calculate', '9', 'Calculate', ...labels, 'Calculate');
    expect(screen.getByLabelText(`Result: ${expected}`)).toBeOnTheScreen();
  });

  it('shows the validation error of a := definition', async () => {
    await renderCalculator('b:=a*2', { data: { definitions: [buildDefinition('a=b+1')] } });
    await pressControls('Calculate');
    expect(screen.getByText('Circular definition')).toBeOnTheScreen();
  });
});

describe('system keyboard', () => {
  it('edits the same input as the keypad', async () => {
    const { getInput } = await renderCalculator('12');
    await pressControls('Keyboard');
    fireEvent.changeText(screen.getByDisplayValue('12'), '12a');
    await pressControls('Power', 'Keypad', '3');
    expect(getInput()).toBe('12a^3');
  });

  it('commits with the return key', async () => {
    const { storage } = await renderCalculator('2+3');
    await pressControls('Keyboard');
    fireEvent(screen.getByLabelText('Expression'), 'submitEditing');
    await advanceTime(0);
    expect(readStoredData(storage, 'history')).toMatchObject([{ exactResult: '5' }]);
  });
});

describe('long-press menu', () => {
  function openMenu() {
    fireEvent(screen.getByLabelText(/^Input:/), 'longPress');
  }

  it('copies the input', async () => {
    const { clipboard } = await renderCalculator('1/3+x');
    openMenu();
    await pressControls('Copy');
    expect(clipboard.text).toBe('1/3+x');
  });

  it('pastes at the cursor', async () => {
    const { clipboard, getInput } = await renderCalculator('2*');
    clipboard.text = ' 21\n';
    openMenu();
    await pressControls('Paste');
    expect(getInput()).toBe('2*21');
  });

  it('shows a warning on Paste when the clipboard is empty', async () => {
    await renderApp();
    openMenu();
    await pressControls('Paste');
    expect(screen.getByText('Nothing to paste')).toBeOnTheScreen();
  });

  it.each([
    { labels: ['Undo'], expected: '1+2' },
    { labels: ['Undo', 'Redo'], expected: '' },
  ])('applies $labels to Clear', async ({ labels, expected }) => {
    const { getInput } = await renderCalculator('1+2');
    await pressControls('Clear');
    openMenu();
    await pressControls(...labels);
    expect(getInput()).toBe(expected);
  });

  it('is an accessibility action too', async () => {
    await renderApp();
    fireEvent(screen.getByLabelText(/^Input:/), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
    expect(screen.getByLabelText('Paste')).toBeOnTheScreen();
  });
});
