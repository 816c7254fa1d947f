import { StyleSheet, View } from 'react-native';
import { radius } from '@/theme/tokens';
import { PinFace } from './MarkerFace';
import type { MiniMapProps } from './types';

/** The pin in the middle of a small map. A haze around it says "somewhere here". */
export function PinnedMiddle({ motif, approximate }: Omit<MiniMapProps, 'position'>) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.middle]}>
      {approximate && <View style={[styles.haze, { backgroundColor: motif.gradient[1] }]} />}
      <PinFace motif={motif} />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center' },
  haze: { position: 'absolute', width: 88, height: 88, borderRadius: radius.round, opacity: 0.18 },
});
