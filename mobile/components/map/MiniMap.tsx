import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius } from '@/theme/tokens';
import { MapFrame } from './MapFrame';
import type { MiniMapProps } from './types';

interface Props extends MiniMapProps {
  style?: StyleProp<ViewStyle>;
}

/** A picture of where one thing is. It takes no touches, so a button may wrap it. */
export function MiniMap({ style, ...props }: Props) {
  return (
    <MapFrame decorative style={[styles.map, style]}>
      {(maps, size) => <maps.MiniMap {...props} size={size} />}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  map: { height: 160, borderRadius: radius.control, pointerEvents: 'none' },
});
