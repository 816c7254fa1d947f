import type { EventDetail } from '@debei/core/schemas/event';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { GroupSheet } from './GroupSheet';

export function GroupFromGuestsRow({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={UsersRound}
        title={t('company.team.fromGuests')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <GroupSheet guestsOf={event} onClose={() => setOpen(false)} />}
    </>
  );
}
