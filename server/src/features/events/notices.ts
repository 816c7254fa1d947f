/** Puts notices about events into words, unless they are no longer true. */
import { answersOn } from '@debei/core/answers';
import { comingOccurrences, defaultOccurrence, occurrenceOn } from '@debei/core/recurrence';
import { dotted } from '@debei/core/text';
import { dayOf, type Day, type Instant } from '@debei/core/time';
import type { Locale } from '@debei/core/vocabulary';
import { whereInWords } from '@debei/core/where';
import { dateWording } from '@debei/core/wording';
import type { Context } from '../../platform/context';
import type { Description, NoticeKind } from '../notices/notice';
import { whoSees } from './access';
import { cancellationNotice, type Cancellation } from './cancellation-notice';
import { TEXTS } from './notice-texts';
import type { EventRow } from './tables';

export type EventNotice = { eventId: string } & (
  | { kind: 'invitation'; actorId: string; occurrenceDate: Day | null }
  | { kind: 'moved'; time: boolean; place: boolean }
  | { kind: 'shortened' }
  | { kind: 'skipped' | 'restored' | 'reminder'; occurrenceDate: Day }
);

interface Facts {
  event: EventRow;
  where: string | null;
  actorName: string;
  now: Instant;
}

const line = (label: string, ...details: (string | null)[]): string =>
  `${label}: ${dotted(...details)}`;

function bodyOf(notice: EventNotice, facts: Facts, locale: Locale): string | null {
  const { event, where, actorName, now } = facts;
  const texts = TEXTS[locale];
  const { longDate, timeRange, when } = dateWording(locale, dayOf(now));
  const next = { ...event, ...defaultOccurrence(event, now) };
  if (notice.kind === 'shortened')
    return texts.shortened(longDate((comingOccurrences(event, now).at(-1) ?? next).occurrenceDate));
  if (notice.kind === 'moved') {
    const place = where ?? texts.noPlace;
    if (!notice.time) return line(texts.newPlace, place);
    return notice.place
      ? line(texts.newTimeAndPlace, timeRange(next), place)
      : line(texts.newTime, timeRange(next));
  }
  const date = notice.occurrenceDate ? occurrenceOn(event, notice.occurrenceDate, now) : next;
  switch (notice.kind) {
    case 'invitation':
      return date && line(texts.invites(actorName), when({ ...event, ...date }), where);
    case 'skipped':
      return date ? null : texts.skipped(longDate(notice.occurrenceDate));
    case 'restored':
      return date && line(texts.restored, timeRange({ ...event, ...date }));
    case 'reminder':
      return date && date.startAt > now
        ? line(texts.reminder, when({ ...event, ...date }), where)
        : null;
  }
}

async function describeEvent(
  { stores, catalogue, clock }: Context,
  notice: EventNotice,
  addressed: string[],
): Promise<Description | null> {
  const [actor] = 'actorId' in notice ? await stores.users.people([notice.actorId]) : [];
  if ('actorId' in notice && !actor) return null;
  const actorName = actor?.displayName ?? '';
  const [event] = await stores.events.byIds([notice.eventId]);
  if (event?.status !== 'active') return null;
  // Requests keep the catalogue current, but this process may have had none since the change.
  await catalogue.refresh();
  const place = event.placeId ? catalogue.places.get(event.placeId) : undefined;
  const where = whereInWords({ ...event, placeName: place?.name ?? null });
  const day = 'occurrenceDate' in notice && notice.kind !== 'skipped' && notice.occurrenceDate;
  const path = `/events/${event.id}${day && event.recurrence === 'weekly' ? `?date=${day}` : ''}`;

  let userIds = await whoSees(stores, event, addressed);
  if (notice.kind === 'reminder') {
    const answers = answersOn(await stores.answers.ofEvents([event.id]), notice.occurrenceDate);
    userIds = userIds.filter((id) => answers.get(id) === 'going');
  }
  return {
    userIds,
    pushIn(locale) {
      const body = bodyOf(notice, { event, where, actorName, now: clock.now() }, locale);
      return body ? { title: event.title, body, path } : null;
    },
  };
}

const change: NoticeKind = { switch: 'changes', describe: describeEvent };

export const EVENT_NOTICES: Record<(EventNotice | Cancellation)['kind'], NoticeKind> = {
  invitation: { switch: 'invitations', describe: describeEvent },
  reminder: { switch: 'reminders', describe: describeEvent },
  moved: change,
  shortened: change,
  skipped: change,
  restored: change,
  cancelled: cancellationNotice,
};
