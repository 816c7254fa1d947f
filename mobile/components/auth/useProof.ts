import type { MailboxProof } from '@debei/core/schemas/auth';
import { useTranslation } from 'react-i18next';
import { useCheckCodeMutation, useVerifyMutation } from '@/api/auth';
import { isTransient, type RequestError } from '@/api/errors';
import { showToast } from '@/components/ui/Toasts';
import { useErrorText } from '@/hooks/useErrorText';
import { useWrite } from '@/hooks/useWrite';
import { useAppDispatch } from '@/store/hooks';
import { attemptIds, UNMAILED } from '@/store/signIn';
import { useProgress } from './useProgress';
import { useStartSession } from './useStartSession';

interface Proof {
  /** Goes on to the new password if the code is right. */
  check: (code: string) => void;
  signIn: (proof: Pick<MailboxProof, 'code' | 'password' | 'account'>) => void;
  isBusy: boolean;
}

/** Uses a mailed code. A step with no field to `showRefusal` at goes back to ask for a new one. */
export function useProof(showRefusal?: (message: string) => void): Proof {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const write = useWrite();
  const errorText = useErrorText();
  const startSession = useStartSession();
  const [{ errand, email, displayName }, advance] = useProgress();
  const [checkCode, checking] = useCheckCodeMutation();
  const [verify, verifying] = useVerifyMutation();

  function onError(error: RequestError): boolean {
    if (isTransient(error)) return false;
    const { code } = error;
    const wording = (ifInvalid: string) => (code === 'invalid_code' ? ifInvalid : errorText(error));
    if (code === 'account_exists' || code === 'no_account') {
      advance({ hasAccount: code === 'account_exists' });
    } else if (showRefusal) {
      showRefusal(wording(t('auth.code.wrong')));
    } else {
      advance(UNMAILED);
      showToast({ message: wording(t('auth.code.lapsed')), tone: 'danger' });
    }
    return true;
  }

  return {
    check: (code) =>
      void write(() => checkCode({ email, code, clientId: dispatch(attemptIds()).clientId }), {
        onSuccess: ({ hasAccount }) => advance({ code, hasAccount }),
        onError,
      }),
    signIn(proof) {
      const who = { email, displayName: displayName || undefined, ...dispatch(attemptIds()) };
      void write(() => verify({ ...errand, ...who, ...proof }), {
        onSuccess: (session) => startSession(session, errand),
        onError,
      });
    },
    isBusy: checking.isLoading || verifying.isLoading,
  };
}
