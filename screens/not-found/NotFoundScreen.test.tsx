import { renderApp } from '@/test/app/render-app';
import { pressControls } from '@/test/app/user-actions';

it.each(['Open Calculator', 'Back'])('leads from an unknown route to the Calculator with %s', async (label) => {
  const { getPathname } = await renderApp({ route: '/graphs' });
  await pressControls(label);
  expect(getPathname()).toBe('/');
});
