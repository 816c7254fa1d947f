import type { Occurrence } from '@debei/core/recurrence';
import type { EventDetail } from '@debei/core/schemas/event';
import type { Context, Viewer } from '../../../platform/context';
import { isHiddenFrom } from '../../accounts/hidden';
import { presentPerson } from '../../accounts/people';
import type { Company } from './turnout-stores';

/** Who can on which of a poll's `options`. As on a guest list, only the host learns who said no. */
export const presentVoters = (
  ctx: Context,
  viewer: Viewer,
  { voters, host }: Company,
  options: readonly Occurrence[],
): EventDetail['voters'] =>
  (voters ?? []).flatMap((voter) => {
    if (isHiddenFrom(viewer, voter.id)) return [];
    const showsNo = viewer.id === host?.id || viewer.id === voter.id;
    const votes = options.map(({ occurrenceDate }) => {
      const vote = voter.votes[occurrenceDate] ?? voter.votes.all ?? null;
      return vote === 'no' && !showsNo ? null : vote;
    });
    return votes.some(Boolean) ? Object.assign(presentPerson(ctx, voter), { votes }) : [];
  });
