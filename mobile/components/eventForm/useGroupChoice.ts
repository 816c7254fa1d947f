import { distinct } from '@debei/core/collections';
import type { Group } from '@debei/core/schemas/group';
import { useGetBlockedQuery } from '@/api/friends';
import { useGetGroupsQuery } from '@/api/groups';
import { useMe } from '@/hooks/useMe';
import type { Draft } from './draft';

type Circle = Pick<Draft, 'groupId' | 'inviteeIds' | 'addedByGroup'>;

interface GroupChoice {
  groups: Group[];
  isLoading: boolean;
  /** The new group's members take the place of the old one's among the invitees. Those picked by hand stay. */
  choose: (current: Circle, groupId: string | null) => Circle;
}

export function useGroupChoice(): GroupChoice {
  const me = useMe();
  const { data: groups = [], isFetching } = useGetGroupsQuery();
  const blocked = useGetBlockedQuery(undefined, { skip: groups.length === 0 });
  const leftOut = [me, ...(blocked.data ?? [])].map(({ id }) => id);
  const find = (groupId: string | null): Group | undefined =>
    groups.find(({ id }) => id === groupId);

  function choose(current: Circle, groupId: string | null): Circle {
    const group = find(groupId);
    const kept = current.inviteeIds.filter((id) => !current.addedByGroup?.includes(id));
    const inviteeIds = distinct([...kept, ...(group?.memberIds ?? [])]);
    return {
      groupId: group?.id ?? null,
      addedByGroup: inviteeIds.filter((id) => !kept.includes(id)),
      inviteeIds: inviteeIds.filter((id) => !leftOut.includes(id)),
    };
  }

  return { groups, isLoading: isFetching || blocked.isFetching, choose };
}
