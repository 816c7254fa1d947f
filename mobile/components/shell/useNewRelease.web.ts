import { HOUR, SECOND } from '@debei/core/time';
import { useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { api } from '@/api/base';
import { useServices } from '@/context/ServicesContext';
import { useOnline } from '@/hooks/useOnline';
import { keepNewestRelease } from '@/services/serviceWorker.web';
import { useAppDispatch } from '@/store/hooks';

const AFTER_FIRST_SCREEN_MS = 3 * SECOND;
const TRIED_KEY = 'debei.triedRelease';
/** Screens with no form. A chat's draft and its outbox are stored, so a reload keeps them. */
const RESTING_ROUTE = /^(\(tabs\)|chats|recommended|places|events\/\[id\](\/chat)?$)/;

/** A script's name holds a hash of its content, and of all that it loads later. */
const releaseOf = (page: Document): string =>
  [...page.querySelectorAll('script[defer][src^="/_expo/"]')]
    .map((tag) => tag.getAttribute('src'))
    .join();

async function releaseOnServer(): Promise<string> {
  const reply = await fetch('/', { headers: { accept: 'text/html' } });
  const release = releaseOf(new DOMParser().parseFromString(await reply.text(), 'text/html'));
  if (!reply.ok || !release) throw new Error('The server sent no release');
  return release;
}

const isInUse = (): boolean =>
  document.querySelector('[role=dialog]') !== null ||
  [...document.querySelectorAll('input')].some(({ value }) => value !== '');

/** Reloads into a new release when that loses nothing: out of sight, or on the way to a tab. */
export function useNewRelease(): void {
  const dispatch = useAppDispatch();
  const { socket } = useServices();
  const online = useOnline();
  const route = useSegments().join('/');
  const newRelease = useRef<string | null>(null);

  const takeUp = useEffectEvent(() => {
    if (!newRelease.current || !online || !RESTING_ROUTE.test(route) || isInUse()) return;
    if (dispatch(api.util.getRunningMutationsThunk()).length > 0) return;
    // On a poor connection a reload starts the kept release again, so one try is all.
    if (sessionStorage.getItem(TRIED_KEY) === newRelease.current) return;
    sessionStorage.setItem(TRIED_KEY, newRelease.current);
    location.reload();
  });

  useEffect(() => {
    if (route.startsWith('(tabs)')) takeUp();
  }, [route]);

  useEffect(() => {
    if (!online) return undefined;
    async function look(): Promise<void> {
      const release = await releaseOnServer();
      newRelease.current = release === releaseOf(document) ? null : release;
      if (!newRelease.current) await keepNewestRelease();
      else if (document.hidden) takeUp();
    }
    let soon: ReturnType<typeof setTimeout>;
    function lookSoon(): void {
      clearTimeout(soon);
      soon = setTimeout(() => void look().catch(() => {}), AFTER_FIRST_SCREEN_MS);
    }

    lookSoon();
    const hourly = setInterval(lookSoon, HOUR);
    // A release restarts the server, which makes the socket connect again.
    const stopListening = socket.on('connect', lookSoon);
    document.addEventListener('visibilitychange', lookSoon);
    return () => {
      clearTimeout(soon);
      clearInterval(hourly);
      stopListening();
      document.removeEventListener('visibilitychange', lookSoon);
    };
  }, [online, socket]);
}
