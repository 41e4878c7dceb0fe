/** The screen tests mock the bottom sheet library, so its opening and closing are covered here. */
import { pressControls } from '@/dev/browser/actions';

import { openApp } from './open-app';
import { readResultLabel } from './page-queries';

it('accepts key presses after a catalogue entry is inserted', async () => {
  const page = await openApp();
  await pressControls(page, 'More');
  await page.getByLabel('Search all functions').fill('lcm');
  await pressControls(page, 'lcm(a, b)', '4', 'Comma', '6');
  expect(await readResultLabel(page)).toBe('Result: 12');
});

it('opens a sheet again after a tap on its backdrop closed it', async () => {
  const page = await openApp({ route: '/matrix' });
  const menuItem = page.getByRole('button', { name: 'Clear cells' });
  await pressControls(page, 'Matrix options');
  await menuItem.hover();
  await page.mouse.click(200, 200);
  await menuItem.waitFor({ state: 'detached' });
  await pressControls(page, 'Matrix options');
  expect(await menuItem.isEnabled()).toBe(true);
});

it('keeps a confirmation open when the sheet that led to it finishes closing', async () => {
  const page = await openApp({ route: '/matrix' });
  await pressControls(page, 'Save as A', 'Matrix options', 'Delete A');
  await page.getByRole('button', { name: 'Clear cells' }).waitFor({ state: 'detached' });
  await pressControls(page, 'Delete');
  expect(await page.getByRole('button', { name: 'Save as A' }).isEnabled()).toBe(true);
});
