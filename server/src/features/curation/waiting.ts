import type { Waiting } from '@debei/core/schemas/curation';
import type { Context } from '../../platform/context';
import { openRequests } from './requests';

export async function countWaiting(ctx: Context): Promise<Waiting> {
  const [requests, cases] = await Promise.all([openRequests(ctx), ctx.stores.reports.cases()]);
  return { requests: requests.length, reports: cases.length };
}
