import { errandIn, signInPath } from '@debei/core/links/addresses';
import { SIGN_IN_MINUTES } from '@debei/core/sign-in';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useVerifyMutation } from '@/api/auth';
import { Button } from '@/components/ui/Button';
import { useOptionalMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { useAppDispatch } from '@/store/hooks';
import { endSession, endSessionLater } from '@/store/leftSessions';
import { attemptIds, progressed, UNMAILED } from '@/store/signIn';
import { AuthFrame } from './AuthFrame';
import { AuthHeading } from './AuthHeading';
import { ErrandCard } from './ErrandCard';
import { SignedInNotice } from './SignedInNotice';
import { useProgress } from './useProgress';
import { useStartSession } from './useStartSession';

/** Mail scanners open links, and some run their scripts. So only the button spends the link. */
export function VerifyScreen() {
  const { t } = useTranslation();
  const { token, ...params } = useLocalSearchParams<{ token?: string }>();
  const [progress] = useProgress();
  // Whoever waits for the mail here may have chosen something else since it was sent.
  const latest = progress.mailedAt
    ? { ...progress.errand, displayName: progress.displayName || undefined }
    : null;
  const errand = latest ?? errandIn(params);
  const me = useOptionalMe();
  const dispatch = useAppDispatch();
  const write = useWrite();
  const startSession = useStartSession();
  const [verify, { error, isLoading, isSuccess, originalArgs }] = useVerifyMutation();
  // On a phone, the next link can arrive while this screen is still open.
  const isSpent = !token || (error?.code === 'invalid_code' && originalArgs?.token === token);
  const state = isSpent ? 'spent' : me ? 'signedIn' : 'ready';

  const signIn = (): void =>
    void write(() => verify({ ...latest, token, ...dispatch(attemptIds()) }), {
      async onSuccess(session) {
        // The earlier session would go on sending its pushes to this device.
        if (!(await dispatch(endSession()))) await dispatch(endSessionLater());
        startSession(session, errand);
      },
      onError: ({ code }) => code === 'invalid_code',
    });

  function goOn(): void {
    dispatch(progressed(UNMAILED));
    router.replace(signInPath(errand));
  }

  return (
    <AuthFrame>
      <AuthHeading title={t(`auth.link.${state}.title`)}>
        {t(`auth.link.${state}.text`, { minutes: SIGN_IN_MINUTES })}
      </AuthHeading>
      {!isSpent && errand.answer ? <ErrandCard errand={errand} isMailed /> : null}
      {me && <SignedInNotice />}
      {!isSpent && (
        <Button
          label={t(me ? 'auth.link.use' : 'auth.signIn')}
          busy={isLoading || isSuccess}
          onPress={signIn}
        />
      )}
      {(isSpent || me) && (
        <Button
          label={t(me ? 'auth.link.stay' : 'auth.link.askAgain')}
          variant={isSpent ? 'primary' : 'secondary'}
          onPress={goOn}
        />
      )}
    </AuthFrame>
  );
}
