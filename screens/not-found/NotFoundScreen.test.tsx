import { renderApp } from '@/test/render-app';
import { pressControls } from '@/test/user-actions';

it.each(['Open Calculator', 'Back'])('leads from an unknown route to the Calculator with %s', async (label) => {
  const { getPathname } = await renderApp({ route: '/graphs' });
  await pressControls(label);
  expect(getPathname()).toBe('/');
});
