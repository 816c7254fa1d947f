import { townAt } from '@debei/core/region/boundaries';
import { nearestTown } from '@debei/core/region/towns';
import { cameraFitting } from '../camera';
import { PinnedMiddle } from '../PinnedMiddle';
import type { MiniMapProps, Sized } from '../types';
import { Land } from './Land';
import { Names } from './Names';

const NEIGHBOURHOOD_ZOOM = 10;
const NAME_ROOM = 20;

/** There are no streets to draw, so this shows the position's town among its neighbours. */
export function DrawnMiniMap({ position, size, ...look }: Sized<MiniMapProps>) {
  const town = townAt(position);
  // With the pin in the middle, zoom out until a town's name is in sight.
  const quarter = { width: size.width / 2, height: size.height / 2 };
  const { zoom } = cameraFitting([position, town ?? nearestTown(position)], quarter, NAME_ROOM / 2);
  const camera = { ...position, zoom: Math.min(zoom, NEIGHBOURHOOD_ZOOM) };
  return (
    <>
      <Land camera={camera} size={size} highlightedTown={town?.name} />
      <Names camera={camera} size={size} highlightedTown={town?.name} taken={[position]} />
      <PinnedMiddle {...look} />
    </>
  );
}
