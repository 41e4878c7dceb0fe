import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import type { Services } from '@/lib/services';

import { AppProviders } from './AppProviders';

void preventAutoHideAsync();

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <Routes />
    </AppProviders>
  );
}

function Routes() {
  useEffect(() => hideSplashScreen(), []);
  return <ExpoRoot context={routeContext} />;
}
