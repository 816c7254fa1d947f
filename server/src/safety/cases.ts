/** Curators decide all the reports about one thing together. */
import { byId, distinct, groupBy } from '@debei/core/collections';
import type { Page, PageQuery } from '@debei/core/schemas/fields';
import type { Decision, ReportCase } from '@debei/core/schemas/safety';
import { DAY, msOf, plus } from '@debei/core/time';
import { presentPerson } from '../accounts/people';
import type { Context } from '../context';
import { rankedPage } from '../curation/ranked-page';
import type { Actor } from '../events/access';
import type { Job } from '../jobs/jobs';
import { Refusal } from '../refusal';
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
          .map(({ id, reason, note, text, createdAt }) => ({ id, reason, note, text, createdAt })),
      };
    }),
    nextCursor,
  };
}

/** The case closes last, so one whose measures failed stays open and can be decided again. */
export async function decideCase(
  ctx: Context,
  curator: Actor,
  targetId: string,
  { remove, suspend }: Decision,
): Promise<void> {
  const reports = await ctx.stores.reports.byKey('targetId', [targetId], 'open');
  if (!reports[0]) throw new Refusal('already_decided');
  const { kind, subjectId } = reports[0];
  if (suspend) {
    if (!subjectId) throw new Refusal('not_found');
    await suspendAccount(ctx, subjectId);
  }
  if (remove) await TARGETS[kind].remove(ctx, curator, targetId);
  await ctx.stores.reports.close(
    reports.map(({ id }) => id),
    remove || suspend ? 'upheld' : 'dismissed',
  );
}

export const forgetOldReports: Job = {
  name: 'forget-old-reports',
  everyMinutes: 60,
  run: ({ stores, clock }) => stores.reports.removeClosed(plus(clock.now(), -KEPT_MS)),
};
