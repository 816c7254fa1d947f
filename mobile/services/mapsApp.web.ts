import { mapsAddress } from './mapsAddress';
import type { MapsAppService } from './types';

// A page cannot ask which apps there are. An iPad calls itself a Macintosh, and both have Maps.
const isApple = /iPhone|iPad|Macintosh/.test(navigator.userAgent);
const hasMapsApp = isApple || navigator.userAgent.includes('Android');

// In this window: the page stays, where a new tab would be left behind empty.
export const mapsApp: MapsAppService = hasMapsApp
  ? { show: async (spot) => window.location.assign(mapsAddress(spot, isApple)) }
  : {};
