import type { Group } from '@debei/core/schemas/group';
import type { Person } from '@debei/core/schemas/user';
import { useTranslation } from 'react-i18next';
import { useDeleteGroupMutation, useRemoveGroupMemberMutation } from '@/api/groups';
import { useConfirm } from '@/components/ui/Confirm';
import { useGoBack } from '@/hooks/useGoBack';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';

interface GroupActions {
  removeMember: (member: Person, onSuccess: () => void) => Promise<void>;
  leave: () => Promise<void>;
  dissolve: () => Promise<void>;
}

/** The ways out of a group. Each asks first, and says what it costs. */
export function useGroupActions({ id, name, ownerId, members }: Group): GroupActions {
  const { t } = useTranslation();
  const me = useMe();
  const write = useWrite();
  const confirm = useConfirm();
  const goBack = useGoBack('/friends');
  const [remove] = useRemoveGroupMemberMutation();
  const [deleteGroup] = useDeleteGroupMutation();

  const ask = (title: string, message: string, confirmLabel: string): Promise<boolean> =>
    confirm({ title, message, confirmLabel, danger: true });

  return {
    async removeMember(member, onSuccess) {
      const title = t('groups.removeTitle', { name: member.displayName });
      if (await ask(title, t('groups.removeText'), t('common.remove')))
        await write(() => remove({ id, userId: member.id }), { onSuccess });
    },
    async leave() {
      const heir = ownerId === me.id && members[1];
      const message = [
        t('groups.leaveText'),
        heir && t('groups.leaveAsOwner', { name: heir.displayName }),
      ]
        .filter(Boolean)
        .join(' ');
      if (await ask(t('groups.leaveTitle', { name }), message, t('groups.leave')))
        await write(() => remove({ id, userId: me.id }), { onSuccess: goBack });
    },
    async dissolve() {
      if (await ask(t('groups.deleteTitle', { name }), t('groups.deleteText'), t('groups.delete')))
        await write(() => deleteGroup(id), { onSuccess: goBack });
    },
  };
}
