import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { taskCountOf, useWaiting } from './useWaiting';

/** The way from Profile to the desk. */
export function DeskLink() {
  const { t } = useTranslation();
  const count = taskCountOf(useWaiting());
  return (
    <RowGroup>
      <ListRow
        icon={Star}
        title={t('profile.desk')}
        subtitle={t('profile.deskHint')}
        onPress={() => router.push('/curator')}
      >
        {count > 0 && (
          <Text variant="label" color="accent">
            {t('curator.waiting', { count })}
          </Text>
        )}
      </ListRow>
    </RowGroup>
  );
}
