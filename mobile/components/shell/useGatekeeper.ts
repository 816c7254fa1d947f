import { errandIn } from '@debei/core/links/addresses';
import { router, useGlobalSearchParams, useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect } from 'react';
import { useTakeOver } from '@/components/invite/useTakeOver';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { destinationSet, lookedAround, navigationSettled } from '@/store/session';
import { goalOf, isCatalogue, isInside, redirectFrom } from './access';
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
  const awaitsCode = useAppSelector((state) => state.signIn.mailedAt !== null);
  const spot = { route, href: useUnstableGlobalHref(), errand: errandIn(useGlobalSearchParams()) };
  const redirect = redirectFrom(spot, session, awaitsCode);
  const goal = goalOf(spot, session);
  const isVisitor = session.user === null;
  const isAdmitted = session.user?.setupDone ?? false;
  // Sign-in only takes the place of the screen that needs it, so Back returns to the catalogue.
  const keepsHistory = session.isLooking && !route.startsWith('(tabs)');
  useTakeOver(redirect !== null);

  useEffect(() => {
    if (!redirect) return;
    if (!keepsHistory) clearHistory(route);
    open(redirect, isAdmitted);
  }, [isAdmitted, keepsHistory, redirect, route]);

  useEffect(() => {
    if (!redirect) dispatch(navigationSettled());
    if (isVisitor) {
      if (!redirect && isCatalogue(route)) dispatch(lookedAround());
    } else if (route === 'setup') dispatch(destinationSet(goal));
    else if (isInside(route) && !redirect) dispatch(destinationSet(null));
  }, [dispatch, goal, isVisitor, redirect, route, session.changing]);
}
