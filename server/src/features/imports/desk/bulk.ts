import { distinct } from '@debei/core/collections';
import type { BulkAction, BulkResult } from '@debei/core/schemas/desk';
import { changedFromNow } from '@debei/core/series';
import { isDeepStrictEqual } from 'node:util';
import type { Actor, Context } from '../../../platform/context';
import { Refusal } from '../../../platform/refusal';
import type { Write } from '../../../platform/write';
import { write } from '../../accounts/write';
import { changeEvents } from '../../events/changes';
import { audienceOf, tellAudience } from '../../events/live-updates';
import type { EventRow } from '../../events/tables';
import { locate } from '../../events/whereabouts';
import { absorbEvents } from './merge';

function edited({ catalogue, clock }: Context, event: EventRow, bulk: BulkAction): EventRow {
  switch (bulk.action) {
    case 'category':
      return { ...event, category: bulk.category, categoryInferred: false };
    case 'place': {
      const moved = {
        ...event,
        ...locate(catalogue.places, { placeId: bulk.placeId, freeAddress: null }),
      };
      return event.recurrence === 'weekly'
        ? changedFromNow(event, moved, clock.now()).after
        : moved;
    }
    case 'recommend':
    case 'unrecommend':
      return { ...event, recommended: bulk.action === 'recommend' };
    default:
      return { ...event, status: 'cancelled', withdrawn: false };
  }
}

async function mergeAll(tx: Write, events: EventRow[]): Promise<number> {
  if (events.some(({ status }) => status !== 'active')) throw new Refusal('event_cancelled');
  // A series cannot become part of a single date.
  const [first, ...others] = events.toSorted(
    (a, b) => Number(b.recurrence === 'weekly') - Number(a.recurrence === 'weekly'),
  );
  if (!first || others.length === 0) return 0;
  await absorbEvents(tx, first, others);
  return events.length;
}

/** All or nothing. It passes over what is gone, and of members' meetups changes only the star. */
export const applyToEvents = (
  ctx: Context,
  curator: Actor,
  bulk: BulkAction,
): Promise<BulkResult> =>
  write(ctx, curator, async (tx) => {
    const { stores } = tx;
    const { action } = bulk;
    if (action === 'merge') await stores.imported.takeTurn();
    const ids = distinct(bulk.ids);
    const events = (await stores.events.lock(ids))
      .filter(
        ({ visibility, hostId }) =>
          visibility === 'public' && (!hostId || action.endsWith('recommend')),
      )
      .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
    if (action === 'merge') return { changed: await mergeAll(tx, events) };

    const changes = events
      .map((before) => ({ before, after: edited(ctx, before, bulk), shift: 0 }))
      .filter(({ before, after }) => !isDeepStrictEqual(before, after));
    await changeEvents(tx, changes);
    if (action !== 'delete') return { changed: changes.length };
    const audience = await audienceOf(stores, events);
    await stores.events.remove(events.map(({ id }) => id));
    tx.signal((live) => tellAudience(live, audience));
    return { changed: events.length };
  });
