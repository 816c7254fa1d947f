import type { Group } from '@debei/core/schemas/group';
import type { Person } from '@debei/core/schemas/user';
import { useTranslation } from 'react-i18next';
import {
  useDeleteGroupMutation,
  useRemoveGroupMemberMutation,
  useResetGroupLinkMutation,
} from '@/api/groups';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useGoBack } from '@/hooks/useGoBack';
import { useMe } from '@/hooks/useMe';

interface GroupActions {
  removeMember: (member: Person, onSuccess: () => void) => Promise<void>;
  resetLink: () => Promise<void>;
  leave: () => Promise<void>;
  dissolve: () => Promise<void>;
}

/** What ends a membership, a link or the group. Each asks first, and says what it costs. */
export function useGroupActions({ id, name, ownerId, members }: Group): GroupActions {
  const { t } = useTranslation();
  const me = useMe();
  const ask = useConfirmedWrite();
  const goBack = useGoBack('/friends');
  const [remove] = useRemoveGroupMemberMutation();
  const [deleteGroup] = useDeleteGroupMutation();

  const [resetLink] = useResetGroupLinkMutation();
  const heir = ownerId === me.id && members[1];
  const succession = heir && t('groups.leaveAsOwner', { name: heir.displayName });

  return {
    removeMember: (member, onSuccess) =>
      ask({
        title: t('groups.removeTitle', { name: member.displayName }),
        message: t('groups.removeText'),
        confirmLabel: t('common.remove'),
        danger: true,
        send: () => remove({ id, userId: member.id }),
        onSuccess,
      }),
    resetLink: () =>
      ask({
        title: t('company.team.resetTitle'),
        message: t('company.team.resetText'),
        confirmLabel: t('company.team.reset'),
        danger: true,
        send: () => resetLink(id),
        done: t('company.team.resetDone'),
      }),
    leave: () =>
      ask({
        title: t('groups.leaveTitle', { name }),
        message: [t('groups.leaveText'), succession].filter(Boolean).join(' '),
        confirmLabel: t('groups.leave'),
        danger: true,
        send: () => remove({ id, userId: me.id }),
        onSuccess: goBack,
      }),
    dissolve: () =>
      ask({
        title: t('groups.deleteTitle', { name }),
        message: t('groups.deleteText'),
        confirmLabel: t('groups.delete'),
        danger: true,
        send: () => deleteGroup(id),
        onSuccess: goBack,
      }),
  };
}
