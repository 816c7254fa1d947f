import { bareCode, CODE_LENGTH, SIGN_IN_MINUTES } from '@debei/core/sign-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toasts';
import { UNMAILED } from '@/store/signIn';
import { fonts, type } from '@/theme/tokens';
import { AuthFrame } from './AuthFrame';
import { AuthHeading } from './AuthHeading';
import { useAskForCode } from './useAskForCode';
import { setsPassword, useProgress } from './useProgress';
import { useProof } from './useProof';

const isWhole = (typed: string): boolean => bareCode(typed).length === CODE_LENGTH;

export function CodeStep() {
  const { t } = useTranslation();
  const [progress, advance] = useProgress();
  const { email, code } = progress;
  const [problem, setProblem] = useState<string>();
  const { check, signIn, isBusy } = useProof(setProblem);
  const [askForCode, isSending] = useAskForCode();
  const isForPassword = setsPassword(progress);
  const purpose = isForPassword ? 'password' : 'signIn';

  function submit(typed: string): void {
    if (isBusy) return;
    if (!isWhole(typed)) setProblem(t('auth.code.incomplete', { length: CODE_LENGTH }));
    else if (isForPassword) check(typed);
    else signIn({ code: typed });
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

  return (
    <AuthFrame onBack={() => advance(UNMAILED)}>
      <AuthHeading title={t('auth.code.title')}>
        {t(`auth.code.sent.${progress.hadTooManyMails ? 'earlier' : purpose}`)}{' '}
        <Text variant="strong">{email}</Text>
      </AuthHeading>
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
      <Button
        label={t(isForPassword ? 'auth.code.next' : 'auth.signIn')}
        busy={isBusy}
        onPress={() => submit(code)}
      />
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
