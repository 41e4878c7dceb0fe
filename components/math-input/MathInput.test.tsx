import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, renderApp } from '@/test/app/render-app';
import { pressControls } from '@/test/app/user-actions';
import { createFakeEngine } from '@/test/fakes/engine';

function queryCaret() {
  return screen.queryByTestId('caret', { includeHiddenElements: true });
}

beforeEach(() => renderApp({ engine: createFakeEngine() }));

it('is read as math', async () => {
  await pressControls('x', 'Power', '2', 'Minus', '5', 'x');
  expect(screen.getByRole('button', { name: 'Input: x squared minus 5 x' })).toBeOnTheScreen();
});

it('announces where an arrow key puts the cursor', async () => {
  await pressControls('7', 'Plus', 'x', 'Move left');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Before x');
});

it('blinks the caret every 530 ms', async () => {
  await advanceTime(530);
  expect(queryCaret()).toHaveStyle({ opacity: 0 });
  await advanceTime(530);
  expect(queryCaret()).toHaveStyle({ opacity: 1 });
});

it('shows the caret at once after a key', async () => {
  await advanceTime(530);
  await pressControls('7');
  expect(queryCaret()).toHaveStyle({ opacity: 1 });
});

it('has no caret while an empty box is active', async () => {
  await pressControls('Square root');
  expect(queryCaret()).toBeNull();
});
