import { testEnginePage } from '../engine-page-suite';
import { browser } from './open-app';

async function openPage(url) {
  const page = await browser.newPage();
  await page.goto(url);
  return page;
}

describe('the engine page in Chromium', () => testEnginePage(openPage));
