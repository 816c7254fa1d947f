import { isWithin } from '@debei/core/region/shape';
import { isFarFromRegion, nearestTown } from '@debei/core/region/towns';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  boundsSeen,
  cameraFitting,
  clamp,
  isSameView,
  overviewAbove,
  PIN_ROOM,
  shifted,
  type Camera,
} from './camera';
import { indexMarkers, onlyPin, type MapMarker } from './markers';
import type { Pin, PinMapProps, Sized } from './types';

interface View {
  camera: Camera;
  flyTo: (camera: Camera) => void;
  /** How far beyond the edges markers are kept ready. */
  margin: number;
}

export interface PinMapState {
  markers: MapMarker[];
  labelOf: (marker: MapMarker) => string;
  press: (marker: MapMarker) => void;
  select: (pin: Pin | null) => void;
  /** The pins of a tapped cluster that no zoom can part. */
  choice: { title: string; pins: Pin[] } | null;
  /** Null where the user's surroundings are unknown or hold nothing. */
  showMyArea: (() => void) | null;
}

const AREA_ZOOM = 12;
/** Keeps pins clear of the edges and the buttons. */
const FIT_MARGIN = 72;
const BUTTONS_HEIGHT = 56;

/** How a map of pins behaves, whichever map draws it. */
export function usePinMap(
  {
    pins,
    counts,
    selectedId,
    onSelect,
    origin,
    around,
    bottomInset = 0,
    noteHeight = 0,
    size,
  }: Sized<PinMapProps>,
  { camera, flyTo, margin }: View,
): PinMapState {
  const { t } = useTranslation();
  const markersIn = useMemo(() => indexMarkers(pins), [pins]);
  const [opened, setOpened] = useState<{ marker: MapMarker; among: readonly Pin[] }>();

  // On a small phone a card leaves so little room that its middle lies under the buttons.
  const topInset = bottomInset > 0 ? BUTTONS_HEIGHT : 0;
  const height = Math.max(size.height - topInset - bottomInset, FIT_MARGIN);
  const uncovered = { width: size.width, height };
  const rise = (bottomInset - topInset) / 2;
  const show = (target: Camera): void => flyTo(shifted(target, { x: 0, y: rise }));
  const amountOf = ({ count }: MapMarker): string => t(`map.${counts}`, { count });

  function bringIntoSight(wanted: readonly Pin[]): void {
    const sight = boundsSeen(shifted(camera, { x: 0, y: -rise }), uncovered, -PIN_ROOM / 2);
    if (wanted.length === 0 || wanted.some((pin) => isWithin(pin, sight))) return;
    const fitting = cameraFitting(wanted, uncovered, FIT_MARGIN);
    show({ ...fitting, zoom: Math.min(fitting.zoom, camera.zoom) });
  }

  // The overview follows the pins. A view that the user chose stays while it shows any of them.
  const overview = useRef(camera);
  const followPins = useEffectEvent(() => {
    if (pins.length === 0 || around) return;
    const isUntouched = isSameView(camera, overview.current);
    overview.current = overviewAbove(noteHeight, pins, size, origin);
    if (!isUntouched) bringIntoSight(pins);
    else if (!isSameView(camera, overview.current)) flyTo(overview.current);
  });
  useEffect(() => followPins(), [pins, noteHeight]);

  const followSelection = useEffectEvent(() =>
    bringIntoSight(pins.filter(({ id }) => id === selectedId)),
  );
  useEffect(() => followSelection(), [selectedId, bottomInset]);

  function select(pin: Pin | null): void {
    setOpened(undefined);
    onSelect?.(pin);
  }

  function press(marker: MapMarker): void {
    const pin = onlyPin(marker);
    select(pin ?? null);
    if (pin) return;
    if (marker.partsAt === null) return setOpened({ marker, among: pins });
    const fitting = cameraFitting(marker.pins, size, FIT_MARGIN);
    flyTo({ ...fitting, zoom: clamp(fitting.zoom, marker.partsAt, marker.partsAt + 2) });
  }

  function labelOf(marker: MapMarker): string {
    const pin = onlyPin(marker);
    if (!pin) return t('map.near', { amount: amountOf(marker), town: nearestTown(marker).name });
    return pin.count > 1 ? `${pin.label}, ${amountOf(marker)}` : pin.label;
  }

  return {
    markers: markersIn(boundsSeen(camera, size, margin), camera.zoom),
    labelOf,
    press,
    select,
    choice:
      opened?.among === pins
        ? { title: t('map.here', { amount: amountOf(opened.marker) }), pins: opened.marker.pins }
        : null,
    showMyArea:
      origin && !isFarFromRegion(origin) ? () => show({ ...origin, zoom: AREA_ZOOM }) : null,
  };
}
