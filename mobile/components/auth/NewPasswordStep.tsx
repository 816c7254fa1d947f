import { PASSWORD_LENGTH } from '@debei/core/sign-in';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { TextField } from '@/components/ui/TextField';
import { resolverFor } from '@/forms/resolverFor';
import { AuthFrame } from './AuthFrame';
import { AuthHeading } from './AuthHeading';
import { useProgress } from './useProgress';
import { useProof } from './useProof';

/** It comes after the trip to the mailbox, so that no password has to be kept through that. */
export function NewPasswordStep() {
  const { t } = useTranslation();
  const [{ email, code, hasAccount }, advance] = useProgress();
  const { signIn, isBusy } = useProof();
  const { control, handleSubmit } = useForm({
    resolver: resolverFor(({ accountForms }) => accountForms.newPassword),
    defaultValues: { password: '' },
  });
  const account = hasAccount ? 'existing' : 'new';

  function submit(): void {
    if (!isBusy) void handleSubmit(({ password }) => signIn({ code, password, account }))();
  }

  return (
    <AuthFrame onBack={() => advance({ hasAccount: null })}>
      <AuthHeading title={t(`auth.choose.${account}.title`)}>
        {t(`auth.choose.${account}.text`)}
      </AuthHeading>
      {/* A password manager files the password under this address. */}
      <TextField
        readOnly
        label={t('auth.email')}
        value={email}
        icon={Check}
        autoComplete="username"
      />
      <FormTextField
        control={control}
        name="password"
        label={t(hasAccount ? 'auth.newPassword' : 'auth.password')}
        hint={t('errors.fields.too_short', { n: PASSWORD_LENGTH.min })}
        icon={Lock}
        password
        autoFocus
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button label={t(`auth.choose.${account}.main`)} busy={isBusy} onPress={submit} />
    </AuthFrame>
  );
}
