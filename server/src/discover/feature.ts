import type { Feature } from '../feature';

export const discover: Feature = {};
