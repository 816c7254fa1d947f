import { dotted } from '@debei/core/text';
import { router } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { View, StyleSheet } from 'react-native';
import {
  useAcceptGroupInvitationMutation,
  useDeclineGroupInvitationMutation,
  useGroupInvitationsQuery,
} from '@/api/groups';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useWrite } from '@/hooks/useWrite';
import { space } from '@/theme/tokens';

/** The groups that wait for the user's yes, or nothing. */
export function GroupInvitations() {
  const { t } = useTranslation();
  const write = useWrite();
  const [accept] = useAcceptGroupInvitationMutation();
  const [decline] = useDeclineGroupInvitationMutation();
  const { data: groups = [] } = useGroupInvitationsQuery();
  if (groups.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('company.team.invitations')} />
      {groups.map(({ id, name, color, ownerFirstName, memberCount: count }) => (
        <Card key={id} compact flush role="group" aria-label={name}>
          <ListRow
            leading={<IconTile icon={UsersRound} groupColor={color} size={40} />}
            title={name}
            subtitle={dotted(
              t('company.team.from', { name: ownerFirstName }),
              t('groups.memberCount', { count }),
            )}
          />
          <View style={styles.answers}>
            <Button
              vanishes
              compact
              variant="secondary"
              label={t('friends.requests.decline')}
              style={styles.answer}
              onPress={() => void write(() => decline(id))}
            />
            <Button
              vanishes
              compact
              label={t('company.team.link.join')}
              style={styles.answer}
              onPress={() =>
                void write(() => accept(id), { onSuccess: () => router.push(`/groups/${id}`) })
              }
            />
          </View>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  answer: { flexGrow: 1 },
});
