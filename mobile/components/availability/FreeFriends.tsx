import type { Person } from '@debei/core/schemas/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShowMore } from '@/components/people/useShowMore';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { FreeFriendRow } from './FreeFriendRow';
import { Suggestions } from './Suggestions';
import { useFreeFriends } from './useFreeFriends';
import { usePlanWithPeople } from './usePlanWithPeople';

/** Small, because each of them asks for suggestions. */
const BATCH = 6;

/** The friends who are free, each with the events that suit them, or nothing. */
export function FreeFriends({ onOpen }: { onOpen: (person: Person) => void }) {
  const { t } = useTranslation();
  const plan = usePlanWithPeople();
  const { free, now } = useFreeFriends();
  const { shown, more } = useShowMore(free, BATCH);
  if (free.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('availability.free')} />
      <RowGroup>
        {shown.map((friend) => (
          <View key={friend.id}>
            <FreeFriendRow
              friend={friend}
              now={now}
              onPress={() => onOpen(friend)}
              onPlan={() => plan([friend.id], friend.availability)}
            />
            <Suggestions friend={friend} startsOpen={free.length === 1} />
          </View>
        ))}
        {more}
      </RowGroup>
    </>
  );
}
