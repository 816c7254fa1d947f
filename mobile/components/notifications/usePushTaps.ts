import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { redirectFrom } from '@/components/shell/access';
import { TABS } from '@/components/shell/tabs';
import { useServices } from '@/context/ServicesContext';
import type { PushData } from '@/services/types';
import { useAppSelector } from '@/store/hooks';

/** Screens that do nothing by being opened. */
const SAFE_PATH = /^\/((events|groups)\/[\w-]+(\/chat|\?date=[\d-]+)?|chats(\?tab=news)?|offer)$/;

/** Any other push, such as one that only a newer app knows, just opens the app. */
function openPush({ path }: PushData): void {
  if (typeof path !== 'string') return;
  const isTab = TABS.some((tab) => tab.path === path);
  if (isTab && router.canDismiss()) router.dismissTo(path);
  else if (isTab || SAFE_PATH.test(path)) router.navigate(path);
}

/** Opens what a tapped push is about. A tap before the member is let in waits until they are. */
export function usePushTaps(): void {
  const { notifications } = useServices();
  const route = useSegments().join('/');
  const isInside = useAppSelector(
    ({ session }) =>
      session.user?.setupDone && !redirectFrom({ route, href: '/', errand: {} }, session, false),
  );
  useEffect(
    () => (isInside ? notifications.onTap(openPush) : undefined),
    [isInside, notifications],
  );
}
