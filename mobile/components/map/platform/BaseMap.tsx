import type { Ref } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type MapViewProps } from 'react-native-maps';
import { useTheme } from '@/theme/ThemeProvider';

/** Android ignores `showsPointsOfInterests`. */
const WITHOUT_PLACES = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];

/** The platform's map, for display only: flat, north up, and without places of its own. */
export function BaseMap(props: MapViewProps & { ref?: Ref<MapView> }) {
  const { scheme } = useTheme();
  return (
    <MapView
      // Android reads the colour scheme only when it creates the map.
      key={scheme}
      userInterfaceStyle={scheme}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      customMapStyle={WITHOUT_PLACES}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
