import { pressControls, typeInput } from '@/dev/browser/actions';

import { openApp } from './open-app';

const LONG_INPUT = '1234567890+'.repeat(30) + '1';
const TALL_INPUT = `[${Array(10).fill('[1,2]').join(',')}]`;

async function openWithInput(input) {
  const page = await openApp();
  await typeInput(page, input);
  await pressControls(page, 'Keypad');
  return page;
}

async function readInput(page) {
  await pressControls(page, 'Keyboard');
  return page.getByRole('textbox').inputValue();
}

async function isCenteredInViewport(page, locator) {
  const viewport = await page.getByTestId('math-input').boundingBox();
  const { x, y, width, height } = await locator.boundingBox();
  const [centerX, centerY] = [x + width / 2 - viewport.x, y + height / 2 - viewport.y];
  return centerX >= 0 && centerX <= viewport.width && centerY >= 0 && centerY <= viewport.height;
}

it('puts the cursor beside the digit that is tapped', async () => {
  const page = await openWithInput('12/34+5');
  const digit = await page.getByTestId('math-input').locator('path').nth(2).boundingBox();
  await page.mouse.click(digit.x + digit.width - 1, digit.y + digit.height / 2);
  await pressControls(page, '0');
  expect(await readInput(page)).toBe('12/304+5');
});

it.each([
  ['wide', LONG_INPUT],
  ['tall', TALL_INPUT],
])('scrolls %s input to keep the caret in view', async (_, input) => {
  const page = await openWithInput(input);
  await pressControls(page, 'Move left', 'Move left', '7', '7');
  await expect.poll(() => isCenteredInViewport(page, page.getByTestId('caret'))).toBe(true);
});

it('draws the part of a long input that is scrolled into view', async () => {
  const page = await openWithInput(LONG_INPUT);
  const glyphs = page.getByTestId('math-input').locator('path');
  await expect.poll(() => isCenteredInViewport(page, glyphs.last())).toBe(true);
  await page.getByTestId('math-input').hover();
  await page.mouse.wheel(-10_000, 0);
  await expect.poll(() => isCenteredInViewport(page, glyphs.first())).toBe(true);
});

it('keeps the cursor from the keypad to the system keyboard and back', async () => {
  const page = await openWithInput('19');
  await pressControls(page, 'Move left', 'Keyboard');
  await page.keyboard.type('234');
  await page.keyboard.press('ArrowLeft');
  await pressControls(page, 'Keypad', '0');
  expect(await readInput(page)).toBe('123049');
});

it('replaces a selected range with what is typed', async () => {
  const page = await openApp();
  await typeInput(page, '1234');
  await page.getByTestId('result').waitFor();
  await page.keyboard.press('Shift+ArrowLeft');
  await page.keyboard.press('Shift+ArrowLeft');
  await page.keyboard.type('xy');
  expect(await page.getByRole('textbox').inputValue()).toBe('12xy');
});
