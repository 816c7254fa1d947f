import type { Person } from '@debei/core/schemas/user';
import Ban from 'lucide-react-native/icons/ban';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FreeLine } from '@/components/availability/FreeLine';
import { useFreeFriends } from '@/components/availability/useFreeFriends';
import { usePlanWithPeople } from '@/components/availability/usePlanWithPeople';
import { ReportAction } from '@/components/safety/ReportAction';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';
import { RelationButtons } from './RelationButtons';
import { usePersonActions } from './usePersonActions';
import { useRelation } from './useRelation';

const TONES = {
  self: 'neutral',
  friend: 'positive',
  incoming: 'accent',
  outgoing: 'accent',
  blocked: 'danger',
} as const;

interface Props {
  person: Person;
  /** Runs before another screen opens. */
  onLeave?: () => void;
  children?: ReactNode;
}

/** Who someone is to the user, and all that the user can do about them. */
export function PersonDetails({ person, onLeave, children }: Props) {
  const { t } = useTranslation();
  const relation = useRelation(person.id);
  const actions = usePersonActions();
  const plan = usePlanWithPeople();
  const { free, now } = useFreeFriends();
  const availability = free.find(({ id }) => id === person.id)?.availability;
  const { kind } = relation;

  function planTogether(): void {
    onLeave?.();
    plan([person.id], availability);
  }

  return (
    <>
      <Card style={styles.card}>
        <Avatar user={person} size={64} />
        <View style={styles.words}>
          <Text variant="strong">{`@${person.username}`}</Text>
          {kind !== 'loading' && kind !== 'stranger' && (
            <Tag label={t(`friends.person.${kind}`)} tone={TONES[kind]} style={styles.tag} />
          )}
          {availability && <FreeLine free={availability} now={now} />}
          {availability?.note ? (
            <Text variant="small" color="softInk">
              {availability.note}
            </Text>
          ) : null}
        </View>
      </Card>
      <RelationButtons person={person} relation={relation} onPlan={planTogether} />
      {children}
      {kind !== 'self' && (
        <RowGroup>
          {kind === 'friend' && (
            <ListRow
              icon={UserRoundMinus}
              title={t('friends.person.unfriend')}
              chevron={false}
              onPress={() => actions.unfriend(person)}
            />
          )}
          {kind !== 'blocked' && (
            <ListRow
              danger
              icon={Ban}
              title={t('friends.person.block')}
              chevron={false}
              onPress={() => actions.block(person)}
            />
          )}
          <ReportAction target={{ kind: 'person', id: person.id }} />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: space.xs },
  tag: { alignSelf: 'flex-start' },
});
