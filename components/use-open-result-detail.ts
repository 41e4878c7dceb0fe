import { router } from 'expo-router';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { useResultDetailStore } from '@/stores/hooks';
import type { Calculation } from '@/stores/result-detail-store';

export function useOpenResultDetail(): (calculation: Calculation) => void {
  const setCalculation = useResultDetailStore((state) => state.setCalculation);
  return useCallback(
    (calculation) => {
      Keyboard.dismiss();
      setCalculation(calculation);
      router.push('/result');
    },
    [setCalculation],
  );
}
