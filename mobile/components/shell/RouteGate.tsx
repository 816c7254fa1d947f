import { Fragment, type ReactNode } from 'react';
import { CuratorsOnly } from '@/components/curator/CuratorsOnly';
import { useOptionalMe } from '@/hooks/useMe';
import { lacksRole, maySee } from './access';

interface Props {
  route: string;
  children: ReactNode;
}

/** Mounts a screen only for those who may see it, and afresh for each account. */
export function RouteGate({ route, children }: Props) {
  const user = useOptionalMe();
  if (!maySee(route, user)) return null;
  return lacksRole(route, user) ? <CuratorsOnly /> : <Fragment key={user?.id}>{children}</Fragment>;
}
