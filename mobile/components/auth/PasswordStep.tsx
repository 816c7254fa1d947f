import { PASSWORD_LENGTH } from '@debei/core/sign-in';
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
import { attemptId, type Progress } from '@/store/signIn';
import { AuthFrame } from './AuthFrame';
import { AuthHeading } from './AuthHeading';
import { NameAndEmail } from './NameAndEmail';
import { TermsNote } from './TermsNote';
import { useAskForCode } from './useAskForCode';
import { useProgress } from './useProgress';
import { useSignInForm } from './useSignInForm';
import { useStartSession } from './useStartSession';

interface Props {
  form: Exclude<Progress['form'], 'welcome'>;
  /** The new password, for someone who comes back from the code. */
  chosen: string;
  onChoose: (password: string) => void;
}

/** Signing up and resetting differ only in their words: both prove the mailbox with a code. */
export function PasswordStep({ form, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const write = useWrite();
  const startSession = useStartSession();
  const errorText = useErrorText();
  const [{ errand }, advance] = useProgress();
  const [logIn, { error }] = useLogInMutation();
  const [askForCode] = useAskForCode();
  const isNew = form !== 'logIn';
  const fields = useSignInForm(isNew ? chosen : '');
  const { control, handleSubmit, setFocus, formState } = fields;

  const switchTo = (next: Progress['form']): void => advance({ form: next });
  const submit = (): void =>
    void handleSubmit(({ email, password, displayName }) => {
      if (isNew) onChoose(password);
      return isNew
        ? askForCode({ email, displayName })
        : write(() => logIn({ ...errand, email, password, clientId: dispatch(attemptId()) }), {
            onSuccess: (session) => startSession(session, errand),
            onError: (refusal) => !isTransient(refusal),
          });
    })();

  return (
    <AuthFrame onBack={() => switchTo(isNew ? 'logIn' : 'welcome')}>
      <AuthHeading title={t(`auth.${form}.title`)}>{t(`auth.${form}.text`)}</AuthHeading>
      <NameAndEmail
        form={fields}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t(form === 'reset' ? 'auth.newPassword' : 'auth.password')}
        hint={isNew ? t('errors.fields.too_short', { n: PASSWORD_LENGTH.min }) : undefined}
        icon={Lock}
        password
        autoComplete={isNew ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {error && !isTransient(error) ? <Banner tone="danger" message={errorText(error)} /> : null}
      <Button
        label={t(isNew ? 'auth.sendCode' : 'auth.signIn')}
        busy={formState.isSubmitting}
        onPress={submit}
      />
      {isNew ? (
        <TermsNote />
      ) : (
        <>
          <Button
            label={t('auth.signUp.title')}
            variant="secondary"
            onPress={() => switchTo('signUp')}
          />
          <Button label={t('auth.forgot')} variant="quiet" onPress={() => switchTo('reset')} />
        </>
      )}
    </AuthFrame>
  );
}
