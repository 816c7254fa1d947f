import { answersOn } from '@debei/core/answers';
import { byId, groupBy } from '@debei/core/collections';
import { compareText } from '@debei/core/discovery/listing';
import { LIMITS } from '@debei/core/limits';
import { nextOccurrence, occurrenceOn, type Occurrence } from '@debei/core/recurrence';
import type { OpenInvitation } from '@debei/core/schemas/calendar';
import type { OffsetQuery, Page } from '@debei/core/schemas/fields';
import { effectiveEnd, type Instant } from '@debei/core/time';
import type { Context, Viewer } from '../../platform/context';
import { slicePage } from '../../platform/http/paging';
import { isShownTo } from '../accounts/hidden';
import { presentPerson } from '../accounts/people';
import { findVisible } from '../events/access';
import { presentCards, type DatedEvent } from '../events/cards';
import type { AnswerRow, EventFacts } from '../events/tables';
import type { PendingInvitation } from './stores';

/** The date that an invitation still waits for an answer to. */
function awaitedDate(
  event: EventFacts,
  { occurrenceDate: day, createdAt }: PendingInvitation,
  answers: readonly AnswerRow[],
  now: Instant,
): Occurrence | null {
  const date = day ? occurrenceOn(event, day, now) : nextOccurrence(event, now);
  if (!date || effectiveEnd(date) <= now || event.status === 'cancelled') return null;
  // Whoever picks single dates of a series has replied, and is not asked again every week.
  const hasReplied = !day && answers.some(({ updatedAt }) => updatedAt >= createdAt);
  return hasReplied || answersOn(answers, date.occurrenceDate).size > 0 ? null : date;
}

/** The soonest first. */
export async function listOpenInvitations(
  ctx: Context,
  viewer: Viewer,
  query: OffsetQuery,
): Promise<Page<OpenInvitation>> {
  const { stores } = ctx;
  const now = ctx.clock.now();
  const guests = (await stores.calendar.invitations(viewer.id, now)).filter(
    ({ inviter }) => !inviter || isShownTo(viewer, inviter),
  );
  if (guests.length === 0) return { items: [], nextCursor: null };

  const visible = await findVisible(
    ctx,
    viewer,
    guests.map(({ eventId }) => eventId),
  );
  const shown = byId(visible);
  const answers = groupBy(
    await stores.answers.ofEvents([...shown.keys()], [viewer.id]),
    ({ eventId }) => eventId,
  );

  const open = new Map<string, DatedEvent & { guest: PendingInvitation }>();
  for (const guest of guests) {
    const event = shown.get(guest.eventId);
    const occurrence = event && awaitedDate(event, guest, answers.get(event.id) ?? [], now);
    if (event && occurrence) open.set(event.id, { event, occurrence, guest });
  }
  const dates = [...open.values()].sort(
    (a, b) =>
      compareText(a.occurrence.startAt, b.occurrence.startAt) ||
      compareText(a.event.id, b.event.id),
  );
  const page = slicePage(dates, query, LIMITS.page);
  const items = (await presentCards(ctx, viewer, page.items)).map((card) => {
    const guest = open.get(card.id)?.guest;
    return Object.assign(card, {
      invitedBy: guest?.inviter ? presentPerson(ctx, guest.inviter) : null,
      optionCount: open.get(card.id)?.event.dateOptions.length ?? 0,
      invitedDate: guest?.occurrenceDate ?? null,
    });
  });
  return { ...page, items };
}
