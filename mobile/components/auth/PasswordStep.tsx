import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useLogInMutation } from '@/api/auth';
import { isTransient } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useErrorText } from '@/hooks/useErrorText';
import { useWrite } from '@/hooks/useWrite';
import { useAppDispatch } from '@/store/hooks';
import { attemptIds, type Progress } from '@/store/signIn';
import { AuthFrame } from './AuthFrame';
import { AuthHeading } from './AuthHeading';
import { NameAndEmail } from './NameAndEmail';
import { TermsNote } from './TermsNote';
import { useAskForCode } from './useAskForCode';
import { needsName, useProgress } from './useProgress';
import { useSignInForm } from './useSignInForm';
import { useStartSession } from './useStartSession';

export function PasswordStep() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const write = useWrite();
  const startSession = useStartSession();
  const errorText = useErrorText();
  const [progress, advance] = useProgress();
  const { errand } = progress;
  const [logIn, { error }] = useLogInMutation();
  const [askForCode, isSending] = useAskForCode();
  const fields = useSignInForm();
  const { control, handleSubmit, setFocus, formState } = fields;
  const isBarred = error?.code === 'too_many_passwords' || error?.code === 'too_many_sign_ins';

  const switchTo = (next: Progress['form']): void => advance({ form: next });
  const submit = (): void =>
    void handleSubmit(({ email, password }) =>
      write(() => logIn({ ...errand, email, password, ...dispatch(attemptIds()) }), {
        onSuccess: (session) => startSession(session, errand),
        onError: (refusal) => !isTransient(refusal),
      }),
    )();

  function goByMail(): void {
    // The mail can make an account, which must not reach a guest list without a name.
    if (needsName(progress) && !progress.displayName.trim()) switchTo('welcome');
    else void askForCode(progress);
  }

  return (
    <AuthFrame onBack={() => switchTo('welcome')}>
      <AuthHeading title={t('auth.logIn.title')}>{t('auth.logIn.text')}</AuthHeading>
      <NameAndEmail
        form={fields}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        icon={Lock}
        password
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {error && !isTransient(error) ? (
        <Banner tone="danger" message={isBarred ? t('auth.logIn.barred') : errorText(error)} />
      ) : null}
      {isBarred && <Button label={t('auth.sendLink')} busy={isSending} onPress={goByMail} />}
      {isBarred && <TermsNote />}
      <Button
        label={t('auth.signIn')}
        variant={isBarred ? 'secondary' : 'primary'}
        busy={formState.isSubmitting}
        onPress={submit}
      />
      <Button
        label={t('auth.signUp.title')}
        variant="secondary"
        onPress={() => switchTo('signUp')}
      />
      <Button label={t('auth.forgot')} variant="quiet" onPress={() => switchTo('reset')} />
    </AuthFrame>
  );
}
