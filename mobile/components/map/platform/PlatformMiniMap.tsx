import { PinnedMiddle } from '../PinnedMiddle';
import type { MiniMapProps, Sized } from '../types';
import { BaseMap } from './BaseMap';
import { regionOf } from './region';

const TOWN_ZOOM = 11.5;
const STREET_ZOOM = 15;

export function PlatformMiniMap({ position, size, ...look }: Sized<MiniMapProps>) {
  const zoom = look.approximate ? TOWN_ZOOM : STREET_ZOOM;
  return (
    <>
      <BaseMap
        region={regionOf({ ...position, zoom }, size)}
        scrollEnabled={false}
        zoomEnabled={false}
      />
      <PinnedMiddle {...look} />
    </>
  );
}
