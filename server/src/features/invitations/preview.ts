import { comingOccurrences, defaultOccurrence, isPoll } from '@debei/core/recurrence';
import type { Glance, InvitePreview } from '@debei/core/schemas/invite';
import { firstName } from '@debei/core/text';
import type { Context } from '../../platform/context';
import { onlyRow } from '../../platform/db/sql';
import { newVisitor } from '../../platform/visitor';
import { within } from '../../platform/within';
import type { PersonRow } from '../accounts/tables';
import { presentCards, type DatedEvent } from '../events/cards';
import { hidesHost } from '../events/host';
import { forecastFor } from '../weather/forecast';
import { outingOf } from '../weather/service';
import { followLink } from './links';

/** A forecast that takes longer is left out, and stored for the next reader. */
export const FORECAST_PATIENCE_MS = { page: 100, app: 1000 };

/** For a date that the reader is known to see, from a catalogue that is current. */
export async function glanceAt(
  ctx: Context,
  date: DatedEvent,
  patienceMs: number,
): Promise<Glance> {
  const { event, occurrence } = date;
  const options = isPoll(event) ? comingOccurrences(event, ctx.clock.now()) : [];
  const outing = isPoll(event) ? null : outingOf(event, occurrence);
  const [cards, weather] = await Promise.all([
    presentCards(ctx, newVisitor(), [date]),
    outing && within(patienceMs, forecastFor(ctx, outing)),
  ]);
  return {
    ...onlyRow(cards),
    eventId: event.id,
    dateOptions: options.map(({ startAt }) => startAt),
    forecast: weather?.status === 'ok' ? weather : null,
  };
}

/** Changes nothing, since messengers fetch links by themselves. */
export async function previewLink(
  ctx: Context,
  token: string,
  patienceMs = FORECAST_PATIENCE_MS.app,
): Promise<InvitePreview & { isPublic: boolean }> {
  const now = ctx.clock.now();
  const event = await followLink(ctx.stores, token, now);
  await ctx.catalogue.refresh();
  const [glance, [host]] = await Promise.all([
    glanceAt(ctx, { event, occurrence: defaultOccurrence(event, now) }, patienceMs),
    event.hostId ? ctx.stores.users.people([event.hostId]) : [],
  ]);
  const nameOf = (person?: PersonRow): string | null =>
    !person || (person.id === event.hostId && hidesHost(event))
      ? null
      : firstName(person.displayName);
  const { APP_STORE_URL: ios = null, PLAY_STORE_URL: android = null } = ctx.settings;
  return {
    ...glance,
    hostFirstName: nameOf(host),
    sharerFirstName: nameOf(event.sharer),
    appStores: { ios, android },
    isPublic: event.visibility === 'public',
  };
}
