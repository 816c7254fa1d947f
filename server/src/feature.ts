import type { Context } from './context';
import type { Api } from './http/api';
import type { AnyJob } from './jobs/jobs';
import type { Connection } from './live/connections';

/** What one folder adds to the server. */
export interface Feature {
  /** Routes under /api. They need a session unless their `config.access` says otherwise. */
  routes?: (api: Api, ctx: Context) => void | Promise<void>;
  /** Called once; its result is called for each signed-in socket. */
  socket?: (ctx: Context) => (connection: Connection) => void;
  jobs?: AnyJob[];
}
