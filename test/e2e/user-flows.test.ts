import { longPressControl, pressControls } from '@/dev/browser/actions';
import { KEY_SEQUENCES } from '@/test/app/key-sequences';

import { openApp } from './open-app';
import { readResultLabel } from './page-queries';

it("lets a student define f(x):=x^3-3x, then solve f'(x)=0 and f(x)>0", async () => {
  const page = await openApp();
  await pressControls(page, 'More', 'f(x) := formula', 'x', 'Power', '3', 'Minus', '3', 'x', 'Calculate');

  await pressControls(page, 'Insert f', 'Calculus', 'More', "f'(x)", 'x', 'Close bracket', 'Equation', '0');
  expect(await readResultLabel(page)).toBe('Result: minus 1, 1');

  await pressControls(page, 'Clear', 'Insert f', 'x', 'Close bracket', 'Basic', 'More', 'a > b', '0');
  expect(await readResultLabel(page)).toBe(
    'Result: minus square root of 3 is less than x is less than 0 or x is greater than square root of 3',
  );
});

it('lets an engineer compute (120∠30)/(4+3i) in DEG and read it in polar form', async () => {
  const page = await openApp();
  await pressControls(page, 'Degrees', 'Open bracket', '1', '2', '0');
  await pressControls(page, 'Functions', 'Second functions', 'Polar angle', '3', '0', 'Close bracket');
  await pressControls(page, 'Divide', 'Open bracket', '4', 'Plus', '3', 'Basic', 'Imaginary unit', 'Close bracket');
  await pressControls(page, 'Steps');
  // 120/|4+3i| = 24, and 30° − atan(3/4) = −6.869897646°.
  expect(await page.getByLabel(/^Polar form/).getAttribute('aria-label')).toMatch(/: 24 .*minus 6\.869897646/);
});

it('lets a teacher solve a quadratic, pin it and copy the worked solution as LaTeX', async () => {
  const page = await openApp();
  await pressControls(page, ...KEY_SEQUENCES['x^2-5x+6=0'], 'Calculate', 'History');
  await longPressControl(page.getByTestId('history-entry'));
  await pressControls(page, 'Pin');
  await longPressControl(page.getByRole('button', { name: /\. Pinned, / }));
  await pressControls(page, 'Show details and steps', 'More actions', 'Copy worked solution as LaTeX');

  await expect
    .poll(() => page.evaluate(async () => (await navigator.clipboard.readText()).replaceAll(' ', '')))
    .toMatch(/^\\begin\{align\*\}\n&x\^\{2\}-5x\+6=0.*Zeroproductrule.*Result.*x=2.*x=3.*\\end\{align\*\}$/s);
});
