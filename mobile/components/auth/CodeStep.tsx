import { bareCode, CODE_LENGTH, SIGN_IN_MINUTES } from '@debei/core/sign-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useVerifyMutation } from '@/api/auth';
import { isTransient } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toasts';
import { useErrorText } from '@/hooks/useErrorText';
import { useWrite } from '@/hooks/useWrite';
import { fonts, type } from '@/theme/tokens';
import { AuthFrame } from './AuthFrame';
import { AuthHeading } from './AuthHeading';
import type { StepProps } from './steps';
import { useSendMail } from './useSendMail';
import { useStartSession } from './useStartSession';

const isWhole = (typed: string): boolean => bareCode(typed).length === CODE_LENGTH;

export function CodeStep({ progress, inviteToken, goTo }: StepProps) {
  const { t } = useTranslation();
  const write = useWrite();
  const startSession = useStartSession();
  const errorText = useErrorText();
  const [verify, { isLoading }] = useVerifyMutation();
  const [sendMail, isSending] = useSendMail();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const { email, password } = progress;
  const purpose = password ? 'password' : 'signIn';

  function submit(code: string): void {
    if (isLoading) return;
    if (!isWhole(code)) return setProblem(t('auth.code.incomplete', { length: CODE_LENGTH }));
    void write(() => verify({ email, code, password }), {
      onSuccess: startSession,
      onError(error) {
        if (isTransient(error)) return false;
        setProblem(error.code === 'invalid_code' ? t('auth.code.wrong') : errorText(error));
        return true;
      },
    });
  }

  function change(code: string): void {
    setTyped(code);
    setProblem(undefined);
    // Adding the hyphen to a wrong code must not cost another of its five tries.
    if (isWhole(code) && bareCode(code) !== bareCode(typed)) submit(code);
  }

  const resend = (): void =>
    void sendMail({ email, inviteToken, purpose }, (isNew) => {
      if (!isNew) return;
      change('');
      showToast({ message: t('auth.code.resent'), tone: 'positive' });
    });

  return (
    <AuthFrame onBack={() => goTo({ ...progress, mailed: false })}>
      <AuthHeading title={t('auth.code.title')}>
        {t(`auth.code.sent.${purpose}`)} <Text variant="strong">{email}</Text>
      </AuthHeading>
      <TextField
        label={t('auth.code.label')}
        hint={t('auth.code.hint', { minutes: SIGN_IN_MINUTES })}
        error={problem}
        value={typed}
        onChangeText={change}
        placeholder="••••-••••"
        autoFocus
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit(typed)}
        inputStyle={styles.code}
      />
      <Button label={t('auth.signIn')} busy={isLoading} onPress={() => submit(typed)} />
      <Button label={t('auth.code.resend')} variant="quiet" busy={isSending} onPress={resend} />
    </AuthFrame>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontFamily: fonts.bold,
    fontSize: type.subtitle.fontSize,
    letterSpacing: 3,
    textAlign: 'center',
  },
});
