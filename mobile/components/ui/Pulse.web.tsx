import { StyleSheet, View, type ViewProps } from 'react-native';

/**
 * CSS, because in a browser `Animated` renders on every frame. Each of those renders makes React
 * start over on a screen whose script has just arrived, so a slow phone would never finish it.
 */
export function Pulse({ style, ...props }: ViewProps) {
  const holdsStill = matchMedia('(prefers-reduced-motion)').matches;
  return <View {...props} style={[styles.still, !holdsStill && styles.pulsing, style]} />;
}

// Apart, because React Native's types do not know react-native-web's `animationKeyframes`.
const pulsing = {
  animationKeyframes: [{ '50%': { opacity: 0.4 } }],
  animationDuration: '1400ms',
  animationIterationCount: 'infinite',
} as const;

const styles = StyleSheet.create({ still: { opacity: 0.9 }, pulsing });
