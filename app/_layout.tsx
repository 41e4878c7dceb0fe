import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ToastHost } from '@/components/feedback/ToastHost';
import { ModalHost } from '@/components/modal/ModalHost';
import { RouteAccent } from '@/components/theme/RouteAccent';
import { useTheme } from '@/components/theme/use-theme';

export { ErrorScreen as ErrorBoundary } from '@/screens/error/ErrorScreen';

export default function RootLayout() {
  const { color, scheme } = useTheme();
  const isMotionReduced = useReducedMotion();

  // The root view shows behind the screens during a rotation or a transition.
  useEffect(() => void setBackgroundColorAsync(color.backgroundScreen), [color.backgroundScreen]);

  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ModalHost>
        <Stack
          screenLayout={({ route, children }) => <RouteAccent routeName={route.name}>{children}</RouteAccent>}
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'fade' : 'slide_from_right',
            contentStyle: { backgroundColor: color.backgroundScreen },
          }}
        />
      </ModalHost>
      <ToastHost />
    </>
  );
}
