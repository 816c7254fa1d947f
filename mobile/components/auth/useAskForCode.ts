import { useAppDispatch } from '@/store/hooks';
import { attemptIds, type Progress } from '@/store/signIn';
import { needsName, setsPassword, useProgress } from './useProgress';
import { useSendMail } from './useSendMail';

type Ask = (who: Pick<Progress, 'email' | 'displayName'>, onSent?: () => void) => Promise<boolean>;

/** Asks for the mail of the current form, and goes on to its code. */
export function useAskForCode(): [ask: Ask, isSending: boolean] {
  const dispatch = useAppDispatch();
  const [progress, advance] = useProgress();
  const [sendMail, isSending] = useSendMail();

  const ask: Ask = async ({ email, displayName: typed }, onSent) => {
    const displayName = needsName(progress) ? typed : '';
    const request = {
      ...progress.errand,
      email,
      displayName: displayName || undefined,
      purpose: setsPassword(progress) ? ('password' as const) : undefined,
      ...dispatch(attemptIds()),
    };
    return sendMail(request, (hitch) => {
      const hadTooManyMails = hitch === 'too_many_mails';
      advance({ email, displayName, mailedAt: Date.now(), hadTooManyMails, hasAccount: null });
      if (!hitch) onSent?.();
    });
  };
  return [ask, isSending];
}
