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
import { MissingHour, WEATHER_TIMEOUT } from './weather-source';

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
      await write(this.ctx, null, ({ stores }) => stores.weatherSnapshots.put(rows));
      return rows;
    },
    { cache: false },
  );

  constructor(private readonly ctx: Context) {}

  /** A snapshot that is under an hour old, or null if none is to be had. */
  get(position: Position, hour: Instant): Promise<WeatherSnapshot | null> {
    const key = snapshotKey(position, hour);
    // Shared from the read to the write, so nobody misses a row that is just being written.
    const lookUp =
      this.underWay.get(key) ??
      this.reads
        .load(key)
        .then((stored) => stored ?? this.renew(key, position, hour))
        .finally(() => this.underWay.delete(key));
    this.underWay.set(key, lookUp);
    return lookUp;
  }

  /** Never asks the source. */
  stored(position: Position, hour: Instant): Promise<WeatherSnapshot | undefined> {
    return this.reads.load(snapshotKey(position, hour));
  }

  private async readFresh(keys: readonly string[]): Promise<(WeatherSnapshot | undefined)[]> {
    const rows = await this.ctx.stores.weatherSnapshots.byKeys(keys);
    const expiredUntil = plus(this.ctx.clock.now(), -SNAPSHOT_LIFE);
    const fresh = new Map(
      rows.filter((row) => row.fetchedAt > expiredUntil).map((row) => [row.eventKey, row]),
    );
    return keys.map((key) => fresh.get(key));
  }

  private async renew(
    eventKey: string,
    position: Position,
    hour: Instant,
  ): Promise<WeatherSnapshot | null> {
    const { weather, clock } = this.ctx;
    const place = placeKey(position);
    if (this.isResting(place) || this.isResting(eventKey)) return null;

    const fetchedAt = clock.now();
    const { lat, lng } = roundPosition(position);
    const forecast = await inTime(weather.get(lat, lng, new Date(hour))).catch((error: unknown) =>
      this.rest(error instanceof MissingHour ? eventKey : place, error),
    );
    return forecast ? this.writes.load({ ...forecast, eventKey, fetchedAt }) : null;
  }

  private isResting(key: string): boolean {
    const until = this.restingUntil.get(key);
    return until !== undefined && this.ctx.clock.now() < until;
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
