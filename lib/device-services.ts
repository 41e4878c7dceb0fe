import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceClipboard } from './clipboard';
import { createHostedEngine } from './engine/create-hosted-engine';
import { WebViewPage } from './engine/WebViewPage';
import { deviceHaptics } from './haptics';
import type { Services } from './services';

export function createDeviceServices(): Services {
  return {
    ...createHostedEngine(WebViewPage),
    storage: AsyncStorage,
    haptics: deviceHaptics,
    clipboard: deviceClipboard,
  };
}
