import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { renderApp } from '@/test/render-app';
import { pressControls } from '@/test/user-actions';

it('closes with its Close button', async () => {
  await renderApp({ route: '/matrix' });
  await pressControls('Matrix options', 'Close');
  expect(screen.queryByLabelText('Clear cells')).toBeNull();
});

if (Platform.OS === 'android') {
  it('takes the back button before the screen does', async () => {
    const { getPathname } = await renderApp();
    await pressControls('Matrix', 'Matrix Editor', 'Matrix options');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.queryByLabelText('Clear cells')).toBeNull();
    expect(getPathname()).toBe('/matrix');
  });
}
