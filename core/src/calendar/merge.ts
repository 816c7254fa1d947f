/** Which dates a member's calendar lists by name, and under which source. */
import { isAttending, rowsOn, type Answered } from '../answers';
import { groupBy } from '../collections';
import { compareText } from '../discovery/listing';
import {
  horizonOf,
  occurrenceOn,
  occurrencesIn,
  type Occurrence,
  type Schedule,
} from '../recurrence';
import { daySpan, lastDayOf, type Day, type Instant } from '../time';
import type { Answer, Visibility } from '../vocabulary';
import type { DayRange, Source } from './days';

interface Mergeable extends Schedule {
  id: string;
  hostId: string | null;
  visibility: Visibility;
  status: 'active' | 'cancelled';
}

/** One member's own answers and invitations. */
interface Involvement {
  userId: string;
  answers: readonly (Answered & { eventId: string; inherited?: boolean })[];
  invitations: readonly { eventId: string; occurrenceDate: Day | null }[];
}

export interface Entry<Event> {
  event: Event;
  occurrence: Occurrence;
  source: Source;
  myAnswer: Answer | null;
}

/**
 * Each date once, by start: as own before friends'. A public date is listed only if the member
 * answered it or is invited to it; the others are counted and paged by day.
 */
export function mergeDates<Event extends Mergeable>(
  visible: readonly Event[],
  { userId, answers, invitations }: Involvement,
  range: DayRange,
  now: Instant,
): Entry<Event>[] {
  const answersTo = groupBy(answers, ({ eventId }) => eventId);
  const invitationsTo = groupBy(invitations, ({ eventId }) => eventId);
  const span = daySpan(range.from, range.to);

  const entries: Entry<Event>[] = [];

  function list(event: Event): void {
    const answers = answersTo.get(event.id) ?? [];
    const isHost = event.hostId === userId;
    const attendsSome = answers.some(({ answer, inherited }) => isAttending(answer) && !inherited);
    const isInvitedOn = (day: Day): boolean =>
      (invitationsTo.get(event.id) ?? []).some((each) => (each.occurrenceDate ?? day) === day);

    function sourceOn(day: Day, answer: Answer | null): Source | null {
      const isOwnPlan = isHost && event.visibility !== 'public';
      if (event.status === 'cancelled' && !answer && !isOwnPlan) return null;
      // A skipped date stays, for those who had reason to expect it.
      if (event.skippedDates.includes(day) && !isHost && !answer && !isInvitedOn(day)) return null;
      // A week off from a series that one attends stays among one's own plans.
      if (isHost || isAttending(answer) || (answer && attendsSome)) return 'own';
      if (event.visibility !== 'public' || isInvitedOn(day)) return 'friends';
      // A declined public date must not vanish with the public ones when those are switched off.
      return answer ? 'own' : null;
    }

    const withSkipped = event.skippedDates.length > 0 ? { ...event, skippedDates: [] } : event;
    for (const occurrence of occurrencesIn(withSkipped, span, now)) {
      const day = occurrence.occurrenceDate;
      // An assumed end may reach into the range, but puts nothing on a day.
      if (day < range.from && lastDayOf(occurrence) < range.from) continue;
      const myAnswer = rowsOn(answers, day).get(userId)?.answer ?? null;
      const source = sourceOn(day, myAnswer);
      if (source) entries.push({ event, occurrence, source, myAnswer });
    }
  }

  visible.forEach(list);
  return entries.sort(
    (a, b) =>
      compareText(a.occurrence.startAt, b.occurrence.startAt) ||
      compareText(a.event.id, b.event.id),
  );
}

/** The dates in a range that series will have, once they are no more than twelve weeks ahead. */
export function laterDates<Event extends Mergeable>(
  visible: readonly Event[],
  involvement: Involvement,
  range: DayRange,
  now: Instant,
): Entry<Event>[] {
  const { to } = daySpan(range.to);
  if (to <= horizonOf(now)) return [];
  const series = visible.filter(
    ({ recurrence, status }) => recurrence === 'weekly' && status === 'active',
  );
  return mergeDates(series, involvement, range, to).filter(
    ({ event, occurrence: { occurrenceDate: day } }) =>
      occurrenceOn(event, day, to) && !occurrenceOn(event, day, now),
  );
}
