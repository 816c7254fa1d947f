import type { Group } from '@debei/core/schemas/group';
import { useGetGroupsQuery } from '@/api/groups';
import type { Draft } from './draft';

type Circle = Pick<Draft, 'groupId' | 'wholeGroup'>;

interface GroupChoice {
  groups: Group[];
  isLoading: boolean;
  /** A plan starts out for the whole group, whose members the server invites. */
  choose: (groupId: string | null) => Circle;
}

export function useGroupChoice(): GroupChoice {
  const { data: groups = [], isFetching } = useGetGroupsQuery();

  function choose(groupId: string | null): Circle {
    const isOwn = groups.some(({ id }) => id === groupId);
    return { groupId: isOwn ? groupId : null, wholeGroup: isOwn };
  }

  return { groups, isLoading: isFetching, choose };
}
