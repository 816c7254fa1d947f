import { rowsOn } from '@debei/core/answers';
import { ensure, groupBy } from '@debei/core/collections';
import { fallsOn, occurrencesIn, type Occurrence } from '@debei/core/recurrence';
import { dayOf, daySpan, type Instant } from '@debei/core/time';
import { Refusal } from '../../../platform/refusal';
import { markStale, type Write } from '../../../platform/write';
import { announceChanges } from '../../events/announce';
import { saveAnswers } from '../../events/answers/record';
import { saveChanges } from '../../events/changes';
import { audienceOf, tellAudience } from '../../events/live-updates';
import type { AnswerRow, EventRow } from '../../events/tables';
import { mergeEvent } from '../listings/merge-event';

interface Absorbed {
  gone: EventRow;
  /** Set if it becomes one date of a series. */
  date: Occurrence | undefined;
}

function absorbed(kept: EventRow, gone: EventRow, now: Instant): Absorbed {
  if (kept.recurrence === gone.recurrence) return { gone, date: undefined };
  const [date] = occurrencesIn(kept, daySpan(dayOf(gone.startAt)), now);
  if (!date) throw new Refusal('two_showings');
  return { gone, date };
}

const filledFrom = (kept: EventRow, gone: EventRow, now: Instant): EventRow => ({
  ...(kept.recurrence === 'none'
    ? mergeEvent(kept, undefined, { values: { ...gone, status: 'active' } }, now).values
    : kept),
  picture: kept.picture ?? gone.picture,
  recommended: kept.recommended || gone.recommended,
});

/** An entry that stays with a deleted event is passed over from now on. */
async function moveListings({ stores }: Write, kept: EventRow, all: Absorbed[]): Promise<void> {
  const named = await stores.listings.ofEvents([kept.id, ...all.map(({ gone }) => gone.id)]);
  const listingsOf = groupBy(named, ({ eventId }) => eventId);
  const keptSources = new Set(listingsOf.get(kept.id)?.map(({ sourceId }) => sourceId));
  const moving = all.flatMap(({ gone, date }) => {
    const arriving = listingsOf.get(gone.id) ?? [];
    const fresh = arriving.filter(({ sourceId }) => !keptSources.has(sourceId));
    if (fresh.length < arriving.length && (date ?? kept).startAt !== gone.startAt)
      throw new Refusal('two_showings');
    if (date) return [];
    for (const { sourceId } of fresh) keptSources.add(sourceId);
    return fresh.map(({ id }) => id);
  });
  const listings = await stores.listings.byIds(moving);
  await stores.listings.put(listings.map((listing) => ({ ...listing, eventId: kept.id })));
}

/** Someone who answered several for the same date keeps what they said to the first. */
function withCarriedAnswers(kept: EventRow, all: Absorbed[], answers: AnswerRow[]) {
  const answersTo = groupBy(answers, ({ eventId }) => eventId);
  const heldBy = groupBy(answersTo.get(kept.id) ?? [], ({ userId }) => userId);
  const isNew = ({ userId, occurrenceDate: day }: AnswerRow): boolean =>
    rowsOn(heldBy.get(userId) ?? [], day).size === 0;
  return all.map(({ gone, date }) => {
    const carried = (answersTo.get(gone.id) ?? [])
      .filter(({ occurrenceDate: day }) => !day || fallsOn(kept, day))
      .map((answer) => ({
        ...answer,
        eventId: kept.id,
        occurrenceDate: date?.occurrenceDate ?? answer.occurrenceDate,
      }))
      .filter(isNew);
    for (const answer of carried) ensure(heldBy, answer.userId, () => []).push(answer);
    return { gone, carried };
  });
}

/** Makes locked events one. It keeps its own words, and gains the others' people, chats and sources. */
export async function absorbEvents(tx: Write, kept: EventRow, others: EventRow[]): Promise<void> {
  const { stores, now } = tx;
  const goneIds = others.map(({ id }) => id);
  const all = others.map((gone) => absorbed(kept, gone, now));
  await moveListings(tx, kept, all);
  const after = others.reduce((filled, gone) => filledFrom(filled, gone, now), kept);
  await saveChanges(tx, [{ before: kept, after, shift: 0 }]);

  const answers = await stores.answers.ofEvents([kept.id, ...goneIds]);
  const arrivals = withCarriedAnswers(kept, all, answers);
  const audience = await audienceOf(stores, others);
  await stores.chatMerges.append(kept.id, goneIds);
  await saveAnswers(
    tx,
    arrivals.flatMap(({ carried }) => carried),
  );
  // The place is the same under another name, but a different start is news.
  const moved = arrivals.filter(
    ({ gone }) => kept.recurrence === 'none' && kept.startAt !== gone.startAt,
  );
  await announceChanges(
    tx,
    moved.map(({ gone: { startAt, endAt }, carried }) => ({
      before: { ...after, startAt, endAt },
      after,
      shift: 0,
      answers: carried,
    })),
  );
  await stores.eventMerges.redirect(kept.id, goneIds);
  await stores.events.remove(goneIds);
  tx.signal((live) => tellAudience(live, audience));
  markStale(
    tx,
    answers.map(({ userId }) => userId),
    { topic: 'chats' },
  );
}
