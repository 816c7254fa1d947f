import type { NewSession } from '@debei/core/schemas/auth';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/Toasts';
import { useAppDispatch } from '@/store/hooks';
import { signedIn } from '@/store/session';

/** Starts using a new session. A link's guest is led on to their event. */
export function useEnter(): (session: NewSession) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return ({ token, user, invite, inviteGone }) => {
    dispatch(
      signedIn({ token, user, destination: invite ? `/events/${invite.eventId}` : undefined }),
    );
    if (inviteGone) showToast({ message: t('errors.codes.link_gone') });
  };
}
