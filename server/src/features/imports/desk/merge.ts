import { occurrencesIn, fallsOn } from '@debei/core/recurrence';
import { dayOf, daySpan } from '@debei/core/time';
import { Refusal } from '../../../platform/refusal';
import { markStale, type Write } from '../../../platform/write';
import { announceChanges } from '../../events/announce';
import { saveAnswers } from '../../events/answers/record';
import { saveChanges } from '../../events/changes';
import { audienceOf, tellAudience } from '../../events/live-updates';
import type { EventRow } from '../../events/tables';
import { mergeEvent } from '../listings/merge-event';

/** Makes two locked events one. It keeps its own words, and gains the other's people, chat and sources. */
export async function absorbEvent(tx: Write, kept: EventRow, gone: EventRow): Promise<EventRow> {
  const { stores, now } = tx;
  const named = await stores.listings.ofEvents([kept.id, gone.id]);
  const keptSources = named.flatMap(({ eventId, sourceId }) =>
    eventId === kept.id ? sourceId : [],
  );
  const arriving = named.filter(({ eventId }) => eventId === gone.id);
  const isOneOfItsDates = kept.recurrence !== gone.recurrence;
  const [date] = isOneOfItsDates ? occurrencesIn(kept, daySpan(dayOf(gone.startAt)), now) : [];
  const areShowings =
    arriving.some(({ sourceId }) => keptSources.includes(sourceId)) &&
    (date ?? kept).startAt !== gone.startAt;
  if (areShowings || (isOneOfItsDates && !date)) throw new Refusal('two_showings');

  const filled =
    kept.recurrence === 'none'
      ? mergeEvent(kept, undefined, { values: { ...gone, status: 'active' } }, now).values
      : kept;
  const after = {
    ...filled,
    picture: kept.picture ?? gone.picture,
    recommended: kept.recommended || gone.recommended,
  };
  await saveChanges(tx, [{ before: kept, after, shift: 0 }]);
  // An entry that stays with the deleted event is passed over from now on.
  const moving = isOneOfItsDates
    ? []
    : arriving.filter(({ sourceId }) => !keptSources.includes(sourceId));
  const listings = await stores.listings.byIds(moving.map(({ id }) => id));
  await stores.listings.put(listings.map((listing) => ({ ...listing, eventId: kept.id })));

  const answers = await stores.answers.ofEvents([kept.id, gone.id]);
  const haveAnswered = new Set(
    answers.flatMap(({ eventId, userId }) => (eventId === kept.id ? userId : [])),
  );
  const carried = answers
    .filter(
      ({ userId, occurrenceDate: day }) =>
        !haveAnswered.has(userId) && (!day || fallsOn(kept, day)),
    )
    .map((answer) => ({
      ...answer,
      eventId: kept.id,
      occurrenceDate: date?.occurrenceDate ?? answer.occurrenceDate,
    }));
  const audience = await audienceOf(stores, [gone]);
  await stores.chatMerges.append(kept.id, gone.id);
  await saveAnswers(tx, carried);
  // The place is the same under another name, but a different start is news.
  if (kept.recurrence === 'none' && kept.startAt !== gone.startAt)
    await announceChanges(tx, [
      {
        before: { ...after, startAt: gone.startAt, endAt: gone.endAt },
        after,
        shift: 0,
        answers: carried,
      },
    ]);
  await stores.eventMerges.redirect(kept.id, gone);
  await stores.events.remove([gone.id]);
  tx.signal((live) => tellAudience(live, audience));
  markStale(
    tx,
    answers.map(({ userId }) => userId),
    { topic: 'chats' },
  );
  return after;
}
