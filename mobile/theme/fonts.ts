import { useFonts } from 'expo-font';
import { fontFiles } from './fontFiles';

/** True once text can be drawn: in our fonts or, should they fail to load, in the system's. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || error !== null;
}
