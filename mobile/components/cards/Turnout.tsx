import type { EventCard } from '@debei/core/schemas/event';
import { firstName } from '@debei/core/text';
import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

const MOST_NAMED = 2;

/** Who is going: the viewer and their friends by name, else how many. */
export function Turnout({ event }: { event: EventCard }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { friendsGoing, friendsGoingCount, counts } = event;
  const amGoing = event.myAnswer === 'going' && !event.myWaitingPlace;
  const color = amGoing ? 'positive' : 'softInk';

  function words(): string {
    if (event.myWaitingPlace) return t('plans.places.yourTurn', { number: event.myWaitingPlace });
    const friends = friendsGoing.map(({ displayName }) => firstName(displayName));
    if (friends.length === 0) {
      if (amGoing) return t('discover.going.you');
      if (counts.going === 0) return t('discover.going.nobody');
      return t('discover.going.people', {
        count: counts.going,
        number: format.number(counts.going),
      });
    }
    if (amGoing) {
      const names = format.names([t('common.you'), ...friends], friendsGoingCount + 1, MOST_NAMED);
      return t('discover.going.together', { names });
    }
    const names = format.names(friends, friendsGoingCount, MOST_NAMED);
    return t('discover.going.friends', { count: friendsGoingCount, names });
  }

  return (
    <View style={styles.line}>
      {friendsGoing.length > 0 ? (
        <AvatarStack users={friendsGoing} />
      ) : (
        <Icon icon={amGoing ? Check : Users} size={16} color={color} />
      )}
      <Text variant="small" color={color} numberOfLines={2} style={styles.words}>
        {words()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 4 },
  words: { flex: 1, minWidth: 0, lineHeight: 17 },
});
