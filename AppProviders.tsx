import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { type PropsWithChildren, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ColorSchemeContext } from '@/components/theme/contexts';
import type { Haptics } from '@/lib/device/haptics';
import { type Services, ServicesContext, useServices } from '@/lib/services';
import { useSettingsStore } from '@/stores/hooks';
import { StoresProvider } from '@/stores/StoresProvider';

const FONTS = {
  SpaceGrotesk_400Regular,
  SpaceGrotesk_500Medium,
  SpaceGrotesk_600SemiBold,
  SpaceGrotesk_700Bold,
  ...Ionicons.font,
};

const DISABLED_HAPTICS: Haptics = { playEffect() {} };

/** Starts the engine, and renders `children` once the fonts and the stored data are loaded. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  return (
    <GestureHandlerRootView>
      <services.EngineHost />
      <ServicesContext value={services}>
        <StoresProvider>
          <SettingsScope>{(areFontsLoaded || fontError !== null) && children}</SettingsScope>
        </StoresProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

/** Applies the theme and haptics settings to `children`. */
function SettingsScope({ children }: PropsWithChildren) {
  const services = useServices();
  const theme = useSettingsStore((state) => state.settings.theme);
  const hasHaptics = useSettingsStore((state) => state.settings.haptics);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scopedServices = useMemo(
    () => (hasHaptics ? services : { ...services, haptics: DISABLED_HAPTICS }),
    [services, hasHaptics],
  );
  return (
    <ServicesContext value={scopedServices}>
      <ColorSchemeContext value={theme === 'system' ? systemScheme : theme}>{children}</ColorSchemeContext>
    </ServicesContext>
  );
}
