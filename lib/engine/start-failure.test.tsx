import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@/test/app/render-app';
import { pressControls, typeInput } from '@/test/app/user-actions';

import { EngineClient, START_TIMEOUT_MS } from './client';

async function renderWithUnresponsivePage() {
  const remountPage = jest.fn();
  await renderApp({ engine: new EngineClient({ postMessage() {}, remountPage }) });
  await typeInput('1+1');
  await advanceTime(2 * START_TIMEOUT_MS);
  return { remountPage };
}

it('shows an error when the engine page never starts', async () => {
  await renderWithUnresponsivePage();
  expect(screen.getByText("The calculator couldn't start.")).toBeOnTheScreen();
});

it('mounts a new engine page on Try again', async () => {
  const { remountPage } = await renderWithUnresponsivePage();
  await pressControls('Try again');
  await advanceTime(1000);
  expect(remountPage).toHaveBeenCalledTimes(1);
});
