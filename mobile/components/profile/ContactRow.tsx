import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/Toasts';

export function ContactRow({ address }: { address: string }) {
  const { t } = useTranslation();
  const write = (): void =>
    void Linking.openURL(`mailto:${address}`).catch(() =>
      showToast({ message: t('profile.contact.noMailApp', { address }), tone: 'danger' }),
    );
  // A long address breaks after its @, not in a word.
  const shown = address.replace('@', '@\u200b');
  return (
    <ListRow
      icon={Mail}
      title={t('profile.contact.title')}
      subtitle={shown}
      chevron={false}
      onPress={write}
    />
  );
}
