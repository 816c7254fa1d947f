import type { Position } from '@debei/core/distance';
import { nearestTown, townNamed } from '@debei/core/region/towns';
import { useMemo } from 'react';
import { useMe } from '@/hooks/useMe';
import { useAppSelector } from '@/store/hooks';
import { selectLocating, type LocatingTrouble } from '@/store/locating';
import { selectPosition } from '@/store/position';

export interface Origin extends Position {
  source: 'device' | 'home';
  town: string;
}

interface Bearings {
  origin: Origin | null;
  isSearching: boolean;
  trouble: LocatingTrouble | null;
}

/** Where distances are measured from: the device, else the home town, else nowhere. */
export function useOrigin(): Bearings {
  const { locationMode, homeTown } = useMe();
  const position = useAppSelector(selectPosition);
  const status = useAppSelector((state) => selectLocating(state).status);

  const origin = useMemo((): Origin | null => {
    if (locationMode === 'device' && position) {
      return { ...position, source: 'device', town: nearestTown(position).name };
    }
    const home = locationMode !== 'off' && homeTown ? townNamed(homeTown) : null;
    return home && { lat: home.lat, lng: home.lng, source: 'home', town: home.name };
  }, [homeTown, locationMode, position]);

  if (locationMode !== 'device' || status === 'found') {
    return { origin, isSearching: false, trouble: null };
  }
  const isSearching = status === 'idle' || status === 'searching';
  return { origin, isSearching, trouble: isSearching ? null : status };
}
