import { eventPath } from '@debei/core/links/addresses';
import type { Errand, NewSession } from '@debei/core/schemas/auth';
import { useTranslation } from 'react-i18next';
import { useJoinedToast } from '@/components/invite/useJoinedToast';
import { showToast } from '@/components/ui/Toasts';
import { useAppDispatch } from '@/store/hooks';
import { signedIn } from '@/store/session';

/** Starts using a new session, and leads on to what its owner came for. */
export function useStartSession(): (session: NewSession, errand: Errand) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const announceJoined = useJoinedToast();
  return ({ token, user, invite, answer, inviteGone, next }, { occurrenceDate }) => {
    const event = invite ? eventPath(invite.eventId, occurrenceDate) : undefined;
    dispatch(signedIn({ token, user, destination: next ?? event }));
    if (invite) announceJoined(invite, { answer, occurrenceDate }, !user.setupDone);
    if (inviteGone) showToast({ message: t('errors.codes.link_gone') });
  };
}
