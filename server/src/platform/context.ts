import type { Position } from '@debei/core/distance';
import type { User } from '@debei/core/schemas/user';
import type { Role } from '@debei/core/vocabulary';
import { sql } from 'kysely';
import type { Clock } from './clock';
import type { Db } from './db/database';
import type { Feature } from './feature';
import type { WebApp } from './http/web-app';
import type { JobRunner } from './jobs/jobs';
import { jobStores } from './jobs/stores';
import type { Log } from './log';
import type { Mailer } from './mail/mailer';
import type { HttpClient } from './outgoing/http-client';
import type { PictureScaler } from './pictures/scaler';
import type { PushSender } from './push/push-sender';
import type { SharedLimiters } from './rate-limit';
import type { AppSettings } from './settings';
import type { Live } from './sockets/live';
import { presenceStores } from './sockets/presence';
import type { Relay } from './sockets/relay';

/** Each feature adds its stores to this type, beside their SQL. */
export interface Stores extends ReturnType<typeof platformStores> {}

export const platformStores = (db: Db) => ({
  ...jobStores(db),
  ...presenceStores(db),
  database: { ping: async (): Promise<void> => void (await sql`select`.execute(db)) },
});

/** What all processes share. */
export interface Storage {
  /** For reading. The database refuses a change that is made outside a write. */
  stores: Stores;
  /** Features use `write` instead. */
  transaction<Result>(this: void, work: (stores: Stores) => Promise<Result>): Promise<Result>;
  jobs: JobRunner;
  limiters: SharedLimiters;
  /** A single process needs none. */
  relay?: Relay;
  close(this: void): Promise<void>;
}

/** What an entry point hands to the server. A feature adds the parts that only it needs. */
export interface Parts extends Omit<Storage, 'close'> {
  settings: AppSettings;
  mailer: Mailer;
  push: PushSender;
  http: HttpClient;
  scalePicture: PictureScaler;
  webApp: WebApp;
  clock: Clock;
  log: Log;
}

/** The first argument of every service function. */
export interface Context extends Parts {
  /** The lowest first. */
  features: readonly Feature[];
  live: Live;
}

/** Someone who does something. */
export interface Actor {
  id: string;
  role: Role;
}

/** The signed-in member behind a request or a socket event. */
export interface Viewer extends Actor, Pick<User, 'interests' | 'personalise'> {
  sessionId: string;
  /** Where distances are measured from: the device, else the home town, else nowhere. */
  origin: Position | null;
}

export type Authenticate = (token: string) => Promise<Viewer>;
