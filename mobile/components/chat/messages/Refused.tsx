import type { ErrorCode } from '@debei/core/errors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Confirm';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { useServices } from '@/context/ServicesContext';
import { space } from '@/theme/tokens';

interface Props {
  clientId: string;
  refusal: ErrorCode;
}

/** Under a message that the server would not take: why, and what to do about it. */
export function Refused({ clientId, refusal }: Props) {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const confirm = useConfirm();
  const sayNotStored = (): void =>
    showToast({ message: t('chat.composer.notStored'), tone: 'danger' });

  async function discard(): Promise<void> {
    const question = { title: t('chat.message.discard'), confirmLabel: t('common.discard') };
    if (await confirm({ ...question, danger: true })) await outbox.discard(clientId);
  }

  const reason = refusal === 'not_found' ? t('chat.noAccess') : t(`errors.codes.${refusal}`, '');
  return (
    <View style={styles.refused}>
      <Text role="alert" variant="small" color="danger" align="right">
        {`${t('chat.status.failed')}. ${reason}`}
      </Text>
      <View style={styles.buttons}>
        <Button
          compact
          variant="quietDanger"
          label={t('common.discard')}
          onPress={() => void discard().catch(sayNotStored)}
        />
        <Button
          compact
          variant="secondary"
          label={t('common.retry')}
          onPress={() => void outbox.retry(clientId).catch(sayNotStored)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  refused: { paddingTop: space.xs, paddingLeft: space.xxl },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.md,
  },
});
