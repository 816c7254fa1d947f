import type { MailboxProof } from '@debei/core/schemas/auth';
import { useTranslation } from 'react-i18next';
import { useVerifyMutation } from '@/api/auth';
import { isTransient } from '@/api/errors';
import { useErrorText } from '@/hooks/useErrorText';
import { useWrite } from '@/hooks/useWrite';
import { useAppDispatch } from '@/store/hooks';
import { attemptId } from '@/store/signIn';
import { useProgress } from './useProgress';
import { useStartSession } from './useStartSession';

type Prove = (proof: Pick<MailboxProof, 'code' | 'password' | 'account'>) => void;

/** Signs in with a mailed code. */
export function useProof(onRefused: (message: string) => void): [prove: Prove, isBusy: boolean] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const write = useWrite();
  const errorText = useErrorText();
  const startSession = useStartSession();
  const [{ errand, email, displayName }, advance] = useProgress();
  const [verify, { isLoading }] = useVerifyMutation();

  const prove: Prove = (proof) => {
    const who = { email, displayName: displayName || undefined, clientId: dispatch(attemptId()) };
    void write(() => verify({ ...errand, ...who, ...proof }), {
      onSuccess: (session) => startSession(session, errand),
      onError(error) {
        if (isTransient(error)) return false;
        const { code } = error;
        const surprise = code === 'account_exists' || code === 'no_account' ? code : null;
        advance({ surprise });
        if (!surprise) onRefused(code === 'invalid_code' ? t('auth.code.wrong') : errorText(error));
        return true;
      },
    });
  };
  return [prove, isLoading];
}
