import { useIsFocused } from 'expo-router';
import { use, useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { SetFrameWidth } from '@/components/shell/frameWidth';

const NARROWEST_TABLE = 960;
const WIDEST_DESK = 1440;

/** Whether there is room for a table, at the curator's text size. */
export function useWideDesk(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= NARROWEST_TABLE * fontScale;
}

/** The desk leaves the app's column for as long as it is in front. */
export function useDeskFrame(): void {
  const setFrameWidth = use(SetFrameWidth);
  const [isWide, isFocused] = [useWideDesk(), useIsFocused()];
  useLayoutEffect(() => {
    if (!isWide || !isFocused) return undefined;
    setFrameWidth(WIDEST_DESK);
    return () => setFrameWidth(null);
  }, [isWide, isFocused, setFrameWidth]);
}
