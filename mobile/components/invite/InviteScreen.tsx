import type { EventDetail } from '@debei/core/schemas/event';
import Share2 from 'lucide-react-native/icons/share-2';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInviteGuestsMutation } from '@/api/events';
import { EventSubscreen } from '@/components/event/EventSubscreen';
import { isHosting, mayInvite } from '@/components/event/standing';
import { PeoplePicker } from '@/components/people/PeoplePicker';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toasts';
import { useGoBack } from '@/hooks/useGoBack';
import { useWrite } from '@/hooks/useWrite';
import { useShareLink } from './useShareLink';

export function InviteScreen(address: { id: string; date?: string }) {
  const { t } = useTranslation();
  return (
    <EventSubscreen {...address} title={t('invite.friends.title')}>
      {(event, header) => <Inviting event={event} header={header} />}
    </EventSubscreen>
  );
}

function Inviting({ event, header }: { event: EventDetail; header: ReactNode }) {
  const { t } = useTranslation();
  const write = useWrite();
  const goBack = useGoBack(`/events/${event.id}`);
  const { share, linkSheet } = useShareLink(event);
  const [invite, { isLoading }] = useInviteGuestsMutation();
  const [inviteeIds, setInviteeIds] = useState<string[]>([]);
  const count = inviteeIds.length;

  function send(): void {
    // A host invites to the whole series; on a public one, people ask friends along to one date.
    const occurrenceDate = isHosting(event) ? undefined : event.occurrence.occurrenceDate;
    void write(() => invite({ id: event.id, inviteeIds, occurrenceDate }), {
      onSuccess() {
        showToast({ message: t('invite.friends.sent', { count }), tone: 'positive' });
        goBack();
      },
    });
  }

  if (!mayInvite(event)) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={UserX}
          title={t('invite.friends.closed')}
          action={{ label: t('invite.friends.backToEvent'), onPress: goBack }}
        />
      </Screen>
    );
  }
  const label = count > 0 ? t('invite.friends.sendTo', { count }) : t('invite.friends.send');
  return (
    <Screen
      header={header}
      footer={<Button label={label} disabled={count === 0} busy={isLoading} onPress={send} />}
    >
      <RowGroup>
        <ListRow
          icon={Share2}
          title={t('invite.share')}
          subtitle={t('invite.friends.byLink')}
          onPress={share}
        />
      </RowGroup>
      <PeoplePicker
        selectedIds={inviteeIds}
        onChange={setInviteeIds}
        lockedIds={[...event.attendees, ...event.unanswered].map(({ id }) => id)}
      />
      {linkSheet}
    </Screen>
  );
}
