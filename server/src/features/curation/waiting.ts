import type { Waiting } from '@debei/core/schemas/curation';
import { msOf } from '@debei/core/time';
import type { Context } from '../../platform/context';
import { countTasks } from '../imports/desk/tasks';
import { openRequests } from './requests';
import { PASSES } from './search';

/** How many things of each kind need a curator. */
export async function countWaiting(ctx: Context): Promise<Waiting> {
  const [requests, cases, tasks] = await Promise.all([
    openRequests(ctx),
    ctx.stores.reports.cases(),
    countTasks(ctx),
  ]);
  const waiting = {
    ...tasks,
    requests: requests.length,
    reports: cases.length,
    unlocated: 0,
    uncategorised: 0,
  };
  const now = msOf(ctx.clock.now());
  for (const dates of ctx.catalogue.programme.listings.values()) {
    const last = dates.at(-1);
    if (last && PASSES.unlocated(last.event, last.end <= now)) waiting.unlocated++;
    if (last && PASSES.uncategorised(last.event, last.end <= now)) waiting.uncategorised++;
  }
  return waiting;
}
