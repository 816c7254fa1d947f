import { useWindowDimensions } from 'react-native';

const TALL = 760;
const WIDE = 350;

/** Whether the screen has room for ornament, at the user's text size. */
export function useRoom(): { isTall: boolean; isWide: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  return { isTall: height >= TALL * fontScale, isWide: width >= WIDE };
}
