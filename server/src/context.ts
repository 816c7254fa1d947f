import type { Catalogue } from './catalogue/catalogue';
import type { Clock } from './clock';
import type { Jobs } from './jobs/jobs';
import type { Live } from './live/live';
import type { Log } from './log';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './notices/push-sender';
import type { SharedLimiters } from './rate-limit';
import type { AppSettings } from './settings';
import type { RootStores } from './stores';
import type { WeatherSource } from './weather/weather-source';

/** What an entry point hands to the server. */
export interface Parts {
  settings: AppSettings;
  stores: RootStores;
  jobs: Jobs;
  limiters: SharedLimiters;
  mailer: Mailer;
  push: PushSender;
  weather: WeatherSource;
  clock: Clock;
  log: Log;
}

/** The first argument of every service function. */
export interface Context extends Parts {
  catalogue: Catalogue;
  live: Live;
}
