import { groupLinkPath, linkTokenIn, signInPath } from '@debei/core/links/addresses';
import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams, router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { View, StyleSheet } from 'react-native';
import { isGone } from '@/api/errors';
import {
  useGroupLinkPreviewQuery,
  useGetGroupsQuery,
  useJoinGroupByLinkMutation,
} from '@/api/groups';
import { useTakeOver } from '@/components/invite/useTakeOver';
import { QueryState } from '@/components/shell/QueryState';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { useOptionalMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { space } from '@/theme/tokens';

/** Where a group's link leads. Opening it joins nothing: a button does. */
export function GroupLinkScreen() {
  const { t } = useTranslation();
  const me = useOptionalMe();
  const write = useWrite();
  const token = linkTokenIn(useLocalSearchParams<{ token: string }>().token);
  const query = useGroupLinkPreviewQuery(token ?? skipToken, { refetchOnMountOrArgChange: true });
  const { data: groups } = useGetGroupsQuery(undefined, { skip: !me });
  const [join, joining] = useJoinGroupByLinkMutation();
  const isDead = !token || isGone(query.error) || isGone(joining.error);
  useTakeOver(isDead || !query.isFetching);
  const header = me && <BackHeader fallback="/friends" />;

  if (isDead) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Unlink}
          title={t('company.team.link.gone')}
          text={t('company.team.link.goneHint')}
          action={{ label: t('company.team.link.leave'), onPress: () => router.dismissTo('/') }}
        />
      </Screen>
    );
  }

  const isMember = groups?.some(({ id }) => id === query.data?.id);
  const enter = (): void =>
    me
      ? void write(() => join(token), {
          onSuccess: ({ id }) => router.replace(`/groups/${id}`),
          onError: isGone,
        })
      : router.push(signInPath({ next: groupLinkPath(token) }));

  return (
    <Screen
      header={header}
      footer={
        query.data && (
          <Button
            label={t(isMember ? 'company.team.link.open' : 'company.team.link.join')}
            busy={joining.isLoading}
            onPress={enter}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<SkeletonRows count={1} leading="avatar" />}>
        {({ name, color, ownerFirstName, memberCount }) => (
          <View style={styles.middle}>
            <Card style={styles.card}>
              <IconTile icon={UsersRound} groupColor={color} size={72} />
              <Text variant="subtitle" level={1} align="center">
                {name}
              </Text>
              <Text variant="label" color="accent" align="center">
                {t('company.team.link.whose', { name: ownerFirstName })}
                {`\n${t('groups.memberCount', { count: memberCount })}`}
              </Text>
              <Text color="softInk" align="center">
                {t('company.team.link.effect')}
              </Text>
            </Card>
          </View>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  card: { alignItems: 'center', gap: space.md, paddingVertical: space.xxl },
});
