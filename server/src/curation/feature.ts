import type { Feature } from '../feature';

export const curation: Feature = {};
