import { byId } from '@debei/core/collections';
import { defaultOccurrence, occurrenceOn, type Occurrence } from '@debei/core/recurrence';
import type {
  CardQuery,
  ChipForecast,
  EventDate,
  EventWeather,
  Forecasts,
} from '@debei/core/schemas/weather';
import { forecastPosition, watchedHours, type Outing } from '@debei/core/weather/coverage';
import type { Actor, Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { findVisible, openEvent } from '../events/access';
import { eventOn } from '../events/cards';
import type { EventFacts } from '../events/tables';
import { forecastFor, headlinesFor } from './forecast';
import type { Charge } from './previews';

export function outingOf(event: EventFacts, occurrence: Occurrence): Outing | null {
  const date = eventOn({ event, occurrence });
  const position = forecastPosition(date);
  const { startAt, endAt } = occurrence;
  return position && { startAt, endAt, allDay: date.allDay, ...position };
}

/** Without an `occurrenceDate`, for the event's next date. */
export async function getEventWeather(
  ctx: Context,
  viewer: Actor,
  id: string,
  { occurrenceDate: day, retry }: CardQuery,
  charge: Charge,
): Promise<EventWeather> {
  const { event } = await openEvent(ctx, viewer, id);
  const now = ctx.clock.now();
  const occurrence = day ? occurrenceOn(event, day, now) : defaultOccurrence(event, now);
  if (!occurrence) throw new Refusal('not_an_occurrence');
  const outing = outingOf(event, occurrence);
  if (!outing) return { status: 'hidden' };
  if (retry) {
    await charge();
    ctx.snapshots.endRest(outing, watchedHours(outing));
  }
  return forecastFor(ctx, outing);
}

/** Dates without a forecast are left out, and so are events that the viewer may not see. */
export async function listChips(
  ctx: Context,
  viewer: Actor,
  dates: readonly EventDate[],
): Promise<Forecasts<ChipForecast>> {
  const visible = byId(
    await findVisible(
      ctx,
      viewer,
      dates.map(({ eventId }) => eventId),
    ),
  );
  const now = ctx.clock.now();

  const outings = dates.flatMap((date) => {
    const event = visible.get(date.eventId);
    const occurrence = event && occurrenceOn(event, date.occurrenceDate, now);
    const outing = occurrence && outingOf(event, occurrence);
    return outing ? Object.assign(outing, { date }) : [];
  });
  return headlinesFor(ctx, outings, (headline, { date }) => Object.assign(headline, date));
}
