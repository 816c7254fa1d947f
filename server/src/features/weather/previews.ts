/** Forecasts for an event that is not saved yet. */
import type { Position } from '@debei/core/distance';
import { isFarFromRegion } from '@debei/core/region/towns';
import type { EventWeather, Forecasts, Headline, WeekQuery } from '@debei/core/schemas/weather';
import { atLocal, dayOf } from '@debei/core/time';
import { comingDays } from '@debei/core/timing';
import {
  forecastHours,
  isInForecastWindow,
  watchedHours,
  type Outing,
} from '@debei/core/weather/coverage';
import type { Context } from '../../platform/context';
import { invalidInput } from '../../platform/refusal';
import { forecastFor, headlinesFor } from './forecast';

/** Counts a request to the source against the person who causes it, or refuses. */
export type Charge = () => Promise<void>;

/** People try one time after another, so a place's whole week is fetched at once, and counted once. */
async function prepare(
  ctx: Context,
  position: Position,
  outings: readonly Outing[],
  charge: Charge,
): Promise<void> {
  if (isFarFromRegion(position)) throw invalidInput({ lat: 'outside_region' });
  const now = ctx.clock.now();
  const hours = outings.filter((outing) => isInForecastWindow(outing, now)).flatMap(watchedHours);
  if (!(await ctx.snapshots.wouldAsk(position, hours))) return;
  await charge();
  await ctx.snapshots.fetch(position, forecastHours(now));
}

export async function previewWeather(
  ctx: Context,
  { retry, ...outing }: Outing & { retry: boolean },
  charge: Charge,
): Promise<EventWeather> {
  if (retry) {
    await charge();
    ctx.snapshots.endRest(outing, watchedHours(outing));
  }
  await prepare(ctx, outing, [outing], charge);
  return forecastFor(ctx, outing);
}

export async function previewWeek(
  ctx: Context,
  { time, ...position }: WeekQuery,
  charge: Charge,
): Promise<Forecasts<Headline>> {
  const outings = comingDays(dayOf(ctx.clock.now())).map((day) => ({
    ...position,
    startAt: atLocal(day, time),
    endAt: null,
  }));
  await prepare(ctx, position, outings, charge);
  return headlinesFor(ctx, outings, (headline) => headline);
}
