import { pressControls, typeInput } from '@/dev/browser/actions';
import { NON_TERMINATING_INPUT } from '@/dev/engine-inputs';

import { openApp } from './open-app';
import { readResultLabel } from './page-queries';

async function startNonTerminatingEvaluation() {
  const page = await openApp({ hasExtendedBudgets: false });
  await typeInput(page, NON_TERMINATING_INPUT);
  await pressControls(page, 'Keypad');
  return page;
}

it('evaluates the next input after a timeout', async () => {
  const page = await startNonTerminatingEvaluation();
  await page.getByText('Taking too long — try simplifying.').waitFor();
  await pressControls(page, 'Clear', '1', 'Plus', '1');
  expect(await readResultLabel(page)).toBe('Result: 2');
});

it('keeps the keypad responsive while the engine is busy', async () => {
  const page = await startNonTerminatingEvaluation();
  await pressControls(page, 'Calculate', 'Calculus');
  await page.getByRole('button', { name: 'Derivative', exact: true }).waitFor();
  await expect.poll(() => page.getByText('Working…').isVisible()).toBe(true);
});
