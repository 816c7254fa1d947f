import type { Position } from '@debei/core/distance';
import { isWithin, type Bounds } from '@debei/core/region/shape';
import Supercluster from 'supercluster';
import { MAX_ZOOM, TILE } from './camera';
import type { Pin } from './types';

/** What the map shows in one spot: a pin, or a cluster of them. */
export interface MapMarker extends Position {
  key: string;
  pins: Pin[];
  /** The sum of the pins' counts. */
  count: number;
  /** The zoom at which a cluster comes apart, if it ever does. */
  partsAt: number | null;
}

export type MarkerIndex = (bounds: Bounds, zoom: number) => MapMarker[];

const CLUSTER_RADIUS = 56;
/** A level's clusters are shown from this far below its zoom, where they still keep apart. */
const EARLY = 0.25;

export const onlyPin = ({ pins }: MapMarker): Pin | undefined =>
  pins.length === 1 ? pins[0] : undefined;

export const holdsPin = ({ pins }: MapMarker, id: string | null): boolean =>
  id !== null && pins.some((pin) => pin.id === id);

/** Clusters the pins. Markers keep their identity within a zoom level, so panning redraws none. */
export function indexMarkers(allPins: readonly Pin[]): MarkerIndex {
  const clusters = new Supercluster<{ pin: Pin }, object>({
    radius: CLUSTER_RADIUS,
    extent: TILE,
    maxZoom: MAX_ZOOM,
  }).load(
    allPins.map((pin) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
      properties: { pin },
    })),
  );

  const markersAt = (level: number): MapMarker[] =>
    clusters
      .getClusters([-180, -90, 180, 90], level)
      .map(({ geometry, properties }): MapMarker => {
        if ('pin' in properties) {
          const { id, lat, lng, count } = properties.pin;
          return { key: `pin ${id}`, lat, lng, pins: [properties.pin], count, partsAt: null };
        }
        const [lng = 0, lat = 0] = geometry.coordinates;
        const id = properties.cluster_id;
        const pins = clusters.getLeaves(id, Infinity).map((leaf) => leaf.properties.pin);
        const count = pins.reduce((sum, pin) => sum + pin.count, 0);
        const zoom = clusters.getClusterExpansionZoom(id);
        const partsAt = zoom > MAX_ZOOM ? null : zoom;
        return { key: `cluster ${id}`, lat, lng, pins, count, partsAt };
      })
      // From top to bottom, which is the order for keyboards and screen readers.
      .sort((a, b) => b.lat - a.lat);

  const levels: MapMarker[][] = [];
  return (bounds, zoom) => {
    const level = Math.max(0, Math.min(Math.floor(zoom + EARLY), MAX_ZOOM));
    levels[level] ??= markersAt(level);
    return levels[level].filter((marker) => isWithin(marker, bounds));
  };
}
