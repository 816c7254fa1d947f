/** What a date takes along when it leaves its series for another event. */
import { isAttending, rowsOn } from '@debei/core/answers';
import { byId, chunksOf, groupBy } from '@debei/core/collections';
import { isSameTime } from '@debei/core/series';
import { isSamePlace, whereaboutsOf } from '@debei/core/whereabouts';
import { randomUUID } from 'node:crypto';
import type { Write } from '../../../platform/write';
import { eachOnce } from '../../events/access';
import { announceChanges } from '../../events/announce';
import { saveAnswers } from '../../events/answers/record';
import type { AnswerRow, GuestRow } from '../../events/tables';
import { earlierChatJob } from './earlier-chat';
import type { Step } from './reconcile';

const LINES_A_JOB = 25;

interface Heir {
  step: Step;
  eventId: string;
}

/** Of the series, as they were before the import. */
interface People {
  answers: AnswerRow[];
  guests: GuestRow[];
}

async function handovers({ stores }: Write, heirs: Heir[], { answers }: People) {
  const events = byId(await stores.events.lock(heirs.map(({ eventId }) => eventId)));
  const answersTo = groupBy(answers, ({ eventId }) => eventId);
  return heirs.flatMap(({ step, eventId }) =>
    [...(step.inherited ?? [])].flatMap(([day, from]) => {
      const event = events.get(eventId);
      if (!event) return [];
      const address = { eventId, occurrenceDate: event.recurrence === 'weekly' ? day : null };
      const given = [...rowsOn(answersTo.get(from.listing.eventId) ?? [], from.day).values()];
      return { from, event, address, given, carried: given.map((row) => ({ ...row, ...address })) };
    }),
  );
}
type Handover = Awaited<ReturnType<typeof handovers>>[number];

/** People hear only of a new time or place. */
const announceMoves = (tx: Write, dates: Handover[]): Promise<void> =>
  announceChanges(
    tx,
    dates.flatMap(({ from: { where, startAt, endAt }, event: after, carried }) => {
      const before = { ...after, ...whereaboutsOf(where), startAt, endAt };
      const staysPut = isSameTime(before, after) && isSamePlace(before, after);
      return staysPut || after.recurrence === 'weekly'
        ? []
        : { before, after, shift: 0, answers: carried };
    }),
  );

/** Its people stay in the series' chat, which holds what was said about all its dates. */
async function pointToEarlierChats(tx: Write, dates: Handover[]): Promise<void> {
  const readers = dates.flatMap(({ given }) => given.filter(({ answer }) => isAttending(answer)));
  const chats = await tx.stores.chatMembers.overviews(eachOnce(readers));
  const spokenIn = byId(chats.filter(({ last }) => last));
  const seriesIds = new Map(dates.map(({ event, from }) => [event.id, from.listing.eventId]));
  const lines = [...seriesIds].flatMap(([eventId, seriesId]) => {
    const series = spokenIn.get(seriesId)?.title;
    return series ? { id: randomUUID(), eventId, series } : [];
  });
  for (const some of chunksOf(lines, LINES_A_JOB)) tx.queue(earlierChatJob, some);
}

export async function inherit(tx: Write, heirs: Heir[], people: People): Promise<void> {
  if (people.answers.length + people.guests.length === 0) return;
  const dates = await handovers(tx, heirs, people);
  const invitedTo = groupBy(people.guests, (guest) => guest.eventId + guest.occurrenceDate);
  await tx.stores.guests.add(
    dates.flatMap(({ from, address }) =>
      (invitedTo.get(from.listing.eventId + from.day) ?? []).map((guest) => ({
        ...guest,
        ...address,
      })),
    ),
  );
  await saveAnswers(
    tx,
    dates.flatMap(({ carried }) => carried),
  );
  await pointToEarlierChats(tx, dates);
  await announceMoves(tx, dates);
}
