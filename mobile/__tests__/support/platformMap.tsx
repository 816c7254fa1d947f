import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Stands in for react-native-maps. It arrives at once wherever it is sent. */
export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => props.onRegionChangeComplete(region),
  }));
  return <View testID="platform-map" {...props} />;
}

export const Marker = (props) => <View {...props} />;
