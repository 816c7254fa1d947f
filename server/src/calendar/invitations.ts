import { answersOn } from '@debei/core/answers';
import { preferOriginals } from '@debei/core/calendar/merge';
import { groupBy } from '@debei/core/collections';
import { compareText } from '@debei/core/discovery/listing';
import { END_OF_TIME, nextOccurrence, occurrenceOn, type Occurrence } from '@debei/core/recurrence';
import type { OpenInvitation } from '@debei/core/schemas/calendar';
import { effectiveEnd, type Instant } from '@debei/core/time';
import { loadPeople } from '../accounts/people';
import type { Viewer } from '../accounts/viewer';
import type { RsvpRow } from '../answers/tables';
import { visibleOriginals } from '../catalogue/originals';
import type { Context } from '../context';
import { visibleAmong } from '../events/access';
import { presentCards, type DatedEvent } from '../events/cards';
import type { EventRow } from '../events/tables';
import type { GuestRow } from '../invites/tables';

/** The date that an invitation still waits for an answer to. */
function awaitedDate(
  event: EventRow,
  { occurrenceDate: day, createdAt }: GuestRow,
  rsvps: readonly RsvpRow[],
  now: Instant,
): Occurrence | null {
  const date = day ? occurrenceOn(event, day, now) : nextOccurrence(event, now);
  if (!date || effectiveEnd(date) <= now || event.status === 'cancelled') return null;
  // Whoever picks single dates of a series has replied, and is not asked again every week.
  const hasReplied = !day && rsvps.some(({ updatedAt }) => updatedAt >= createdAt);
  return hasReplied || answersOn(rsvps, date.occurrenceDate).size > 0 ? null : date;
}

/** The soonest first. */
export async function listOpenInvitations(ctx: Context, viewer: Viewer): Promise<OpenInvitation[]> {
  const { stores } = ctx;
  const now = ctx.clock.now();
  const guests = (await stores.guests.ofUser(viewer.id)).filter(
    ({ status }) => status === 'invited',
  );
  if (guests.length === 0) return [];
  const keys = { ids: guests.map(({ eventId }) => eventId), hostIds: [], groupIds: [] };
  const coming = await stores.calendar.eventsAround(keys, { from: now, to: END_OF_TIME });
  const [visible, originals] = await Promise.all([
    visibleAmong(stores, viewer, coming),
    visibleOriginals(ctx, viewer, coming),
  ]);
  const shown = preferOriginals([...visible, ...originals.values()]);
  const answers = groupBy(
    await stores.rsvps.ofUser(viewer.id, [...shown.keys()]),
    ({ eventId }) => eventId,
  );

  const open = new Map<string, DatedEvent & { guest: GuestRow }>();
  for (const guest of guests) {
    const event = shown.get(guest.eventId);
    const occurrence = event && awaitedDate(event, guest, answers.get(event.id) ?? [], now);
    if (event && occurrence) open.set(event.id, { event, occurrence, guest });
  }
  const [cards, inviters] = await Promise.all([
    presentCards(ctx, viewer, [...open.values()]),
    loadPeople(
      ctx,
      [...open.values()].map(({ guest }) => guest.inviterId),
    ),
  ]);
  return cards
    .map((card) => {
      const guest = open.get(card.id)?.guest;
      return {
        ...card,
        invitedBy: inviters.get(guest?.inviterId ?? '') ?? null,
        invitedDate: guest?.occurrenceDate ?? null,
      };
    })
    .sort((a, b) => compareText(a.startAt, b.startAt) || compareText(a.id, b.id));
}
