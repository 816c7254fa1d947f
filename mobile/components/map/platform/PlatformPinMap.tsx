import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type MapView from 'react-native-maps';
import { closeUpOf, overviewOf, shifted, type Camera } from '../camera';
import { MapControls } from '../MapControls';
import { MarkerFace, OriginFace } from '../MarkerFace';
import { holdsPin, onlyPin } from '../markers';
import type { PinMapProps, Sized } from '../types';
import { usePinMap } from '../usePinMap';
import { BaseMap } from './BaseMap';
import { cameraOf, regionOf } from './region';
import { StillMarker } from './StillMarker';

const FLIGHT_MS = 350;

export function PlatformPinMap(props: Sized<PinMapProps>) {
  const { pins, selectedId, origin, bottomInset = 0, size, onTap } = props;
  const { t } = useTranslation();
  const view = useRef<MapView>(null);
  const [camera, setCamera] = useState(() =>
    props.around ? closeUpOf(props.around) : overviewOf(pins, size, origin),
  );
  const [isReady, setReady] = useState(false);
  const waitingFlight = useRef<Camera>(null);

  // Padding keeps the platform's logo above the card, and moves the map's middle up by half of it.
  const padding = isReady ? bottomInset : 0;

  function flyTo(target: Camera): void {
    const region = regionOf(shifted(target, { x: 0, y: -padding / 2 }), size);
    view.current?.animateToRegion(region, FLIGHT_MS);
  }

  function start(): void {
    setReady(true);
    if (waitingFlight.current) flyTo(waitingFlight.current);
    waitingFlight.current = null;
  }

  const map = usePinMap(props, {
    camera,
    flyTo: isReady ? flyTo : (target) => (waitingFlight.current = target),
    // The camera is known only once it rests, so a drag should find markers waiting.
    margin: size.width / 2,
  });

  return (
    <>
      <BaseMap
        ref={view}
        accessibilityLabel={t('map.name')}
        initialRegion={regionOf(camera, size)}
        mapPadding={{ top: 0, right: 0, bottom: padding, left: 0 }}
        onMapReady={start}
        onRegionChangeComplete={(region) =>
          setCamera(shifted(cameraOf(region, size), { x: 0, y: padding / 2 }))
        }
        onPress={({ nativeEvent: { action, coordinate } }) => {
          if (action === 'marker-press') return;
          map.select(null);
          onTap?.({ lat: coordinate.latitude, lng: coordinate.longitude });
        }}
      >
        {origin && (
          <StillMarker position={origin} accessibilityLabel={t('map.origin')} zIndex={0}>
            <OriginFace />
          </StillMarker>
        )}
        {map.markers.map((marker) => {
          const selected = holdsPin(marker, selectedId);
          return (
            <StillMarker
              key={[marker.key, marker.count, onlyPin(marker)?.motif.gradient, selected].join()}
              position={marker}
              accessible
              accessibilityRole="button"
              accessibilityLabel={map.labelOf(marker)}
              accessibilityState={{ selected }}
              zIndex={selected ? 2 : 1}
              onPress={() => map.press(marker)}
            >
              <MarkerFace marker={marker} selected={selected} />
            </StillMarker>
          );
        })}
      </BaseMap>
      <MapControls map={map} />
    </>
  );
}
