import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@/test/app/render-app';
import { createSeededStorage } from '@/test/app/store-helpers';
import { pressControls } from '@/test/app/user-actions';
import { createFakeEngine } from '@/test/fakes/engine';

async function openQuadraticExample() {
  const engine = createFakeEngine({ results: { 'x^2-5x+6=0': { exact: '{2,3}' } } });
  const storage = createSeededStorage({ draft: { input: '1+', answer: null } });
  const app = await renderApp({ route: '/examples', engine, storage });
  await pressControls('Quadratic: x squared minus 5 x plus 6 equals 0');
  await advanceTime(300);
  return { ...app, engine };
}

it('returns to the Calculator when an example is tapped', async () => {
  const { getPathname } = await openQuadraticExample();
  expect(getPathname()).toBe('/');
});

it('evaluates a tapped example instead of the previous input', async () => {
  const { engine } = await openQuadraticExample();
  expect(engine.requests.at(-1).input).toBe('x^2-5x+6=0');
});

it('adds nothing to history', async () => {
  const { storage } = await openQuadraticExample();
  expect(storage.values.has('history')).toBe(false);
});

it('shows only the selected topic', async () => {
  await renderApp({ route: '/examples', engine: createFakeEngine() });
  await pressControls('Sets');
  expect(screen.getByText('Union')).toBeOnTheScreen();
  expect(screen.queryByText('Quadratic')).toBeNull();
});

it('shows the rest of a topic on request', async () => {
  await renderApp({ route: '/examples', engine: createFakeEngine() });
  expect(screen.queryByText('Cubic')).toBeNull();
  await pressControls('Show all 16 examples of equations');
  expect(screen.getByText('Cubic')).toBeOnTheScreen();
});
