import { byName } from '@debei/core/name-order';
import type { Friend } from '@debei/core/schemas/friend';
import type { Person } from '@debei/core/schemas/user';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRouter, useScrollToTop } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMetPeopleQuery } from '@/api/company';
import { useGetFriendRequestsQuery, useGetFriendsQuery } from '@/api/friends';
import { useGetGroupsQuery, useGroupInvitationsQuery } from '@/api/groups';
import { FreeFriends } from '@/components/availability/FreeFriends';
import { MyAvailability } from '@/components/availability/MyAvailability';
import { ListCell } from '@/components/cards/ListCell';
import { MetPeople } from '@/components/company/MetPeople';
import { GroupInvitations } from '@/components/groups/GroupInvitations';
import { GroupTiles } from '@/components/groups/GroupTiles';
import { PersonRow } from '@/components/people/PersonRow';
import { PersonSheet } from '@/components/people/PersonSheet';
import { SEARCHABLE_FROM, searchPeople } from '@/components/people/search';
import { QueryState } from '@/components/shell/QueryState';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { space } from '@/theme/tokens';
import { Requests } from './Requests';
import { Welcome } from './Welcome';
import { useRequestCount } from './useRequestCount';

export function FriendsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const friends = useGetFriendsQuery();
  const refreshControl = usePullToRefresh(
    friends,
    useGetFriendRequestsQuery(),
    useGetGroupsQuery(),
    useGroupInvitationsQuery(),
    useMetPeopleQuery(),
  );
  const requestCount = useRequestCount();
  const list = useRef<FlashListRef<Friend>>(null);
  useScrollToTop(list);
  const [person, setPerson] = useState<Person | null>(null);
  const [query, setQuery] = useState('');
  const found = useMemo(
    () => searchPeople(friends.data ?? [], query).sort(byName),
    [friends.data, query],
  );
  const friendCount = friends.data?.length ?? 0;

  const actions = (
    <>
      <IconButton
        icon={QrCode}
        label={t('friends.code.title')}
        onPress={() => router.push('/friends/code')}
      />
      <IconButton
        icon={UserRoundPlus}
        label={t('friends.add.title')}
        count={requestCount}
        onPress={() => router.push('/friends/add')}
      />
    </>
  );

  const above = (
    <View style={styles.above}>
      <MyAvailability />
      <FreeFriends onOpen={setPerson} />
      <Requests direction="incoming" brief onOpen={setPerson} />
      <GroupInvitations />
      <MetPeople onOpen={setPerson} />
      <QueryState query={friends} skeleton={<SkeletonRows count={5} leading="avatar" />}>
        {friendCount === 0 && <Welcome />}
        <GroupTiles />
        {friendCount > 0 && <SectionHeading title={t('friends.all')} />}
        {(friendCount >= SEARCHABLE_FROM || query !== '') && (
          <SearchField label={t('friends.search')} value={query} onChangeText={setQuery} />
        )}
        {query !== '' && found.length === 0 && (
          <Text color="softInk">{t('friends.noMatch', { query })}</Text>
        )}
      </QueryState>
    </View>
  );

  const below = (
    <View style={styles.below}>
      <Requests direction="outgoing" brief onOpen={setPerson} />
    </View>
  );

  return (
    <Screen tab scroll={false} header={<TabHeader title={t('friends.title')} actions={actions} />}>
      <FlashList
        ref={list}
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === found.length - 1}>
            <PersonRow person={item} onPress={() => setPerson(item)} />
          </GroupedRow>
        )}
        CellRendererComponent={ListCell}
        ListHeaderComponent={above}
        ListFooterComponent={below}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
      <PersonSheet person={person} onClose={() => setPerson(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter },
  above: { gap: space.md, paddingTop: space.xs, paddingBottom: space.md },
  below: { gap: space.md, paddingTop: space.md, paddingBottom: space.xl },
});
