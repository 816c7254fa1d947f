import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function CuratorsOnly() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={Lock}
        title={t('curator.refused.title')}
        text={t('curator.refused.text')}
        action={{ label: t('shell.home'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
