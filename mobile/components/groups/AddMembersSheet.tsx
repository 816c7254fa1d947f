import type { Group } from '@debei/core/schemas/group';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddGroupMembersMutation } from '@/api/groups';
import { PeoplePicker } from '@/components/people/PeoplePicker';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useWrite } from '@/hooks/useWrite';

interface Props {
  group: Group;
  onClose: () => void;
}

export function AddMembersSheet({ group, onClose }: Props) {
  const { t } = useTranslation();
  const write = useWrite();
  const [add, adding] = useAddGroupMembersMutation();
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const number = memberIds.length;

  const footer = (
    <Button
      label={number > 0 ? t('groups.addCount', { number }) : t('common.add')}
      disabled={number === 0}
      busy={adding.isLoading}
      onPress={() => void write(() => add({ id: group.id, memberIds }), { onSuccess: onClose })}
    />
  );
  return (
    <Sheet tall title={t('groups.addMembers')} onClose={onClose} footer={footer}>
      <PeoplePicker
        friendsOnly
        selectedIds={memberIds}
        lockedIds={group.memberIds}
        onChange={setMemberIds}
      />
    </Sheet>
  );
}
