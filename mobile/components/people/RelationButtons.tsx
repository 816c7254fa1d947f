import type { Person } from '@debei/core/schemas/user';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { useGetFriendRequestsQuery } from '@/api/friends';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { radius, size } from '@/theme/tokens';
import { usePersonActions } from './usePersonActions';
import type { Relation } from './useRelation';

interface Props {
  person: Person;
  relation: Relation;
  onPlan: () => void;
}

/** The next step with someone. */
export function RelationButtons({ person, relation, onPlan }: Props) {
  const { t } = useTranslation();
  const { asking, ...actions } = usePersonActions();
  const requests = useGetFriendRequestsQuery();

  switch (relation.kind) {
    case 'self':
      return null;
    case 'loading':
      return <Skeleton width="100%" height={size.control} radius={radius.control} />;
    case 'stranger':
      return (
        <Button
          icon={UserRoundPlus}
          label={t('friends.person.add')}
          busy={asking.isLoading || (asking.isSuccess && requests.isFetching)}
          onPress={() => actions.ask(person)}
        />
      );
    case 'incoming':
      return (
        <>
          <Button
            label={t('friends.requests.accept')}
            onPress={() => actions.accept(relation.request)}
          />
          <Button
            variant="secondary"
            label={t('friends.requests.decline')}
            onPress={() => actions.close(relation.request)}
          />
        </>
      );
    case 'outgoing':
      return (
        <Button
          variant="secondary"
          label={t('friends.requests.withdraw')}
          onPress={() => actions.close(relation.request)}
        />
      );
    case 'friend':
      return <Button icon={CalendarPlus} label={t('groups.plan')} onPress={onPlan} />;
    case 'blocked':
      return (
        <Button
          variant="secondary"
          label={t('friends.person.unblock')}
          onPress={() => actions.unblock(person)}
        />
      );
  }
}
