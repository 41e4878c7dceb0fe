import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to `onBack`, unless that is null, instead of to the navigator. */
export function useAndroidBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || onBack === null) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
