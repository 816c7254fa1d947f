import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetGroupsQuery } from '@/api/groups';
import { QueryState } from '@/components/shell/QueryState';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';
import { GroupSheet } from './GroupSheet';

export function GroupTiles() {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useGetGroupsQuery();
  const [creating, setCreating] = useState(false);
  const groups = query.data ?? [];
  const create = { label: t('groups.new'), onPress: () => setCreating(true) };

  return (
    <>
      <SectionHeading title={t('groups.title')} action={groups.length > 0 ? create : undefined} />
      <QueryState query={query} skeleton={<SkeletonRows count={1} leading="avatar" />}>
        {groups.length === 0 ? (
          <RowGroup>
            <ListRow
              icon={Plus}
              title={create.label}
              subtitle={t('groups.pitch')}
              onPress={create.onPress}
            />
          </RowGroup>
        ) : (
          <View style={styles.tiles}>
            {groups.map(({ id, name, color, memberIds }) => (
              <Card
                key={id}
                compact
                onPress={() => router.push(`/groups/${id}`)}
                style={styles.tile}
              >
                <IconTile icon={UsersRound} groupColor={color} size={30} />
                <View>
                  <Text variant="strong" numberOfLines={2}>
                    {name}
                  </Text>
                  <Text variant="small" color="softInk">
                    {t('groups.memberCount', { count: memberIds.length })}
                  </Text>
                </View>
              </Card>
            ))}
          </View>
        )}
      </QueryState>
      {creating && <GroupSheet onClose={() => setCreating(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexGrow: 1, flexBasis: 156 },
});
