import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { UNMAILED } from '@/store/signIn';
import { AuthFrame } from './AuthFrame';
import { AuthHeading } from './AuthHeading';
import { useProgress } from './useProgress';
import { useProof } from './useProof';

/** The code was right, but a sign-up has found an account, or a reset none. */
export function SurpriseStep() {
  const { t } = useTranslation();
  const [{ email, code, hasAccount }, advance] = useProgress();
  const { signIn, isBusy } = useProof();
  const goBack = (): void => advance(UNMAILED);
  const surprise = hasAccount ? 'account_exists' : 'no_account';
  const [main, other] = hasAccount
    ? [() => signIn({ code }), () => advance({ form: 'reset' })]
    : [() => advance({ form: 'signUp' }), goBack];

  return (
    <AuthFrame onBack={goBack}>
      <AuthHeading title={t(`auth.${surprise}.title`)}>
        {t(`auth.${surprise}.text`, { email })}
      </AuthHeading>
      <Button label={t(`auth.${surprise}.main`)} busy={isBusy} onPress={main} />
      <Button
        label={t(`auth.${surprise}.other`)}
        variant="secondary"
        disabled={isBusy}
        onPress={other}
      />
    </AuthFrame>
  );
}
