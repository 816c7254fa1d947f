import { useLocalSearchParams, useRouter } from 'expo-router';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useTranslation } from 'react-i18next';
import { useGetPersonQuery } from '@/api/friends';
import { PersonDetails } from '@/components/people/PersonDetails';
import { QueryState } from '@/components/shell/QueryState';
import { BackHeader } from '@/components/ui/BackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';

/** Where someone's QR code or link leads. Opening it sends nothing: a button does. */
export function FriendLinkScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { username } = useLocalSearchParams<{ username: string }>();
  const person = useGetPersonQuery(username);

  const unknown = (
    <EmptyState
      icon={UserRoundSearch}
      title={t('friends.person.unknownTitle')}
      text={t('friends.person.unknownText')}
      action={{
        label: t('friends.scan.byUsername'),
        onPress: () => router.dismissTo('/friends/add'),
      }}
    />
  );
  const title = person.data?.displayName ?? t('friends.add.title');
  return (
    <Screen header={<BackHeader title={title} fallback="/friends" />}>
      <QueryState
        query={person}
        skeleton={<SkeletonRows count={1} leading="avatar" />}
        gone={unknown}
      >
        {(found) => <PersonDetails person={found} />}
      </QueryState>
    </Screen>
  );
}
