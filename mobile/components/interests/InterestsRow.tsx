import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useMe } from '@/hooks/useMe';

interface Props {
  /** Runs before the screen of interests opens. */
  onLeave?: () => void;
}

/** A row, for a `RowGroup`. */
export function InterestsRow({ onLeave }: Props) {
  const { t } = useTranslation();
  const interests = useMe().interests.map((category) => t(`vocabulary.categories.${category}`));

  function edit(): void {
    onLeave?.();
    router.push('/profile/interests');
  }

  return (
    <ListRow
      icon={Heart}
      title={t('profile.interests')}
      subtitle={interests.join(', ') || t('profile.noInterests')}
      onPress={edit}
    />
  );
}
