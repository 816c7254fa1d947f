import type { Position } from '@debei/core/distance';

export const RECENT_FIX_MS = 15 * 60_000;

interface Fix {
  coords: { latitude: number; longitude: number };
}

export const toPosition = (fix: Fix | null): Position | null =>
  fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
