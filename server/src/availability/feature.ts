import type { Feature } from '../feature';

export const availability: Feature = {};
