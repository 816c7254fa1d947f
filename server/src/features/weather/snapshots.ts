import type { Position } from '@debei/core/distance';
import { MINUTE, plus, type Instant } from '@debei/core/time';
import {
  placeKey,
  REST_AFTER_FAILURE,
  roundPosition,
  SNAPSHOT_LIFE,
  snapshotKey,
} from '@debei/core/weather/snapshot';
import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../platform/context';
import { write } from '../accounts/write';
import type { WeatherSnapshot } from './tables';
import { MissingHour, WEATHER_TIMEOUT, type WeatherSource } from './weather-source';

const MOST_RESTING = 10_000;

function inTime<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The forecast took too long')),
      WEATHER_TIMEOUT,
    );
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** The cache in front of the weather source. Its rows are in the database, shared by all processes. */
export class Snapshots {
  private readonly underWay = new Map<string, Promise<WeatherSnapshot | null>>();
  /** By the key of a place that failed, or of an hour that the source lacked. */
  private readonly restingUntil = new LRUCache<string, Instant>({ max: MOST_RESTING });
  private nextWarningAt: Instant = '';

  // What is asked for together is read with one query, so its misses reach the source together.
  private readonly reads = new DataLoader((keys: readonly string[]) => this.readFresh(keys), {
    cache: false,
  });
  private readonly writes = new DataLoader(
    async (rows: readonly WeatherSnapshot[]) => {
      const eachOnce = [...new Map(rows.map((row) => [row.eventKey, row])).values()];
      await write(this.ctx, null, ({ stores }) => stores.weatherSnapshots.put(eachOnce));
      return rows;
    },
    { cache: false },
  );

  constructor(private readonly ctx: Omit<Context, 'snapshots'>) {}

  /** A snapshot that is under an hour old, or null if none is to be had. */
  get(position: Position, hour: Instant): Promise<WeatherSnapshot | null> {
    const key = snapshotKey(position, hour);
    // Shared from the read to the write, so nobody misses a row that is just being written.
    const lookUp =
      this.underWay.get(key) ??
      this.readOrFetch(position, hour).finally(() => this.underWay.delete(key));
    this.underWay.set(key, lookUp);
    return lookUp;
  }

  /** Never asks the source. */
  stored(position: Position, hour: Instant): Promise<WeatherSnapshot | undefined> {
    return this.reads.load(snapshotKey(position, hour));
  }

  /** Whether getting these hours would cost a request to the source. */
  async wouldAsk(position: Position, hours: readonly Instant[]): Promise<boolean> {
    const awake = hours.filter((hour) => this.mayAsk(position, hour));
    return !(await Promise.all(awake.map((hour) => this.stored(position, hour)))).every(Boolean);
  }

  /** Asks the source for these hours together, and gives those that came in time. */
  async fetch(position: Position, hours: readonly Instant[]): Promise<WeatherSnapshot[]> {
    const { weather } = this.ctx;
    try {
      return weather ? await inTime(this.download(weather, position, hours)) : [];
    } catch (error) {
      this.rest(placeKey(position), error);
      return [];
    }
  }

  /** Lets the next look-up for these hours reach the source, although it has just failed. */
  endRest(position: Position, hours: readonly Instant[]): void {
    this.restingUntil.delete(placeKey(position));
    for (const hour of hours) this.restingUntil.delete(snapshotKey(position, hour));
  }

  private async readOrFetch(position: Position, hour: Instant): Promise<WeatherSnapshot | null> {
    const stored = await this.stored(position, hour);
    if (stored || !this.mayAsk(position, hour)) return stored ?? null;
    return (await this.fetch(position, [hour]))[0] ?? null;
  }

  private async readFresh(keys: readonly string[]): Promise<(WeatherSnapshot | undefined)[]> {
    const rows = await this.ctx.stores.weatherSnapshots.byKeys(keys);
    const expiredUntil = plus(this.ctx.clock.now(), -SNAPSHOT_LIFE);
    const fresh = new Map(
      rows.filter((row) => row.fetchedAt > expiredUntil).map((row) => [row.eventKey, row]),
    );
    return keys.map((key) => fresh.get(key));
  }

  /** Goes on after its caller has given up, so that a slow source's reply serves the next one. */
  private async download(
    source: WeatherSource,
    position: Position,
    hours: readonly Instant[],
  ): Promise<WeatherSnapshot[]> {
    const fetchedAt = this.ctx.clock.now();
    const { lat, lng } = roundPosition(position);
    const snapshots = hours.map(async (hour) => {
      const forecast = await source.get(lat, lng, new Date(hour)).catch((error: unknown) => {
        if (!(error instanceof MissingHour)) throw error;
        this.rest(snapshotKey(position, hour), error);
      });
      return forecast
        ? this.writes.load({ ...forecast, eventKey: snapshotKey(position, hour), fetchedAt })
        : [];
    });
    const stored = (await Promise.all(snapshots)).flat();
    this.endRest(position, []);
    return stored;
  }

  private mayAsk(position: Position, hour: Instant): boolean {
    const isOver = (key: string): boolean =>
      (this.restingUntil.get(key) ?? '') <= this.ctx.clock.now();
    return (
      this.ctx.weather !== null && isOver(placeKey(position)) && isOver(snapshotKey(position, hour))
    );
  }

  private rest(key: string, err: unknown): void {
    const now = this.ctx.clock.now();
    this.restingUntil.set(key, plus(now, REST_AFTER_FAILURE));
    // A source that is down fails for every place and hour; one line a minute says as much.
    if (now < this.nextWarningAt) return;
    this.nextWarningAt = plus(now, MINUTE);
    this.ctx.log.warn({ err }, 'Forecast unavailable');
  }
}
