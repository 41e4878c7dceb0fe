import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@/test/app/render-app';
import { pressControls } from '@/test/app/user-actions';
import { createFakeStorage } from '@/test/fakes/storage';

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
