import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export interface PhotoProps {
  uri: string;
  /** The session, for a picture that needs one. Such a picture is not kept on disk. */
  token?: string | null;
  /** A ThumbHash in base64. */
  placeholder?: string;
  onError?: () => void;
}

/** A decorative picture that fills its parent. */
export function Photo({ uri, token, placeholder, onError }: PhotoProps) {
  return (
    <Image
      source={{ uri, headers: token ? { Authorization: `Bearer ${token}` } : undefined }}
      cachePolicy={token ? 'memory' : 'disk'}
      placeholder={placeholder ? { thumbhash: placeholder } : null}
      placeholderContentFit="cover"
      transition={placeholder ? 150 : null}
      recyclingKey={uri}
      onError={onError}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
