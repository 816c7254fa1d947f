import { isPoll, type Occurrence } from '@debei/core/recurrence';
import type { EventDetail } from '@debei/core/schemas/event';
import { namesShown } from '@debei/core/visibility';
import type { Context, Viewer } from '../../../platform/context';
import { presentPerson } from '../../accounts/people';
import type { Opened } from '../access';

/** Who can on which of a poll's `options`. As on a guest list, only the host learns who said no. */
export async function loadVoters(
  ctx: Context,
  viewer: Viewer,
  { event, sight }: Opened,
  options: readonly Occurrence[],
): Promise<EventDetail['voters']> {
  if (!isPoll(event) || sight !== 'full') return [];
  const namedIds = namesShown(event, viewer, sight) === 'friends' && [
    viewer.id,
    ...(await ctx.stores.friendships.friendIds(viewer.id)),
  ];
  return (await ctx.stores.votes.of(viewer.id, event.id)).flatMap((voter) => {
    if (namedIds && !namedIds.includes(voter.id)) return [];
    const showsNo = viewer.id === event.hostId || viewer.id === voter.id;
    const votes = options.map(({ occurrenceDate }) => {
      const vote = voter.votes[occurrenceDate] ?? voter.votes.all ?? null;
      return vote === 'no' && !showsNo ? null : vote;
    });
    return votes.some(Boolean) ? Object.assign(presentPerson(ctx, voter), { votes }) : [];
  });
}
