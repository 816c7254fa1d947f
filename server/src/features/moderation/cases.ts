/** Curators decide all the reports about one thing together. */
import { byId, distinct, groupBy } from '@debei/core/collections';
import type { Page, PageQuery } from '@debei/core/schemas/fields';
import type { Decision, ReportCase } from '@debei/core/schemas/moderation';
import { DAY, msOf, plus } from '@debei/core/time';
import type { Actor, Context } from '../../platform/context';
import { rankedPage } from '../../platform/http/paging';
import { Refusal } from '../../platform/refusal';
import { presentPerson } from '../accounts/people';
import { chore, write } from '../accounts/write';
import { suspendAccount } from './suspensions';
import { TARGETS } from './targets';

const REPORTS_SHOWN = 20;
/** Long enough to notice someone who does it again. */
const KEPT_MS = 180 * DAY;

type Subject = NonNullable<ReportCase['subject']>;

async function loadSubjects(ctx: Context, ids: string[]): Promise<Map<string, Subject>> {
  const [users, upheld] = await Promise.all([
    ctx.stores.users.byIds(ids),
    ctx.stores.reports.byKey('subjectId', ids, 'upheld'),
  ]);
  const upheldAbout = groupBy(upheld, ({ subjectId }) => subjectId);
  return byId(
    users
      .filter((user) => !user.deletionRequestedAt)
      .map((user) => ({
        ...presentPerson(ctx, user),
        canSuspend: user.role === 'member' && !user.suspendedAt,
        upheld: new Set(upheldAbout.get(user.id)?.map(({ targetId }) => targetId)).size,
      })),
  );
}

/** The one that has waited longest comes first. */
export async function listCases(ctx: Context, wanted: PageQuery): Promise<Page<ReportCase>> {
  const cases = await ctx.stores.reports.cases();
  const { items, nextCursor } = rankedPage(
    cases.map(({ targetId, since }) => ({ id: targetId, rank: msOf(since) })),
    wanted,
  );
  const ids = items.map(({ id }) => id);
  const open = await ctx.stores.reports.byKey('targetId', ids, 'open');
  const subjects = await loadSubjects(ctx, distinct(open.map(({ subjectId }) => subjectId)));
  const reportsAbout = groupBy(open, ({ targetId }) => targetId);

  return {
    items: ids.flatMap((targetId) => {
      const reports = reportsAbout.get(targetId) ?? [];
      if (!reports[0]) return [];
      return {
        id: targetId,
        kind: reports[0].kind,
        subject: subjects.get(reports[0].subjectId ?? '') ?? null,
        count: reports.length,
        reports: reports
          .slice(0, REPORTS_SHOWN)
          .map(({ id, reason, note, text, picture, createdAt }) => ({
            id,
            reason,
            note,
            text,
            picture,
            createdAt,
          })),
      };
    }),
    nextCursor,
  };
}

/** Its measures and its closing hold together, or none does. */
export async function decideCase(
  ctx: Context,
  curator: Actor,
  targetId: string,
  { remove, suspend, reason }: Decision,
): Promise<void> {
  const [first] = await ctx.stores.reports.byKey('targetId', [targetId], 'open');
  if (!first) throw new Refusal('already_decided');
  const { kind, subjectId } = first;

  await write(ctx, { id: curator.id, with: distinct([subjectId]) }, async (tx) => {
    if (!(await tx.stores.reports.close(targetId, remove || suspend ? 'upheld' : 'dismissed')))
      throw new Refusal('already_decided');
    if (remove) await TARGETS[kind].remove(tx, targetId);
    if (suspend) await suspendAccount(tx, subjectId, first.reason, reason);
  });
}

export const forgetOldReports = chore('forget-old-reports', 60, ({ stores, now }) =>
  stores.reports.removeClosed(plus(now, -KEPT_MS)),
);
