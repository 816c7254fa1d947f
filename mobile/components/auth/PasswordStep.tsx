import { PASSWORD_LENGTH } from '@debei/core/sign-in';
import Lock from 'lucide-react-native/icons/lock';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLogInMutation } from '@/api/auth';
import { isTransient } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { resolverFor } from '@/forms/resolverFor';
import { useErrorText } from '@/hooks/useErrorText';
import { useWrite } from '@/hooks/useWrite';
import { AuthFrame } from './AuthFrame';
import { AuthHeading } from './AuthHeading';
import { EmailField } from './EmailField';
import type { Progress, StepProps } from './steps';
import { useSendMail } from './useSendMail';
import { useStartSession } from './useStartSession';

interface Props extends StepProps {
  form: Exclude<Progress['form'], 'welcome'>;
}

/** Signing up and resetting differ only in their words: both prove the mailbox with a code. */
export function PasswordStep({ form, progress, inviteToken, goTo }: Props) {
  const { t } = useTranslation();
  const write = useWrite();
  const startSession = useStartSession();
  const errorText = useErrorText();
  const [logIn, { error }] = useLogInMutation();
  const [sendMail] = useSendMail();
  const isNew = form !== 'logIn';
  const { control, handleSubmit, getValues, setFocus, formState } = useForm({
    resolver: resolverFor(({ accountForms }) =>
      isNew ? accountForms.newPassword : accountForms.logIn,
    ),
    defaultValues: { email: progress.email, password: progress.password ?? '' },
  });

  const switchTo = (next: Progress['form']): void =>
    goTo({ form: next, email: getValues('email') });
  const submit = (): void =>
    void handleSubmit(({ email, password }) =>
      isNew
        ? sendMail({ email, inviteToken, purpose: 'password' }, () =>
            goTo({ form, email, password, mailed: true }),
          )
        : write(() => logIn({ email, password, inviteToken }), {
            onSuccess: startSession,
            onError: (refusal) => !isTransient(refusal),
          }),
    )();

  return (
    <AuthFrame onBack={() => switchTo(isNew ? 'logIn' : 'welcome')}>
      <AuthHeading title={t(`auth.${form}.title`)}>{t(`auth.${form}.text`)}</AuthHeading>
      <EmailField
        control={control}
        name="email"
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
      {!isNew && (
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
