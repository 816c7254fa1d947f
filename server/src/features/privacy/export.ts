import { distinct } from '@debei/core/collections';
import type { Context, Viewer } from '../../platform/context';
import { findVisible } from '../events/access';
import * as z from 'zod';

const namesEvent = z.object({ eventId: z.string() });

/** A member's copy of their data. It tells nothing about others that the app would not. */
export async function exportAccount(
  ctx: Context,
  viewer: Viewer,
): Promise<Record<string, unknown>> {
  const data: Record<string, unknown> = { exportedAt: ctx.clock.now() };
  for (const parts of ctx.features.flatMap(({ personalData = {} }) =>
    Object.values(personalData),
  )) {
    if (typeof parts === 'string') continue;
    for (const [name, read] of Object.entries(parts)) data[name] = await read(ctx, viewer.id);
  }

  const eventIds = Object.values(data)
    .flat()
    .map((row) => namesEvent.safeParse(row).data?.eventId);
  const events = await findVisible(ctx, viewer, distinct(eventIds));
  return { ...data, events: events.map(({ id, title, startAt }) => ({ id, title, startAt })) };
}
