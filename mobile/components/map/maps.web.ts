import { DrawnMiniMap } from './drawn/DrawnMiniMap';
import { DrawnPinMap } from './drawn/DrawnPinMap';
import type { Maps } from './types';

export const availableMaps = (): Maps => ({ PinMap: DrawnPinMap, MiniMap: DrawnMiniMap });
