import type { StyleProp, ViewStyle } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import { MapFrame } from './MapFrame';
import type { MiniMapProps } from './types';

interface Props extends MiniMapProps {
  style?: StyleProp<ViewStyle>;
}

/** A picture of where one thing is. It takes no touches, so a button may wrap it. */
export function MiniMap({ style, ...props }: Props) {
  const styles = useStyles();
  return (
    <MapFrame decorative style={[styles.map, style]}>
      {(maps, size) => <maps.MiniMap {...props} size={size} />}
    </MapFrame>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  map: {
    height: 160,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
}));
