/** A phone has all of the app's code on board. */
import type { ScriptLoader } from '@/hooks/useScript';

export const routeScripts = new Map<string, ScriptLoader>();

export const offlineScripts: ScriptLoader[] = [];
