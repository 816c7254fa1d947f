import { byId } from '@debei/core/collections';
import type { Person } from '@debei/core/schemas/user';
import { useEffect } from 'react';
import { useGetFriendsQuery } from '@/api/friends';
import { useGetGroupsQuery } from '@/api/groups';
import type { DraftProps } from './useDraft';

/** The chosen people. One who is no longer a friend drops out, as nothing could unselect them. */
export function useInvitees({ draft, change }: DraftProps): Person[] {
  const queries = [useGetFriendsQuery(), useGetGroupsQuery()] as const;
  const [{ data: friends = [] }, { data: groups = [] }] = queries;
  const known = byId([
    ...(draft.original?.guests ?? []),
    ...friends,
    ...groups.flatMap(({ members }) => members),
  ]);
  const invitees = draft.inviteeIds.flatMap((id) => known.get(id) ?? []);
  const isCurrent = queries.every(({ isSuccess, isFetching }) => isSuccess && !isFetching);

  useEffect(() => {
    if (isCurrent && invitees.length < draft.inviteeIds.length)
      change({ inviteeIds: invitees.map(({ id }) => id) });
  });
  return invitees;
}
