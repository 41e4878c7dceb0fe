import AsyncStorage from '@react-native-async-storage/async-storage';

import { createHostedEngine } from '@/lib/engine/create-hosted-engine';
import { WebViewPage } from '@/lib/engine/WebViewPage';
import type { Services } from '@/lib/services';

import { deviceClipboard } from './clipboard';
import { deviceHaptics } from './haptics';

export function createDeviceServices(): Services {
  return {
    ...createHostedEngine(WebViewPage),
    storage: AsyncStorage,
    haptics: deviceHaptics,
    clipboard: deviceClipboard,
  };
}
