import { LIMITS } from '../limits';
import { HINT_KINDS } from '../weather/hint';
import { day, id, instant, latitude, longitude, pageOf, type Page } from './fields';
import * as z from 'zod';

const conditions = z.object({
  tempC: z.number(),
  /** In percent, or null where the forecast has none. */
  precipProb: z.int().nullable(),
  /** A WMO weather code. */
  code: z.int(),
  isDay: z.boolean(),
});
export type Conditions = z.infer<typeof conditions>;

const weatherHour = conditions.extend({ at: instant });
export type WeatherHour = z.infer<typeof weatherHour>;

export const headline = conditions.extend({
  /** The place and hour that this is for, so that a client can tell it from an earlier one's. */
  eventKey: z.string(),
  fetchedAt: instant,
  /** How much longer it may be shown. A duration, because a client's clock may be off. */
  validForMs: z.int(),
});
export type Headline = z.infer<typeof headline>;

export const eventForecast = headline.extend({
  status: z.literal('ok'),
  hours: z.array(weatherHour),
  hint: z.object({ kind: z.enum(HINT_KINDS), from: instant.nullable() }).nullable(),
  credit: z.object({ text: z.string(), url: z.string().nullable() }).nullable(),
});
export type EventForecast = z.infer<typeof eventForecast>;

/** `temporary` is worth asking again. `permanent` means that the server has no weather source. */
const outage = z.enum(['temporary', 'permanent']);
export type Outage = z.infer<typeof outage>;

/** `outage` is set if a forecast that should be among them is missing. */
export const forecastsOf = <Item extends z.ZodType>(item: Item) =>
  pageOf(item).extend({ outage: outage.nullable() });
export type Forecasts<Item> = Page<Item> & { outage: Outage | null };

export const eventWeather = z.discriminatedUnion('status', [
  eventForecast,
  z.object({
    status: z.enum(['unavailable', 'hidden']),
    outage: z.literal('permanent').optional(),
  }),
]);
export type EventWeather = z.infer<typeof eventWeather>;

const retry = z
  .stringbool()
  .default(false)
  .describe('Asks the source even if it has just failed for this place');

export const cardQuery = z.object({ occurrenceDate: day.optional(), retry });
export type CardQuery = z.infer<typeof cardQuery>;

const eventDate = z.object({ eventId: id, occurrenceDate: day });
export type EventDate = z.infer<typeof eventDate>;

export const chipForecast = headline.extend(eventDate.shape);
export type ChipForecast = z.infer<typeof chipForecast>;

const writtenEventDate = z
  .string()
  .transform((pair) => pair.split(':'))
  .pipe(z.tuple([id, day]))
  .transform(([eventId, occurrenceDate]): EventDate => ({ eventId, occurrenceDate }));

export const chipsQuery = z.object({
  dates: z
    .string()
    .describe('EVENT_ID:YYYY-MM-DD, separated by commas')
    .transform((list) => list.split(','))
    .pipe(z.array(writtenEventDate).max(LIMITS.page, `too_many:${LIMITS.page}`)),
});

const writtenNumber = z.string().trim().min(1, 'required').transform(Number);
const writtenPosition = z.object({
  lat: writtenNumber.pipe(latitude),
  lng: writtenNumber.pipe(longitude),
});

export const weekQuery = writtenPosition.extend({
  time: z.iso.time({ precision: -1 }).describe('HH:mm in Saarland'),
});
export type WeekQuery = z.infer<typeof weekQuery>;

export const previewQuery = writtenPosition
  .extend({
    startAt: instant,
    endAt: instant.nullable().default(null),
    allDay: z.stringbool().default(false),
    retry,
  })
  .refine(({ startAt, endAt }) => !endAt || endAt > startAt, {
    path: ['endAt'],
    error: 'end_before_start',
  });
