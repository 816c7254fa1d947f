import { StyleSheet } from 'react-native';
import { MapFrame } from './MapFrame';
import type { PinMapProps } from './types';

/** Clustered pins on the platform's map or, where there is none, on a drawn one. */
export function PinMap(props: PinMapProps) {
  return (
    <MapFrame style={styles.map}>{(maps, size) => <maps.PinMap {...props} size={size} />}</MapFrame>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
