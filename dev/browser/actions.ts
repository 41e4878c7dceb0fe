/** User actions that browser tests and screenshot states share. */
import type { Locator, Page } from 'playwright-core';

const LONG_PRESS_MS = 700;

/** The last match is the topmost: a sheet or a pushed screen comes after what it covers. */
function locateControl(page: Page, name: string): Locator {
  const options = { name, exact: true };
  return page
    .getByRole('button', options)
    .or(page.getByRole('tab', options))
    .or(page.getByRole('radio', options))
    .last();
}

/** Presses the buttons, tabs or segments with the accessibility labels `names`, in order. */
export async function pressControls(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await locateControl(page, name).click();
}

export async function longPressControl(control: Locator): Promise<void> {
  await control.click({ delay: LONG_PRESS_MS });
}

/** Types `input` on the Calculator with the system keyboard. */
export async function typeInput(page: Page, input: string): Promise<void> {
  const field = page.getByRole('textbox', { name: 'Expression', exact: true });
  if (!(await field.isVisible())) await pressControls(page, 'Keyboard');
  await field.fill(input);
}

/** Types `input` on the Calculator and opens its result. */
export async function openResultDetail(page: Page, input: string): Promise<void> {
  await typeInput(page, input);
  await page.getByTestId('result').click();
  await page.getByRole('button', { name: 'More actions' }).waitFor();
}
