import type { NewReport } from '@debei/core/schemas/moderation';
import { hash } from 'node:crypto';
import type { Actor, Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { idFor } from '../../platform/tokens';
import { write } from '../accounts/write';
import { TARGETS } from './targets';

/** Keeps the reported words, since curators can open neither members' events nor their chats. */
export async function fileReport(
  ctx: Context,
  reporter: Actor,
  { target: { kind, id: targetId }, reason, note = null, clientId }: NewReport,
): Promise<void> {
  const { subjectId, text, picture = null } = await TARGETS[kind].snapshot(ctx, reporter, targetId);
  if (subjectId === reporter.id) throw new Refusal('thats_you');
  const content = {
    kind,
    targetId,
    reporterId: reporter.id,
    subjectId,
    reason,
    note,
    text,
    picture,
  };
  await write(ctx, reporter, ({ stores, now }) =>
    stores.reports.add({
      ...content,
      id: idFor('report', reporter.id, clientId),
      state: 'open',
      fingerprint: hash('sha256', JSON.stringify(content), 'base64url'),
      createdAt: now,
    }),
  );
}
