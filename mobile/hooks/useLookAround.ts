import { router } from 'expo-router';
import { useAppStore } from '@/store/hooks';
import { lookedAround, selectUser } from '@/store/session';

/** Opens Discover, for a visitor too. */
export function useLookAround(): () => void {
  const { dispatch, getState } = useAppStore();
  return () => {
    if (!selectUser(getState())) dispatch(lookedAround());
    router.dismissTo('/');
  };
}
