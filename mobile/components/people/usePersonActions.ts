import type { FriendRequest } from '@debei/core/schemas/friend';
import type { Person } from '@debei/core/schemas/user';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAcceptFriendRequestMutation,
  useBlockMutation,
  useCloseFriendRequestMutation,
  useRequestFriendshipMutation,
  useUnblockMutation,
  useUnfriendMutation,
  useRestoreFriendRequestMutation,
  useBlockEffectsMutation,
} from '@/api/friends';
import { DOUBLE_TAP_MS } from '@/components/ui/strayTaps';
import { showToast } from '@/components/ui/Toasts';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useWrite } from '@/hooks/useWrite';

interface PersonActions {
  ask: (person: Person) => void;
  asking: { isLoading: boolean; isSuccess: boolean };
  accept: (request: FriendRequest) => void;
  close: (request: FriendRequest) => void;
  unfriend: (person: Person) => void;
  block: (person: Person) => void;
  unblock: (person: Person) => void;
}

/** What a member can do about another. Whatever parts them asks first. */
export function usePersonActions(): PersonActions {
  const { t } = useTranslation();
  const write = useWrite();
  const confirmedWrite = useConfirmedWrite();
  const [ask, asking] = useRequestFriendshipMutation();
  const [accept] = useAcceptFriendRequestMutation();
  const [close] = useCloseFriendRequestMutation();
  const [restore] = useRestoreFriendRequestMutation();
  const [effectsOf] = useBlockEffectsMutation();
  const [unfriend] = useUnfriendMutation();
  const [block] = useBlockMutation();
  const [unblock] = useUnblockMutation();
  const lastTap = useRef(-Infinity);

  /** The next person's button moves under the finger, where a double tap would answer them too. */
  function once(send: Parameters<typeof write>[0], onSuccess?: () => void): void {
    if (performance.now() - lastTap.current < DOUBLE_TAP_MS) return;
    lastTap.current = performance.now();
    void write(send, { onSuccess });
  }

  const part = (
    way: 'unfriend' | 'block',
    { id, displayName }: Person,
    details: string[] = [],
  ): Promise<void> =>
    confirmedWrite({
      title: t(`friends.person.${way}Title`, { name: displayName }),
      message: [t(`friends.person.${way}Text`), ...details].join('\n\n'),
      confirmLabel: t(`friends.person.${way}`),
      danger: true,
      send: () => ({ unfriend, block })[way](id),
    });

  async function explainAndBlock(person: Person): Promise<void> {
    // Nothing may stand in the way of a block, so a failure only leaves the names out.
    const { data: effects } = await effectsOf(person.id);
    const sides = (['youLeave', 'theyLeave'] as const).filter((side) => effects?.[side].length);
    await part(
      'block',
      person,
      sides.map((side) => t(`company.block.${side}`, { names: effects?.[side].join(', ') })),
    );
  }

  function offerUndo({ id, direction }: FriendRequest): void {
    const action = { label: t('common.undo'), onPress: () => void write(() => restore(id)) };
    if (direction === 'incoming') showToast({ message: t('company.declined'), action });
  }

  return {
    ask: ({ username }) => once(() => ask(username)),
    asking,
    accept: (request) => once(() => accept(request)),
    close: (request) =>
      once(
        () => close(request),
        () => offerUndo(request),
      ),
    unfriend: (person) => void part('unfriend', person),
    block: (person) => void explainAndBlock(person),
    unblock: ({ id }) => once(() => unblock(id)),
  };
}
