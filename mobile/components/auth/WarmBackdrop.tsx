import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/ThemeProvider';

interface Props {
  /** Leaves out the lower circle, on which text in the accent colour is too faint. */
  clearBelow: boolean;
}

export function WarmBackdrop({ clearBelow }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient colors={[colors.welcomeTop, colors.welcomeBottom]} style={styles.fill}>
      <View style={[styles.circle, styles.upper]} />
      {!clearBelow && <View style={[styles.circle, styles.lower]} />}
    </LinearGradient>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  fill: { flex: 1 },
  circle: {
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    opacity: 0.09,
  },
  upper: { top: -100, right: -80, width: 260, height: 260 },
  lower: { bottom: -130, left: -70, width: 290, height: 290 },
}));
