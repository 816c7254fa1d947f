import type { ReactNode } from 'react';
import { routeScripts } from './offlineScripts';
import { ScriptGate } from './ScriptGate';

interface Props {
  route: string;
  children: ReactNode;
}

/** Fetches a route's script before the router does, which would never try a second time. */
export function RouteScript({ route, children }: Props) {
  const load = routeScripts.get(route);
  return load ? <ScriptGate load={load}>{() => children}</ScriptGate> : children;
}
