import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { renderApp } from '@/test/app/render-app';
import { pressControls } from '@/test/app/user-actions';

it('closes with its Close button', async () => {
  await renderApp({ route: '/matrix' });
  await pressControls('Matrix options', 'Close');
  expect(screen.queryByLabelText('Clear cells')).toBeNull();
});

it('hides the screen behind it from screen readers until it closes', async () => {
  await renderApp({ route: '/matrix' });
  await pressControls('Matrix options');
  expect(screen.queryByRole('button', { name: 'Save as A' })).toBeNull();
  await pressControls('Close');
  expect(screen.getByRole('button', { name: 'Save as A' })).toBeOnTheScreen();
});

it("closes with VoiceOver's escape gesture", async () => {
  await renderApp({ route: '/matrix' });
  await pressControls('Matrix options');
  fireEvent(screen.getByRole('heading', { name: 'Matrix A' }), 'accessibilityEscape');
  expect(screen.queryByLabelText('Clear cells')).toBeNull();
});

if (Platform.OS === 'android') {
  it('handles the back button before the screen does', async () => {
    const { getPathname } = await renderApp();
    await pressControls('Matrix', 'Matrix Editor', 'Matrix options');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.queryByLabelText('Clear cells')).toBeNull();
    expect(getPathname()).toBe('/matrix');
  });
}
