import { byId } from '@debei/core/collections';
import type { Position } from '@debei/core/distance';
import { defaultOccurrence, occurrenceOn, type Occurrence } from '@debei/core/recurrence';
import { isFarFromRegion } from '@debei/core/region/towns';
import type {
  ChipForecast,
  EventDate,
  EventWeather,
  Headline,
  WeekQuery,
} from '@debei/core/schemas/weather';
import { atLocal, dayOf, type Day } from '@debei/core/time';
import { comingDays } from '@debei/core/timing';
import { forecastPosition, type Outing } from '@debei/core/weather/coverage';
import type { Actor } from '../../platform/context';
import { invalidInput, Refusal } from '../../platform/refusal';
import { findVisible, openEvent } from '../events/access';
import type { EventRow } from '../events/tables';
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
  const visible = byId(
    await findVisible(
      ctx,
      viewer,
      dates.map(({ eventId }) => eventId),
    ),
  );
  const now = ctx.clock.now();

  const chips = dates.map(async (date) => {
    const event = visible.get(date.eventId);
    const occurrence = event && occurrenceOn(event, date.occurrenceDate, now);
    const outing = occurrence && outingOf(event, occurrence);
    const headline = outing && (await headlineFor(ctx, outing));
    return headline ? [Object.assign(headline, date)] : [];
  });
  return (await Promise.all(chips)).flat();
}

function requireRegional(position: Position): void {
  if (isFarFromRegion(position)) throw invalidInput({ lat: 'outside_region' });
}

/** For an event that is not saved yet. */
export async function previewWeather(ctx: WeatherContext, outing: Outing): Promise<EventWeather> {
  requireRegional(outing);
  return forecastFor(ctx, outing);
}

/** Days without a forecast are left out. */
export async function previewWeek(
  ctx: WeatherContext,
  { time, ...position }: WeekQuery,
): Promise<Headline[]> {
  requireRegional(position);
  const days = comingDays(dayOf(ctx.clock.now())).map((day) =>
    headlineFor(ctx, { ...position, startAt: atLocal(day, time), endAt: null }),
  );
  return (await Promise.all(days)).filter((day) => day !== null);
}
