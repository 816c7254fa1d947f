import { eventPath, groupLinkPath, groupTokenOf, linkPath } from '@debei/core/links/addresses';
import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useGoBack';
import { useLookAround } from '@/hooks/useLookAround';
import { useRoom } from '@/hooks/useRoom';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme/tokens';
import { AuthFrame } from './AuthFrame';
import { ErrandCard } from './ErrandCard';
import { GroupErrandCard } from './GroupErrandCard';
import { NameAndEmail } from './NameAndEmail';
import { TermsNote } from './TermsNote';
import { useAskForCode } from './useAskForCode';
import { useProgress } from './useProgress';
import { useSignInForm } from './useSignInForm';

export function WelcomeStep() {
  const { t } = useTranslation();
  const [{ errand }, advance] = useProgress();
  const isLooking = useAppSelector(({ session }) => session.isLooking);
  const [askForCode] = useAskForCode();
  const lookAround = useLookAround();
  const goBack = useGoBack();
  const form = useSignInForm();
  const submit = (): void => void form.handleSubmit((typed) => askForCode(typed))();

  const { inviteToken, eventId, occurrenceDate } = errand;
  const answered = inviteToken
    ? linkPath(inviteToken)
    : eventId && eventPath(eventId, occurrenceDate);
  const groupToken = groupTokenOf(errand);
  const cameFrom = groupToken ? groupLinkPath(groupToken) : answered;
  const backToCatalogue = isLooking ? goBack : undefined;

  return (
    <AuthFrame onLeave={cameFrom ? () => router.dismissTo(cameFrom) : backToCatalogue}>
      {cameFrom ? (
        <>
          <Text variant="title" level={1}>
            {t(answered ? 'auth.errand.title' : 'company.team.link.who')}
          </Text>
          {answered ? <ErrandCard errand={errand} /> : null}
          {groupToken ? <GroupErrandCard token={groupToken} /> : null}
        </>
      ) : (
        <Pitch text={t(errand.next ? 'auth.toGoOn' : 'auth.pitch')} />
      )}
      <NameAndEmail form={form} enterKeyHint="send" onSubmitEditing={submit} />
      <Button label={t('auth.sendLink')} busy={form.formState.isSubmitting} onPress={submit} />
      <TermsNote />
      <Button
        label={t('auth.withPassword')}
        variant="secondary"
        onPress={() => advance({ form: 'logIn' })}
      />
      {!cameFrom && (
        <Button
          icon={Compass}
          label={t('auth.lookAround')}
          variant="secondary"
          onPress={lookAround}
        />
      )}
    </AuthFrame>
  );
}

function Pitch({ text }: { text: string }) {
  const { t } = useTranslation();
  const { isTall } = useRoom();
  return (
    <View style={[styles.pitch, isTall && styles.roomy]}>
      <View style={[styles.brand, !isTall && styles.inLine]}>
        <Logo size={isTall ? 84 : 56} />
        <Text variant="display" color="accent" level={1}>
          Debei
        </Text>
      </View>
      <Text variant="subtitle">{t('auth.claim')}</Text>
      <Text color="softInk">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: space.sm },
  roomy: { paddingBottom: space.lg },
  brand: { gap: space.lg, marginBottom: -space.xs },
  inLine: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.xs },
});
