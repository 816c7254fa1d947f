import type { Position } from '@debei/core/distance';
import { townAt } from '@debei/core/region/boundaries';
import { boundsOf } from '@debei/core/region/shape';
import { useEffect, useRef, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/themedStyles';
import {
  cameraOverAll,
  closeUpOf,
  overviewOf,
  REGION_CORNERS,
  shifted,
  toPlane,
  viewOf,
} from '../camera';
import { MapControls } from '../MapControls';
import { FACE_SIZE, MarkerFace, OriginFace } from '../MarkerFace';
import { holdsPin, onlyPin, type MapMarker } from '../markers';
import type { PinMapProps, Sized } from '../types';
import { usePinMap } from '../usePinMap';
import { createCameraRig } from './cameraRig';
import { Land } from './Land';
import { Names } from './Names';
import { Surface } from './Surface';

/** From here on a town is larger than the view, so a corner says which one this is. */
const INSIDE_TOWN_ZOOM = 13;

export function DrawnPinMap(props: Sized<PinMapProps>) {
  const { pins, selectedId, origin, size, onTap } = props;
  const styles = useStyles();
  const surface = useRef<View>(null);
  const [camera, setCamera] = useState(() =>
    props.around ? closeUpOf(props.around) : overviewOf(pins, size, origin),
  );
  const [rig] = useState(() => createCameraRig(camera, setCamera));

  useEffect(() => {
    const everything = [...REGION_CORNERS, ...pins];
    const minZoom = cameraOverAll(everything, size).zoom;
    rig.limit({ bounds: boundsOf(everything), minZoom });
  }, [rig, pins, size]);
  useEffect(() => rig.stop, [rig]);

  const map = usePinMap(props, { camera, flyTo: rig.flyTo, margin: FACE_SIZE / 2 });

  // A touch is lost along with the view that it began on, so those markers linger unseen.
  const [touched, setTouched] = useState<MapMarker[]>([]);
  const lingering = touched.filter(({ key }) => !map.markers.some((marker) => marker.key === key));
  const touch = (marker: MapMarker): void =>
    setTouched((earlier) =>
      [marker, ...earlier.filter(({ key }) => key !== marker.key)].slice(0, 2),
    );

  const toView = viewOf(camera, size);
  function placedAt(position: Position): ViewStyle {
    const { x, y } = toView(toPlane(position));
    return { transform: [{ translateX: x }, { translateY: y }] };
  }

  function press(marker: MapMarker): void {
    map.press(marker);
    // The cluster is about to go, and would take the keyboard's focus with it.
    if (marker.partsAt !== null) surface.current?.focus();
  }

  const town = camera.zoom >= INSIDE_TOWN_ZOOM ? townAt(camera) : null;
  return (
    <>
      <Surface
        ref={surface}
        rig={rig}
        onDismiss={() => map.select(null)}
        onTap={(anchor) => onTap?.(shifted(camera, anchor))}
      >
        <Land camera={camera} size={size} />
        <Names
          camera={camera}
          size={size}
          taken={map.markers}
          venues={props.venues}
          origin={origin}
          pins={map.markers.flatMap((marker) => onlyPin(marker) ?? [])}
        />
        {origin && (
          <View style={[styles.marker, placedAt(origin)]}>
            <OriginFace />
          </View>
        )}
        {[...map.markers, ...lingering].map((marker) => {
          const selected = holdsPin(marker, selectedId);
          return (
            <Touchable
              key={marker.key}
              aria-label={map.labelOf(marker)}
              aria-expanded={onlyPin(marker) && selected}
              onPress={() => press(marker)}
              onTouchStart={() => touch(marker)}
              style={[
                styles.marker,
                placedAt(marker),
                selected && styles.selected,
                lingering.includes(marker) && styles.unseen,
              ]}
            >
              <MarkerFace marker={marker} selected={selected} />
            </Touchable>
          );
        })}
      </Surface>
      {town && (
        <View style={styles.town}>
          <Text variant="label">{town.name}</Text>
        </View>
      )}
      <MapControls map={map} onZoom={rig.zoom} />
    </>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow, size, space }) => ({
  marker: {
    position: 'absolute',
    top: -size.target / 2,
    left: -size.target / 2,
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    pointerEvents: 'box-only',
  },
  selected: { zIndex: 1 },
  unseen: { display: 'none' },
  town: {
    position: 'absolute',
    top: space.md,
    left: space.gutter,
    // The buttons take the other half.
    maxWidth: '42%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
    pointerEvents: 'none',
  },
}));
