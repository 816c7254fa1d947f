import type { User } from '@debei/core/schemas/user';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';

/** For the screens that are open to visitors too. */
export const useOptionalMe = (): User | null => useAppSelector(selectUser);

/** The signed-in user. Screens behind sign-in are never rendered without one. */
export function useMe(): User {
  const user = useOptionalMe();
  if (!user) throw new Error('useMe needs a session; open screens call useOptionalMe');
  return user;
}
