import { longPressControl, openResultDetail, pressControls } from '@/dev/browser/actions';
import { createSampleEntries } from '@/dev/sample-data';

import { openApp } from './open-app';
import { readResultLabel, readStoredData } from './page-queries';

it('stores a result as a variable with its text and angle mode', async () => {
  const page = await openApp();
  await pressControls(page, 'Degrees');
  await openResultDetail(page, '1+sin(20)');
  await pressControls(page, 'Store', 'Store as a variable');
  await page.getByRole('textbox', { name: 'Name' }).fill('s');
  await pressControls(page, 'Save');
  await expect
    .poll(() => readStoredData(page, 'definitions'))
    .toMatchObject([{ name: 's', body: '1+sin(20)', angleMode: 'DEG' }]);
});

it('mixes the symbol row with the keyboard in the middle of a value', async () => {
  const page = await openApp({ route: '/definitions' });
  await pressControls(page, 'Add variable');
  const field = page.getByRole('textbox', { name: 'Value' });
  await field.pressSequentially('29');
  await field.press('ArrowLeft');
  await pressControls(page, 'Power');
  await page.keyboard.type('3');
  await pressControls(page, 'Minus');
  expect(await field.inputValue()).toBe('2^3-9');
});

it('leaves a changed form only after Discard', async () => {
  const page = await openApp({ route: '/definitions' });
  await pressControls(page, 'Add variable');
  await page.getByRole('textbox', { name: 'Name' }).fill('rate');
  await pressControls(page, 'Cancel', 'Discard');
  await expect.poll(() => new URL(page.url()).pathname).toBe('/definitions');
});

it('continues from a history result', async () => {
  const page = await openApp({ entries: createSampleEntries() });
  await pressControls(page, '1', 'Plus', 'History');
  await longPressControl(page.getByRole('button', { name: /Result: 9\b/ }));
  await pressControls(page, 'Insert result');
  await expect.poll(() => readResultLabel(page)).toBe('Result: 10');
});

it('calculates again after all data is cleared', async () => {
  const page = await openApp({ entries: createSampleEntries() });
  await pressControls(page, '9', 'Settings', 'Clear all data', 'Clear data');
  await page.getByText('All data cleared').waitFor();
  await pressControls(page, 'Back', '2', 'Plus', '3', 'Calculate');
  await expect.poll(() => readStoredData(page, 'history')).toMatchObject([{ input: '2+3', exactResult: '5' }]);
});
