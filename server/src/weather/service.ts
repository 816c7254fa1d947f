import { byId, distinct } from '@debei/core/collections';
import { defaultOccurrence, occurrenceOn, type Occurrence } from '@debei/core/recurrence';
import { isFarFromRegion } from '@debei/core/region/towns';
import type { ChipForecast, EventDate, EventWeather } from '@debei/core/schemas/weather';
import type { Day } from '@debei/core/time';
import { forecastPosition, type Outing } from '@debei/core/weather/coverage';
import { openEvent, visibleAmong, type Actor } from '../events/access';
import type { EventRow } from '../events/tables';
import { invalidInput, Refusal } from '../refusal';
import { forecastFor, headlineFor, type WeatherContext } from './forecast';

function outingOf(event: EventRow, { startAt, endAt }: Occurrence): Outing | null {
  const position = forecastPosition(event);
  return position && { startAt, endAt, allDay: event.allDay, ...position };
}

/** Without a `day`, for the event's next date. */
export async function getEventWeather(
  ctx: WeatherContext,
  viewer: Actor,
  id: string,
  day?: Day,
): Promise<EventWeather> {
  const { event } = await openEvent(ctx, viewer, id);
  const now = ctx.clock.now();
  const occurrence = day ? occurrenceOn(event, day, now) : defaultOccurrence(event, now);
  if (!occurrence) throw new Refusal('not_an_occurrence');
  const outing = outingOf(event, occurrence);
  return outing ? forecastFor(ctx, outing) : { status: 'hidden' };
}

/** Dates without a forecast are left out, and so are events that the viewer may not see. */
export async function listChips(
  ctx: WeatherContext,
  viewer: Actor,
  dates: readonly EventDate[],
): Promise<ChipForecast[]> {
  const { catalogue, stores, clock } = ctx;
  const otherIds = distinct(dates.map(({ eventId }) => eventId)).filter(
    (id) => !catalogue.events.has(id),
  );
  const others = otherIds.length > 0 ? await stores.events.byIds(otherIds) : [];
  const visible = byId(await visibleAmong(stores, viewer, others));
  const now = clock.now();

  const chips = dates.map(async (date) => {
    const event = catalogue.events.get(date.eventId) ?? visible.get(date.eventId);
    const occurrence = event && occurrenceOn(event, date.occurrenceDate, now);
    const outing = occurrence && outingOf(event, occurrence);
    const headline = outing && (await headlineFor(ctx, outing));
    return headline ? [Object.assign(headline, date)] : [];
  });
  return (await Promise.all(chips)).flat();
}

/** For an event that is not saved yet. */
export async function previewWeather(ctx: WeatherContext, outing: Outing): Promise<EventWeather> {
  if (isFarFromRegion(outing)) throw invalidInput({ lat: 'outside_region' });
  return forecastFor(ctx, outing);
}
