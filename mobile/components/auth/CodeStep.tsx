import { bareCode, CODE_LENGTH, SIGN_IN_MINUTES } from '@debei/core/sign-in';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toasts';
import { UNMAILED } from '@/store/signIn';
import { fonts, type } from '@/theme/tokens';
import { AuthFrame } from './AuthFrame';
import { AuthHeading } from './AuthHeading';
import { useAskForCode } from './useAskForCode';
import { useProgress } from './useProgress';
import { useProof } from './useProof';
import { useSignInForm } from './useSignInForm';

const isWhole = (typed: string): boolean => bareCode(typed).length === CODE_LENGTH;

/** `password` is the one chosen a step ago. A reload loses it, and it is asked for again. */
export function CodeStep({ password: chosen }: { password: string }) {
  const { t } = useTranslation();
  const [progress, advance] = useProgress();
  const { form, email, code, surprise } = progress;
  const [problem, setProblem] = useState<string>();
  const [prove, isProving] = useProof(setProblem);
  const [askForCode, isSending] = useAskForCode();
  const { control, handleSubmit } = useSignInForm(chosen);
  const [resumesAtSurprise] = useState(surprise !== null);
  const setsPassword = form !== 'welcome';
  const goBack = (): void => advance(UNMAILED);

  const proveWithPassword: typeof prove = (proof) =>
    void handleSubmit(({ password }) => prove({ ...proof, password }))();

  function submit(typed: string): void {
    if (isProving) return;
    if (!isWhole(typed)) setProblem(t('auth.code.incomplete', { length: CODE_LENGTH }));
    else if (!setsPassword) prove({ code: typed });
    else proveWithPassword({ code: typed, account: form === 'signUp' ? 'new' : 'existing' });
  }

  function change(typed: string): void {
    advance({ code: typed });
    setProblem(undefined);
    // Adding the hyphen to a wrong code must not cost another of its five tries.
    if (isWhole(typed) && bareCode(typed) !== bareCode(code)) submit(typed);
  }

  const resend = (): void =>
    void askForCode(progress, () => {
      change('');
      showToast({ message: t('auth.code.resent'), tone: 'positive' });
    });

  const passwordField = setsPassword && !chosen && (
    <FormTextField
      control={control}
      name="password"
      label={t('auth.newPassword')}
      hint={t('auth.code.passwordAgain')}
      icon={Lock}
      password
      autoComplete="new-password"
    />
  );

  if (surprise) {
    const keepPassword = (): void => prove({ code });
    const setPassword = (): void => proveWithPassword({ code });
    const [main, other] =
      surprise === 'account_exists' ? [keepPassword, setPassword] : [setPassword, goBack];
    return (
      <AuthFrame onBack={goBack}>
        <AuthHeading title={t(`auth.${surprise}.title`)}>
          {t(`auth.${surprise}.text`, { email })}
        </AuthHeading>
        {resumesAtSurprise && passwordField}
        <Button label={t(`auth.${surprise}.main`)} busy={isProving} onPress={main} />
        <Button
          label={t(`auth.${surprise}.other`)}
          variant="secondary"
          disabled={isProving}
          onPress={other}
        />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame onBack={goBack}>
      <AuthHeading title={t('auth.code.title')}>
        {t(`auth.code.sent.${setsPassword ? 'password' : 'signIn'}`)}{' '}
        <Text variant="strong">{email}</Text>
      </AuthHeading>
      {passwordField}
      <TextField
        label={t('auth.code.label')}
        hint={t('auth.code.hint', { minutes: SIGN_IN_MINUTES })}
        error={problem}
        value={code}
        onChangeText={change}
        placeholder="••••-••••"
        autoFocus
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit(code)}
        inputStyle={styles.code}
      />
      <Button label={t('auth.signIn')} busy={isProving} onPress={() => submit(code)} />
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
