import type { Attendee, EventDetail } from '@debei/core/schemas/event';
import type { Person } from '@debei/core/schemas/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { useRemoveGuestMutation } from '@/api/events';
import { PersonSheet } from '@/components/people/PersonSheet';
import { EnterAnswer } from '@/components/plans/EnterAnswer';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { isDateOpen, isHosting } from './standing';

interface Props {
  event: EventDetail;
  person: Person & Pick<Attendee, 'removed'>;
  onClose: () => void;
}

export function GuestSheet({ event, person, onClose }: Props) {
  const { t } = useTranslation();
  const ask = useConfirmedWrite();
  const [removeGuest] = useRemoveGuestMutation();
  const name = person.displayName;
  const isOwnGuest = isHosting(event) && person.id !== event.hostId && !person.removed;

  const remove = (): Promise<void> =>
    ask({
      title: t('event.guests.remove.question', { name }),
      message: t('event.guests.remove.text'),
      confirmLabel: t('common.remove'),
      danger: true,
      send: () => removeGuest({ id: event.id, userId: person.id }),
      done: ({ linkEnded }) =>
        t(linkEnded ? 'company.linkEnded' : 'event.guests.remove.done', { name }),
      onSuccess: onClose,
    });

  return (
    <PersonSheet person={person} onClose={onClose}>
      {isOwnGuest && isDateOpen(event) && <EnterAnswer event={event} person={person} />}
      {isOwnGuest && (
        <RowGroup>
          <ListRow
            danger
            icon={UserMinus}
            title={t('event.guests.remove.label')}
            chevron={false}
            onPress={remove}
          />
        </RowGroup>
      )}
    </PersonSheet>
  );
}
