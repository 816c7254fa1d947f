import { Image, StyleSheet } from 'react-native';
import type { PhotoProps } from './Photo';

/** A browser caches pictures itself, so expo-image would only add to the first screen's scripts. */
export function Photo({ uri }: PhotoProps) {
  return <Image key={uri} source={{ uri }} alt="" style={StyleSheet.absoluteFill} />;
}
