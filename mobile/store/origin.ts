import type { Position } from '@debei/core/distance';
import { nearestTown, townNamed } from '@debei/core/region/towns';
import { createSelector } from '@reduxjs/toolkit';
import { selectPosition } from './position';
import { selectWhereabouts } from './session';

export interface Origin extends Position {
  source: 'device' | 'home';
  town: string;
}

type State = Parameters<typeof selectWhereabouts>[0];

/** Where distances are measured from: the device, else the home town, else nowhere. */
export const selectOrigin = createSelector(
  (state: State) => selectWhereabouts(state).locationMode,
  (state: State) => selectWhereabouts(state).homeTown,
  selectPosition,
  (mode, homeTown, position): Origin | null => {
    if (mode === 'device' && position) {
      return { ...position, source: 'device', town: nearestTown(position).name };
    }
    const home = mode !== 'off' && homeTown ? townNamed(homeTown) : null;
    return home && { lat: home.lat, lng: home.lng, source: 'home', town: home.name };
  },
);
