import { byId, distinct } from '@debei/core/collections';
import type { Person } from '@debei/core/schemas/user';
import { dotted } from '@debei/core/text';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetBlockedQuery, useGetFriendsQuery } from '@/api/friends';
import { useGetGroupsQuery } from '@/api/groups';
import { FreeLine } from '@/components/availability/FreeLine';
import { useFreeFriends } from '@/components/availability/useFreeFriends';
import { QueryState } from '@/components/shell/QueryState';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';
import { space } from '@/theme/tokens';
import { SEARCHABLE_FROM, searchPeople } from './search';
import { useShowMore } from './useShowMore';

interface Props {
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  /** Shown as chosen for good, such as those already invited. */
  lockedIds?: readonly string[];
  /** Leaves out groups, and their members who are not friends. */
  friendsOnly?: boolean;
  /** More people to choose from. */
  others?: readonly Person[];
}

/** Chooses among friends and groups. It goes inside a sheet or screen that scrolls. */
export function PeoplePicker({
  selectedIds,
  onChange,
  lockedIds = [],
  friendsOnly,
  others = [],
}: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const friends = useGetFriendsQuery();
  const { data: allGroups = [] } = useGetGroupsQuery(undefined, { skip: friendsOnly });
  const { data: blocked = [] } = useGetBlockedQuery(undefined, { skip: allGroups.length === 0 });
  const { free, now } = useFreeFriends();
  const [query, setQuery] = useState('');

  const candidates = byId([
    ...(friends.data ?? []),
    ...allGroups.flatMap(({ members }) => members),
    ...others,
  ]);
  for (const { id } of [me, ...blocked]) candidates.delete(id);
  const found = searchPeople([...candidates.values()], query);
  const { shown, more } = useShowMore(found);
  const freeById = byId(free);
  const groups = allGroups
    .map((group) => ({
      ...group,
      memberIds: group.memberIds.filter((id) => candidates.has(id) && !lockedIds.includes(id)),
    }))
    .filter(({ memberIds }) => memberIds.length > 0);

  const areChosen = (ids: string[]): boolean => ids.every((id) => selectedIds.includes(id));
  const toggle = (ids: string[]): void =>
    onChange(
      areChosen(ids)
        ? selectedIds.filter((id) => !ids.includes(id))
        : distinct([...selectedIds, ...ids]),
    );

  return (
    <QueryState query={friends} skeleton={<SkeletonRows count={3} leading="avatar" />}>
      {candidates.size === 0 ? (
        <Banner
          icon={UsersRound}
          title={t('friends.picker.emptyTitle')}
          message={t('friends.picker.emptyText')}
        />
      ) : (
        <View style={styles.picker}>
          {candidates.size >= SEARCHABLE_FROM && (
            <SearchField label={t('friends.search')} value={query} onChangeText={setQuery} />
          )}
          {groups.length > 0 && (
            <ChipRow wrap role="group" aria-label={t('groups.title')}>
              {groups.map(({ id, name, memberIds }) => (
                <Chip
                  key={id}
                  role="checkbox"
                  icon={UsersRound}
                  label={name}
                  selected={areChosen(memberIds)}
                  onPress={() => toggle(memberIds)}
                />
              ))}
            </ChipRow>
          )}
          {found.length === 0 && <Text color="softInk">{t('friends.noMatch', { query })}</Text>}
          <RowGroup>
            {shown.map((person) => {
              const locked = lockedIds.includes(person.id);
              const availability = freeById.get(person.id)?.availability;
              return (
                <ChoiceRow
                  key={person.id}
                  multiple
                  leading={<Avatar user={person} />}
                  title={person.displayName}
                  subtitle={dotted(`@${person.username}`, locked && t('friends.picker.locked'))}
                  selected={locked || areChosen([person.id])}
                  disabled={locked}
                  onPress={() => toggle([person.id])}
                >
                  {availability && !locked && <FreeLine free={availability} now={now} />}
                </ChoiceRow>
              );
            })}
            {more}
          </RowGroup>
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.md } });
