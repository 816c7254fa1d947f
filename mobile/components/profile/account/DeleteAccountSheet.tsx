import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eraser from 'lucide-react-native/icons/eraser';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeleteMeMutation } from '@/api/me';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useWrite } from '@/hooks/useWrite';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/session';
import { space } from '@/theme/tokens';

const CONSEQUENCES = [
  { name: 'profile', icon: UserX },
  { name: 'messages', icon: MessageCircle },
  { name: 'events', icon: CalendarX },
  { name: 'groups', icon: Users },
  { name: 'rest', icon: Eraser },
] as const;

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const write = useWrite();
  const [deleteMe, { isLoading }] = useDeleteMeMutation();

  const remove = (): void =>
    void write(() => deleteMe(), {
      onSuccess: () => dispatch(signedOut('deleted')),
    });

  const footer = (
    <>
      <Button
        label={t('account.deletion.confirm')}
        variant="danger"
        busy={isLoading}
        onPress={remove}
      />
      <Button
        label={t('account.deletion.keep')}
        variant="secondary"
        disabled={isLoading}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet title={t('account.deletion.title')} onClose={onClose} footer={footer}>
      <Text color="softInk">{t('account.deletion.text')}</Text>
      <Card style={styles.list}>
        {CONSEQUENCES.map(({ name, icon }) => (
          <View key={name} style={styles.item}>
            <IconTile icon={icon} tone="danger" />
            <Text variant="small" style={styles.words}>
              {t(`account.deletion.consequences.${name}`)}
            </Text>
          </View>
        ))}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
