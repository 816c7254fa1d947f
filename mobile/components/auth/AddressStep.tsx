import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { AuthFrame } from './AuthFrame';
import { AuthHeading } from './AuthHeading';
import { NameAndEmail } from './NameAndEmail';
import { TermsNote } from './TermsNote';
import { useAskForCode } from './useAskForCode';
import { useProgress } from './useProgress';
import { useSignInForm } from './useSignInForm';

/** Signing up and resetting differ only in their words: both first prove the mailbox with a code. */
export function AddressStep({ purpose }: { purpose: 'signUp' | 'reset' }) {
  const { t } = useTranslation();
  const [, advance] = useProgress();
  const [askForCode] = useAskForCode();
  const form = useSignInForm();
  const submit = (): void => void form.handleSubmit((typed) => askForCode(typed))();

  return (
    <AuthFrame onBack={() => advance({ form: 'logIn' })}>
      <AuthHeading title={t(`auth.${purpose}.title`)}>{t(`auth.${purpose}.text`)}</AuthHeading>
      <NameAndEmail form={form} enterKeyHint="send" onSubmitEditing={submit} />
      <Button label={t('auth.sendCode')} busy={form.formState.isSubmitting} onPress={submit} />
      <TermsNote />
    </AuthFrame>
  );
}
