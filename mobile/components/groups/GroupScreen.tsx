import { useLocalSearchParams, useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetGroupsQuery } from '@/api/groups';
import { QueryState } from '@/components/shell/QueryState';
import { BackHeader } from '@/components/ui/BackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useMe } from '@/hooks/useMe';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { GroupDetails } from './GroupDetails';
import { GroupSheet } from './GroupSheet';

export function GroupScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const groups = useGetGroupsQuery();
  const refreshControl = usePullToRefresh(groups);
  const [editing, setEditing] = useState(false);
  const group = groups.data?.find((each) => each.id === id);
  const isOwner = group?.ownerId === me.id;

  const edit = isOwner && (
    <IconButton icon={Pencil} label={t('groups.edit')} onPress={() => setEditing(true)} />
  );
  return (
    <Screen
      header={<BackHeader title={t('groups.one')} fallback="/friends" actions={edit} />}
      refreshControl={refreshControl}
    >
      <QueryState query={groups} skeleton={<SkeletonRows count={4} leading="avatar" />}>
        {group ? (
          <GroupDetails group={group} isOwner={isOwner} />
        ) : (
          <EmptyState
            icon={UsersRound}
            title={t('groups.goneTitle')}
            text={t('groups.goneText')}
            action={{
              label: t('friends.person.toFriends'),
              onPress: () => router.dismissTo('/friends'),
            }}
          />
        )}
      </QueryState>
      {editing && group && <GroupSheet group={group} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
