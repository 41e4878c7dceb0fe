import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { useResultDetailStore } from '@/stores/hooks';
import type { DetailCalculation } from '@/stores/result-detail-store';

export function useOpenResultDetail(): (calculation: DetailCalculation) => void {
  const setCalculation = useResultDetailStore((state) => state.setCalculation);
  const navigation = useNavigation();
  return useCallback(
    (calculation) => {
      // The second tap of a double tap arrives while the first one's screen is still sliding in.
      if (!navigation.isFocused()) return;
      Keyboard.dismiss();
      setCalculation(calculation);
      router.push('/result');
    },
    [navigation, setCalculation],
  );
}
