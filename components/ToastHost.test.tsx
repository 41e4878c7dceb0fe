import { screen } from '@testing-library/react-native';

import { createFakeStorage } from '@/test/fakes/storage';
import { advanceTime, renderApp } from '@/test/render-app';
import { pressControls } from '@/test/user-actions';

const TITLE = "Couldn't save to this device";

beforeEach(async () => {
  await renderApp({ storage: createFakeStorage({ rejectWrites: true }) });
  await pressControls('7');
});

it('shows a warning for 5 s', async () => {
  await advanceTime(4999);
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.queryByText(TITLE)).toBeNull();
});

it('closes a warning on request', async () => {
  await pressControls('Close message');
  expect(screen.queryByText(TITLE)).toBeNull();
});
