import type { ReactNode } from 'react';
import { CuratorsOnly } from '@/components/curator/CuratorsOnly';
import { useOptionalMe } from '@/hooks/useMe';
import { useAppSelector } from '@/store/hooks';
import { lacksRole, maySee } from './access';
import { RouteScript } from './RouteScript';

interface Props {
  route: string;
  children: ReactNode;
}

/** Mounts a screen only for those who may see it, and afresh for each account. */
export function RouteGate({ route, children }: Props) {
  const user = useOptionalMe();
  const isAllowed = useAppSelector(({ session }) => maySee(route, session));
  if (!isAllowed) return null;
  if (lacksRole(route, user)) return <CuratorsOnly />;
  return (
    <RouteScript key={user?.id} route={route}>
      {children}
    </RouteScript>
  );
}
