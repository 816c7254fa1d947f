import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { resolverFor } from '@/forms/resolverFor';
import { useRoom } from '@/hooks/useRoom';
import { space } from '@/theme/tokens';
import { AuthFrame } from './AuthFrame';
import { EmailField } from './EmailField';
import type { StepProps } from './steps';
import { useSendMail } from './useSendMail';

export function WelcomeStep({ progress, inviteToken, goTo }: StepProps) {
  const { t } = useTranslation();
  const { isTall } = useRoom();
  const [sendMail] = useSendMail();
  const { control, handleSubmit, getValues, formState } = useForm({
    resolver: resolverFor(({ accountForms }) => accountForms.email),
    defaultValues: { email: progress.email },
  });
  const submit = (): void =>
    void handleSubmit(({ email }) =>
      sendMail({ email, inviteToken }, () => goTo({ form: 'welcome', email, mailed: true })),
    )();

  return (
    <AuthFrame>
      <View style={[styles.pitch, isTall && styles.roomy]}>
        <View style={[styles.brand, !isTall && styles.inLine]}>
          <Logo size={isTall ? 84 : 56} />
          <Text variant="display" color="accent" level={1}>
            Debei
          </Text>
        </View>
        <Text variant="subtitle">{t('auth.claim')}</Text>
        {inviteToken ? (
          <Banner
            icon={PartyPopper}
            tone="positive"
            message={t('auth.invited')}
            style={styles.invited}
          />
        ) : (
          <Text color="softInk">{t('auth.pitch')}</Text>
        )}
      </View>
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submit} />
      <Button label={t('auth.sendLink')} busy={formState.isSubmitting} onPress={submit} />
      <Button
        label={t('auth.withPassword')}
        variant="secondary"
        onPress={() => goTo({ form: 'logIn', email: getValues('email') })}
      />
    </AuthFrame>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: space.sm },
  invited: { marginTop: space.sm },
  roomy: { paddingBottom: space.xl },
  brand: { gap: space.lg, marginBottom: -space.xs },
  inLine: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.xs },
});
