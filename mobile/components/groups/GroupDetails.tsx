import type { Group } from '@debei/core/schemas/group';
import type { Person } from '@debei/core/schemas/user';
import { useRouter } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetGroupQuery } from '@/api/groups';
import { FreeLine } from '@/components/availability/FreeLine';
import { useFreeFriends } from '@/components/availability/useFreeFriends';
import { PersonRow } from '@/components/people/PersonRow';
import { PersonSheet } from '@/components/people/PersonSheet';
import { useShowMore } from '@/components/people/useShowMore';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';
import { AddMembersSheet } from './AddMembersSheet';
import { GroupLinkRow } from './GroupLinkRow';
import { GroupPlans } from './GroupPlans';
import { useGroupActions } from './useGroupActions';

interface Props {
  group: Group;
  isOwner: boolean;
}

export function GroupDetails({ group, isOwner }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const { removeMember, resetLink, leave, dissolve } = useGroupActions(group);
  const { free, now } = useFreeFriends();
  const isWhole = group.members.length === group.memberIds.length;
  const { currentData: whole = group } = useGetGroupQuery(group.id, { skip: isWhole });
  const { shown, more } = useShowMore(whole.members);
  const [person, setPerson] = useState<Person | null>(null);
  const [adding, setAdding] = useState(false);
  const closePerson = (): void => setPerson(null);

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.head}>
          <IconTile icon={UsersRound} groupColor={group.color} size={56} />
          <View style={styles.words}>
            <Text variant="heading" level={2}>
              {group.name}
            </Text>
            <Text color="softInk">
              {t('groups.memberCount', { count: group.memberIds.length })}
            </Text>
          </View>
        </View>
        <Button
          icon={CalendarPlus}
          label={t('groups.plan')}
          onPress={() => router.push(`/events/new?groupId=${group.id}`)}
        />
      </Card>

      <GroupPlans groupId={group.id} />

      <SectionHeading title={t('groups.members')} />
      <RowGroup>
        {isOwner && (
          <ListRow
            leading={<IconTile icon={UserRoundPlus} size={40} />}
            title={t('groups.addMembers')}
            onPress={() => setAdding(true)}
          />
        )}
        <GroupLinkRow group={group} />
        {shown.map((member) => {
          const availability = free.find(({ id }) => id === member.id)?.availability;
          return (
            <PersonRow
              key={member.id}
              person={member}
              onPress={() => setPerson(member)}
              trailing={
                member.id === group.ownerId && <Tag tone="neutral" label={t('groups.owner')} />
              }
            >
              {availability && <FreeLine free={availability} now={now} />}
            </PersonRow>
          );
        })}
        {more}
      </RowGroup>

      <RowGroup>
        {isOwner && (
          <ListRow
            icon={Unlink}
            title={t('company.team.reset')}
            chevron={false}
            onPress={() => void resetLink()}
          />
        )}
        {group.memberIds.length > 1 && (
          <ListRow
            danger
            icon={LogOut}
            title={t('groups.leave')}
            chevron={false}
            onPress={() => void leave()}
          />
        )}
        {isOwner && (
          <ListRow
            danger
            icon={Trash}
            title={t('groups.delete')}
            chevron={false}
            onPress={() => void dissolve()}
          />
        )}
      </RowGroup>

      {adding && <AddMembersSheet group={group} onClose={() => setAdding(false)} />}
      <PersonSheet person={person} onClose={closePerson}>
        {isOwner && person && person.id !== group.ownerId && (
          <RowGroup>
            <ListRow
              danger
              icon={UserMinus}
              title={t('groups.removeMember')}
              chevron={false}
              onPress={() => void removeMember(person, closePerson)}
            />
          </RowGroup>
        )}
      </PersonSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1 },
});
