import { isAttending } from '@debei/core/answers';
import { groupBy } from '@debei/core/collections';
import { LIMITS } from '@debei/core/limits';
import { dayOf, toInstant, addDays, MINUTE } from '@debei/core/time';
import { useEffect, useState } from 'react';
import { FETCH_ANEW } from '@/api/base';
import { fetchCalendar } from '@/api/calendar';
import { chatsIn, useChatsState } from '@/api/chats';
import { fetchTranscript } from '@/api/conversation';
import { fetchEvent } from '@/api/events';
import { useServices } from '@/context/ServicesContext';
import { useOnline } from '@/hooks/useOnline';
import type { AppDispatch } from '@/store/createStore';
import { useAppDispatch } from '@/store/hooks';

/** After the first screen, and after a burst of changes. */
const SETTLE_MS = 3000;
const MOST_PLANS = 15;
const MOST_CHATS = 10;

/** Fetches the coming plans that differ from how `kept` has them. */
async function keepPlans(dispatch: AppDispatch, kept: Map<string, string>): Promise<void> {
  const from = dayOf(toInstant(Date.now()));
  const { data } = await dispatch(
    fetchCalendar({ from, to: addDays(from, LIMITS.calendarDays - 1) }, FETCH_ANEW),
  );
  const dates = data?.items.filter(({ myAnswer }) => isAttending(myAnswer)) ?? [];
  for (const [id, [next]] of [...groupBy(dates, ({ eventId }) => eventId)].slice(0, MOST_PLANS)) {
    const state = JSON.stringify(next);
    if (!next || kept.get(id) === state) continue;
    // The calendar opens a series at its date, and its chat opens it at none.
    const days = next.recurrence === 'weekly' ? [undefined, next.occurrenceDate] : [undefined];
    const replies = await Promise.all(
      days.map((occurrenceDate) => dispatch(fetchEvent({ id, occurrenceDate }, FETCH_ANEW))),
    );
    if (replies.every(({ isSuccess }) => isSuccess)) kept.set(id, state);
  }
}

/** The plans that the user is going to can be read offline, opened before or not. */
export function useOfflinePlans(): void {
  const dispatch = useAppDispatch();
  const { socket } = useServices();
  const online = useOnline();

  useEffect(() => {
    if (!online) return undefined;
    const kept = new Map<string, string>();
    let timer: ReturnType<typeof setTimeout> | undefined;
    function keepSoon(): void {
      clearTimeout(timer);
      timer = setTimeout(() => void keepPlans(dispatch, kept), SETTLE_MS);
    }

    keepSoon();
    const stop = socket.on('stale', ({ topic, id = '', only }) => {
      if (topic !== 'event' || only) return;
      kept.delete(id);
      keepSoon();
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [dispatch, online, socket]);
}

/** So can the latest chats. A busy one is fetched once a minute, not for each message. */
export function useOfflineChats(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const { data } = useChatsState(undefined);
  const [kept] = useState(() => new Map<string, { seq: number; at: number }>());

  useEffect(() => {
    const timers = chatsIn(online ? data : undefined)
      .slice(0, MOST_CHATS)
      .flatMap(({ eventId, lastMessage }) => {
        const { seq, at = 0 } = kept.get(eventId) ?? {};
        if (!lastMessage || lastMessage.seq === seq) return [];
        return setTimeout(
          () => {
            kept.set(eventId, { seq: lastMessage.seq, at: Date.now() });
            void dispatch(fetchTranscript(eventId, FETCH_ANEW));
          },
          Math.max(SETTLE_MS, at + MINUTE - Date.now()),
        );
      });
    return () => timers.forEach(clearTimeout);
  }, [data, dispatch, kept, online]);
}
