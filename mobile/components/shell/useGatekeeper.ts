import { router, useGlobalSearchParams, useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { destinationSet, navigationSettled } from '@/store/session';
import { isInside, redirectFrom } from './access';
import { TABS } from './tabs';

function clearHistory(route: string): void {
  // `canDismiss` overlooks the tabs that lie beneath the link that started the app.
  if (route.startsWith('(tabs)') ? router.canDismiss() : router.canGoBack()) router.dismissAll();
}

/** With the tabs beneath a destination, Back leads somewhere. */
function open(href: string, overTabs: boolean): void {
  if (overTabs && !TABS.some(({ path }) => path === href.split('?')[0])) {
    router.replace('/');
    router.push(href);
  } else {
    router.replace(href);
  }
}

/** Leads through sign-in and Setup, and then on to where the visitor was heading. */
export function useGatekeeper(): void {
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => state.session);
  const route = useSegments().join('/');
  const href = useUnstableGlobalHref();
  const { invite } = useGlobalSearchParams<{ invite?: string }>();
  const redirect = redirectFrom(route, session, invite);
  const isAdmitted = session.user?.setupDone ?? false;
  const { changing } = session;

  useEffect(() => {
    if (!redirect) return;
    clearHistory(route);
    open(redirect, isAdmitted);
  }, [isAdmitted, redirect, route]);

  useEffect(() => {
    if (!redirect) dispatch(navigationSettled());
    if (!isInside(route)) return;
    if (!redirect) dispatch(destinationSet(null));
    // The screen that one account left behind is no destination for the next.
    else if (!changing && href !== '/') dispatch(destinationSet(href));
  }, [changing, dispatch, href, redirect, route]);
}
