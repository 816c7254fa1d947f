import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export interface PhotoProps {
  uri: string;
}

/** A decorative picture that fills its parent. */
export function Photo({ uri }: PhotoProps) {
  return (
    <Image source={uri} recyclingKey={uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
  );
}
