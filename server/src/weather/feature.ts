import type { Feature } from '../feature';

export const weather: Feature = {};
