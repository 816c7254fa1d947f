import type { Day, Instant } from '@debei/core/time';
import type { Parts } from '../context';
import type { Job } from '../jobs/jobs';

/** Something that people hear about outside the app. */
export type Notice =
  | { kind: 'invitation'; eventId: string; actorId: string; occurrenceDate: Day | null }
  | { kind: 'friendRequest'; actorId: string }
  | { kind: 'moved'; eventId: string; time: boolean; place: boolean }
  | { kind: 'skipped'; eventId: string; occurrenceDate: Day }
  // The event may be deleted before this goes out.
  | { kind: 'cancelled'; eventId: string; title: string; startAt: Instant; series: boolean };

export const noticeJob: Job<{ notice: Notice; userIds: readonly string[] }> = {
  name: 'notice',
  async run({ log }, { notice, userIds }) {
    log.debug({ kind: notice.kind, recipients: userIds.length }, 'Notice');
  },
};

export async function notify(
  { jobs }: Pick<Parts, 'jobs'>,
  userIds: readonly string[],
  notice: Notice,
): Promise<void> {
  if (userIds.length > 0) await jobs.add(noticeJob, { notice, userIds });
}
