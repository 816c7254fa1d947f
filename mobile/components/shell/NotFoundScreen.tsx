import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={MapPinOff}
        title={t('shell.notFound.title')}
        text={t('shell.notFound.text')}
        action={{ label: t('shell.home'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
