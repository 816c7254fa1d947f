import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { isGone } from '@/api/errors';
import { useGetEventQuery } from '@/api/events';
import { useInvitePreviewQuery } from '@/api/invites';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useProgress } from './useProgress';

/** The event that signing in will answer, with the way to put that aside. */
export function ErrandCard() {
  const { t } = useTranslation();
  const [{ errand }, advance] = useProgress();
  const { inviteToken, eventId, occurrenceDate, answer } = errand;
  const invitation = useInvitePreviewQuery(inviteToken ?? skipToken);
  const event = useGetEventQuery(
    eventId ? { id: eventId, occurrenceDate: occurrenceDate ?? undefined } : skipToken,
  );
  const { currentData: about, error } = inviteToken ? invitation : event;
  const isVote = answer === 'going' && Boolean(about?.dateOptions.length);

  function putAside(): void {
    advance({ errand: {} });
    router.setParams({ invite: undefined, event: undefined, date: undefined, answer: undefined });
  }

  return (
    <RowGroup>
      <ListRow
        icon={MailOpen}
        title={isGone(error) ? t('invite.link.gone') : (about?.title ?? t('auth.errand.unnamed'))}
        subtitle={answer && !isGone(error) ? t(`auth.errand.${isVote ? 'vote' : answer}`) : null}
        trailing={
          <IconButton
            icon={X}
            variant="plain"
            color="softInk"
            label={t('auth.errand.putAside')}
            onPress={putAside}
          />
        }
      />
    </RowGroup>
  );
}
