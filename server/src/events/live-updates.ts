import { distinct } from '@debei/core/collections';
import { id } from '@debei/core/schemas/fields';
import * as z from 'zod';
import type { Context } from '../context';
import type { Connection } from '../live/connections';
import { watchersOf } from '../live/live';
import { audienceOf, openEvent } from './access';
import type { EventRow } from './tables';

/**
 * Tells open screens that an event changed: all who see a member's event, or those who watch a
 * public one, and `alsoUserIds` either way.
 */
export async function markEventStale(
  { stores, live }: Pick<Context, 'stores' | 'live'>,
  event: EventRow,
  alsoUserIds: readonly string[] = [],
): Promise<void> {
  const isPublic = event.visibility === 'public';
  if (isPublic) live.markStaleForWatchers(event.id);
  const audience = isPublic ? [] : await audienceOf(stores, event);
  await live.markStale(distinct([...audience, ...alsoUserIds]), { topic: 'event', id: event.id });
}

const watchRequest = z.object({ eventId: id.nullable() });

export function acceptWatchers(ctx: Context, connection: Connection): void {
  let room: string | null = null;
  connection.on('watch', {
    schema: watchRequest,
    async handle(viewer, { eventId }) {
      if (room) await connection.socket.leave(room);
      room = eventId && watchersOf((await openEvent(ctx, viewer, eventId)).event.id);
      if (room) await connection.socket.join(room);
    },
  });
}
