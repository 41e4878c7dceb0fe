import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/test/app/render-app';
import { readStoredData } from '@/test/app/store-helpers';
import { pressControls } from '@/test/app/user-actions';

import { testAcceptanceChecks } from './acceptance-suite';
import type { AppDriver } from './app-driver';

/** Each wait fails after one second on the fake clock, so machine load cannot affect it. */
async function launchApp(): Promise<AppDriver> {
  const { storage } = await renderApp();
  return {
    async pressControls(...labels) {
      for (const label of labels) {
        await screen.findAllByLabelText(label);
        await pressControls(label);
      }
    },
    longPressControl: async (label) => fireEvent(screen.getByLabelText(label), 'longPress'),
    fillField: async (label, text) => fireEvent.changeText(screen.getByLabelText(label), text),
    readLabels: async (testId) => screen.queryAllByTestId(testId).map(({ props }) => props.accessibilityLabel),
    isControlDisabled: async (name) => screen.queryByRole('button', { name, disabled: true }) !== null,
    readStoredData: async (key) => readStoredData(storage, key),
    waitForText: (text) => screen.findByText(text),
    waitForLabel: (label) => screen.findByLabelText(label),
    waitUntil: waitFor,
    restartApp() {
      screen.unmount();
      return renderApp({ storage });
    },
  };
}

describe('acceptance checks with the engine in process', () => testAcceptanceChecks(launchApp));
