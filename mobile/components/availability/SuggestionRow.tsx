import type { Suggestion } from '@debei/core/schemas/availability';
import type { Person } from '@debei/core/schemas/user';
import { dotted } from '@debei/core/text';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useInviteGuestsMutation } from '@/api/events';
import { openEvent } from '@/components/cards/openEvent';
import { Cover } from '@/components/pictures/Cover';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useWrite } from '@/hooks/useWrite';
import { radius, space } from '@/theme/tokens';

interface Props {
  event: Suggestion;
  friend: Person;
}

export function SuggestionRow({ event, friend }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useWrite();
  const [invite, inviting] = useInviteGuestsMutation();
  const { id, title, occurrenceDate } = event;
  const isGoing = event.friendsGoing.some((person) => person.id === friend.id);

  return (
    <View style={styles.row}>
      <Touchable role="link" onPress={() => openEvent(event)} style={styles.event}>
        <Cover subject={event} iconSize={18} style={styles.picture} />
        <View style={styles.words}>
          <Text variant="label" weight="bold" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="softInk" numberOfLines={2}>
            {dotted(format.when(event), event.placeName ?? event.town)}
          </Text>
        </View>
      </Touchable>
      {isGoing || event.invited || inviting.isSuccess ? (
        <Tag
          icon={Check}
          tone="positive"
          label={t(isGoing ? 'vocabulary.answer.going' : 'availability.invited')}
        />
      ) : (
        <Button
          compact
          variant="secondary"
          label={t('availability.invite')}
          aria-label={t('availability.inviteLabel', { name: friend.displayName, title })}
          busy={inviting.isLoading}
          onPress={() => void write(() => invite({ id, inviteeIds: [friend.id], occurrenceDate }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingBottom: space.md,
  },
  event: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { width: 40, height: 40, borderRadius: radius.chip },
  words: { flex: 1 },
});
