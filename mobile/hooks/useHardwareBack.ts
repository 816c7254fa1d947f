import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Lets Android's Back go through the steps within one screen. Without `onBack` it acts as usual. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
