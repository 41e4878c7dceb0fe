import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/lib/device/device-services';
import { createHostedEngine } from '@/lib/engine/create-hosted-engine';

import { IframePage } from './IframePage';

const services = { ...createDeviceServices(), ...(Platform.OS === 'web' && createHostedEngine(IframePage)) };

registerRootComponent(() => <AppRoot services={services} />);
