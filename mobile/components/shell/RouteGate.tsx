import { Fragment, type ReactNode } from 'react';
import { useOptionalMe } from '@/hooks/useMe';
import { maySee } from './access';

interface Props {
  route: string;
  children: ReactNode;
}

/** Mounts a screen only for those who may see it, and afresh for each account. */
export function RouteGate({ route, children }: Props) {
  const user = useOptionalMe();
  return maySee(route, user) && <Fragment key={user?.id}>{children}</Fragment>;
}
