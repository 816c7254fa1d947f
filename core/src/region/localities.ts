import type { Position } from '../distance';
import localities from './data/localities.json' with { type: 'json' };

/** The villages and quarters within the towns. Some names occur in two towns. */
export const LOCALITIES: readonly (Position & { name: string; town: string })[] = localities;
