import type { FriendRequest } from '@debei/core/schemas/friend';
import type { Person } from '@debei/core/schemas/user';
import { useTranslation } from 'react-i18next';
import {
  useAcceptFriendRequestMutation,
  useBlockMutation,
  useCloseFriendRequestMutation,
  useUnblockMutation,
  useUnfriendMutation,
} from '@/api/friends';
import { useConfirm } from '@/components/ui/Confirm';
import { useWrite } from '@/hooks/useWrite';

type PersonActions = Record<'accept' | 'close', (request: FriendRequest) => void> &
  Record<'unfriend' | 'block' | 'unblock', (person: Person) => void>;

/** What a member can do about another. Whatever parts them asks first. */
export function usePersonActions(): PersonActions {
  const { t } = useTranslation();
  const write = useWrite();
  const confirm = useConfirm();
  const [accept] = useAcceptFriendRequestMutation();
  const [close] = useCloseFriendRequestMutation();
  const [unfriend] = useUnfriendMutation();
  const [block] = useBlockMutation();
  const [unblock] = useUnblockMutation();

  async function part(way: 'unfriend' | 'block', { id, displayName }: Person): Promise<void> {
    const confirmed = await confirm({
      title: t(`friends.person.${way}Title`, { name: displayName }),
      message: t(`friends.person.${way}Text`),
      confirmLabel: t(`friends.person.${way}`),
      danger: true,
    });
    if (confirmed) await write(() => ({ unfriend, block })[way](id));
  }

  return {
    accept: (request) => void write(() => accept(request)),
    close: (request) => void write(() => close(request)),
    unfriend: (person) => void part('unfriend', person),
    block: (person) => void part('block', person),
    unblock: ({ id }) => void write(() => unblock(id)),
  };
}
