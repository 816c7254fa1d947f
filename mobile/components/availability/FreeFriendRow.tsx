import type { Instant } from '@debei/core/time';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { FreeLine } from './FreeLine';
import type { FreeFriend } from './useFreeFriends';

interface Props {
  friend: FreeFriend;
  now: Instant;
  onPress: () => void;
  onPlan: () => void;
}

export function FreeFriendRow({ friend, now, onPress, onPlan }: Props) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar user={friend} />}
      title={friend.displayName}
      subtitle={friend.availability.note}
      onPress={onPress}
      trailing={
        <Button
          compact
          label={t('availability.plan')}
          aria-label={t('availability.planWith', { name: friend.displayName })}
          onPress={onPlan}
        />
      }
    >
      <FreeLine free={friend.availability} now={now} />
    </ListRow>
  );
}
