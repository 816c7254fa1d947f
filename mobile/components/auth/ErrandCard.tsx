import type { Errand } from '@debei/core/schemas/auth';
import { skipToken } from '@reduxjs/toolkit/query';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';
import { isGone } from '@/api/errors';
import { useGetEventQuery } from '@/api/events';
import { useInvitePreviewQuery } from '@/api/invites';
import { ErrandRow } from './ErrandRow';

interface Props {
  errand: Errand;
  /** It came with a mail, and cannot be put aside. */
  isMailed?: boolean;
}

/** The event that signing in will answer. */
export function ErrandCard({ errand, isMailed }: Props) {
  const { t } = useTranslation();
  const { inviteToken, eventId, occurrenceDate, answer } = errand;
  const invitation = useInvitePreviewQuery(inviteToken ?? skipToken);
  const event = useGetEventQuery(
    eventId ? { id: eventId, occurrenceDate: occurrenceDate ?? undefined } : skipToken,
  );
  const { currentData: about, error } = inviteToken ? invitation : event;
  const isFull = about?.capacity && about.counts.going >= about.capacity;
  const yes = about?.dateOptions.length ? 'vote' : isFull ? 'wait' : 'going';

  return (
    <ErrandRow
      icon={MailOpen}
      title={isGone(error) ? t('invite.link.gone') : (about?.title ?? t('auth.errand.unnamed'))}
      subtitle={
        answer && !isGone(error) ? t(`auth.errand.${answer === 'going' ? yes : answer}`) : null
      }
      putAsideLabel={isMailed ? undefined : t('auth.errand.putAside')}
      params={['invite', 'event', 'date', 'answer']}
    />
  );
}
