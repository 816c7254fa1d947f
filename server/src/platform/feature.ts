import type { FastifyInstance } from 'fastify';
import type { Context, Stores } from './context';
import type { Database, Db } from './db/database';
import type { Reaction } from './hooks';
import type { Api } from './http/api';
import type { AnyJob } from './jobs/jobs';
import type { Connection } from './sockets/connections';

/** `table.column` */
type Column = {
  [Table in keyof Database]: `${Table}.${keyof Database[Table] & string}`;
}[keyof Database];

export type Exporter = (ctx: Context, userId: string) => Promise<unknown>;

/** What one folder adds to the server. */
export interface Feature {
  stores?: (db: Db) => Partial<Stores>;
  /** Routes under /api. They need a session unless their `config.access` says otherwise. */
  routes?: (api: Api, ctx: Context) => void | Promise<void>;
  /** Addresses outside /api. They count among their network's anonymous requests. */
  pages?: (app: FastifyInstance, ctx: Context) => void;
  /** Called once; its result is called for each signed-in socket. */
  socket?: (ctx: Context) => (connection: Connection) => void;
  jobs?: AnyJob[];
  /** What it does, in the same write, when a lower feature raises a hook. */
  reactions?: Reaction[];
  /**
   * Each of its columns that names a member: the parts of that member's download which show those
   * rows, or the reason why none does.
   */
  personalData?: Partial<Record<Column, Record<string, Exporter> | string>>;
}
