import { useEffect } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useOptionalMe } from '@/hooks/useMe';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  pushPermissionLearnt,
  selectPushPermission,
  type PushPermission,
} from '@/store/pushPermission';

/** Looks again after Setup has asked, and on each return from the system's settings. */
export function usePushPermission(): { permission: PushPermission; request: () => void } {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const { permission } = useAppSelector(selectPushPermission);
  const isInFront = useAppSelector((state) => state.api.config.focused);
  const setupDone = useOptionalMe()?.setupDone;

  useEffect(() => {
    void notifications.permission().then((answer) => dispatch(pushPermissionLearnt(answer)));
  }, [dispatch, isInFront, notifications, setupDone]);

  return {
    permission,
    request: () =>
      void notifications.request().then((answer) => dispatch(pushPermissionLearnt(answer))),
  };
}
