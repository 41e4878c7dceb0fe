import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/lib/device/device-services';

import { AppRoot } from './AppRoot';

const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
