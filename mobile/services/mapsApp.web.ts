import type { MapsAppService } from './types';

export const mapsApp: MapsAppService = {};
