import { PASSWORD_LENGTH } from '@debei/core/sign-in';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSetPasswordMutation } from '@/api/me';
import { useSendMail } from '@/components/auth/useSendMail';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { resolverFor } from '@/forms/resolverFor';
import { useGuardedClose } from '@/hooks/useGuardedClose';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { useAppDispatch } from '@/store/hooks';
import { userUpdated } from '@/store/session';

const PROOF_INPUTS = {
  currentPassword: { password: true, autoComplete: 'current-password' },
  code: { autoComplete: 'one-time-code', autoCapitalize: 'characters', autoCorrect: false },
} as const;

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { email, hasPassword } = useMe();
  const dispatch = useAppDispatch();
  const write = useWrite();
  const [setPassword] = useSetPasswordMutation();
  const [sendMail, isSending] = useSendMail();
  const [proofKind, setProofKind] = useState<keyof typeof PROOF_INPUTS>('currentPassword');
  const byCode = proofKind === 'code';
  const { control, handleSubmit, setError, resetField, formState } = useForm({
    resolver: resolverFor(({ accountForms }) => accountForms.passwordChange(hasPassword)),
    defaultValues: { proof: '', password: '' },
  });
  const close = useGuardedClose(formState.isDirty, onClose);

  const save = (): void =>
    void handleSubmit(({ proof, password }) =>
      write(() => setPassword({ password, [proofKind]: proof || undefined }), {
        onSuccess(user) {
          onClose();
          dispatch(userUpdated(user));
          showToast({ message: t('account.password.saved'), tone: 'positive' });
        },
        onError({ code }) {
          const isWrong = code === 'wrong_credentials' || code === 'invalid_code';
          if (isWrong) setError('proof', { message: 'wrong' }, { shouldFocus: true });
          return isWrong;
        },
      }),
    )();

  const mailCode = (): void =>
    void sendMail({ email, purpose: 'password' }, (hitch) => {
      resetField('proof');
      setProofKind('code');
      if (byCode && !hitch) showToast({ message: t('auth.code.resent'), tone: 'positive' });
    });

  return (
    <Sheet
      title={t(hasPassword ? 'account.password.change' : 'account.password.set')}
      onClose={close}
      footer={<Button label={t('common.save')} busy={formState.isSubmitting} onPress={save} />}
    >
      <Text color="softInk">{t('account.password.text')}</Text>
      {hasPassword && (
        <FormTextField
          {...PROOF_INPUTS[proofKind]}
          control={control}
          name="proof"
          label={t(byCode ? 'auth.code.label' : 'account.password.current')}
          hint={byCode ? t('account.password.mailed', { email }) : undefined}
          icon={KeyRound}
        />
      )}
      <FormTextField
        control={control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('errors.fields.too_short', { n: PASSWORD_LENGTH.min })}
        icon={Lock}
        password
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      {hasPassword && (
        <Button
          compact
          variant="quiet"
          label={t(byCode ? 'auth.code.resend' : 'auth.forgot')}
          busy={isSending}
          onPress={mailCode}
        />
      )}
    </Sheet>
  );
}
