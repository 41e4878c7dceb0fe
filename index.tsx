import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/lib/device-services';

import { AppRoot } from './AppRoot';

const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
