import { longPressControl, pressControls } from '@/dev/browser/actions';

import { testAcceptanceChecks } from '../acceptance/acceptance-suite';
import type { AppDriver } from '../acceptance/app-driver';
import { openApp } from './open-app';
import { readStoredData } from './page-queries';

const WAIT_TIMEOUT_MS = 30_000;

async function launchApp(): Promise<AppDriver> {
  const page = await openApp();
  return {
    pressControls: (...labels) => pressControls(page, ...labels),
    longPressControl: (name) => longPressControl(page.getByRole('button', { name })),
    fillField: (name, text) => page.getByRole('textbox', { name }).fill(text),
    readLabels: (testId) =>
      page
        .getByTestId(testId)
        .filter({ visible: true })
        .evaluateAll((elements) => elements.map((element) => element.ariaLabel)),
    isControlDisabled: (name) => page.getByRole('button', { name, exact: true }).isDisabled(),
    readStoredData: (key) => readStoredData(page, key),
    waitForText: (text) => page.getByText(text, { exact: true }).waitFor(),
    waitForLabel: (label) => page.getByLabel(label, { exact: true }).waitFor(),
    waitUntil: (assertion) => vi.waitFor(assertion, WAIT_TIMEOUT_MS),
    restartApp: () => page.goto('/'),
  };
}

describe('acceptance checks through the engine page', () => testAcceptanceChecks(launchApp));
