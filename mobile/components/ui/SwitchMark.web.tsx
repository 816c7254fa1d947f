import { View } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import type { SwitchMarkProps } from './SwitchMark';

/** Drawn, because the browser's switch holds an input that may not sit inside the row's control. */
export function SwitchMark({ on }: SwitchMarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.grey,
    transitionDuration: '150ms',
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.onAccent,
    transitionDuration: '150ms',
  },
  thumbOn: { transform: [{ translateX: 20 }] },
}));
