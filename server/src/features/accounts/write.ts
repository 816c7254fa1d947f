/** The one way to change anything. */
import { distinct } from '@debei/core/collections';
import { inLine } from '../../platform/db/in-line';
import type { Job } from '../../platform/jobs/jobs';
import { Refusal } from '../../platform/refusal';
import { runWrite, type Write, type WriteContext } from '../../platform/write';
import type { UserRow } from './tables';

/** A member, with the other people whose standing the change depends on or alters. */
export interface Writer {
  id: string;
  with?: readonly string[];
  /** The id of an event, chat or group at which a crowd may write at once. They wait in line. */
  at?: string;
}

export type ActiveUser = UserRow & { email: string };

/** An account can be deleted or suspended while one of its requests is under way. */
export function requireActive(user: UserRow | undefined): ActiveUser {
  if (!user?.email || user.suspendedAt) throw new Refusal('unauthorized');
  return user as ActiveUser;
}

/**
 * Runs `work` in one transaction, with its notices and jobs. The accounts are locked first, so a
 * member's writes take turns with each other and with their deletion, suspension, block or removal.
 * Check access inside, after locking the group, place or event, in that order. Jobs and commands
 * write as `null`.
 */
export function write<Result>(
  ctx: WriteContext,
  writer: Writer,
  work: (tx: Write, user: ActiveUser) => Promise<Result>,
): Promise<Result>;
export function write<Result>(
  ctx: WriteContext,
  writer: Writer | null,
  work: (tx: Write) => Promise<Result>,
): Promise<Result>;
export function write<Result>(
  ctx: WriteContext,
  writer: Writer | null,
  work: (tx: Write, user: ActiveUser) => Promise<Result>,
): Promise<Result> {
  if (!writer) return runWrite(ctx, null, work as (tx: Write) => Promise<Result>);
  const run = (): Promise<Result> =>
    runWrite(ctx, writer.id, async (tx) => {
      const users = await tx.stores.users.lock(distinct([writer.id, ...(writer.with ?? [])]));
      return work(tx, requireActive(users.find(({ id }) => id === writer.id)));
    });
  return writer.at ? inLine(writer.at, run) : run();
}

/** A job that runs by itself, and is one write. */
export const chore = (
  name: string,
  everyMinutes: number,
  work: (tx: Write) => Promise<void>,
): Job => ({
  name,
  everyMinutes,
  run: (ctx) => write(ctx, null, work),
});
