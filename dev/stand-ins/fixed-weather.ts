import { dayOf, SECOND, timeOf, toInstant } from '@debei/core/time';
import type { Forecast, WeatherSource } from '@debei/server/features/weather/weather-source';
import { setTimeout } from 'node:timers/promises';

/** Longer than the server waits. */
const SLOW_MS = 5 * SECOND;
const WARMEST_HOUR = 15;

interface MadeUpDay {
  lowC: number;
  highC: number;
  /** From which hour on which WMO code and chance of rain hold. */
  spells: [fromHour: number, code: number, precipProb: number][];
}

/** A made-up mild week from Sunday on, the same everywhere. */
// prettier-ignore
const WEEK: MadeUpDay[] = [
  { lowC: 12, highC: 22, spells: [[0, 0, 0], [13, 1, 5]] },
  { lowC: 9, highC: 17, spells: [[0, 45, 5], [10, 3, 15], [16, 2, 10]] },
  { lowC: 10, highC: 19, spells: [[0, 2, 10], [15, 80, 55], [18, 2, 20]] },
  { lowC: 11, highC: 21, spells: [[0, 1, 0], [17, 2, 10], [21, 3, 25], [22, 61, 65]] },
  { lowC: 13, highC: 24, spells: [[0, 0, 0], [20, 1, 5]] },
  { lowC: 14, highC: 23, spells: [[0, 1, 5], [16, 2, 15], [21, 0, 0]] },
  { lowC: 12, highC: 20, spells: [[0, 0, 0], [15, 2, 10], [21, 3, 30], [22, 80, 60]] },
];

function madeUpForecast(date: Date): Forecast {
  const instant = toInstant(date);
  const hour = parseInt(timeOf(instant), 10);
  const { lowC, highC, spells } = WEEK[new Date(dayOf(instant)).getUTCDay()]!;
  const [, code, precipProb] = spells.findLast(([fromHour]) => fromHour <= hour)!;
  const warmth = (1 + Math.cos(((hour - WARMEST_HOUR) / 12) * Math.PI)) / 2;
  return { tempC: Math.round(lowC + (highC - lowC) * warmth), precipProb, code };
}

export class FixedWeather implements WeatherSource {
  mode: 'ok' | 'slow' | 'failing' = 'ok';
  /** Counted as a forecast server would see them: concurrent look-ups for one place are one. */
  requests = 0;
  private readonly inFlight = new Map<string, Promise<void>>();

  async get(lat: number, lng: number, date: Date): Promise<Forecast> {
    const place = `${lat},${lng}`;
    const request =
      this.inFlight.get(place) ?? this.request().finally(() => this.inFlight.delete(place));
    this.inFlight.set(place, request);
    await request;
    return madeUpForecast(date);
  }

  private async request(): Promise<void> {
    this.requests++;
    if (this.mode === 'failing') throw new Error('The weather stand-in is set to fail');
    if (this.mode === 'slow') await setTimeout(SLOW_MS, undefined, { ref: false });
  }
}
