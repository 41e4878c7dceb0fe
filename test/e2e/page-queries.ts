import type { Page } from 'playwright-core';

/** Waits for the Calculator's result and resolves to its accessibility label. */
export function readResultLabel(page: Page) {
  return page.getByTestId('result').getAttribute('aria-label');
}

export function readStoredData(page: Page, key: string) {
  return page.evaluate((storageKey) => JSON.parse(localStorage.getItem(storageKey))?.data, key);
}
