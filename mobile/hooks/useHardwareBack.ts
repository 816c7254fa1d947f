import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { holdBack } from '@/services/pageGuard';

/** Lets Android's and the browser's Back go through the steps within one screen, while there is `onBack`. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const stepBack = useEffectEvent(() => onBack?.());
  const hasStep = onBack !== undefined;
  useEffect(() => {
    if (!hasStep) return undefined;
    if (Platform.OS !== 'android') return holdBack(() => stepBack());
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    });
    return () => subscription.remove();
  }, [hasStep]);
}
