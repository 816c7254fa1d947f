import type { NewReport } from '@debei/core/schemas/safety';
import { hash, randomUUID } from 'node:crypto';
import type { Context } from '../context';
import type { Actor } from '../events/access';
import { Refusal } from '../refusal';
import { TARGETS } from './targets';

/** Keeps the reported words, since curators can open neither members' events nor their chats. */
export async function fileReport(
  ctx: Context,
  reporter: Actor,
  { target: { kind, id: targetId }, reason, note = null }: NewReport,
): Promise<void> {
  const { subjectId, text } = await TARGETS[kind].snapshot(ctx, reporter, targetId);
  if (subjectId === reporter.id) throw new Refusal('thats_you');
  const content = { kind, targetId, reporterId: reporter.id, subjectId, reason, note, text };
  await ctx.stores.reports.add({
    ...content,
    id: randomUUID(),
    state: 'open',
    fingerprint: hash('sha256', JSON.stringify(content), 'base64url'),
    createdAt: ctx.clock.now(),
  });
}
