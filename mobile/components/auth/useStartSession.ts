import type { NewSession } from '@debei/core/schemas/auth';
import { useTranslation } from 'react-i18next';
import { useJoinedToast } from '@/components/invite/useJoinedToast';
import { showToast } from '@/components/ui/Toasts';
import { useAppDispatch } from '@/store/hooks';
import { signedIn } from '@/store/session';

/** Starts using a new session. A link's guest is led on to their event. */
export function useStartSession(): (session: NewSession) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const announceJoined = useJoinedToast();
  return ({ token, user, invite, inviteGone }) => {
    dispatch(
      signedIn({ token, user, destination: invite ? `/events/${invite.eventId}` : undefined }),
    );
    // A newcomer had no answer to lose, and the toast's Undo would lie on Setup's button.
    if (invite && user.setupDone) announceJoined(invite);
    if (inviteGone) showToast({ message: t('errors.codes.link_gone') });
  };
}
