import type {
  EventForecast,
  EventWeather,
  Forecasts,
  Headline,
  WeatherHour,
} from '@debei/core/schemas/weather';
import {
  headlineHour,
  isInForecastWindow,
  shownAmong,
  watchedHours,
  type Outing,
} from '@debei/core/weather/coverage';
import { isDaylight } from '@debei/core/weather/daylight';
import { hintFor } from '@debei/core/weather/hint';
import { lifeLeft, older } from '@debei/core/weather/snapshot';
import type { Context } from '../../platform/context';
import type { AppSettings } from '../../platform/settings';

function creditFrom(settings: AppSettings): EventForecast['credit'] {
  const url = settings.WEATHER_CREDIT_URL ?? null;
  const text = settings.WEATHER_CREDIT ?? (url && new URL(url).hostname);
  return text ? { text, url } : null;
}

/** The one hour that a chip shows. If it must be fetched, the card's other hours come along. */
async function headlineFor(
  { snapshots, clock }: Context,
  outing: Outing,
): Promise<Headline | null> {
  const at = headlineHour(outing);
  const stored = await snapshots.stored(outing, at);
  const [snapshot] = stored
    ? [stored]
    : await Promise.all([at, ...watchedHours(outing)].map((hour) => snapshots.get(outing, hour)));
  if (!snapshot) return null;
  return {
    isDay: isDaylight(outing, at),
    validForMs: lifeLeft(snapshot, clock.now()),
    ...snapshot,
  };
}

/** Leaves out those that have no forecast, and says whether any of them should have had one. */
export async function headlinesFor<Wanted extends Outing, Item>(
  ctx: Context,
  outings: readonly Wanted[],
  present: (headline: Headline, outing: Wanted) => Item,
): Promise<Forecasts<Item>> {
  if (!ctx.weather) return { items: [], nextCursor: null, outage: 'permanent' };
  const now = ctx.clock.now();
  const due = outings.filter((outing) => isInForecastWindow(outing, now));
  const headlines = await Promise.all(due.map((outing) => headlineFor(ctx, outing)));
  const items = due.flatMap((outing, index) =>
    headlines[index] ? [present(headlines[index], outing)] : [],
  );
  return { items, nextCursor: null, outage: items.length < due.length ? 'temporary' : null };
}

/** The headline's hour decides whether there is a forecast. Other hours that lack one are left out. */
export async function forecastFor(ctx: Context, outing: Outing): Promise<EventWeather> {
  if (!isInForecastWindow(outing, ctx.clock.now())) return { status: 'hidden' };
  if (!ctx.weather) return { status: 'unavailable', outage: 'permanent' };

  const watched = watchedHours(outing);
  const lookUps = watched.map(async (at) => {
    const snapshot = await ctx.snapshots.get(outing, at);
    return snapshot && { ...snapshot, at, isDay: isDaylight(outing, at) };
  });
  const known = (await Promise.all(lookUps)).filter((hour) => hour !== null);
  const headlineAt = headlineHour(outing);
  const headline = known.find((hour) => hour.at === headlineAt);
  if (!headline) return { status: 'unavailable' };

  const shown = shownAmong(watched, outing);
  const { at, ...conditions } = headline;
  const oldest = known.reduce(older);
  return {
    status: 'ok',
    ...conditions,
    fetchedAt: oldest.fetchedAt,
    validForMs: lifeLeft(oldest, ctx.clock.now()),
    hours: known
      .filter((hour) => shown.includes(hour.at))
      .map(({ eventKey, fetchedAt, ...hour }): WeatherHour => hour),
    hint: hintFor(known),
    credit: creditFrom(ctx.settings),
  };
}
