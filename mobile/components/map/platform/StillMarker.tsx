import type { Position } from '@debei/core/distance';
import { useEffect, useState } from 'react';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import { coordinateOf } from './region';

interface Props extends Omit<MapMarkerProps, 'coordinate'> {
  position: Position;
}

const CENTRE = { x: 0.5, y: 0.5 };
const DRAWN_AFTER_MS = 500;

/**
 * Android copies a marker's view into a bitmap for as long as it tracks changes. This one stops
 * once its icon is drawn, so a new look needs a new key.
 */
export function StillMarker({ position, ...rest }: Props) {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), DRAWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      {...rest}
      coordinate={coordinateOf(position)}
      anchor={CENTRE}
      stopPropagation
      tracksViewChanges={!isDrawn}
    />
  );
}
