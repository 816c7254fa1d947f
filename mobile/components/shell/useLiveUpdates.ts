import type { Stale } from '@debei/core/live';
import { useEffect } from 'react';
import { api, type Tag } from '@/api/base';
import { useServices } from '@/context/ServicesContext';
import { useOnline } from '@/hooks/useOnline';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/session';

const COALESCE_MS = 200;

const STALE_TAGS: Record<Stale['topic'], (id?: string) => Tag[]> = {
  event: (id) => [
    { type: 'Event', id },
    { type: 'Weather', id },
    'EventList',
    'Calendar',
    'Chats',
    'News',
    'Curation',
  ],
  catalogue: () => ['Event', 'EventList', 'Place', 'Calendar', 'Curation'],
  friends: () => ['News', 'Friends', 'Availability', 'Blocks', 'Calendar'],
  groups: () => ['News', 'Groups', 'Calendar'],
  chats: () => ['Chats'],
  news: () => ['News'],
  me: () => ['Me'],
};

/** What other people can change in the moment between the first requests and the first connection. */
const CHANGED_BY_OTHERS: Tag[] = [
  'Event',
  'Calendar',
  'Friends',
  'Availability',
  'Groups',
  'Chats',
  'News',
];
/** Socket.IO replays nothing, so after a gap anything may have changed. */
const AFTER_A_GAP: Tag[] = [
  ...CHANGED_BY_OTHERS,
  'Me',
  'EventList',
  'Place',
  'Blocks',
  'Weather',
  'Curation',
];

/** A newer server may know topics that this version of the app does not. */
const tagsFor = ({ topic, id, only }: Stale): Tag[] =>
  only === 'answers'
    ? [
        { type: 'Event', id },
        { type: 'Turnout', id },
      ]
    : (STALE_TAGS[topic]?.(id) ?? AFTER_A_GAP);

/** Holds the socket open, and fetches again what the server says has changed. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const { socket } = useServices();
  const token = useAppSelector(selectToken);
  const online = useOnline();

  useEffect(() => {
    if (!token || !online) return undefined;
    const waiting: Tag[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;
    let missed = CHANGED_BY_OTHERS;

    function invalidate(tags: Tag[]): void {
      if (waiting.length === 0) {
        timer = setTimeout(() => dispatch(api.util.invalidateTags(waiting.splice(0))), COALESCE_MS);
      }
      waiting.push(...tags);
    }

    const stops = [
      socket.on('stale', (stale) => invalidate(tagsFor(stale))),
      socket.on('connect', () => invalidate(missed)),
      socket.on('disconnect', () => {
        missed = AFTER_A_GAP;
        // This request reveals whether the session has ended or the server has gone.
        invalidate(['Me']);
      }),
      socket.open(token),
    ];
    return () => {
      for (const stop of stops) stop();
      clearTimeout(timer);
    };
  }, [dispatch, online, socket, token]);
}
