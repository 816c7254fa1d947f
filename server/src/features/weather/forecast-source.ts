/** Speaks the protocol of the self-hostable Open-Meteo server. */
import { ensure } from '@debei/core/collections';
import type { Position } from '@debei/core/distance';
import { HOUR, SECOND } from '@debei/core/time';
import { isWet } from '@debei/core/weather/sky';
import { placeKey, roundPosition } from '@debei/core/weather/snapshot';
import pLimit from 'p-limit';
import type { ServerSettings } from '../../platform/settings';
import { askUpstream } from '../../platform/upstream';
import { MissingHour, WEATHER_TIMEOUT, type Forecast, type WeatherSource } from './weather-source';
import * as z from 'zod';

export const MOST_CONCURRENT_REQUESTS = 8;
/** More would not be served in time, and each holds on to all the hours that were asked for. */
export const MOST_WAITING_REQUESTS = 100;
/** A forecast server that has to load a place's data first takes longer than anyone waits. */
const DOWNLOAD_TIMEOUT = 15 * SECOND;
/** Days count from midnight, so seven of them end before an event that is 168 hours away. */
const FORECAST_DAYS = 9;

/** A value that cannot be true counts as missing. */
const seriesOf = (value: z.ZodNumber) => z.array(value.nullable().catch(null));

const hourlySeries = z
  .object({
    time: z.array(z.number()),
    temperature_2m: seriesOf(z.number().min(-90).max(60)),
    weather_code: seriesOf(z.int32()),
    precipitation_probability: seriesOf(z.number().min(0).max(100)).optional(),
  })
  .refine(
    (hourly) => Object.values(hourly).every(({ length }) => length === hourly.time.length),
    'The series differ in length',
  );
type HourlySeries = z.infer<typeof hourlySeries>;
const forecastReply = z.object({ hourly: hourlySeries });

async function download(address: string, signal: AbortSignal): Promise<HourlySeries> {
  const reply = await askUpstream(address, { name: 'forecast server', signal });
  return forecastReply.parse(reply).hourly;
}

/** A slot's code tells of the clouds at its moment, but of the rain in the hour before it. */
function codeBetween(atStart: number | null, atEnd: number | null): number | null {
  const rainsMeanwhile = atEnd !== null && isWet(atEnd);
  return rainsMeanwhile || atStart === null || isWet(atStart) ? atEnd : atStart;
}

function readHour(hourly: HourlySeries, date: Date): Forecast {
  const hour = Math.floor(date.getTime() / HOUR) * HOUR;
  const start = hourly.time.indexOf(hour / SECOND);
  const end = hourly.time.indexOf((hour + HOUR) / SECOND);
  const tempC = hourly.temperature_2m[start] ?? null;
  const code = codeBetween(hourly.weather_code[start] ?? null, hourly.weather_code[end] ?? null);
  if (tempC === null || code === null)
    throw new MissingHour(`The forecast lacks a temperature or code for ${date.toISOString()}`);
  // A slot holds the probability for the hour before it.
  const chance = hourly.precipitation_probability?.[end] ?? null;
  return { tempC, code, precipProb: chance === null ? null : Math.round(chance) };
}

export function createForecastSource({
  WEATHER_URL,
}: Pick<ServerSettings, 'WEATHER_URL'>): WeatherSource | null {
  if (!WEATHER_URL) return null;
  const limit = pLimit(MOST_CONCURRENT_REQUESTS);
  const inFlight = new Map<string, Promise<HourlySeries>>();

  async function request({ lat, lng }: Position): Promise<HourlySeries> {
    if (limit.pendingCount >= MOST_WAITING_REQUESTS)
      throw new Error('The forecast server is too far behind');
    const url =
      `${WEATHER_URL}/v1/forecast?latitude=${lat}&longitude=${lng}` +
      '&hourly=temperature_2m,precipitation_probability,weather_code' +
      `&timeformat=unixtime&forecast_days=${FORECAST_DAYS}`;
    // The time runs while the request waits its turn. Those ahead of it run out earlier.
    return limit(download, url, AbortSignal.timeout(DOWNLOAD_TIMEOUT));
  }

  /** One reply holds all hours of a place. A request that seems to hang is joined no longer. */
  function sharedRequest(position: Position): Promise<HourlySeries> {
    const key = placeKey(position);
    return ensure(inFlight, key, () => {
      const release = (): void => void (inFlight.get(key) === hourly && inFlight.delete(key));
      const timer = setTimeout(release, WEATHER_TIMEOUT);
      const hourly = request(position).finally(() => {
        clearTimeout(timer);
        release();
      });
      return hourly;
    });
  }

  return {
    get: async (lat, lng, date) => readHour(await sharedRequest(roundPosition({ lat, lng })), date),
  };
}
